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
  tall,
  times,
  wash,
  wide,
  type Art,
  type Picture,
} from './drawing';
import {
  bird,
  cloud,
  lantern,
  leaf,
  person,
  ripples,
  skyline,
  stars,
} from './motifs';

const LIT = '#FFD27A';
const festive = ['#FF6B57', '#FFB547', '#FF8FA3', '#FFD98A', '#5FD3BC'];

const house = (seed: number, wall: string, roof: string): Art => [
  box(44, -30, 11, 24, roof),
  line('M47-30v-4M52-30v-4', roof, 2.6),
  box(0, 0, 66, 140, wall),
  shape('M-3 1L33-26L69 1z', roof),
  times(9, i =>
    box(
      9 + (i % 3) * 19,
      11 + Math.floor(i / 3) * 25,
      10,
      15,
      scatter(seed * 9 + i, 1) > 0.55 ? LIT : roof,
      1,
    ),
  ),
];

const cat: Art = [
  shape('M-7 0q-2-12 3-16l-1-10l4 3h3l4-3l-1 10q5 4 3 16z', '#120F2B'),
  line('M7-1q10 0 8-11', '#120F2B', 2.2),
];

export const rooftops: Picture = {
  ...wide,
  alt: 'A cat on a rooftop watches the sun set behind houses with lit windows.',
  art: [
    wash(0, 230, '#2B2467', '#9A4A82', '#F5866B', '#FFC983'),
    stars(40, 70),
    glow(246, 146, 150, '#FFE2A8'),
    disc(246, 146, 46, '#FFEBC0'),
    faint(
      0.35,
      at(90, 96, cloud('#FFC0A8'), 1.5),
      at(340, 70, cloud('#FFC0A8')),
    ),
    times(4, i => at(130 + i * 19, 50 + scatter(i, 26), bird('#2B1B4A'), 0.8)),
    skyline(196, 44, '#B55F7C'),
    times(10, i =>
      at(
        i * 43 - 14,
        196 + scatter(i, 16),
        house(i, '#663A6E', '#4C2C5E'),
        0.66,
      ),
    ),
    [226, 244, 232, 204, 238, 222].map((y, i) =>
      at(i * 73 - 9, y, house(i + 20, '#221B45', '#120F2B'), 1.1),
    ),
    at(246, 179, cat, 1.4),
  ],
};

const garland = (y: number, count: number, scale: number): Art => [
  line(`M0 ${y}q150 56 300 0`, '#8A5478', 0.8),
  times(count, i => {
    const along = (i + 0.5) / count;
    return at(
      along * 300,
      y + 112 * along * (1 - along),
      lantern(cycle(festive, i + count + 2)),
      scale,
    );
  }),
];

const stall = (color: string): Art => [
  box(4, 0, 76, 70, '#E8924A'),
  glow(42, 22, 54, '#FFF0C0'),
  times(7, i =>
    shape(`M${i * 12} -12h12v16a6 6 0 0 1-12 0z`, i % 2 ? '#FCE6C8' : color),
  ),
  times(8, i => disc(11 + i * 9, 41, 4, cycle(festive, i))),
  box(2, 42, 80, 30, '#4A1E38'),
];

export const lanterns: Picture = {
  ...square,
  alt: 'Strings of paper lanterns glow above the stalls of a night market.',
  art: [
    wash(0, 300, '#170C2E', '#45183F', '#8A3343'),
    ['#C8443F', '#237C78', '#A23B72'].map((color, i) =>
      at(10 + i * 98, 230, stall(color)),
    ),
    garland(156, 9, 0.38),
    garland(94, 5, 0.68),
    garland(0, 3, 1.35),
    times(7, i =>
      at(
        12 + i * 43 + scatter(i, 20),
        312,
        person('#190B22'),
        1.2 + scatter(i, 0.4),
      ),
    ),
  ],
};

const bus: Art = [
  box(0, -34, 66, 34, '#DC4446', 5),
  times(12, i => box(4 + (i % 6) * 10, i < 6 ? -30 : -17, 8, 7, '#FFE9B8', 1)),
];

export const bridge: Picture = {
  ...wide,
  alt: 'A red bus crosses a lamplit stone bridge under a full moon.',
  art: [
    wash(0, 220, '#0A1F3F', '#1B5578', '#7CC0BC'),
    stars(60, 120),
    glow(312, 58, 80, '#D8F4F0'),
    disc(312, 58, 20, '#F1F8E8'),
    skyline(160, 46, '#23597A'),
    shape(
      'M52 160v-52h5a23 26 0 0 1 20-26l3-20l3 20a23 26 0 0 1 20 26h5v52z',
      '#23597A',
    ),
    wash(206, 94, '#3C8794', '#0A1F3F'),
    at(160, 160, bus),
    times(4, i =>
      at(i * 116 - 32, 160, [
        shape('M0 0h117v66h-12a47 48 0 0 0-94 0H0z', '#122A48'),
        line('M11 65a47 48 0 0 1 94 0', '#E3B071', 1.6),
        faint(0.35, shape('M0 66h11a47 40 0 0 0 94 0h11v52H0z', '#081730')),
        line('M0 0h116M0 0v-28', '#0B1C36', 2.6),
        glow(0, -31, 30),
        disc(0, -31, 4, '#FFE9B8'),
        times(9, j =>
          faint(
            0.8 - j * 0.08,
            oval(scatter(i + j, 6) - 3, 74 + j * 7, 4 + scatter(j, 9), 1, LIT),
          ),
        ),
      ]),
    ),
    ripples(228, 72, '#A8E0DC'),
  ],
};

const burst = (color: string): Art => [
  glow(0, 0, 80, color),
  times(24, i =>
    at(
      0,
      0,
      [
        line('M0 26V48', color, 1.3),
        disc(0, 55, 1.5, '#FFF4DC'),
        line('M1 8L3 21', '#FFF4DC', 0.7),
      ],
      i % 2 ? 1 : 0.8,
      i * 15,
    ),
  ),
];

export const fireworks: Picture = {
  ...tall,
  alt: 'Gold, pink and green fireworks burst over a crowd on a hill.',
  art: [
    wash(0, 400, '#080A26', '#231655', '#A8456C'),
    stars(90, 280),
    faint(
      0.35,
      line(
        'M112 330Q106 220 88 150M120 330q10-70 42-124M106 330q-16-50-48-84',
        LIT,
        0.7,
      ),
    ),
    at(86, 122, burst('#FFB547'), 1.3),
    at(166, 200, burst('#FF7AA8'), 0.85),
    at(54, 242, burst('#5FE3C0'), 0.58),
    at(186, 74, burst('#9FA8FF'), 0.42),
    skyline(346, 36, '#3A1E54'),
    oval(112, 410, 190, 46, '#0C0A20'),
    times(9, i =>
      at(
        10 + i * 25 + scatter(i, 8),
        374,
        person('#0C0A20'),
        0.8 + scatter(i, 0.45),
      ),
    ),
  ],
};

const pottedPlant: Art = [
  times(5, i =>
    at(
      0,
      -20,
      leaf(cycle(['#2C6E55', '#3F8F62'], i), '#1B4A3E'),
      0.62,
      i * 27 - 54,
    ),
  ),
  shape('M-13-22h26l-4 24h-18z', '#C4683F'),
];

export const porch: Picture = {
  ...tall,
  alt: 'A porch light shines on a yellow front door, where a cat waits on the step.',
  art: [
    box(0, 0, 225, 400, '#161B38'),
    times(330, i =>
      box(
        (i % 10) * 26 - (Math.floor(i / 10) % 2) * 13,
        Math.floor(i / 10) * 10,
        24.5,
        8.5,
        cycle(['#222850', '#1E2447', '#282C56'], scatter(i, 3)),
        1,
      ),
    ),
    glow(112, 96, 190),
    shape('M62 326V178a50 50 0 0 1 100 0v148z', '#F1DFC0'),
    shape('M72 176a40 39 0 0 1 80 0z', '#FFC662'),
    line('M112 176v-39M112 176l-28-28M112 176l28-28', '#F1DFC0', 2.4),
    box(72, 182, 80, 144, '#E79E2E'),
    times(4, i =>
      box(81 + (i % 2) * 35, i < 2 ? 193 : 266, 27, 50, '#CF8420', 2),
    ),
    box(100, 251, 24, 6, '#5A3712', 2),
    disc(145, 254, 3.2, '#5A3712'),
    line('M112 66v14', '#0C0F24', 2.4),
    shape('M101 88h22l-4 24h-14z', '#FFF3CE'),
    glow(112, 100, 46, '#FFF0C0'),
    shape('M97 89l15-13l15 13zM103 111h18v4h-18z', '#0C0F24'),
    wash(326, 74, '#1C1D3A', '#090B1A'),
    ['#B99A7C', '#85705F', '#54494D'].map((color, i) =>
      box(54 - i * 12, 326 + i * 13, 116 + i * 24, 13, color, 1),
    ),
    at(28, 332, pottedPlant),
    at(197, 332, pottedPlant),
    at(92, 328, cat, 1.5),
  ],
};
