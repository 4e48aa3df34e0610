import { DAY, HOUR, SECOND } from '@porchlight/domain/limits';
import { timeline } from '../api/posts';
import { useConversation } from '../features/messages/lib/useConversation';
import { usePostList } from '../features/posts/lib/usePostList';
import { account } from './account';
import { useContent, useMember } from './hooks';
import { comments, messages, posts, stories } from './overlay';
import { createServer, openPhone, pass } from './test/phone';
import {
  access,
  member,
  message,
  photo,
  post,
  putInFeed,
  range,
  story,
  writes,
} from './test/samples';

let server;
let phone;
beforeEach(async () => {
  server = createServer();
  phone = await openPhone();
});

async function show(kind, id) {
  const { result } = phone.show(() => useContent(kind, id));
  await server.answer();
  return () => result.current[0];
}

test.each([
  [posts, writes.post('ana_p'), { authorId: 'ana', text: 'Evening' }],
  [comments, writes.comment('ana_c_ben_p'), { postId: 'ben_p', text: 'Nice' }],
  [messages, writes.message('ana_m_ben'), { senderId: 'ana', readAt: null }],
])(
  'what is written offline shows at once, as unsent (%#)',
  async (kind, write, shown) => {
    await phone.setOnline(false);
    phone.queue(write);

    const { result } = phone.show(() => useContent(kind, write.id));
    expect(result.current).toMatchObject([shown, true]);
  },
);

test('a sent post stays in view until the server’s copy replaces it', async () => {
  phone.queue(writes.post('ana_p'));
  await pass();
  expect(posts.select(phone.state(), 'ana_p').likeCount).toBe(0);

  server.put('posts', post('ana_p', { likeCount: 2 }));
  expect((await show(posts, 'ana_p'))().likeCount).toBe(2);
});

test.each([
  ['an edit', writes.editPost('ana_p', 'Morning'), 'Morning'],
  ['a deletion', writes.delete('post', 'ana_p'), undefined],
])('%s shows at once, and a refusal undoes it', async (_, write, text) => {
  server.put('posts', post('ana_p'));
  server.commit.mockResolvedValue('refused');
  const shown = await show(posts, 'ana_p');

  phone.queue(write);
  expect(shown()?.text).toBe(text);
  await pass();
  expect(shown()).toMatchObject({ text: 'Evening', editedAt: null });
});

test('a change to one post leaves the others the same objects, so that they do not render', async () => {
  server.put('posts', post('ben_p'), post('ana_edited'));
  const neighbour = await show(posts, 'ben_p');
  await phone.setOnline(false);
  phone.queue(writes.post('ana_new'));
  phone.queue(writes.editPost('ana_edited', 'Morning'));
  const own = [await show(posts, 'ana_new'), await show(posts, 'ana_edited')];
  const before = own.map(shown => shown());

  phone.queue(writes.comment('ana_c_ben_p'));
  server.put('posts', post('ben_p', { likeCount: 1 }));
  await server.answer();

  expect(neighbour().likeCount).toBe(1);
  own.forEach((shown, index) => expect(shown()).toBe(before[index]));
});

test('one’s own block hides the member before it is sent', async () => {
  server.put('posts', post('ben_p'));
  const shown = await show(posts, 'ben_p');
  await phone.setOnline(false);

  phone.queue({ act: 'block', id: 'ben', on: true, name: 'Ben' });
  expect(shown()).toBeNull();
  phone.queue({ act: 'block', id: 'ben', on: false, name: 'Ben' });
  expect(shown().id).toBe('ben_p');
});

test('a block by the other member takes their posts off the phone', async () => {
  server.put('posts', post('ben_p'), post('cat_p'));
  const shown = await show(posts, 'ben_p');
  await show(posts, 'cat_p');

  server.put('access', access('ana', ['ben']));
  await server.answer();
  expect(shown()).toBeNull();

  const { rows } = (await phone.restart()).state().cache;
  expect(Object.keys(rows)).toEqual(['posts/cat_p']);
});

test('a cached story is gone after a day by the server’s clock, on a phone that runs slow', async () => {
  const posted = story('ben_s');
  server.put('stories', posted);
  await show(stories, 'ben_s');
  phone.store.dispatch(account.actions.clockCompared(HOUR));

  jest.setSystemTime(posted.createdAt + DAY - HOUR - 1);
  expect(stories.select(phone.state(), 'ben_s').id).toBe('ben_s');
  jest.setSystemTime(posted.createdAt + DAY - HOUR);
  expect(stories.select(phone.state(), 'ben_s')).toBeNull();
});

test('an unsent story does not expire while it waits', async () => {
  await phone.setOnline(false);
  phone.queue({ act: 'story', id: 'ana_s' }, [photo('dusk')]);
  jest.setSystemTime(Date.now() + 2 * DAY);

  expect(stories.select(phone.state(), 'ana_s').media.url).toBe(
    'local:dusk.jpg',
  );
});

test.each([
  ['keeps', [], false, 'store:old.jpg'],
  ['replaces', [photo('new')], false, 'local:new.jpg'],
  ['removes', [], true, null],
])(
  'a profile change that %s the avatar shows at once',
  async (_, attachments, removesAvatar, avatarUrl) => {
    server.put('users', member('ana', { avatarUrl: 'store:old.jpg' }));
    const { result } = phone.show(() => useMember('ana'));
    await server.answer();
    await phone.setOnline(false);

    const profile = { displayName: 'Ana María', bio: 'Baker' };
    phone.queue(
      { act: 'profile', id: 'ana', profile, removesAvatar },
      attachments,
    );

    expect(result.current).toMatchObject({ ...profile, avatarUrl });
  },
);

describe('a day after a short visit', () => {
  async function comeBackTomorrow() {
    await server.answer();
    await pass(10 * SECOND);
    await phone.close();
    jest.setSystemTime(Date.now() + DAY);
    phone = await openPhone({ disk: phone.disk });
  }

  test('the post sent then is not above newer ones', async () => {
    const useFeedIds = () => usePostList(timeline('ana'), () => true).ids;
    phone.show(useFeedIds);
    phone.queue(writes.post('ana_p'));
    putInFeed(server, post('ana_p'));
    await comeBackTomorrow();

    range(1, 25).forEach(age =>
      putInFeed(server, post(`ben_p${age}`, { createdAt: Date.now() - age })),
    );
    const { result } = phone.show(useFeedIds);
    await server.answer();

    expect(result.current[0]).toBe('ben_p1');
  });

  test('the message sent then is not after the replies', async () => {
    const collection = 'conversations/ana_ben/messages';
    const useLines = () => useConversation('ben').lines;
    phone.show(useLines);
    phone.queue(writes.message('ana_m_ben'));
    server.put(collection, message('ana_m_ben'));
    server.put('users/ana/inbox', {
      id: 'ana_ben',
      lastMessageAt: Date.now(),
      lastMessageId: 'ana_m_ben',
      preview: 'hi',
      unread: 0,
    });
    await comeBackTomorrow();

    range(1, 35).forEach(age =>
      server.put(collection, message(`ben_m${age}_ana`, Date.now() - age)),
    );
    const { result } = phone.show(useLines);
    await server.answer();

    expect(result.current.at(-1).id).toBe('ben_m1_ana');
  });
});
