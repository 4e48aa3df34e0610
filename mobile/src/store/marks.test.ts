import { act } from '@testing-library/react-native';
import { MINUTE, SECOND } from '@porchlight/domain/limits';
import { liveMemberTable } from '../api/members';
import { postTable, thread } from '../api/posts';
import { useMark, useMember, useRow, useStored } from './hooks';
import { selectCommentCount } from './marks';
import { createServer, openPhone, pass } from './test/phone';
import {
  comment,
  member,
  post,
  putInThread,
  range,
  writes,
} from './test/samples';
import { useList } from './useList';

const POST = 'ben_p';
const LIKE = { id: `ana_${POST}`, userId: 'ana', postId: POST };

let server;
let phone;
beforeEach(async () => {
  server = createServer();
  server.put('posts', post(POST));
  phone = await openPhone();
});

const setCounts = counts => {
  server.put('posts', post(POST, counts));
  return server.answer();
};

/** Shows the post's card, and notes each different thing that it draws once it has loaded. */
async function showCard(useShown, describe = String) {
  const drawn = [];
  const { result } = phone.show(() => {
    useRow(postTable, POST);
    const shown = useShown();
    if (drawn.at(-1) !== describe(shown)) {
      drawn.push(describe(shown));
    }
    return shown;
  });
  await server.answer();
  drawn.splice(0, drawn.length - 1);
  return { drawn, tap: () => act(() => result.current.toggle()) };
}

const showHeart = () =>
  showCard(
    function useHeart() {
      return useMark('like', POST);
    },
    ({ on, count }) => `${on ? '♥' : '♡'} ${count}`,
  );

describe('a like', () => {
  const orders = [
    'ack like count',
    'ack count like',
    'like ack count',
    'like count ack',
    'count ack like',
    'count like ack',
  ];

  async function tapAndHear(heart, order, changes) {
    let acknowledge;
    server.commit.mockReturnValue(new Promise(done => (acknowledge = done)));
    const events = { ...changes, ack: () => acknowledge('sent') };
    heart.tap();
    for (const event of order.split(' ')) {
      await events[event]();
      await server.answer();
      await pass(8 * SECOND);
    }
    await pass(2 * MINUTE);
    expect(phone.items()).toEqual([]);
  }

  test.each(orders)('never goes 1, 0, 1 when heard as: %s', async order => {
    const heart = await showHeart();
    await tapAndHear(heart, order, {
      like: () => server.put('likes', LIKE),
      count: () => setCounts({ likeCount: 1 }),
    });
    await tapAndHear(heart, order, {
      like: () => server.remove(`likes/${LIKE.id}`),
      count: () => setCounts({ likeCount: 0 }),
    });

    expect(heart.drawn).toEqual(['♡ 0', '♥ 1', '♡ 0']);
  });

  test('tapped seven times fast counts 1 and is sent once', async () => {
    const heart = await showHeart();
    range(1, 7).forEach(() => heart.tap());
    await pass();

    expect(heart.drawn.at(-1)).toBe('♥ 1');
    expect(server.commit).toHaveBeenCalledTimes(1);
  });

  test('rolls back when it is refused', async () => {
    server.commit.mockResolvedValue('refused');
    const heart = await showHeart();
    heart.tap();
    await pass();

    expect(heart.drawn).toEqual(['♡ 0', '♥ 1', '♡ 0']);
  });

  test('made offline still shows after a restart', async () => {
    const heart = await showHeart();
    await phone.setOnline(false);
    heart.tap();
    phone = await phone.restart({ online: false });

    expect((await showHeart()).drawn).toEqual(['♥ 1']);
  });
});

test('unfollowing from a row with an old count moves the profile’s count by at most one', async () => {
  server.put('users', member('ben', { followerCount: 3 }));
  server.put('follows', {
    id: 'ana_ben',
    followerId: 'ana',
    followeeId: 'ben',
  });
  const { result } = phone.show(() => {
    useMember('ben');
    return useMark('follow', 'ben');
  });
  await server.answer();

  act(() => result.current.toggle());
  server.remove('follows/ana_ben');
  server.put('users', member('ben', { followerCount: 39 }));
  phone.show(() => useRow(liveMemberTable, 'ben'));
  await server.answer();

  expect([38, 39]).toContain(result.current.count);
});

describe('the count of comments', () => {
  const OWN = `ana_c_${POST}`;
  const showCount = () =>
    showCard(function useCount() {
      return useStored(state => selectCommentCount(state, POST));
    });
  const showThread = () => phone.show(() => useList(thread(POST)));

  async function commentOffline() {
    await phone.setOnline(false);
    phone.queue(writes.comment(OWN));
  }

  async function deliver(commentCount) {
    await phone.setOnline(true);
    putInThread(server, comment(OWN));
    await setCounts({ commentCount });
    await pass(10 * SECOND);
  }

  test('rises at once, and is the same when the server has counted', async () => {
    showThread();
    const { drawn } = await showCount();
    await commentOffline();
    expect(drawn).toEqual(['0', '1']);
    await deliver(1);

    expect(drawn.at(-1)).toBe('1');
  });

  test('counts a comment once when it arrives after the thread was closed', async () => {
    const comments = showThread();
    const { drawn } = await showCount();
    await commentOffline();
    comments.unmount();
    await deliver(1);

    expect(drawn).toEqual(['0', '1']);
  });

  test('counts a comment once when it lies past the loaded pages', async () => {
    range(1, 45).forEach(createdAt =>
      putInThread(server, comment(`cat_c${createdAt}_${POST}`, { createdAt })),
    );
    await setCounts({ commentCount: 45 });
    showThread();
    const { drawn } = await showCount();
    await commentOffline();
    await deliver(46);

    expect(drawn).toEqual(['45', '46']);
  });

  test('falls back when the comment is refused', async () => {
    server.commit.mockResolvedValue('refused');
    const { drawn } = await showCount();
    phone.queue(writes.comment(OWN));
    await pass();

    expect(drawn).toEqual(['0', '1', '0']);
  });
});
