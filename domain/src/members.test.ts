import { handleSchema } from './members';

test.each([
  ['ana', 'ana'],
  [' @Night_Owl9 ', 'night_owl9'],
  ['a'.repeat(20), 'a'.repeat(20)],
])('“%s” is the handle %s', (typed, handle) => {
  expect(handleSchema.parse(typed)).toBe(handle);
});

test.each(['', '@al', 'a'.repeat(21)])('“%s” has the wrong length', typed => {
  expect(() => handleSchema.parse(typed)).toThrow('Use 3 to 20 characters.');
});

test.each([
  'ana maria',
  'josé',
  'ana.m',
  'a/b/c',
  '@@ana',
  '\u0430na',
  'an\u200ba',
  'ana\nben',
])('%j has characters that a handle cannot', typed => {
  expect(() => handleSchema.parse(typed)).toThrow('Use only the letters');
});
