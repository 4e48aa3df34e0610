import { act } from '@testing-library/react-native';
import fc from 'fast-check';
import { MINUTE, SECOND } from '@porchlight/domain/limits';
import { communityGrid, thread, timeline } from '../../api/posts';
import { list } from '../../api/sources';
import { health } from '../health';
import { createServer, openPhone, pass } from '../test/phone';
import { comment, post, putInFeed, putInThread, range } from '../test/samples';
import { useList } from '../useList';

const LONG_WAIT = 10 * SECOND;
const stubs = ascending =>
  list({
    collection: 'stubs',
    orderBy: 'at',
    pageSize: 4,
    cached: true,
    ascending,
  });
const stub = at => ({ id: `s${at}`, at });
const newestFirst = rows => rows.map(({ id }) => id).reverse();
const postsAt = (author, times) =>
  times.map(createdAt => post(`${author}_p${createdAt}`, { createdAt }));

let server;
beforeEach(() => {
  server = createServer();
});

function openList(phone, source) {
  const { result, unmount } = phone.show(() => useList(source));
  const loadMore = () => act(() => result.current.paging.loadMore());
  return {
    unmount,
    loadMore,
    ids: () => result.current.ids,
    paging: () => result.current.paging,
    denied: () => result.current.denied,
    async scrollToEnd() {
      await server.answer();
      for (let page = 0; page < 200 && result.current.paging.hasMore; page++) {
        loadMore();
        await server.answer();
      }
    },
  };
}

async function restartAfterReading(source, options) {
  const phone = await openPhone();
  await openList(phone, source).scrollToEnd();
  return phone.restart(options);
}

describe('against a model', () => {
  // Each step leaves the newest at the top, as in a feed, an inbox or a conversation.
  const steps = fc.array(
    fc.oneof(
      fc.record({ add: fc.integer({ min: 1, max: 9 }) }),
      fc.constant({ add: 45 }),
      fc.record({ bump: fc.nat(50) }),
      fc.record({ remove: fc.nat(50) }),
      fc.constantFrom('answer', 'answerOnce', 'loadMore'),
      fc.constantFrom('loadMore', 'refresh', 'reopen', 'wait'),
    ),
    { maxLength: 12, size: 'max' },
  );

  test('whatever happened before, scrolling to the end shows each entry once and in order', () =>
    fc.assert(
      fc.asyncProperty(steps, async plan => {
        server = createServer();
        const phone = await openPhone();
        let view = openList(phone, stubs());
        let model = [];
        let at = 0;
        const removed = [];
        function putOnTop(id = `s${at}`) {
          model = [id, ...model.filter(each => each !== id)];
          server.put('stubs', { id, at: ++at });
        }
        const moves = {
          answer: server.answer,
          answerOnce: server.answerOnce,
          loadMore: () => view.loadMore(),
          wait: () => pass(LONG_WAIT),
          refresh: () =>
            act(() => {
              view.paging().refresh();
            }),
          reopen() {
            view.unmount();
            view = openList(phone, stubs());
          },
        };

        for (const step of [{ add: 6 }, 'answer', ...plan]) {
          if (step.add) {
            range(1, step.add).forEach(() => putOnTop());
          } else if (step.bump !== undefined) {
            putOnTop(model[step.bump % model.length]);
          } else if (step.remove !== undefined) {
            removed.push(...model.splice(step.remove % model.length, 1));
            server.remove(`stubs/${removed.at(-1)}`);
          } else {
            await moves[step]();
          }
        }
        await view.scrollToEnd();
        // A stub removed outside the live pages may stay: its row's own listener hides it.
        const kept = view.ids().filter(id => !removed.includes(id));
        const shown = [kept, view.paging().status];
        await phone.close();

        expect(shown).toEqual([model, 'ready']);
        expect(server.listeners.size).toBe(0);
      }),
      { seed: 20270107, numRuns: 150 },
    ));
});

test('asking for more before the first answer leaves no hole in a cached list', async () => {
  const phone = await openPhone();
  const all = range(1, 12).map(stub);
  server.put('stubs', ...all.slice(0, 10));
  const earlier = openList(phone, stubs());
  await server.answer();
  earlier.unmount();
  server.put('stubs', ...all.slice(10));

  const view = openList(phone, stubs());
  view.loadMore();
  await view.scrollToEnd();

  expect(view.ids()).toEqual(newestFirst(all));
});

test('following someone brings in all their earlier posts', async () => {
  const all = range(1, 30).map(createdAt =>
    post(`${createdAt % 2 ? 'ben' : 'cat'}_p${createdAt}`, { createdAt }),
  );
  putInFeed(server, ...all.filter(({ authorId }) => authorId === 'ben'));
  const feed = openList(await openPhone(), timeline('ana'));
  await feed.scrollToEnd();

  putInFeed(server, ...all);
  await feed.scrollToEnd();

  expect(feed.ids()).toEqual(newestFirst(all));
});

describe('a thread of two pages', () => {
  const numbered = createdAt =>
    comment(`ben_c${createdAt}_cat_p`, { createdAt });
  beforeEach(() =>
    range(1, 25).forEach(at => putInThread(server, numbered(at))),
  );

  test('gets its new comments after being opened offline', async () => {
    const phone = await restartAfterReading(thread('cat_p'));
    const view = openList(phone, thread('cat_p'));
    await pass(LONG_WAIT);

    putInThread(server, numbered(26));
    await view.scrollToEnd();

    expect(view.ids()).toEqual(range(1, 26).map(at => numbered(at).id));
  });

  test('shows a reply that falls between its pages', async () => {
    const view = openList(await openPhone(), thread('cat_p'));
    await view.scrollToEnd();

    putInThread(server, numbered(26), numbered(3));
    await server.answer();
    putInThread(server, numbered(27), numbered(19));
    await view.scrollToEnd();

    expect(view.ids().slice(19, 22)).toEqual(
      [19, 27, 20].map(at => numbered(at).id),
    );
  });
});

test('reopening the grid takes no post out of the stored feed', async () => {
  const all = postsAt('ben', range(1, 40));
  putInFeed(server, ...all);
  server.put('grid', ...all);
  const phone = await openPhone();
  const feed = openList(phone, timeline('ana'));
  const grid = openList(phone, communityGrid);
  await feed.scrollToEnd();
  await grid.scrollToEnd();
  grid.unmount();
  openList(phone, communityGrid);
  await server.answer();

  const offline = await phone.restart({ online: false });

  expect(openList(offline, timeline('ana')).ids()).toEqual(newestFirst(all));
});

test('a late first page keeps what is being read, and what lies between is filled in', async () => {
  const all = range(1, 17).map(stub);
  server.put('stubs', ...all.slice(0, 6));
  const view = openList(await restartAfterReading(stubs()), stubs());
  expect(view.ids()).toEqual(newestFirst(all.slice(0, 6)));
  await pass(LONG_WAIT);

  server.put('stubs', ...all);
  await server.answer();

  expect(view.ids()).toEqual(newestFirst(all));
});

test('after a long absence only a few pages are read unasked, and scrolling brings the rest', async () => {
  const all = range(1, 150).map(stub);
  server.put('stubs', ...all.slice(0, 6));
  const view = openList(await restartAfterReading(stubs()), stubs());
  await pass(LONG_WAIT);

  server.put('stubs', ...all);
  await server.answer();
  expect(view.ids()).toEqual(newestFirst(all).slice(0, 40));

  await view.scrollToEnd();
  expect(view.ids()).toEqual(newestFirst(all));
});

test('asking for more while a wide gap is being read leaves no hole', async () => {
  const all = range(1, 150).map(stub);
  server.put('stubs', ...all.slice(0, 6));
  const view = openList(await openPhone(), stubs());
  await server.answer();

  server.put('stubs', ...all);
  for (let page = 1; page < 10; page++) {
    await server.answerOnce();
  }
  view.loadMore();
  await view.scrollToEnd();

  expect(view.ids()).toEqual(newestFirst(all));
});

test('entries that arrive all through a long list take none of it away', async () => {
  const all = range(1, 150).map(stub);
  server.put('stubs', ...all.filter(({ at }) => at % 2));
  const view = openList(await openPhone(), stubs());
  await view.scrollToEnd();

  server.put('stubs', ...all);
  await server.answer();

  expect(view.ids()).toEqual(newestFirst(all));
});

test('a removed post leaves the open feed and the phone', async () => {
  putInFeed(server, post('ben_kept'), post('ben_spam', { text: 'Buy now' }));
  const phone = await openPhone();
  const feed = openList(phone, timeline('ana'));
  await server.answer();
  await phone.save();
  expect([...phone.disk.rows.values()].join()).toContain('Buy now');

  server.remove('posts/ben_spam');
  server.remove('users/ana/timeline/ben_spam');
  await server.answer();
  await phone.save();

  expect(feed.ids()).toEqual(['ben_kept']);
  expect([...phone.disk.rows.values()].join()).not.toContain('Buy now');
});

test('one malformed post spoils one row', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  putInFeed(server, post('ben_good'), post('ben_bad', { media: 'none' }));
  const feed = openList(await openPhone(), timeline('ana'));
  await server.answer();
  warn.mockRestore();

  expect([feed.ids(), feed.paging().status]).toEqual([['ben_good'], 'ready']);
});

test('when the batch of posts is denied, each is read alone', async () => {
  const all = postsAt('ben', [1, 2, 3]);
  putInFeed(server, ...all);
  const feed = openList(await openPhone(), timeline('ana'));
  await server.answerOnce();
  await pass();

  [...server.listeners]
    .find(({ target }) => target.collection === 'posts')
    .onError({ code: 'permission-denied' });
  await server.answer();

  expect([...server.listeners].map(({ target }) => target)).toEqual(
    expect.arrayContaining(all.map(({ id }) => `posts/${id}`)),
  );
  expect(feed.ids()).toEqual(newestFirst(all));
});

test('a slow list says that it failed, and recovers when the answer comes', async () => {
  const phone = await openPhone();
  const view = openList(phone, stubs());
  const standing = () => [
    view.paging().status,
    health.selectors.isOffline(phone.state()),
  ];
  expect(standing()).toEqual(['loading', false]);
  await pass(LONG_WAIT);
  expect(standing()).toEqual(['failed', true]);
  await server.answer();
  expect(standing()).toEqual(['ready', false]);
});

test('a denied list empties, and comes back by itself once it is allowed', async () => {
  server.put('stubs', stub(1));
  const view = openList(await openPhone(), stubs());
  await server.answer();

  const listener = [...server.listeners].find(
    ({ target }) => target.collection === 'stubs',
  );
  server.listeners.delete(listener);
  act(() => listener.onError({ code: 'permission-denied' }));
  expect([view.ids(), view.denied()]).toEqual([[], true]);

  await pass(MINUTE);
  await server.answer();
  expect([view.ids(), view.denied()]).toEqual([['s1'], false]);
});

test.each([false, true])(
  'forty pages hold no more listeners than ten (ascending: %s)',
  async ascending => {
    async function listenersAfter(pages) {
      server = createServer();
      server.put('stubs', ...range(1, pages * 4).map(stub));
      const view = openList(await openPhone(), stubs(ascending));
      await view.scrollToEnd();
      expect(view.ids()).toHaveLength(pages * 4);
      return server.listeners.size;
    }

    expect(await listenersAfter(40)).toBe(await listenersAfter(10));
  },
);
