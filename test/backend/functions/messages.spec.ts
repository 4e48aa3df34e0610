import { messagePath } from '@porchlight/domain/ids';
import { urlsOf } from '@porchlight/domain/media';
import { decide, report } from '../support/acts';
import { expect, test } from '../support/fixtures';
import { photo, writes } from '../support/samples';
import { all, idsIn, stored } from '../support/stored';

const inboxOf = ({ id }) => all(`users/${id}/inbox`);

test('two members who start at once have one conversation', async ({
  ada,
  ben,
  triggers,
}) => {
  await Promise.all([
    ada.phone.write(writes.message(ada, ben)),
    ben.phone.write(writes.message(ben, ada)),
  ]);
  await triggers.settle();
  expect(await all('conversations')).toMatchObject([
    { memberIds: [ada.id, ben.id].sort() },
  ]);
  expect([await inboxOf(ada), await inboxOf(ben)]).toMatchObject([
    [{ unread: 1 }],
    [{ unread: 1 }],
  ]);
});

test('reading and deleting move the receipt, the preview and the badge', async ({
  ada,
  ben,
  triggers,
}) => {
  const first = messagePath(await ada.message(ben.id, 'First'));
  const second = await ada.message(ben.id, '', { media: [photo('sent')] });
  await ben.write(writes.readMessages(ada.id, (await stored(first)).sentAt));
  await triggers.settle();
  expect(await stored(first)).toMatchObject({ readAt: expect.any(Number) });
  expect(await inboxOf(ben)).toMatchObject([
    { preview: 'Photo', unread: 1, hasUnread: true },
  ]);

  await ada.write(writes.delete('message', second));
  await triggers.settle();
  expect(await inboxOf(ben)).toMatchObject([
    { preview: 'First', unread: 0, hasUnread: false },
  ]);
  expect(await all(`users/${ada.id}/discards`)).toMatchObject([
    { urls: urlsOf(photo('sent')) },
  ]);
});

test('a restored message that the reader has read past raises no badge', async ({
  ada,
  ben,
  mod,
  triggers,
}) => {
  await decide(
    mod,
    await report(ben, 'message', await ada.message(ben.id, 'Rude')),
    'remove',
  );
  await ada.message(ben.id, 'Sorry');
  await ben.write(writes.readMessages(ada.id));
  await triggers.settle();
  const [logId] = await idsIn('moderationLog');
  await mod.call('undoRemoval', { logId });
  await triggers.settle();
  expect(await inboxOf(ben)).toMatchObject([{ unread: 0 }]);
});
