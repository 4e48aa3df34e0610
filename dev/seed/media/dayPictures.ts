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
import { bird, cloud, leaf, person, ripples } from './motifs';

const tree = (color: string): Art => [
  disc(0, -52, 26, color),
  disc(-19, -35, 18, color),
  disc(19, -36, 19, color),
  line('M0 0v-48M0-22l-12-12M0-30l11-11', '#4A3B32', 2.4),
];

const narrowboat: Art = [
  box(150, -48, 6, 16, '#1D2B33'),
  times(9, i => [
    disc(44 + i * 9, -38, 5, '#4E8A4F'),
    disc(45 + i * 9, -42, 2.2, cycle(['#FFF3DA', '#F2667A'], i)),
  ]),
  box(26, -32, 156, 34, '#C4402F', 4),
  box(22, -36, 164, 5, '#FBEBCB', 2),
  times(5, i => [
    disc(48 + i * 28, -16, 7.5, '#F2BC57'),
    disc(48 + i * 28, -16, 5.4, '#22454E'),
  ]),
  at(12, 0, person('#27405C'), 1.1),
  shape('M-4 0H190l34-7q-4 22-24 25H6q-10-4-10-18', '#1D2B33'),
  line('M0 5H192l24-5', '#F2BC57', 1.4),
];

export const canal: Picture = {
  ...wide,
  alt: 'A red narrowboat with flowers on its roof passes golden trees on the canal.',
  art: [
    wash(0, 180, '#A9D6D2', '#FCEBC4'),
    at(90, 48, cloud('#FFF9EA'), 1.2),
    at(300, 34, cloud('#FFF9EA'), 0.8),
    times(9, i =>
      faint(0.4, at(i * 52, 168, tree('#8DB08A'), 0.9 + scatter(i, 0.4))),
    ),
    times(6, i =>
      at(
        20 + i * 74,
        172,
        tree(cycle(['#E5A23A', '#D26F35', '#7E9E4D'], i)),
        1.1 + scatter(i, 0.5),
      ),
    ),
    box(0, 166, 400, 8, '#7E9E4D'),
    box(0, 173, 400, 10, '#E6CB98'),
    at(352, 178, person('#7A3348'), 0.8),
    wash(183, 117, '#6FB0A2', '#1C5961'),
    ripples(188, 110, '#F4F4D8'),
    times(6, i =>
      faint(
        0.3 - i * 0.04,
        box(76 + scatter(i, 24), 252 + i * 7, 216, 5, '#3B2226', 3),
      ),
    ),
    at(62, 228, narrowboat, 1.2),
  ],
};

const sunflower: Art = [
  line('M0 0q4 60 0 130', '#3D7440', 3),
  at(2, 56, leaf('#4E8F48', '#3D7440'), 0.5, 60),
  at(2, 76, leaf('#4E8F48', '#3D7440'), 0.5, -60),
  times(14, i =>
    at(0, 0, oval(0, 17, 4.4, 10, i % 2 ? '#FFC53D' : '#F5A623'), 1, i * 25.7),
  ),
  disc(0, 0, 11, '#5A3420'),
];

const cabbage = (color: string): Art =>
  [-72, 72, -36, 36, 0].map(turn =>
    at(0, 0, leaf(color, '#E2F0C0'), 0.4, turn),
  );

export const allotment: Picture = {
  ...wide,
  alt: 'Rows of cabbages and tall sunflowers in front of a blue garden shed.',
  art: [
    wash(0, 170, '#F7C9A8', '#FDF1CF'),
    disc(196, 70, 28, '#FFFBEA'),
    shape('M0 130q90-44 200-10t200-14v80H0z', '#B9CC8A'),
    at(30, 152, tree('#6F9F5A'), 1.3),
    times(34, i => shape(`M${i * 12} 166v-28l4-5l4 5v28z`, '#FFF8E6')),
    box(0, 162, 400, 140, '#86AE5C'),
    shape('M62 172v-66l42-30l42 30v66z', '#3F7FA0'),
    line('M56 109l48-35l48 35', '#27435A', 6),
    box(74, 118, 26, 54, '#27566F', 2),
    box(112, 118, 22, 22, '#FDE9A8', 2),
    shape('M30 182H290L350 300H-70z', '#6B4631'),
    ['#5C9E4E', '#8A4A7C', '#3F8A63'].map((color, row) =>
      times(7 - row, i =>
        at(
          46 - row * 12 + i * (37 + row * 13),
          204 + row * 34 + row * row * 4,
          cabbage(color),
          0.7 + row * 0.27,
        ),
      ),
    ),
    at(326, 122, sunflower, 0.9),
    at(374, 84, sunflower, 1.3),
    at(362, 196, sunflower),
  ],
};

const swimmer = (suit: string, skin: string): Art => [
  faint(0.25, oval(5, 12, 9, 30, '#075A80')),
  faint(0.6, line('M-15-20q15-18 30 0M-10 42q10 7 20 0', '#FFF', 1.2)),
  line('M-5-6l-6-10l3-15M5-6l8 9l-2 12M-3 14l-2 23M3 14l3 21', skin, 4.4),
  box(-6.5, -8, 13, 25, suit, 5),
  disc(0, -14, 5.4, '#FFF8EC'),
];

const parasol = (color: string): Art => [
  faint(0.16, disc(7, 8, 31, '#5A2E2E')),
  times(8, i =>
    at(0, 0, shape('M0 0L-13-31H13z', i % 2 ? '#FFF8EC' : color), 1, i * 45),
  ),
];

export const lido: Picture = {
  ...square,
  alt: 'Swimmers in the lanes of a turquoise pool beside striped parasols, seen from above.',
  art: [
    wash(0, 300, '#56D0D6', '#1591BC'),
    times(30, i =>
      faint(
        0.15,
        line(
          `M${-scatter(i, 40)} ${i * 10}q12-7 24 0${'t24 0'.repeat(11)}`,
          '#FFF',
          1.3,
        ),
      ),
    ),
    times(3, lane =>
      times(50, i =>
        disc(
          56 + lane * 56,
          i * 6 + 3,
          2.2,
          i % 10 < 5 ? '#FFF8EC' : '#F0564A',
        ),
      ),
    ),
    box(224, 0, 76, 300, '#F8CDB4'),
    box(220, 0, 10, 300, '#FFF3E2'),
    line('M236 140h-28M236 156h-28M211 140v16M217 140v16', '#5D7F94', 2),
    at(
      254,
      124,
      [box(0, 0, 26, 52, '#2F66AE', 2), line('M1 8h24M1 44h24', '#FFF8EC', 2)],
      1,
      6,
    ),
    at(266, 58, parasol('#F0564A')),
    at(270, 242, parasol('#F5B02E'), 1, 20),
    at(28, 210, swimmer('#FFC53D', '#8A5236'), 1.15),
    at(84, 90, swimmer('#F0564A', '#F2BC98'), 1.15, 180),
    at(140, 176, swimmer('#232E6B', '#C98A5E'), 1.15),
    line('M194 50a13 13 0 1 0 .1 0', '#FF8FA3', 9),
  ],
};

const pine = shape(
  'M0-44l9 18h-4l9 16h-5l8 14h-34l8-14h-5l9-16h-4z',
  '#16293F',
);

export const hills: Picture = {
  ...tall,
  alt: 'Two walkers on a ridge watch the sun rise over misty hills.',
  art: [
    wash(0, 220, '#7C9CD0', '#F2B9BE', '#FFE6B0'),
    glow(140, 168, 130, '#FFF6D6'),
    disc(140, 168, 28, '#FFFAE6'),
    faint(
      0.55,
      at(50, 96, cloud('#FFF0E8')),
      at(190, 62, cloud('#FFF0E8'), 0.7),
    ),
    times(3, i => at(84 + i * 17, 116 + scatter(i, 20), bird('#6A5A8A'), 0.7)),
    ['#DDB0B8', '#B096B8', '#7F7DAA', '#4F6390'].map((color, i) =>
      shape(
        `M-30 ${190 + i * 34}q60 ${i % 2 ? 26 : -44} 130-4t150 ${i % 2 ? 6 : -18}V400H-30z`,
        color,
      ),
    ),
    shape('M0 330q70-34 130-10t95 16v64H0z', '#243F5A'),
    shape('M80 316q40 18 8 38t-4 46h40q-40-22-16-44t-24-40z', '#5D7595'),
    at(68, 316, person('#16293F'), 0.85),
    at(85, 315, person('#B8433F'), 0.75),
    times(5, i =>
      at(150 + i * 19, 372 + scatter(i, 30), pine, 1 + scatter(i, 0.7)),
    ),
    at(14, 400, pine, 1.5),
  ],
};
