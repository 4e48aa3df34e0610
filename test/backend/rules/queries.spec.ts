import {
  newAddressedId,
  newOwnedId,
  pairId,
  randomId,
} from '@porchlight/domain/ids';
import { dueDiscards } from '../../../mobile/src/api/discards';
import {
  blockList,
  ownFollows,
  followTable,
  inviteList,
  memberTable,
} from '../../../mobile/src/api/members';
import { conversation } from '../../../mobile/src/api/messages';
import { caseTable } from '../../../mobile/src/api/moderation';
import { notificationList } from '../../../mobile/src/api/notifications';
import { placeChanges, placeTable } from '../../../mobile/src/api/places';
import {
  commentTable,
  likeTable,
  postTable,
  rsvpTable,
} from '../../../mobile/src/api/posts';
import { roomChannel, roomTable } from '../../../mobile/src/api/rooms';
import { published } from '../../../mobile/src/api/sources';
import { storyViewTable } from '../../../mobile/src/api/stories';
import { openRoom } from '../support/acts';
import { test } from '../support/fixtures';
import { each, expectRules } from '../support/phones';
import { times } from '../support/samples';
import { patch } from '../support/stored';

test('a full batch of thirty rows passes the rules', async ({ ada, mod }) => {
  const postId = await ada.post('Hello');
  const owned = () => newOwnedId(randomId());
  const marked = () => pairId(mod.id, owned());
  await expectRules({
    allows: each(
      {
        posts: [postTable, owned],
        comments: [commentTable, () => newAddressedId(randomId(), postId)],
        members: [memberTable, () => randomId()],
        rooms: [roomTable, owned],
        places: [placeTable, () => randomId()],
        cases: [caseTable, () => pairId(owned(), 'post')],
        follows: [followTable, () => pairId(mod.id, randomId())],
        likes: [likeTable, marked],
        answers: [rsvpTable, marked],
        views: [storyViewTable, marked],
      },
      ([table, makeId]) => mod.phone.read(table.batch(times(30, makeId))),
    ),
  });
});

/** The query with each of its filters left out, and with each other operator in its place. */
function loosened({ collection, where }) {
  return where.flatMap(([field, , wanted], index) => {
    const [value] = [wanted].flat();
    const ranges =
      value === null ? [] : ['<', '<=', '>', '>=', 'array-contains'];
    return [
      [],
      ...['!=', ...ranges].map(operator => [[field, operator, value]]),
      ...['not-in', 'array-contains-any'].map(operator => [
        [field, operator, [value]],
      ]),
    ].map(filters => [
      `${collection}: ${field} ${filters[0]?.[1] ?? 'left out'}`,
      { collection, where: where.toSpliced(index, 1, ...filters) },
    ]);
  });
}

// Two natural rules leak: `!(author in hidden)` to other operators, and a default to a missing filter.
test('no looser query gets past a field that a rule reads', async ({
  ada,
  ben,
  mod,
}) => {
  const postId = await ada.post('Hello');
  const roomId = await openRoom(ada, mod);
  await patch(`access/${mod.id}`, { hidden: [ben.id] });
  const by = (collection, field, value, others = []) => ({
    collection,
    where: [[field, '==', value], ...others],
  });
  for (const query of [
    by('posts', 'key', postId, published),
    by('posts', 'authorId', ada.id, published),
    by('comments', 'key', newAddressedId(ada.id, postId), published),
    by('rooms', 'key', roomId, published),
    by('users', 'key', ada.id, [['status', '==', 'active']]),
    by('cases', 'key', pairId(postId, 'post')),
    by('places', 'createdBy', mod.id),
    ...['likes', 'rsvps', 'storyViews'].map(marks =>
      by(marks, 'userId', mod.id),
    ),
    ownFollows(mod.id),
    blockList(mod.id),
    inviteList(mod.id),
    notificationList(mod.id),
    conversation(mod.id, ada.id),
    dueDiscards(mod.id),
    placeChanges.approved,
    roomChannel(mod.phone, roomId, mod.id).signals,
  ]) {
    await expectRules({
      allows: { [query.collection]: () => mod.phone.read(query) },
      denies: each(Object.fromEntries(loosened(query)), mod.phone.read),
    });
  }
});

test('one blocked author or one other status denies a whole query', async ({
  ada,
  ben,
  cleo,
}) => {
  await patch(`access/${ada.id}`, { hidden: [cleo.id] });
  const posts = (authors, statuses) => ({
    collection: 'posts',
    where: [
      ['authorId', 'in', authors.map(({ id }) => id)],
      ['status', 'in', statuses],
      ['authorActive', '==', true],
    ],
  });
  await expectRules({
    allows: each({ visible: posts([ada, ben], ['visible']) }, ada.phone.read),
    denies: each(
      {
        author: posts([ben, cleo], ['visible']),
        status: posts([ben], ['visible', 'removed']),
        key: postTable.batch([ben, cleo].map(({ id }) => newOwnedId(id))),
        profile: memberTable.batch([ben.id, cleo.id]),
      },
      ada.phone.read,
    ),
  });
});
