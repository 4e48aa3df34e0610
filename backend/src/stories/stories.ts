import { FieldValue } from 'firebase-admin/firestore';
import { otherOfPair, ownerOf } from '@porchlight/domain/ids';
import { limits } from '@porchlight/domain/limits';
import { urlsOf } from '@porchlight/domain/media';
import { storyExpiry, type Story } from '@porchlight/domain/stories';
import { syncItem } from '../feed/fanOut';
import { discardMedia } from '../media/discards';
import { db, matching, read } from '../platform/firestore';
import { deleteAll, updateAll } from '../platform/pages';
import { every, onChange } from '../platform/triggers';

export const onStory = onChange<Story>(
  'stories',
  async ({ id, before, after }) => {
    if (after && !before) {
      await syncItem('stories', id);
      await updateAll(matching('stories', 'key', id), {
        expiresAt: new Date(storyExpiry(after.createdAt)),
      });
    }
    if (before && !after) {
      await syncItem('stories', id);
      await discardMedia(
        { targetType: 'story', targetId: id },
        urlsOf(before.media),
      );
      await deleteAll(matching('storyViews', 'storyId', id));
      await db.doc(`storyAudiences/${id}`).delete();
    }
  },
);

// Rules cannot hide one field, so `viewerIds` has a document that only the story's owner reads.
export const onStoryView = onChange('storyViews', ({ id }) =>
  db.runTransaction(async tx => {
    const [viewerId, storyId] = [ownerOf(id), otherOfPair(id)];
    if (await read(`stories/${storyId}`, tx)) {
      const viewerIds = (await read(`storyViews/${id}`, tx))
        ? FieldValue.arrayUnion(viewerId)
        : FieldValue.arrayRemove(viewerId);
      tx.set(
        db.doc(`storyAudiences/${storyId}`),
        { viewerIds },
        { merge: true },
      );
    }
  }),
);

export const sweepStories = every('15 minutes', () =>
  deleteAll(
    db
      .collection('stories')
      .where('createdAt', '<=', new Date(Date.now() - limits.storyLifetimeMs)),
  ),
);
