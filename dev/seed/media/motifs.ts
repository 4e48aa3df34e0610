import {
  at,
  box,
  disc,
  faint,
  glow,
  line,
  oval,
  scatter,
  shape,
  times,
  type Art,
} from './drawing';

export const stars = (count: number, depth: number) =>
  times(count, i =>
    faint(
      0.3 + scatter(i, 0.6),
      disc(scatter(i, 400), scatter(i, depth), 0.3 + scatter(i, 0.5), '#FFF'),
    ),
  );

export const bird = (color: string) =>
  line('M-7-1q4-3 7 2q3-5 7-2', color, 1.2);

export const cloud = (color: string) =>
  shape('M-34 0a10 10 0 0 1 13-9a17 17 0 0 1 32-4a13 13 0 0 1 21 13z', color);

export const person = (color: string): Art => [
  disc(0, -35, 4.4, color),
  shape('M-7-11l1-13q6-10 12 0l1 13z', color),
  line('M-3-12L-4 0M3-12L4 0', color, 3.4),
];

export const skyline = (ground: number, rise: number, color: string) =>
  times(22, i =>
    box(i * 19 - 6, ground - 8 - scatter(i, rise), 20, 400, color),
  );

export const ripples = (top: number, depth: number, color: string) =>
  times(46, i =>
    faint(
      0.15 + scatter(i, 0.3),
      line(
        `M${scatter(i, 410) - 10} ${top + scatter(i, depth)}h${6 + scatter(i, 26)}`,
        color,
      ),
    ),
  );

export const leaf = (color: string, vein: string): Art => [
  shape('M0 0C-26-14-20-46 0-62C20-46 26-14 0 0', color),
  line('M0 8V-46M0-12l-10-10M0-20l10-10M0-30l-8-8', vein, 1.8),
];

export const lantern = (color: string): Art => [
  glow(0, 24, 58, color),
  oval(0, 24, 22, 20, color),
  glow(0, 26, 22, '#FFF6D6'),
  faint(
    0.25,
    line(
      'M-4 4q-22 20 0 40M4 4q22 20 0 40M-1 4q-8 20 0 40M1 4q8 20 0 40',
      '#5A1020',
    ),
  ),
  box(-8, 1, 16, 5, '#3A1524', 1.5),
  box(-7, 42, 14, 4, '#3A1524', 1.5),
  line('M0 47v12M-2 52v6M2 52v6', color, 1.2),
];

export const loaf: Art = [
  shape('M-62 14C-66-52 66-52 62 14Q60 26 0 26T-62 14', '#A5551F'),
  shape('M-58 2C-48-46 48-46 58 2Q0 24-58 2', '#CD8239'),
  times(3, i =>
    at(
      i * 27 - 27,
      i === 1 ? -14 : -9,
      shape('M-9 14Q-9-8 10-15Q6 4-9 14', '#FBE3B0'),
    ),
  ),
  times(40, i =>
    faint(0.6, disc(scatter(i, 80) - 40, scatter(i, 28) - 22, 0.6, '#FFF6E2')),
  ),
];

const radio: Art = [
  line('M-22-18L22-38', '#FCEBD0', 2.5),
  box(-36, -18, 72, 48, '#FCEBD0', 9),
  disc(-14, 6, 16, '#E4664F'),
  line('M-23-1h18M-26 6h24M-23 13h18', '#FCEBD0', 2),
  box(8, -9, 21, 11, '#173F4A', 3),
  line('M21-7v7', '#FFB547', 1.6),
  times(2, i => disc(12 + i * 13, 15, 4.5, '#173F4A')),
];

export const avatarArt: Art[] = [
  [box(0, 0, 300, 300, '#F6D9A8'), at(150, 160, loaf, 1.8, -10)],
  [box(0, 0, 300, 300, '#1F756A'), at(150, 152, radio, 2.6)],
  [
    box(0, 0, 300, 300, '#D6E8B0'),
    at(112, 218, leaf('#2F7D4F', '#D6E8B0'), 3.1, 28),
  ],
  [box(0, 0, 300, 300, '#4A1F55'), at(150, 52, lantern('#FF7A59'), 3.6)],
];
