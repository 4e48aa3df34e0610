import { act } from '@testing-library/react-native';
import { bookmarkIdOf } from '@porchlight/domain/ids';
import { timeline } from '../api/posts';
import { createServer, openPhone } from './test/phone';
import { post, putInFeed, range } from './test/samples';
import { watchBookmarks } from './upkeep';
import { useList } from './useList';

test('earlier posts are asked for once each time the reader reaches their bookmark', async () => {
  const server = createServer();
  const moveBookmark = createdAt =>
    server.put('users/ana/timeline', { id: bookmarkIdOf('ben'), createdAt });
  putInFeed(
    server,
    ...range(1, 50).map(at => post(`ben_p${at}`, { createdAt: at })),
  );
  moveBookmark(25);
  const phone = await openPhone();
  watchBookmarks(phone);
  const { result } = phone.show(() => useList(timeline('ana')));
  async function requestsAfterPaging() {
    act(() => result.current.paging.loadMore());
    await server.answer();
    return server.commit.mock.calls.map(call => call.at(-1).path);
  }

  expect(await requestsAfterPaging()).toEqual([]);
  expect(await requestsAfterPaging()).toEqual(['follows/ana_ben']);
  putInFeed(server, post('ben_p51', { createdAt: 51 }));
  await server.answer();
  moveBookmark(3);
  await server.answer();
  expect(server.commit).toHaveBeenCalledTimes(1);
  expect(await requestsAfterPaging()).toHaveLength(2);
  expect(result.current.ids).toHaveLength(51);
});
