import removeAccents from 'remove-accents';
import { limits } from './limits';

// Accents, then the vowel signs of Hebrew and Arabic, which are seldom typed.
const MARKS = /[\u0300-\u036f\u05b0-\u05bd\u05c1-\u05c2\u064b-\u065f]/g;

export function foldForSearch(text: string): string {
  return removeAccents(text.normalize('NFKD').toLowerCase())
    .replace(MARKS, '')
    .replace(/['‘’@]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/ς/g, 'σ')
    .replace(/[\s_.,()"“”-]+/g, ' ')
    .trim();
}

/** Cut after folding, which can turn one character into several words. */
export const searchKey = (text: string) =>
  Array.from(foldForSearch(text)).slice(0, limits.searchQuery).join('').trim();

function prefixes(phrase: string): string[] {
  const characters = Array.from(phrase);
  return characters.map((_, end) => characters.slice(0, end + 1).join(''));
}

/** Every folded query that should find a member: the start of any word of their name or handle. */
export function searchTerms(handle: string, displayName: string): string[] {
  const phrases = [handle, displayName].flatMap(name => {
    const words = searchKey(name).split(' ');
    return words.map((_, first) =>
      [...words.slice(first), ...words.slice(0, first)].join(' '),
    );
  });
  return [...new Set(phrases.flatMap(prefixes))];
}
