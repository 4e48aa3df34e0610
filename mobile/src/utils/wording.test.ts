import { DAY, HOUR, MINUTE } from '@porchlight/domain/limits';
import {
  clockLength,
  counted,
  dayHeading,
  dayName,
  timeOfDay,
  timeSince,
} from './wording';

const local = time => new Date(time).getTime();

beforeEach(() => {
  jest.useFakeTimers({ now: local('2027-01-07T00:30') });
});

test.each([
  ['2027-01-07T23:59', 'Today'],
  ['2027-01-06T23:59', 'Yesterday'],
  ['2027-01-06T00:00', 'Yesterday'],
  ['2027-01-08T00:00', 'Tomorrow'],
  ['2027-01-05T23:59', 'Tue 5 Jan'],
  ['2027-01-09T00:00', 'Sat 9 Jan'],
  ['2026-12-31T12:00', 'Thu 31 Dec 2026'],
])('just after midnight on 7 January, %s is %s', (time, name) => {
  expect(dayName(local(time))).toBe(name);
});

test('only the first item of each day has a heading', () => {
  const late = local('2027-01-06T23:59');

  expect(dayHeading(late)).toBe('Yesterday');
  expect(dayHeading(late, late - 23 * HOUR)).toBeUndefined();
  expect(dayHeading(late + MINUTE, late)).toBe('Today');
  expect(timeOfDay(late + MINUTE)).toBe('00:00');
});

test.each([
  [-HOUR, 'now'],
  [MINUTE - 1, 'now'],
  [MINUTE, '1 min'],
  [HOUR - 1, '59 min'],
  [HOUR, '1 h'],
  [DAY - 1, '23 h'],
  [7 * DAY - 1, '6 d'],
  [7 * DAY, '31 Dec 2026'],
])('%d ms ago is “%s”', (passed, words) => {
  expect(timeSince(Date.now() - passed)).toBe(words);
});

test.each([
  [-1, '0:00'],
  [9, '0:09'],
  [59.6, '1:00'],
  [300, '5:00'],
])('%d seconds read %s', (seconds, clock) => {
  expect(clockLength(seconds)).toBe(clock);
});

test.each([
  [0, '0 likes'],
  [1, '1 like'],
  [999, '999 likes'],
  [1000, '1K likes'],
  [1199, '1.1K likes'],
  [10_900, '10K likes'],
  [999_999, '999K likes'],
  [2_300_000, '2.3M likes'],
])('%d reads “%s”, never rounded up', (count, words) => {
  expect(counted(count, 'like')).toBe(words);
});
