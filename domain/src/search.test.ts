import { limits } from './limits';
import { searchKey, searchTerms } from './search';

const finds = (query, name) =>
  searchTerms('night_owl', name).includes(searchKey(query));

test.each([
  ['jose', 'José Núñez'],
  ['NÚÑ', 'Jose Nunez'],
  ['jose\u0301', 'José'],
  ['  nunez   jo ', 'José Núñez'],
  ['@Night_O', 'Ana'],
  ['owl', 'Ana'],
  ['obrien', 'Pat O’Brien'],
  ["o'b", 'Pat O’Brien'],
  ['luc', 'Jean-Luc'],
  ['strauss', 'Strauß'],
  ['soren', 'Søren'],
  ['lukasz', 'Łukasz'],
  ['isik', 'IŞIK'],
  ['ipek isik', 'İpek Işık'],
  ['nguyen duc', 'Nguyễn Đức'],
  ['ΚΩΣ', 'Κώστας'],
  ['ａｎａ', '𝓐𝓷𝓪'],
  ['김', '김민준'],
  ['محمد', 'مُحَمَّد'],
  ['احمد', 'أحمد'],
  ['김민준'.repeat(10), '김민준'.repeat(10)],
  ['bob', 'Robert (Bob) Lee'],
  ['bob', 'Robert “Bob” Lee'],
])('“%s” finds %s', (query, name) => {
  expect(finds(query, name)).toBe(true);
});

test.each(['', '@', 'ose', 'josef'])('“%s” does not find José', query => {
  expect(finds(query, 'José')).toBe(false);
});

test.each([
  ['one-letter words', 'abcdefghijklmnopqrstuvwxy'.split('').join(' ')],
  ['a sign that unfolds into four words', 'ﷺ'.repeat(limits.displayName)],
  [
    'such signs, each with another mark',
    Array.from(
      { length: limits.displayName },
      (_, index) => `ﷺ${String.fromCodePoint(0x1dc0 + index)}`,
    ).join(''),
  ],
])('a name of %s has a bounded number of terms', (_, name) => {
  expect(searchTerms('a_b_c_d_e_f_g_h_i_j', name).length).toBeLessThan(2000);
});
