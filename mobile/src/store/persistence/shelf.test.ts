import { MINUTE } from '@porchlight/domain/limits';
import { timeline } from '../../api/posts';
import { drafts } from '../drafts';
import { createDisk } from '../test/disk';
import { createServer, openPhone, pass } from '../test/phone';
import { post, putInFeed, writes } from '../test/samples';
import { useList } from '../useList';

const rowKey = name => `porchlight:ana:${name}`;
const queuedIds = phone => phone.items().map(({ write }) => write.id);

let disk;
const open = () => openPhone({ disk, online: false });

/** What the next start finds if the app is killed now. */
const afterKill = () =>
  openPhone({ disk: createDisk(Object.fromEntries(disk.rows)), online: false });

function cutShort(name) {
  const half = disk.rows.get(rowKey(name)).slice(0, 40);
  disk.rows.set(rowKey(name), half);
  return half;
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  // redux-persist logs a row that it cannot parse.
  jest.spyOn(console, 'log').mockImplementation();
  const server = createServer();
  putInFeed(server, post('ben_p', { text: 'x'.repeat(2000) }));
  disk = createDisk();
  const phone = await open();
  phone.show(() => useList(timeline('ana')));
  await server.answer();
  phone.queue(writes.message('ana_1_ben'));
  phone.store.dispatch(
    drafts.actions.changed({ key: 'message/ben', fields: { text: 'And' } }),
  );
  await phone.close();
});

test('a queued item is stored at once', async () => {
  (await open()).queue(writes.message('ana_2_ben'));
  await pass();

  expect(queuedIds(await afterKill())).toEqual(['ana_1_ben', 'ana_2_ben']);
});

test('a damaged cache costs no queued item and no draft', async () => {
  cutShort('cache');
  const phone = await open();

  expect(phone.state().cache.rows).toEqual({});
  expect(queuedIds(phone)).toEqual(['ana_1_ben']);
  expect(phone.state().drafts.byKey).toEqual({
    'message/ben': { text: 'And' },
  });
  expect(phone.lostSavedWork).toBe(false);
});

test('a damaged outbox is set aside and told once, and the rest goes on', async () => {
  const half = cutShort('outbox');
  const phone = await open();
  expect(phone.lostSavedWork).toBe(true);
  phone.queue(writes.message('ana_2_ben'));

  const next = await phone.restart({ online: false });
  expect([...disk.rows.values()]).toContain(half);
  expect(next.lostSavedWork).toBe(false);
  expect(queuedIds(next)).toEqual(['ana_2_ben']);
  expect(next.state().drafts.byKey['message/ben'].text).toBe('And');

  await next.close('everything');
  expect(disk.rows.size).toBe(0);
});

describe('a failed read', () => {
  function failReading(name) {
    const { getItem } = disk;
    disk.getItem = key =>
      key === rowKey(name)
        ? Promise.reject(new Error('database is locked'))
        : getItem(key);
  }

  test.each(['outbox', 'drafts'])(
    'of the %s stops the start and overwrites nothing',
    async name => {
      const before = new Map(disk.rows);
      failReading(name);

      await expect(open()).rejects.toThrow('database is locked');
      await pass(MINUTE);
      expect(disk.rows).toEqual(before);
    },
  );

  test('of the cache does not stop the start', async () => {
    failReading('cache');

    expect(queuedIds(await open())).toEqual(['ana_1_ben']);
  });
});

test('a read that takes a minute loses nothing', async () => {
  const { getItem } = disk;
  disk.getItem = key =>
    new Promise(resolve => setTimeout(() => resolve(getItem(key)), MINUTE));
  const opening = open();
  await pass(MINUTE);

  expect(queuedIds(await opening)).toEqual(['ana_1_ben']);
});

describe('on a full disk', () => {
  let phone;
  beforeEach(async () => {
    phone = await open();
    await pass(MINUTE);
  });

  test('the cache gives way to a queued item', async () => {
    disk.capacity = disk.used();
    phone.queue(writes.message('ana_2_ben'));
    await pass();

    expect(queuedIds(await afterKill())).toEqual(['ana_1_ben', 'ana_2_ben']);
    expect(phone.state().health.unsaved).toEqual([]);
  });

  test('a save that still fails is shown, and what was stored stays', async () => {
    disk.capacity = 0;
    phone.queue(writes.message('ana_2_ben'));
    await pass();

    expect(phone.state().health.unsaved).toContain(rowKey('outbox'));
    expect(queuedIds(phone)).toEqual(['ana_1_ben', 'ana_2_ben']);
    expect(queuedIds(await afterKill())).toEqual(['ana_1_ben']);
  });

  test('a failed save is made good once there is room', async () => {
    disk.capacity = 0;
    phone.queue(writes.message('ana_2_ben'));
    await pass();

    disk.capacity = Infinity;
    await phone.save();
    await pass(MINUTE);

    expect(queuedIds(await afterKill())).toEqual(['ana_1_ben', 'ana_2_ben']);
    expect(phone.state().health.unsaved).toEqual([]);
  });
});
