import dayjs from 'dayjs';
import { DAY, HOUR, MINUTE } from '@porchlight/domain/limits';

export const timeOfDay = (time: number) => dayjs(time).format('HH:mm');

export function shortDate(time: number): string {
  return dayjs(time).format(
    dayjs().isSame(time, 'year') ? 'D MMM' : 'D MMM YYYY',
  );
}

export function dayName(time: number): string {
  const offset = dayjs(time).startOf('day').diff(dayjs().startOf('day'), 'day');
  return (
    ['Yesterday', 'Today', 'Tomorrow'][offset + 1] ??
    `${dayjs(time).format('ddd')} ${shortDate(time)}`
  );
}

export function timeSince(time: number, now = Date.now()): string {
  const passed = now - time;
  if (passed < HOUR) {
    return passed < MINUTE ? 'now' : `${Math.floor(passed / MINUTE)} min`;
  }
  if (passed < DAY) {
    return `${Math.floor(passed / HOUR)} h`;
  }
  return passed < 7 * DAY ? `${Math.floor(passed / DAY)} d` : shortDate(time);
}

export function clockLength(seconds: number): string {
  const whole = Math.max(0, Math.round(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

// Hermes on iOS has no compact notation in Intl.
export function compactCount(count: number): string {
  if (count < 1000) {
    return String(count);
  }
  const [unit, suffix] = count < 1e6 ? [1e3, 'K'] : [1e6, 'M'];
  const step = count < 10 * unit ? 10 : 1;
  return `${Math.floor((count * step) / unit) / step}${suffix}`;
}

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${compactCount(count)} ${count === 1 ? one : many}`;

export const capitalised = (word: string) =>
  word.charAt(0).toUpperCase() + word.slice(1);

/** The heading above an item in a list by time, if it begins a new day. */
export const dayHeading = (time: number, previous?: number) =>
  previous && dayjs(time).isSame(previous, 'day') ? undefined : dayName(time);
