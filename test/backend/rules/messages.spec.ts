import { conversationIdOf, messagePath } from '@porchlight/domain/ids';
import {
  conversation,
  inbox,
  unreadConversations,
} from '../../../mobile/src/api/messages';
import { changeOf } from '../../../mobile/src/api/writes';
import { test } from '../support/fixtures';
import { expectRules } from '../support/phones';
import { photo, video, writes } from '../support/samples';
import { patch } from '../support/stored';

test('only the two members read a conversation; moderators do not', async ({
  ada,
  ben,
  mod,
  triggers,
}) => {
  const id = await ada.message(ben.id, 'hi');
  await triggers.settle();
  const readsBy = ({ phone }) => ({
    conversation: () =>
      phone.read(`conversations/${conversationIdOf(ada.id, ben.id)}`),
    message: () => phone.read(messagePath(id)),
    messages: () => phone.list(conversation(ben.id, ada.id)),
    inbox: () => phone.list(inbox(ben.id)),
    badge: () => phone.list(unreadConversations(ben.id)),
  });
  await expectRules({ allows: readsBy(ben), denies: readsBy(mod) });
});

test('the sender owns a message, and each member their read marker', async ({
  ada,
  ben,
  cleo,
}) => {
  const id = await ada.message(ben.id, 'hi');
  const sharedPostId = await cleo.post('Hello');
  const send = (fields, media?) =>
    ada.phone.write(writes.message(ada, ben, fields), media);
  const edit = ({ phone }, fields) =>
    phone.send({ path: messagePath(id), fields, merges: true });
  const intrusion = writes.message(cleo, ben);
  await expectRules({
    allows: {
      text: () => send({}),
      photo: () => send({ text: '' }, [photo()]),
      'a shared post': () => send({ text: '', sharedPostId }),
      'opening a new conversation': () =>
        ada.phone.list(conversation(ada.id, cleo.id)),
      'a first message': () => ada.phone.write(writes.message(ada, cleo)),
      marker: () => ben.phone.write(writes.readMessages(ada.id)),
      delete: () => ada.phone.write(writes.delete('message', id)),
    },
    denies: {
      nothing: () => send({ text: ' ' }),
      video: () => send({}, [video()]),
      'to oneself': () => ada.phone.write(writes.message(ada, ada)),
      'to nobody': () => ada.phone.write(writes.message(ada, { id: 'nobody' })),
      'in the other’s name': () => ada.phone.write(writes.message(ben, ada)),
      'into others’ conversation': () =>
        cleo.phone.send({
          ...changeOf(intrusion, cleo.id, []),
          path: messagePath(id).replace(id, intrusion.id),
        }),
      editing: () => edit(ada, { text: 'bye' }),
      'setting readAt': () => edit(ben, { readAt: new Date() }),
      'the other’s marker': () =>
        ada.phone.send(changeOf(writes.readMessages(ada.id), ben.id, [])),
      'the other’s delete': () => ben.phone.write(writes.delete('message', id)),
    },
  });
});

for (const cause of ['a block', 'a suspension']) {
  test(`${cause} stops new messages`, async ({ ada, ben }) => {
    const attempts = {
      message: () => ada.phone.write(writes.message(ada, ben)),
    };
    await expectRules({ allows: attempts });
    await (cause === 'a block'
      ? patch(`access/${ada.id}`, { hidden: [ben.id] })
      : patch(`access/${ben.id}`, { status: 'suspended' }));
    await expectRules({ denies: attempts });
  });
}
