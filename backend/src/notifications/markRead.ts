import { matching } from '../platform/firestore';
import { updateAll } from '../platform/pages';
import { onChange } from '../platform/triggers';

export const onNotificationsRead = onChange<{ upTo: number }>(
  'users/{parentId}/markers',
  async ({ parentId, after }) =>
    after &&
    updateAll(
      matching('notifications', 'userId', parentId)
        .where('actorActive', '==', true)
        .where('read', '==', false)
        .where('createdAt', '<=', new Date(Math.ceil(after.upTo)))
        .orderBy('createdAt', 'desc'),
      { read: true },
    ),
);
