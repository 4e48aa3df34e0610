/** SVG markup, or any nesting of it, from back to front. */
export type Art = string | Art[];
export type Picture = { width: number; height: number; alt: string; art: Art };

export const wide = { width: 400, height: 300 };
export const square = { width: 300, height: 300 };
export const tall = { width: 225, height: 400 };

const flat = (art: Art): string =>
  typeof art === 'string' ? art : art.map(flat).join('');

export const svgOf = (
  { width, height, art }: Omit<Picture, 'alt'>,
  scale: number,
) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}">${flat(art)}</svg>`;

export const box = (
  x: number,
  y: number,
  w: number,
  h: number,
  fill: string,
  r = 0,
) =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${r}" fill="${fill}"/>`;
export const oval = (
  x: number,
  y: number,
  rx: number,
  ry: number,
  fill: string,
) => `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
export const disc = (x: number, y: number, r: number, fill: string) =>
  oval(x, y, r, r, fill);
export const shape = (d: string, fill: string) =>
  `<path d="${d}" fill="${fill}"/>`;
export const line = (d: string, color: string, width = 1) =>
  `<path d="${d}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const faint = (opacity: number, ...art: Art[]) =>
  `<g opacity="${opacity}">${flat(art)}</g>`;

export function at(x: number, y: number, art: Art, scale = 1, turn = 0) {
  const transform = `translate(${x} ${y}) rotate(${turn}) scale(${scale})`;
  return `<g transform="${transform}">${flat(art)}</g>`;
}

export const times = (count: number, draw: (index: number) => Art) =>
  Array.from({ length: count }, (_, index) => draw(index));

/** A number from 0 up to `range` that looks random and is the same on every run. */
export const scatter = (seed: number, range: number) =>
  (Math.abs(Math.sin(seed * 12.9898 + range) * 43758.5453) % 1) * range;

export const cycle = (palette: string[], index: number) =>
  palette[Math.floor(index) % palette.length] ?? 'none';

/** A band across the picture that fades through the colours from top to bottom. */
export function wash(y: number, height: number, ...colors: string[]): Art {
  const id = `wash${colors.join('').replaceAll('#', '')}`;
  const stops = colors.map(
    (color, index) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return [
    `<linearGradient id="${id}" x2="0" y2="1">${flat(stops)}</linearGradient>`,
    box(0, y, wide.width, height, `url(#${id})`),
  ];
}

export function glow(x: number, y: number, r: number, color = '#FFB547'): Art {
  const id = `glow${color.slice(1)}`;
  const stops = [0.7, 0.26, 0.08, 0].map(
    (opacity, index) =>
      `<stop offset="${index / 3}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  return [
    `<radialGradient id="${id}">${flat(stops)}</radialGradient>`,
    disc(x, y, r, `url(#${id})`),
  ];
}
