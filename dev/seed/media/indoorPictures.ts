import {
  at,
  box,
  cycle,
  disc,
  faint,
  glow,
  line,
  oval,
  scatter,
  shape,
  square,
  times,
  wash,
  wide,
  type Art,
  type Picture,
} from './drawing';
import { leaf, loaf } from './motifs';

const wheat: Art = [
  line('M0 0v-112', '#E8BE6E', 1.4),
  times(12, i =>
    at(
      0,
      -78 - Math.floor(i / 2) * 7,
      oval(0, -6, 2.6, 6, '#F2CE84'),
      1,
      i % 2 ? 32 : -32,
    ),
  ),
];

const slice: Art = [
  shape('M-34 0C-44-58 44-58 34 0z', '#A5551F'),
  shape('M-30-3C-38-53 38-53 30-3z', '#FBE9C2'),
  times(14, i =>
    oval(
      scatter(i, 42) - 21,
      -8 - scatter(i, 24),
      1 + scatter(i, 2),
      1.4,
      '#E2C088',
    ),
  ),
];

export const bread: Picture = {
  ...wide,
  alt: 'A crusty loaf and two slices on a board, beside a jug of wheat.',
  art: [
    box(0, 0, 400, 300, '#1F4A56'),
    times(60, i =>
      box(
        (i % 10) * 40 + 1,
        Math.floor(i / 10) * 40 - 19,
        38,
        38,
        cycle(['#275A66', '#2B626D', '#245460'], scatter(i, 3)),
        3,
      ),
    ),
    faint(0.5, glow(170, 130, 220, '#FFE2A8')),
    box(0, 204, 400, 96, '#F6E8D2'),
    faint(
      0.22,
      times(13, i => box(i * 32, 204, 16, 96, '#D2503C')),
    ),
    faint(
      0.22,
      times(3, i => box(0, 212 + i * 32, 400, 16, '#D2503C')),
    ),
    times(5, i => at(334, 166, wheat, 0.95 + scatter(i, 0.2), i * 11 - 24)),
    line('M356 156q28 6 4 42', '#FFF6E6', 6),
    shape(
      'M308 142h48q-4 14 4 34q10 44-12 46h-28q-22-2-12-46q8-20 0-34',
      '#FFF6E6',
    ),
    line('M308 188h52M307 196h54', '#2F66AE', 2.6),
    faint(0.2, box(28, 240, 284, 24, '#3A1C10', 12)),
    box(22, 230, 284, 24, '#7A4526', 12),
    at(130, 192, loaf, 1.65),
    at(240, 236, slice, 1.15, -6),
    at(272, 246, slice, 1.05, 6),
  ],
};

const spines = [
  '#C8553D',
  '#E9B44C',
  '#3E8A80',
  '#EBDDC0',
  '#4A6FA5',
  '#8A3F5E',
];

const bookcase = (seed: number): Art => [
  box(0, 0, 128, 262, '#2A1712'),
  times(5, shelf => [
    times(11, i => {
      const book = seed + shelf * 11 + i;
      const top = shelf * 51 + 8 + scatter(book, 14);
      return [
        box(
          5 + i * 11,
          top,
          9.6,
          shelf * 51 + 49 - top,
          cycle(spines, scatter(book, 6)),
          1,
        ),
        faint(0.5, box(7 + i * 11, top + 5, 5.6, 1.6, '#FFF3D6')),
      ];
    }),
    box(0, shelf * 51 + 48, 128, 5, '#6E4127'),
  ]),
  line('M0 0v262M128 0v262', '#6E4127', 6),
];

export const library: Picture = {
  ...wide,
  alt: 'A green reading lamp lights an open book between tall shelves, with the moon in the window.',
  art: [
    box(0, 0, 400, 300, '#47291F'),
    shape('M152 172V70a48 48 0 0 1 96 0v102z', '#1C2C5E'),
    shape('M224 46a13 13 0 1 0 10 20a12 12 0 0 1-10-20', '#FFF3D6'),
    times(14, i =>
      disc(160 + scatter(i, 80), 56 + scatter(i, 100), 0.8, '#FFF3D6'),
    ),
    line(
      'M152 172V70a48 48 0 0 1 96 0v102zM200 22v150M152 80h96M152 126h96',
      '#B98552',
      3.4,
    ),
    bookcase(0),
    at(272, 0, bookcase(70)),
    wash(250, 50, '#A8683A', '#5E341E'),
    glow(200, 226, 130),
    faint(0.25, shape('M172 202h56l44 70H128z', '#FFE9B0')),
    line('M200 200v52M186 253h28', '#E9B44C', 4),
    shape('M168 204q0-22 20-22h24q20 0 20 22z', '#23906A'),
    shape('M146 288l12-24h84l12 24z', '#8A2F2F'),
    shape(
      'M151 284l11-24q22-6 38 2q16-8 38-2l11 24q-28-6-49 2q-21-8-49-2',
      '#FFF6E0',
    ),
    line(
      'M200 263v21M168 266h24M165 271h27M163 276h29M208 266h24M208 271h27M208 276h20',
      '#C9B28A',
      0.9,
    ),
  ],
};

export const coffee: Picture = {
  ...square,
  alt: 'A coffee with a heart in its foam and a croissant on a pink table, seen from above.',
  art: [
    box(0, 0, 300, 300, '#E9A598'),
    times(110, i =>
      faint(
        0.5,
        at(
          scatter(i, 300),
          scatter(i, 301),
          shape('M0 0l5 1l-1 4l-5-1z', cycle(['#FFF3E6', '#C46F66'], i)),
          0.4 + scatter(i, 0.9),
          i * 40,
        ),
      ),
    ),
    faint(0.18, disc(126, 134, 86, '#5A2226'), disc(250, 258, 70, '#5A2226')),
    disc(118, 124, 86, '#1F6068'),
    disc(118, 124, 68, '#1A525A'),
    at(118, 124, box(50, -9, 42, 18, '#FFF8EC', 9), 1, -32),
    disc(118, 124, 59, '#FFF8EC'),
    disc(118, 124, 51, '#7A3E1C'),
    disc(118, 124, 46, '#B8723A'),
    ['#FFF1D8', '#C98A4E', '#FFF1D8', '#C98A4E', '#FFF1D8'].map((color, i) =>
      at(
        118,
        122 - i * 2,
        shape('M0 36C-58-2-24-44 0-20C24-44 58-2 0 36', color),
        1 - i * 0.15,
      ),
    ),
    disc(244, 250, 70, '#FFF8EC'),
    [-3, 3, -2, 2, -1, 1, 0].map(i =>
      at(
        258,
        270,
        oval(
          0,
          -36,
          14 - Math.abs(i) * 1.4,
          26 - Math.abs(i) * 5.4,
          i % 2 ? '#C97A2C' : '#E5A04A',
        ),
        1.05,
        i * 25 - 36,
      ),
    ),
    at(
      52,
      238,
      [oval(0, 0, 10, 15, '#F6D48A'), line('M0 12v62', '#F6D48A', 4.4)],
      1,
      -68,
    ),
    times(4, i =>
      at(
        304,
        -4,
        leaf(cycle(['#2F7D4F', '#246644'], i), '#8CC48A'),
        1.45,
        180 + i * 28,
      ),
    ),
  ],
};
