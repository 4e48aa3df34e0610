import { act } from '@testing-library/react-native';
import { createServer, openPhone } from '../../../store/test/phone';
import { post, putInFeed, range } from '../../../store/test/samples';
import { useFeed } from './useFeed';

const postsAt = (author, times) =>
  times
    .map(createdAt => post(`${author}_p${createdAt}`, { createdAt }))
    .reverse();
const bens = postsAt('ben', range(201, 320));
const cats = postsAt('cat', [...range(1, 150), ...range(401, 430)]);
const idsOf = posts =>
  posts.toSorted((a, b) => b.createdAt - a.createdAt).map(({ id }) => id);

async function openFeed(already = cats) {
  const server = createServer();
  putInFeed(server, ...already);
  const phone = await openPhone();
  const { result } = phone.show(useFeed);
  let steps = 0;

  /** What the functions do for a follow, and then for each request. */
  async function bringStep() {
    const step = bens.slice(steps * 50, ++steps * 50);
    putInFeed(server, ...step);
    server.remove('users/ana/bookmarks/ben');
    if (step.length === 50) {
      server.put('users/ana/bookmarks', {
        id: 'ben',
        createdAt: step[25].createdAt,
      });
    }
    await server.answer();
  }

  async function scroll(pages, { functionsAnswer = true } = {}) {
    for (let page = 0; page < pages; page++) {
      await server.answer();
      act(() => result.current.paging.loadMore());
      await server.answer();
      if (
        functionsAnswer &&
        steps > 0 &&
        server.commit.mock.calls.length >= steps
      ) {
        await bringStep();
      }
    }
  }
  return { server, phone, result, bringStep, scroll };
}

test('the first page asks for nothing, and reads no bookmark', async () => {
  const { server, bringStep } = await openFeed();
  await bringStep();

  expect(server.commit).not.toHaveBeenCalled();
  expect(
    [...server.listeners].map(({ target }) => target.collection),
  ).not.toContain('users/ana/bookmarks');
});

test('a fast reader waits for slow functions, and misses no post', async () => {
  const { server, result, bringStep, scroll } = await openFeed();
  await bringStep();

  await scroll(10, { functionsAnswer: false });
  expect(result.current.ids).toHaveLength(60);
  expect(result.current.paging.status).toBe('loading');

  await bringStep();
  expect(result.current.ids).toHaveLength(80);

  await scroll(20);
  expect(result.current.ids).toEqual(idsOf([...bens, ...cats]));
  expect(server.commit.mock.calls.map(call => call.at(-1).path)).toEqual([
    'follows/ana_ben',
    'follows/ana_ben',
  ]);
});

test('a follow made far down the feed brings posts in down to the reader', async () => {
  const { server, bringStep, scroll } = await openFeed();
  await scroll(6);

  await bringStep();
  await scroll(3);

  expect(server.commit).toHaveBeenCalledTimes(2);
});

test('following a busy member from a quiet feed reads one page, and scrolling brings the rest', async () => {
  const quiet = postsAt('cat', [1, 2]);
  const { server, phone, result, bringStep, scroll } = await openFeed(quiet);
  await server.answer();

  phone.queue({ act: 'follow', id: 'ben', on: true, others: 0 });
  await server.answer();
  server.commit.mockClear();
  await bringStep();
  expect(result.current.ids).toEqual(idsOf(bens).slice(0, 20));
  expect(server.commit).not.toHaveBeenCalled();

  await scroll(10);
  expect(result.current.ids).toEqual(idsOf([...bens, ...quiet]));
});
