import { z } from 'zod/v3';
import { limits, MINUTE } from './limits';

export const birthDateSchema = z.string().date('Choose your birth date.');

/** Minutes ahead of UTC, within the zones that exist. */
export const utcOffsetSchema = z.number().int().min(-720).max(840);

export const utcOffsetOf = (instant: Date) => -instant.getTimezoneOffset();

/** The calendar day, as YYYY-MM-DD, that the device shows for an instant. */
export function localDay(instant: Date): string {
  return [instant.getFullYear(), instant.getMonth() + 1, instant.getDate()]
    .map((part, index) => String(part).padStart(index === 0 ? 4 : 2, '0'))
    .join('-');
}

export function isOldEnough(
  birthDate: string,
  now: number,
  utcOffset: number,
): boolean {
  const today = new Date(now + utcOffset * MINUTE).toISOString();
  const latestYear = Number(today.slice(0, 4)) - limits.minimumAge;
  return birthDate <= `${latestYear}${today.slice(4, 10)}`;
}
