import pWaitFor from 'p-wait-for';
import { DAY, MINUTE } from '@porchlight/domain/limits';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { randomId } from '@porchlight/domain/ids';
import { holderOf } from '../../backend/src/members/handles';
import { db } from '../../backend/src/platform/firestore';
import { actorFor } from './actors';
import { addDemoLife, ago } from './demoLife';
import { addDemoMembers } from './demoMembers';
import { addDemoPlaces } from './demoPlaces';
import { createDemoMedia } from './media/demoMedia';

const stories = [
  ['night_market', 'fireworks'],
  ['tom', 'hills'],
  ['mina', 'porch'],
  ['corner_bakery', 'bread'],
  ['night_market', 'lanterns'],
] as const;

/** Seeds an empty project. Stories last a day, so they are topped up on later runs too. */
export async function seedDemoCommunity(mediaFolder: string) {
  const media = await createDemoMedia(mediaFolder);

  if (!(await holderOf('mina'))) {
    const members = await addDemoMembers(media.avatars);
    await addDemoLife(members, media, await addDemoPlaces(members));
  }

  const live = await db
    .collection('stories')
    .where('createdAt', '>', new Date(Date.now() - DAY))
    .limit(1)
    .get();
  for (const [index, [handle, photo]] of live.empty ? stories.entries() : []) {
    const authorId = await holderOf(handle);
    if (authorId) {
      // A copy of its own, since an expired story's file is removed.
      const name = `${randomId()}.jpg`;
      await copyFile(
        path.join(mediaFolder, path.basename(media.photos[photo].url)),
        path.join(mediaFolder, name),
      );
      const url = `/media/${name}`;
      const id = await actorFor(authorId).story(
        { ...media.photos[photo], url, thumbUrl: url },
        ago(200 - index * 40).at,
      );
      // The emulator runs triggers in order, so this also waits for all before it.
      await pWaitFor(
        async () => !!(await db.doc(`stories/${id}`).get()).get('expiresAt'),
        { interval: 200, timeout: 5 * MINUTE },
      );
    }
  }
}
