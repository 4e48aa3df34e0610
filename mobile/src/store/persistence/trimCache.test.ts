import { Buffer } from 'node:buffer';
import { randomId } from '@porchlight/domain/ids';
import { limits } from '@porchlight/domain/limits';
import { fitsLimit } from '@porchlight/domain/text';
import { cache } from '../cache';
import { placesChanged } from '../places';
import { createServer, openPhone } from '../test/phone';
import { post, range } from '../test/samples';

const FEED = 'users/ana/timeline';

let phone;
beforeEach(async () => {
  createServer();
  phone = await openPhone({ online: false });
});

function receiveList(key, length, text, receivedAt, cached = true) {
  const entries = range(1, length).map(order => {
    const id = `${'m'.repeat(28)}_${receivedAt}x${order}`;
    return { id, order, paths: [`posts/${id}`] };
  });
  const rows = entries.map(({ id, paths }) => [
    paths[0],
    { value: post(id, { text }), cached },
  ]);
  phone.store.dispatch(
    cache.actions.received({
      rows: Object.fromEntries(rows),
      lists: { [key]: { entries, complete: true, cached, receivedAt } },
    }),
  );
}

const restored = async () => (await phone.restart()).state().cache;
const largestRowBytes = () =>
  Math.max(...[...phone.disk.rows.values()].map(row => Buffer.byteLength(row)));

test.each([
  ['nothing', ''],
  ['letters', 'a'],
  ['quotes, which are escaped twice', '"'],
  ['control characters', '\u0001'],
  ['Chinese', '灯'],
  ['family emoji', '👨‍👩‍👧‍👦'],
  ['the longest characters allowed', `灯${'\u20d0'.repeat(15)}`],
])(
  'after heavy use with posts full of %s, each row is under 1 MB and the feed opens',
  async (_, character) => {
    const text = character.repeat(limits.postText);
    expect(fitsLimit(text, limits.postText)).toBe(true);
    receiveList(FEED, 100, text, 0);
    const lists = text.length > limits.postText ? 5 : 60;
    range(1, lists).forEach(at => receiveList(`list${at}`, 40, text, at));

    const stored = await restored();

    expect(largestRowBytes()).toBeLessThan(1_000_000);
    expect(largestRowBytes()).toBeGreaterThan(400_000);
    const { entries, complete } = stored.lists[FEED];
    expect(complete).toBe(false);
    expect(entries.length).toBeGreaterThan(1);
    expect(entries.map(({ order }) => order)).toEqual(range(1, entries.length));
    expect(entries.filter(({ paths }) => !stored.rows[paths[0]])).toEqual([]);
  },
);

test('of thousands of lists, the latest are kept', async () => {
  const lists = range(1, 8000).map(receivedAt => [
    `posts/${'m'.repeat(40)}${receivedAt}/thread`,
    { entries: [], complete: true, cached: true, receivedAt },
  ]);
  phone.store.dispatch(
    cache.actions.received({ lists: Object.fromEntries(lists) }),
  );

  const kept = Object.keys((await restored()).lists);

  expect(largestRowBytes()).toBeLessThan(1_000_000);
  expect(kept).toContain(lists.at(-1)[0]);
  expect(kept).not.toContain(lists[0][0]);
});

test('a small cache is kept whole, without what is not to be stored', async () => {
  receiveList(FEED, 20, 'Evening', 1);
  const { rows, lists } = phone.state().cache;
  receiveList('queue', 5, 'Reported', 2, false);
  phone.store.dispatch(cache.actions.received({ paging: { [FEED]: true } }));

  expect(await restored()).toEqual(
    expect.objectContaining({ rows, lists, paging: {} }),
  );
});

test('a full map, described in Chinese, is kept in rows under 1 MB', async () => {
  const changes = range(1, limits.placesHeld).map(() => {
    const place = {
      id: randomId(),
      name: '灯'.repeat(limits.placeName),
      description: '灯'.repeat(limits.placeDescription),
      category: 'nightlife',
      lat: 51.50735123456789,
      lng: -0.12775812345678,
      createdBy: 'm'.repeat(28),
      status: 'approved',
      updatedAt: 1799323200000.123,
    };
    return [place.id, place];
  });
  phone.store.dispatch(
    placesChanged({ feed: 'approved', changes, upTo: { order: 1 } }),
  );

  const shards = Object.values((await phone.restart()).state().places);

  expect(shards.flatMap(({ byId }) => Object.keys(byId))).toHaveLength(
    limits.placesHeld,
  );
  expect(largestRowBytes()).toBeLessThan(1_000_000);
});
