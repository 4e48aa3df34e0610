import { decode } from 'jpeg-js';

const CHANNELS = 4;

/** The average colour of a tiny JPEG, as #rrggbb. */
export function averageColour(jpeg: Uint8Array): string {
  const { data } = decode(jpeg, { useTArray: true, maxResolutionInMP: 0.1 });
  const averages = [0, 1, 2].map(channel => {
    const values = data.filter((_, index) => index % CHANNELS === channel);
    const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
    return Math.round(mean).toString(16).padStart(2, '0');
  });
  return `#${averages.join('')}`;
}
