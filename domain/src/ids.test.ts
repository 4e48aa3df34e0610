import {
  addresseeOf,
  conversationIdOf,
  idSchema,
  messagePath,
  namesAnyOf,
  newAddressedId,
  newOwnedId,
  otherOfPair,
  ownerOf,
  pairId,
} from './ids';
import { caseIdOf } from './reports';

test('an id gives back whom and what it concerns, however deeply nested', () => {
  const postId = newOwnedId('ben');
  const commentId = newAddressedId('ana', postId);

  expect([postId, commentId].map(ownerOf)).toEqual(['ben', 'ana']);
  expect(ownerOf('ana')).toBe('ana');
  expect(addresseeOf(commentId)).toBe(postId);
  expect(otherOfPair(pairId('cat', commentId))).toBe(commentId);
});

test('the longest id, a report of a comment, is valid', () => {
  const uid = 'u'.repeat(28);
  const targetId = newAddressedId(uid, newOwnedId(uid));
  const reportId = pairId(uid, caseIdOf({ targetType: 'comment', targetId }));

  expect(idSchema.parse(reportId)).toBe(reportId);
});

test.each([
  '',
  '..',
  'ana/inbox',
  '__name__',
  'ana ben',
  'ana\n',
  'a'.repeat(301),
])('a text that is no document name is no id (%#)', text => {
  expect(idSchema.safeParse(text).success).toBe(false);
});

test('two members have one conversation, in the order that the rules compare by', () => {
  expect(conversationIdOf('ana', 'Zed')).toBe('Zed_ana');
  expect(messagePath('ana_m_Zed')).toBe(
    'conversations/Zed_ana/messages/ana_m_Zed',
  );
  expect(messagePath('Zed_m_ana')).toBe(
    'conversations/Zed_ana/messages/Zed_m_ana',
  );
});

test.each([
  ['users/ben', true],
  ['comments/ana_c_ben_p', true],
  ['conversations/ana_ben/messages', true],
  ['posts/benny_p', false],
  ['posts/Ben_p', false],
])('%s names ben: %s', (path, named) => {
  expect(namesAnyOf(path, ['cat', 'ben'])).toBe(named);
});
