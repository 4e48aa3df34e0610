import { DAY, MINUTE } from '@porchlight/domain/limits';
import { urlsOf } from '@porchlight/domain/media';
import { sweepStories } from '../../../backend/src';
import { expect, test } from '../support/fixtures';
import { ago, photo, writes } from '../support/samples';
import { all, idsIn, stored, tracesOf } from '../support/stored';

test('each viewer of a story counts once', async ({
  ada,
  ben,
  cleo,
  triggers,
}) => {
  const id = await ada.story(photo());
  for (const viewer of [ben, cleo, ben]) {
    await viewer.write(writes.viewStory(id));
    await triggers.settle();
  }
  expect(await stored(`storyAudiences/${id}`)).toMatchObject({
    viewerIds: [ben.id, cleo.id],
  });
});

test('the sweep deletes a story after 24 hours, with its rings, views and files', async ({
  ada,
  ben,
  triggers,
}) => {
  const old = await ada.story(photo('old'), ago(DAY));
  const young = await ada.story(photo(), ago(DAY - MINUTE));
  await ben.follow(ada.id);
  await ben.write(writes.viewStory(old));
  await triggers.settle();
  await sweepStories.run({});
  await triggers.settle();

  expect(await tracesOf(old)).toEqual([]);
  expect(await idsIn(`users/${ben.id}/rings`)).toEqual([young]);
  expect(await all(`users/${ada.id}/discards`)).toMatchObject([
    { urls: urlsOf(photo('old')) },
  ]);
  const { createdAt, expiresAt } = await stored(`stories/${young}`);
  expect(expiresAt - createdAt).toBe(DAY);
});
