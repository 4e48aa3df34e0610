import fc from 'fast-check';
import { commentTextSchema } from './comments';
import { profileSchema } from './members';
import { wordingSchema } from './posts';
import {
  countCharacters,
  excerpt,
  firstCharacters,
  fitsLimit,
  line,
  paragraphs,
  textDirection,
} from './text';

const SEEDED = { seed: 20270107, numRuns: 500 };
const RAINBOW_FLAG = '🏳️‍🌈';
const FAMILY = '👨‍👩‍👧‍👦';

const awkwardText = fc.string({
  unit: fc.constantFrom(
    'a',
    ' ',
    '\n',
    '\u0301',
    '\u200d',
    '🏽',
    '🇬',
    '1️⃣',
    FAMILY,
  ),
  maxLength: 40,
  size: 'max',
});

describe('limits', () => {
  test.each(['a', 'e\u0301', '👍🏽', '🇬🇧', '1️⃣', RAINBOW_FLAG, FAMILY])(
    'a bio holds 160 of %s, and not 161',
    character => {
      const { bio } = profileSchema.shape;
      expect(countCharacters(character)).toBe(1);
      expect(bio.parse(character.repeat(160))).toBe(character.repeat(160));
      expect(() => bio.parse(character.repeat(161))).toThrow(
        'Use at most 160 characters.',
      );
    },
  );

  test('one letter under a heap of accents does not fit', () => {
    expect(fitsLimit(`a${'\u0301'.repeat(5000)}`, 160)).toBe(false);
  });

  test('the rules’ count never refuses what the counter accepts', () => {
    fc.assert(
      fc.property(
        awkwardText,
        fc.integer({ min: 1, max: 30 }),
        (text, limit) => {
          fc.pre(fitsLimit(text, limit));
          expect(text.length).toBeLessThanOrEqual(limit * 16);
          expect(text.replace(/[^ -~]/g, '').length).toBeLessThanOrEqual(limit);
        },
      ),
      SEEDED,
    );
  });

  test('space around a text does not count', () => {
    const full = 'a'.repeat(500);
    expect(commentTextSchema.parse(` ${full}\r\n`)).toBe(full);
  });
});

describe('blank and pasted text', () => {
  test.each([
    ['nothing', ''],
    ['spaces and line breaks', ' \t\r\n\u00a0\u3000'],
    ['zero-width characters', '\u200b\u200d\u2060\ufeff'],
    ['a Braille blank', '\u2800'],
    ['Hangul fillers', '\u3164\u115f\u1160\uffa0'],
    ['what is left of a deleted emoji', '\ufe0f'],
    ['what is left of a pasted picture', '\ufffc'],
    ['a soft hyphen', '\u00ad'],
    ['direction marks', '\u061c\u200f\u202a\u202c\u2066\u2069'],
  ])('%s is no comment, and an empty bio', (_, blank) => {
    expect(() => commentTextSchema.parse(blank)).toThrow('Write a comment.');
    expect(profileSchema.shape.bio.parse(blank)).toBe('');
  });

  test.each(['0', '.', '❤️', '<b>hi</b>', 'می\u200cخواهم'])(
    '%s is kept as typed',
    text => {
      expect(commentTextSchema.parse(text)).toBe(text);
    },
  );

  test('line breaks are kept in paragraphs, and become spaces on one line', () => {
    const pasted = ' One\r\n\r\ntwo\rthree\tfour ';
    expect(paragraphs(50).parse(pasted)).toBe('One\n\ntwo\nthree\tfour');
    expect(line(50).parse(pasted)).toBe('One two three four');
  });

  test.each([
    ['text', ['text']],
    ['photo', []],
    ['video', []],
    ['voice_take', []],
    ['discussion', ['title']],
    ['voice_bulletin', ['title']],
    ['meetup', ['title']],
  ])('a %s post needs %j', (kind, needed) => {
    const { error } = wordingSchema(kind).safeParse({ title: ' ', text: ' ' });
    expect(error?.issues.flatMap(({ path }) => path) ?? []).toEqual(needed);
  });

  test('a title left over from another kind of post is dropped', () => {
    expect(wordingSchema('text').parse({ title: 'Old', text: 'New' })).toEqual({
      title: '',
      text: 'New',
    });
  });
});

describe('excerpts', () => {
  test('mark only a text that was cut', () => {
    expect(excerpt('one\ntwo', 7)).toBe('one two');
    expect(excerpt(FAMILY.repeat(3), 2)).toBe(`${FAMILY.repeat(2)}…`);
  });

  test('never end in half of an emoji, which could not be stored', () => {
    const overlong = `a${'🏽'.repeat(20)}`;
    expect(firstCharacters(overlong, 2)).toBe(`a${'🏽'.repeat(15)}`);
  });
});

test.each([
  ['123 مرحبا', 'rtl'],
  ['שלום, Ana', 'rtl'],
  ['❤️ “مرحبا”', 'rtl'],
  [`${RAINBOW_FLAG} 1️⃣ مرحبا`, 'rtl'],
  ['Ana says مرحبا', 'ltr'],
  ['你好 مرحبا', 'ltr'],
  ['123', 'ltr'],
  ['', 'ltr'],
])('“%s” is laid out %s', (text, direction) => {
  expect(textDirection(text)).toBe(direction);
});
