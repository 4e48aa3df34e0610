import { pairId } from '@porchlight/domain/ids';
import { DAY, MINUTE } from '@porchlight/domain/limits';
import {
  audienceTable,
  storyRings,
  storyTable,
  storyViewTable,
} from '../../../mobile/src/api/stories';
import { test } from '../support/fixtures';
import { expectRules } from '../support/phones';
import { ago, clip, photo, video, writes } from '../support/samples';

test('a story is its author’s photo or video', async ({ ada, ben }) => {
  const id = await ada.story(photo());
  const tell = media => ada.phone.write(writes.story(ada), [media]);
  await expectRules({
    allows: {
      photo: () => tell(photo()),
      video: () => tell(video(60)),
      rings: () => ada.phone.list(storyRings(ada.id)),
      delete: () => ada.phone.write(writes.delete('story', id)),
    },
    denies: {
      sound: () => tell(clip()),
      'a video of 61 s': () => tell(video(61)),
      'a later start': () =>
        ada.phone.alter(writes.story(ada), { createdAt: ago(-DAY) }, [photo()]),
      'in another’s name': () => ben.phone.write(writes.story(ada), [photo()]),
      'another’s rings': () => ben.phone.list(storyRings(ada.id)),
      'another’s delete': () => ben.phone.write(writes.delete('story', id)),
    },
  });
});

test('a viewer writes their own view, and only the owner sees the viewers', async ({
  ada,
  ben,
  cleo,
}) => {
  const id = await ada.story(photo());
  await expectRules({
    allows: {
      view: () => ben.phone.write(writes.viewStory(id)),
      'own views': () =>
        ben.phone.read(storyViewTable.batch([pairId(ben.id, id)])),
      audience: () => ada.phone.read(audienceTable.path(id)),
    },
    denies: {
      'viewing one’s own': () => ada.phone.write(writes.viewStory(id)),
      'viewing for another': () =>
        ben.phone.alter(writes.viewStory(id), { userId: cleo.id }),
      'writing on the story': () =>
        ben.phone.send({
          path: storyTable.path(id),
          fields: { viewerIds: [ben.id] },
          merges: true,
        }),
      'another’s audience': () => ben.phone.read(audienceTable.path(id)),
      'listing the views': () =>
        ben.phone.read({
          collection: 'storyViews',
          where: [['storyId', '==', id]],
        }),
    },
  });
});

test('a story is refused after 24 hours, though the sweep has not run', async ({
  ada,
  ben,
}) => {
  const attemptsOn = id => ({
    read: () => ben.phone.read(storyTable.path(id)),
    'its author’s read': () => ada.phone.read(storyTable.path(id)),
    view: () => ben.phone.write(writes.viewStory(id)),
    report: () => ben.phone.write(writes.report('story', id)),
  });
  await expectRules({
    allows: attemptsOn(await ada.story(photo(), ago(DAY - MINUTE))),
    denies: attemptsOn(await ada.story(photo(), ago(DAY))),
  });
});
