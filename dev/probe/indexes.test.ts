import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import indexFile from '../../backend/firestore.indexes.json';
import {
  blockList,
  ownFollows,
  inviteList,
} from '../../mobile/src/api/members';
import {
  conversation,
  unreadConversations,
} from '../../mobile/src/api/messages';
import {
  notificationList,
  unreadNotifications,
} from '../../mobile/src/api/notifications';
import { pendingPlaces } from '../../mobile/src/api/places';
import { postsBy } from '../../mobile/src/api/posts';
import { checkIndexes } from './checkIndexes';
import { missingIndex } from './indexes';

const NO_INDEXES = { indexes: [], fieldOverrides: [] };
const operators = {
  '==': 'EQUAL',
  '<': 'LESS_THAN',
  in: 'IN',
  has: 'ARRAY_CONTAINS',
};

function clause([fieldPath, operator = '==']) {
  const field = { fieldPath };
  return operator === 'null'
    ? { unaryFilter: { field, op: 'IS_NULL' } }
    : { fieldFilter: { field, op: operators[operator] } };
}

/** A query as it goes over the wire. A filter is a field, then its operator unless that is `==`. */
function query(collectionId, wanted, sortedBy, direction = 'ASCENDING') {
  const filters = wanted.map(filter => clause(filter.split(' ')));
  return {
    from: [{ collectionId }],
    where: filters.length > 1 ? { compositeFilter: { filters } } : filters[0],
    orderBy:
      sortedBy &&
      [sortedBy, '__name__'].map(fieldPath => ({
        field: { fieldPath },
        direction,
      })),
  };
}

const groupQuery = (collectionId, filter) => ({
  ...query(collectionId, [filter]),
  from: [{ collectionId, allDescendants: true }],
});

const appQueries = [
  blockList('ana'),
  ownFollows('ana'),
  inviteList('ana'),
  conversation('ana', 'ben'),
  unreadConversations('ana'),
  notificationList('ana'),
  unreadNotifications('ana'),
  pendingPlaces(),
  pendingPlaces('ana'),
  postsBy('ana', 'ben', true),
].map(({ collection, where, orderBy, ascending }) =>
  query(
    collection.split('/').at(-1),
    where.map(([field, operator]) => `${field} ${operator}`),
    orderBy,
    ascending ? 'ASCENDING' : 'DESCENDING',
  ),
);

// Written out, since the functions build theirs as they run. The emulator suites check the real ones.
const functionQueries = [
  query('directory', ['terms has'], 'name'),
  query('messages', ['status', 'senderId', 'readAt null', 'sentAt <']),
  query('follows', ['followeeId'], 'createdAt', 'DESCENDING'),
  query('rsvps', ['postId'], 'createdAt', 'DESCENDING'),
  query('posts', ['authorId'], 'createdAt', 'DESCENDING'),
  query('stories', ['authorId'], 'createdAt', 'DESCENDING'),
  query('reports', ['targetType', 'targetId', 'state'], 'createdAt'),
  query('users', ['status', 'underReview'], 'followerCount', 'DESCENDING'),
  groupQuery('timeline', 'key'),
  groupQuery('rings', 'key'),
  groupQuery('messages', 'senderId'),
  groupQuery('messages', 'media.type'),
  groupQuery('receipts', 'createdAt <'),
];

const queries = [...appQueries, ...functionQueries];
const lackedBy = file =>
  queries.flatMap(each => missingIndex(each, file) ?? []);

test('the index file serves the app and the functions', () => {
  expect(lackedBy(indexFile)).toEqual([]);
});

describe.each(['indexes', 'fieldOverrides'])('of the %s', part => {
  test.each(indexFile[part])(
    'taking out number $#, on $collectionGroup, fails the check',
    taken => {
      const rest = indexFile[part].filter(each => each !== taken);

      expect(lackedBy({ ...indexFile, [part]: rest })).toMatchObject([
        { collectionGroup: taken.collectionGroup },
      ]);
    },
  );
});

test.each([
  ['a whole collection', query('posts', [])],
  ['equalities alone', query('posts', ['key in', 'status', 'authorActive'])],
  ['equalities paged by id', query('posts', ['authorId'], '__name__')],
  ['one sorted field', query('grid', [], 'createdAt', 'DESCENDING')],
  ['a range on the sorted field', query('rooms', ['endedAt <'], 'endedAt')],
])('no index is needed for %s', (_, simple) => {
  expect(missingIndex(simple, NO_INDEXES)).toBeNull();
});

test.each([
  ['the other direction', query('blocks', ['blockerId'], 'createdAt')],
  [
    'a further filter',
    query('blocks', ['blockerId', 'name'], 'createdAt', 'DESCENDING'),
  ],
  ['another collection', query('likes', ['postId'], 'createdAt', 'DESCENDING')],
  [
    'an equality in place of a search in a list',
    query('directory', ['terms'], 'name'),
  ],
  ['a range beside an equality', query('rooms', ['state', 'endedAt <'])],
  ['a group with no override', groupQuery('thread', 'key')],
  [
    'a direction that an override took away',
    query('timeline', [], 'key', 'DESCENDING'),
  ],
])('no index in the file serves %s', (_, unserved) => {
  expect(missingIndex(unserved, indexFile)).not.toBeNull();
});

test('the indexes that the check asks for are the ones that satisfy it', () => {
  const indexes = appQueries.map(each => missingIndex(each, NO_INDEXES));

  for (const each of appQueries) {
    expect(missingIndex(each, { ...NO_INDEXES, indexes })).toBeNull();
  }
});

test('a run fails on one recorded query without an index, and names it', () => {
  const print = jest.spyOn(console, 'log').mockImplementation();
  const folder = mkdtempSync(path.join(tmpdir(), 'traffic-'));
  function check(recorded) {
    const log = path.join(folder, 'traffic.jsonl');
    const lines = [{ writes: 1 }, ...recorded.map(each => ({ query: each }))];
    writeFileSync(log, lines.map(line => `${JSON.stringify(line)}\n`).join(''));
    return checkIndexes(log);
  }

  const verdicts = [
    queries,
    [...queries, query('likes', ['userId'], 'createdAt')],
  ].map(check);
  rmSync(folder, { recursive: true });

  expect(verdicts).toEqual([true, false]);
  expect(print).toHaveBeenLastCalledWith(expect.stringContaining('"likes"'));
});
