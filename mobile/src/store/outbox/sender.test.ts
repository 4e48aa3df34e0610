import { MINUTE } from '@porchlight/domain/limits';
import { Problem } from '../../utils/errors';
import { createServer, openPhone, pass } from '../test/phone';
import { photo, writes } from '../test/samples';

const never = () => new Promise(() => {});

let server;
let phone;
let mediaStore;
beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  server = createServer();
  mediaStore = {
    upload: jest.fn(async ({ name }) => ({ url: `store:${name}` })),
    remove: jest.fn(async () => {}),
  };
  phone = await openPhone({ mediaStore, online: false });
  await server.answer();
});

const tries = () =>
  server.commit.mock.calls.map(([, me, receipt, { path, fields }]) => ({
    me,
    receipt,
    fields,
    id: path.split('/').at(-1),
  }));
const triedIds = () => tries().map(({ id }) => id);
const states = () => phone.items().map(({ state }) => state);
const uploaded = () => mediaStore.upload.mock.calls.map(([{ name }]) => name);
const queueMessages = (...ids) =>
  ids.forEach(id => phone.queue(writes.message(id)));

describe('lanes', () => {
  test('a failing message holds back its own conversation and no other', async () => {
    server.commit.mockRejectedValueOnce(new Error('unavailable'));
    queueMessages('ana_1_ben', 'ana_2_ben', 'ana_3_cat');
    await pass(MINUTE);
    expect(triedIds()).toEqual([]);

    await phone.setOnline(true);
    expect(triedIds()).toEqual(['ana_1_ben', 'ana_3_cat']);
    await pass(MINUTE);
    expect(triedIds().slice(2)).toEqual(['ana_1_ben', 'ana_2_ben']);
  });

  test('a slow upload does not hold back “hi”', async () => {
    mediaStore.upload.mockImplementation(never);
    phone.queue(writes.post('ana_p'), [photo('large')]);
    queueMessages('ana_hi_ben');
    await phone.setOnline(true);

    expect(triedIds()).toEqual(['ana_hi_ben']);
  });

  test('reports go out before the block of their author', async () => {
    const complaint = { targetType: 'post', reason: 'spam', note: '' };
    phone.queue({ act: 'report', id: 'ben_1', ...complaint });
    phone.queue({ act: 'report', id: 'ben_2', ...complaint });
    phone.queue({ act: 'block', id: 'ben', on: true, name: 'Ben' });
    await phone.setOnline(true);

    expect(triedIds()).toEqual(['ana_ben_1_post', 'ana_ben_2_post', 'ana_ben']);
  });

  test.each([
    ['post', 'ana_p'],
    ['comment', 'ana_c_ben_p'],
    ['message', 'ana_m_ben'],
  ])('deleting a %s waits for its writing', async (act, id) => {
    server.commit.mockRejectedValueOnce(new Error('unavailable'));
    phone.queue(writes[act](id));
    phone.queue(writes.delete(act, id));
    await phone.setOnline(true);
    await pass(MINUTE);

    expect(tries().map(({ fields }) => !!fields)).toEqual([true, true, false]);
  });

  test('no edit of a post is sent after its deletion', async () => {
    phone.queue(writes.editPost('ana_p', 'First'));
    phone.queue(writes.editPost('ana_p', 'Second'));
    phone.queue(writes.delete('post', 'ana_p'));
    await phone.setOnline(true);

    expect(tries().at(-1).fields).toBeUndefined();
  });

  test('a refused message waits for Retry and does not block the next', async () => {
    server.commit.mockResolvedValueOnce('refused');
    queueMessages('ana_1_ben', 'ana_2_ben');
    await phone.setOnline(true);
    expect(states()).toEqual(['refused', 'sent']);
    await pass(5 * MINUTE);
    expect(states()).toEqual(['refused']);

    phone.sender.retry(phone.items()[0].id);
    await pass();
    expect(triedIds()).toEqual(['ana_1_ben', 'ana_2_ben', 'ana_1_ben']);
  });
});

test('every try carries one receipt, through timeouts, Retry and a restart', async () => {
  server.commit.mockImplementation(never);
  queueMessages('ana_1_ben');
  const [{ id }] = phone.items();
  await phone.setOnline(true);
  await pass(2 * MINUTE);
  phone.sender.retry(id);
  expect(await phone.sender.discard(id)).toBe(false);

  server.commit.mockResolvedValue('sent');
  phone = await phone.restart();
  await pass();

  expect(states()).toEqual(['sent']);
  expect(tries().length).toBeGreaterThan(3);
  expect(new Set(tries().map(({ receipt }) => receipt))).toEqual(new Set([id]));
});

test('a passing fault is tried for as long as it lasts, at a falling pace', async () => {
  server.commit.mockRejectedValue(new Error('unavailable'));
  queueMessages('ana_1_ben');
  await phone.setOnline(true);
  await pass(30 * MINUTE);
  expect(tries().length).toBeLessThan(90);

  server.commit.mockClear().mockResolvedValue('sent');
  await pass(MINUTE);
  expect(triedIds()).toEqual(['ana_1_ben']);
});

test('past the write budget the outbox says so, waits and loses nothing', async () => {
  server.commit.mockResolvedValue('overBudget');
  queueMessages('ana_1_ben', 'ana_2_ben');
  await phone.setOnline(true);
  await pass(5 * MINUTE);
  expect(phone.state().health.overBudget).toBe(true);

  server.commit.mockClear().mockResolvedValue('sent');
  await pass(MINUTE);
  expect(triedIds()).toEqual(['ana_1_ben', 'ana_2_ben']);
  expect(phone.state().health.overBudget).toBe(false);
});

describe('a post whose second photo fails to upload', () => {
  async function failWith(error) {
    mediaStore.upload
      .mockResolvedValueOnce({ url: 'store:one.jpg' })
      .mockRejectedValueOnce(error);
    phone.queue(writes.post('ana_p'), [photo('one'), photo('two')]);
    await phone.setOnline(true);
    expect(tries()).toEqual([]);
  }

  test('resumes there after a restart, and is published whole', async () => {
    await failWith(new Error('connection reset'));
    phone = await phone.restart();
    await pass();

    expect(uploaded()).toEqual(['one.jpg', 'two.jpg', 'two.jpg']);
    expect(tries()).toMatchObject([
      {
        fields: { media: [{ url: 'store:one.jpg' }, { url: 'store:two.jpg' }] },
      },
    ]);
  });

  test('says why if it was refused, and leaves no file once discarded', async () => {
    await failWith(new Problem('That photo is too large.'));
    const [item] = phone.items();
    expect(item.problem).toBe('That photo is too large.');

    await phone.sender.discard(item.id);
    await pass();

    expect(mediaStore.remove.mock.calls).toEqual([['store:one.jpg']]);
    expect(phone.files.removeKept.mock.calls).toEqual([
      ['one.jpg'],
      ['two.jpg'],
    ]);
  });
});

describe('on one phone', () => {
  test('a forced sign-out keeps unsent work for that member alone', async () => {
    queueMessages('ana_1_cat');
    await phone.close('cache');

    const ben = await openPhone({ me: 'ben', disk: phone.disk });
    await pass(MINUTE);
    expect([ben.items(), tries()]).toEqual([[], []]);
    await ben.close('everything');

    await openPhone({ disk: phone.disk });
    await pass();
    expect(tries()).toMatchObject([{ me: 'ana', id: 'ana_1_cat' }]);
  });

  test('signing out leaves no row and no unsent file', async () => {
    phone.queue(writes.post('ana_p'), [photo('one')]);
    await phone.close('everything');
    await pass(MINUTE);

    expect([...phone.disk.rows.keys()]).toEqual([]);
    expect(phone.files.removeKept).toHaveBeenCalledWith('one.jpg');
  });
});
