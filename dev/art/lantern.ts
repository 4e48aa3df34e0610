import { colors } from '../../mobile/src/theme/tokens';

const FLAME = '#F0701E';
const FLAME_LIGHT = '#FFF1CF';

const glass = 'M33 41H67L62.5 73H37.5Z';
const flame =
  'M51.5 45.5C51 51.5 57 54.5 57 61A7 7 0 0 1 43 61C43 58.5 44 56.5 45.3 55C45.6 56.3 46.2 57.2 47 57.6C46.3 52.5 48 48.2 51.5 45.5Z';

const ironwork = (ink: string) => `
  <g fill="${ink}" stroke="${ink}" stroke-width="3" stroke-linejoin="round">
    <circle cx="50" cy="19" r="4.5" fill="none"/>
    <path d="M45 25H55L71 36.5H29Z"/>
    <path d="M37 77.5H63L59 81.5H41Z"/>
  </g>`;

/** `scale` shrinks or grows the drawing about the centre of its square. */
const square = (scale: number, drawing: string) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-50 -50 100 100">
    <g transform="scale(${scale}) translate(-50 -50)">${drawing}</g>
  </svg>`;

export const litLantern = (scale: number) =>
  square(
    scale,
    `<radialGradient id="glow">
      <stop offset="0.2" stop-color="${colors.lamp}" stop-opacity="0.45"/>
      <stop offset="0.6" stop-color="${colors.lamp}" stop-opacity="0.12"/>
      <stop offset="1" stop-color="${colors.lamp}" stop-opacity="0"/>
    </radialGradient>
    <radialGradient id="light" cy="0.6" r="0.7">
      <stop offset="0.1" stop-color="${FLAME_LIGHT}"/>
      <stop offset="1" stop-color="${colors.lamp}"/>
    </radialGradient>
    <circle cx="50" cy="54" r="46" fill="url(#glow)"/>
    <path d="${glass}" fill="url(#light)"/>
    <path d="${flame}" fill="${FLAME}"/>
    ${ironwork(colors.lamp)}`,
  );

/** Android tints this one itself, in themed launchers and the status bar. */
export const plainLantern = (scale: number) =>
  square(
    scale,
    `<path d="${glass}${flame}" fill="white" fill-rule="evenodd"/>
    ${ironwork('white')}`,
  );
