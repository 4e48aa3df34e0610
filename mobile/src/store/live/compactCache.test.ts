import { postTable, thread, timeline } from '../../api/posts';
import { useRow } from '../hooks';
import { createServer, openPhone, pass } from '../test/phone';
import { comment, post, putInFeed, putInThread, range } from '../test/samples';
import { useList } from '../useList';

const THREADS = 200;
const COMMENTS = 19;

test('a long visit keeps in memory what is on screen and what is latest, not all that it has seen', async () => {
  const server = createServer();
  putInFeed(server, post('ben_feed'));
  server.put('posts', post('ben_shared'));
  const phone = await openPhone();
  const feed = phone.show(() => useList(timeline('ana')));
  const shared = phone.show(() => useRow(postTable, 'ben_shared'));
  const openThread = number =>
    phone.show(() => useList(thread(`cat_p${number}`)));

  for (const number of range(1, THREADS)) {
    for (const createdAt of range(1, COMMENTS)) {
      putInThread(
        server,
        comment(`ben_c${createdAt}_cat_p${number}`, {
          createdAt,
          text: '灯'.repeat(500),
        }),
      );
    }
    const view = openThread(number);
    await server.answer();
    view.unmount();
    await pass(6000);
  }

  expect(Object.keys(phone.state().cache.rows).length).toBeLessThan(2500);
  expect(feed.result.current.ids).toEqual(['ben_feed']);
  expect(shared.result.current.id).toBe('ben_shared');
  expect(openThread(THREADS).result.current.ids).toHaveLength(COMMENTS);

  const earliest = openThread(1);
  expect(earliest.result.current.ids).toEqual([]);
  await server.answer();
  expect(earliest.result.current.ids).toHaveLength(COMMENTS);
}, 60_000);
