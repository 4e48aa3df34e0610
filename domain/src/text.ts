import { direction } from 'direction';
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod/v3';

// Rules count UTF-16 units, so both sides allow this many for each character.
const UNITS_PER_CHARACTER = 16;
// Not space, nor the joiners, direction marks and fillers that pasting leaves behind.
const VISIBLE =
  /[^\ufe00-\ufe0f\s\u00ad\u061c\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0\ufffc]/;

export const countCharacters = countGraphemes;

export function fitsLimit(text: string, limit: number): boolean {
  return (
    text.length <= limit ||
    (text.length <= limit * UNITS_PER_CHARACTER &&
      countCharacters(text) <= limit)
  );
}

export function tidyText(text: string): string {
  return VISIBLE.test(text) ? text.replace(/\r\n?/g, '\n').trim() : '';
}

function tidyLine(text: string): string {
  return tidyText(text).replace(/\s+/g, ' ');
}

function limited(tidy: (text: string) => string) {
  return (limit: number, whenEmpty?: string) =>
    z
      .string()
      .transform(tidy)
      .refine(text => text !== '' || whenEmpty === undefined, whenEmpty)
      .refine(
        text => fitsLimit(text, limit),
        `Use at most ${limit.toLocaleString('en')} characters.`,
      );
}

/** Text that may span lines. It is required when `whenEmpty` is given. */
export const paragraphs = limited(tidyText);
/** Text on one line. It is required when `whenEmpty` is given. */
export const line = limited(tidyLine);

export function firstCharacters(text: string, count: number): string {
  // Cutting by units can leave half of a surrogate pair, which is not valid text.
  const start = text
    .slice(0, count * UNITS_PER_CHARACTER)
    .replace(/[\ud800-\udbff]$/, '');
  return Array.from(splitGraphemes(start)).slice(0, count).join('');
}

export function excerpt(text: string, count = 100): string {
  const whole = tidyLine(text);
  const start = firstCharacters(whole, count);
  return start === whole ? whole : `${start}…`;
}

export function textDirection(text: string): 'ltr' | 'rtl' {
  // Emoji and symbols have no direction of their own, but the library reads them as left to right.
  const letters = text.replace(/[\u2010-\u2bff\ud800-\udfff]|\ufe0f/g, '');
  return direction(letters) === 'rtl' ? 'rtl' : 'ltr';
}
