import { ownerOf } from '@porchlight/domain/ids';
import {
  notificationSchema,
  type Notification,
} from '@porchlight/domain/notifications';
import { memberRef } from './members';
import { list, type Filter, type Table } from './sources';

export const notificationTable: Table<Notification> = {
  schema: notificationSchema,
  path: id => `notifications/${id}`,
  cached: true,
};

const addressedTo = (me: string): Filter[] => [
  ['userId', '==', me],
  ['actorActive', '==', true],
];

export const notificationList = (me: string) =>
  list({
    collection: 'notifications',
    where: addressedTo(me),
    orderBy: 'createdAt',
    table: notificationTable,
    needs: id => [memberRef(ownerOf(id))],
    cached: true,
  });

export const unreadNotifications = (me: string) =>
  list({
    collection: 'notifications',
    where: [...addressedTo(me), ['read', '==', false]],
    orderBy: 'createdAt',
    pageSize: 10,
    cached: true,
  });
