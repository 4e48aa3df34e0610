import { ownerOf, pairId } from '@porchlight/domain/ids';
import {
  audienceSchema,
  storySchema,
  type Story,
} from '@porchlight/domain/stories';
import { memberRef } from './members';
import { list, marksTable, type Table } from './sources';

// Read one by one: a query would need the phone's clock to agree with the rule's.
export const storyTable: Table<Story> = {
  schema: storySchema,
  path: id => `stories/${id}`,
  cached: true,
};

export const storyViewTable = marksTable('storyViews', 'userId', 'storyId');

export const audienceTable: Table<{ viewerIds: string[] }> = {
  schema: audienceSchema,
  path: storyId => `storyAudiences/${storyId}`,
};

export const storyRings = (me: string) =>
  list({
    collection: `users/${me}/rings`,
    orderBy: 'createdAt',
    pageSize: 60,
    needs: id => [
      { table: storyTable, id },
      memberRef(ownerOf(id)),
      { table: storyViewTable, id: pairId(me, id) },
    ],
    cached: true,
  });
