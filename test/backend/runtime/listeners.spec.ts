import {
  commentTable,
  postTable,
  timeline,
} from '../../../mobile/src/api/posts';
import { storyTable } from '../../../mobile/src/api/stories';
import { health } from '../../../mobile/src/store/health';
import { selectRow } from '../../../mobile/src/store/selectors';
import { isAllowed } from '../support/phones';
import { expect, test } from '../support/runningApp';
import { photo } from '../support/samples';
import { patch } from '../support/stored';

function watchRows(app, table, ids) {
  app.runtime.rows.retain(ids.map(id => ({ table, id })));
  return () => ids.map(id => selectRow(app.state(), table, id));
}

test('a denied batch query falls back to single reads', async ({
  app,
  ada,
  ben,
}) => {
  const posts = [await ben.post('Kept'), await ben.post('Removed')];
  const ids = await Promise.all(
    posts.map(postId => ben.comment(postId, 'Nice')),
  );
  await patch(`posts/${posts[1]}`, { status: 'removed' });
  expect(await isAllowed(() => ada.phone.read(commentTable.batch(ids)))).toBe(
    false,
  );
  await expect
    .poll(watchRows(app, commentTable, ids))
    .toMatchObject([{ text: 'Nice' }, null]);
});

test('a listener that failed comes back by itself', async ({ app, ben }) => {
  const id = await ben.story(photo());
  await patch(storyTable.path(id), { status: 'hidden' });
  const rows = watchRows(app, storyTable, [id]);
  await expect.poll(rows).toEqual([null]);
  await patch(storyTable.path(id), { status: 'visible' });
  await expect.poll(rows).toMatchObject([{ id }]);
});

test('with the server out of reach, a cold start shows the cached feed and the banner, then catches up', async ({
  app,
  ada,
  triggers,
}) => {
  const feed = timeline(ada.id);
  const texts = () =>
    app
      .state()
      .cache.lists[feed.key]?.entries.map(
        ({ id }) => selectRow(app.state(), postTable, id)?.text,
      );
  const showsBanner = () => health.selectors.isOffline(app.state());
  const post = text => ada.post(text).then(triggers.settle);
  await post('Cached');
  app.runtime.lists.retain(feed);
  await expect.poll(texts).toEqual(['Cached']);

  app.link.isDown = true;
  await app.restart();
  app.runtime.lists.retain(feed);
  expect(texts()).toEqual(['Cached']);
  await post('Missed');
  await expect.poll(showsBanner).toBe(true);

  app.link.isDown = false;
  await expect.poll(texts, { timeout: 25_000 }).toEqual(['Missed', 'Cached']);
  await expect.poll(showsBanner).toBe(false);
});
