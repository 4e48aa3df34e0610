import { limits } from '@porchlight/domain/limits';

const QUIETEST_DB = -50;
const TOP_DIGIT = 35;

/** Loudness from 0 to 1. Whatever is quieter than a still room is 0. */
export const levelOf = (decibels: number) =>
  Math.min(1, Math.max(0, 1 - decibels / QUIETEST_DB));

/** Fits levels to a number of bars, each the mean of its stretch. */
function resample(levels: number[], count: number): number[] {
  const step = levels.length / count;
  return Array.from({ length: count }, (_, bar) => {
    const from = Math.floor(bar * step);
    const to = Math.max(from + 1, Math.floor((bar + 1) * step));
    const sum = levels.slice(from, to).reduce((all, level) => all + level, 0);
    return sum / (to - from);
  });
}

/** The loudest bar gets the full height, as phones meter the same voice differently. */
export function encodeWaveform(levels: number[]): string {
  const bars = resample(levels, limits.waveformBars);
  const loudest = Math.max(...bars) || 1;
  return bars
    .map(bar => Math.round((bar / loudest) ** 2 * TOP_DIGIT).toString(36))
    .join('');
}

/** Picks among the bars, since a second averaging would flatten speech to one height. */
export function decodeWaveform(waveform: string, count: number): number[] {
  return Array.from({ length: count }, (_, bar) => {
    const digit = waveform.charAt(Math.floor((bar * waveform.length) / count));
    return (parseInt(digit, 36) || 0) / TOP_DIGIT;
  });
}
