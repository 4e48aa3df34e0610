import { MINUTE } from '@porchlight/domain/limits';
import { memberTable } from '../../api/members';
import {
  conversation,
  inbox,
  inboxTable,
  messageTable,
} from '../../api/messages';
import { postTable, timeline } from '../../api/posts';
import { selectStep } from '../../features/account/lib/steps';
import { useCommentDraft } from '../../features/comments/lib/useCommentDraft';
import { postedPart } from '../../features/composer/lib/postDraft';
import { selectRow } from '../selectors';
import { createDisk } from '../test/disk';
import { createServer, openPhone, pass } from '../test/phone';
import version1 from '../test/storedVersion1.json';
import { useList } from '../useList';

// The fixture is what installed phones hold. If a change breaks it, write a migration and leave it be.
const encodeEach = (fields, encode = JSON.stringify) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, encode(value)]),
  );
const rows = encodeEach(version1, row => JSON.stringify(encodeEach(row)));

let server;
let phone;
let upload;
beforeEach(async () => {
  server = createServer();
  upload = jest.fn(async ({ name }) => ({ url: `store:${name}` }));
  phone = await openPhone({
    disk: createDisk(rows),
    mediaStore: { upload },
    online: false,
  });
});

test('the feed and the messages open with no word from the server', () => {
  const lists = [timeline('ana'), inbox('ana'), conversation('ana', 'ben')];

  expect(selectStep(phone.state())).toBe('member');
  expect(
    lists.map(source => phone.show(() => useList(source).ids).result.current),
  ).toEqual([['ben_p'], ['ana_ben'], ['ben_m_ana']]);
});

test.each([
  ['ben_p', postTable],
  ['ben', memberTable],
  ['ana_ben', inboxTable],
  ['ben_m_ana', messageTable],
])('the cached row %s has every field that screens now expect', (id, table) => {
  const row = selectRow(phone.state(), table, id);

  expect(table.schema.parse(row)).toEqual(row);
});

test('the drafts are whole', () => {
  const { byKey } = phone.state().drafts;
  const comment = phone.show(() => useCommentDraft('ben_p').draft);

  expect(byKey).toEqual(version1['porchlight:ana:drafts'].byKey);
  expect(postedPart(byKey['post/media']).kind).toBe('photo');
  expect(comment.result.current.text).toBe('Agreed');
});

test('every kind of queued write goes out whole, under its stored receipt', async () => {
  await phone.setOnline(true);
  await server.answer();
  await pass(2 * MINUTE);

  const { calls } = server.commit.mock;
  const sent = calls.map(([, , , { path, fields }]) => [
    path,
    fields ?? 'deleted',
  ]);
  const upTo = Date.UTC(2027, 0, 7, 12);
  expect(Object.fromEntries(sent)).toMatchObject({
    'posts/ana_p': {
      text: 'Evening',
      media: [
        {
          url: 'store:canal.jpg',
          thumbUrl: 'store:canal-thumb.jpg',
          alt: 'The canal',
        },
      ],
    },
    'posts/ana_old': { text: 'Morning' },
    'posts/ana_gone': 'deleted',
    'stories/ana_s': { media: { url: 'store:dusk.jpg' } },
    'comments/ana_c_ben_p': { text: 'Nice', parentId: null },
    'comments/ana_old_ben_p': { text: 'Very nice' },
    'conversations/ana_ben/messages/ana_m_ben': { text: 'hi' },
    'conversations/ana_cat/markers/ana': { upTo },
    'users/ana/markers/notifications': { upTo },
    'likes/ana_ben_p': { postId: 'ben_p' },
    'rsvps/ana_cat_p': { postId: 'cat_p' },
    'follows/ana_cat': 'deleted',
    'blocks/ana_dan': { name: 'Dan' },
    'storyViews/ana_ben_s': { storyId: 'ben_s' },
    'users/ana': { bio: 'Baker', avatarUrl: null },
    'places/bakery': { name: 'Bakery', lat: 51.5 },
    'reports/ana_eve_p_post': { reason: 'spam', note: 'Again' },
  });

  const due = version1['porchlight:ana:outbox'].items.filter(
    ({ state }) => state !== 'refused',
  );
  expect(calls.map(([, , receipt]) => receipt).sort()).toEqual(
    due.map(({ id }) => id).sort(),
  );
  expect(upload).toHaveBeenCalledTimes(2);
  expect(phone.items()).toMatchObject([
    { state: 'refused', write: { id: 'ana_m_cat', text: 'hi' } },
  ]);
});
