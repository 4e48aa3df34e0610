import { eligibilitySchema } from './account';
import { birthDateSchema, isOldEnough, localDay } from './age';
import { refusals } from './refusals';

test.each([
  [
    '00:30 on the birthday in India',
    '2011-01-07',
    '2027-01-06T19:00Z',
    330,
    true,
  ],
  ['the same instant in London', '2011-01-07', '2027-01-06T19:00Z', 0, false],
  [
    '23:59 the evening before in Hawaii',
    '2011-01-07',
    '2027-01-07T09:59Z',
    -600,
    false,
  ],
  ['a minute later', '2011-01-07', '2027-01-07T10:00Z', -600, true],
  ['New Year in Kiritimati', '2011-01-01', '2026-12-31T10:00Z', 840, true],
  [
    'the eve of a leap-day birthday',
    '2012-02-29',
    '2028-02-28T12:00Z',
    0,
    false,
  ],
  ['a leap-day birthday', '2012-02-29', '2028-02-29T00:00Z', 0, true],
  [
    'a leap day before the birthday',
    '2012-03-01',
    '2028-02-29T12:00Z',
    0,
    false,
  ],
  [
    '28 February in a year with no leap day',
    '2084-02-29',
    '2100-02-28T12:00Z',
    0,
    false,
  ],
  ['1 March in that year', '2084-02-29', '2100-03-01T00:00Z', 0, true],
  ['a birth date in the future', '2030-01-01', '2027-01-07T12:00Z', 0, false],
])('the age check: %s', (_, birthDate, now, utcOffset, allowed) => {
  expect(isOldEnough(birthDate, Date.parse(now), utcOffset)).toBe(allowed);
});

test('a picked date is stored as the day that the phone shows', () => {
  expect(localDay(new Date(2011, 0, 7, 0, 30))).toBe('2011-01-07');
  expect(localDay(new Date(2011, 11, 31, 23, 30))).toBe('2011-12-31');
});

test.each(['', '2011-02-29', '2011-13-01', '07/01/2011', '2011-1-7'])(
  '“%s” is no birth date',
  typed => {
    expect(() => birthDateSchema.parse(typed)).toThrow(
      'Choose your birth date.',
    );
  },
);

test('signing up needs 16 years and the rules accepted', () => {
  function problems(age, acceptsRules) {
    const birthDate = `${new Date().getFullYear() - age}-01-01`;
    const { error } = eligibilitySchema.safeParse({ birthDate, acceptsRules });
    return error?.issues.map(({ message }) => message) ?? [];
  }

  expect(problems(16, true)).toEqual([]);
  expect(problems(15, true)).toEqual([refusals.underAge]);
  expect(problems(16, false)).toEqual(['Accept the community rules to join.']);
});
