import {
  box,
  canvas,
  line,
  mirrored,
  oval,
  placed,
  shadow,
  shape,
} from './canvas';

const ring = (colour: string, width: number, x: number, y: number, r: number) =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

const key = (colour: string, angle: number) =>
  placed(
    `rotate(${angle} 400 180)`,
    ring(colour, 28, 400, 262, 28) +
      line(colour, 22, 'M400 304V470') +
      line(colour, 16, 'M400 456h32M400 426h22M400 398h30'),
  );

export const keys = canvas(
  '#E9E2D6',
  '#E9E2D6',
  key('#C9A24A', 48) +
    key('#8E99A3', 0) +
    key('#B5783F', -48) +
    placed(
      'rotate(-18 400 180)',
      box('#4E9468', [450, 146, 170, 68], 24) +
        box('#F6F3EA', [500, 162, 100, 36], 8) +
        oval('#E9E2D6', 470, 180, 9),
    ) +
    ring('#66717B', 9, 400, 180, 68),
);

export const teddy = canvas(
  '#DDE7F2',
  '#C3D2E4',
  shadow(170) +
    mirrored(
      oval('#9A6A42', 322, 150, 38) +
        oval('#E2C39C', 322, 150, 19) +
        line('#9A6A42', 54, 'M340 336l-58 62'),
    ) +
    oval('#AC7A4F', 400, 404, 92, 104) +
    oval('#E2C39C', 400, 420, 52, 62) +
    oval('#AC7A4F', 400, 222, 100, 90) +
    oval('#E2C39C', 400, 252, 42, 34) +
    oval('#33291F', 400, 240, 14, 10) +
    mirrored(
      oval('#33291F', 362, 206, 9) +
        line('#33291F', 4, 'M400 246q0 22-18 18') +
        oval('#9A6A42', 312, 474, 46) +
        oval('#E2C39C', 308, 476, 25) +
        shape('#3F72B5', 'M400 320l-54-26v54Z'),
    ) +
    oval('#2F5A94', 400, 320, 13),
);

export const bicycle = canvas(
  '#F6E8D5',
  '#DCCDB8',
  shadow(280, 500) +
    mirrored(
      ring('#3A3A3A', 13, 245, 400, 92) + ring('#B9B2A6', 4, 245, 400, 79),
    ) +
    line(
      '#2F7F86',
      13,
      'M245 400H380L338 262ZM380 400L514 272M555 400L500 214',
    ) +
    line('#3A3A3A', 11, 'M338 262l-8-28M500 214q-8-26-52-20M380 400l22 34h20') +
    line('#8F552A', 20, 'M302 228h56') +
    ring('#3A3A3A', 7, 380, 400, 20) +
    shape('#C99A5B', 'M526 212h96l-14 70h-68Z') +
    line('#A87B40', 4, 'M534 236h80M538 260h72'),
);

export const armchair = canvas(
  '#F3E4DC',
  '#D9BB9B',
  shadow(190) +
    box('#3F7560', [280, 140, 240, 270], 60) +
    mirrored(
      line('#A87B40', 18, 'M300 440l-16 66') +
        oval('#2F5C4A', 360, 220, 7) +
        oval('#2F5C4A', 360, 282, 7),
    ) +
    box('#2F5C4A', [260, 390, 280, 62], 20) +
    box('#58917A', [286, 344, 228, 64], 24) +
    mirrored(box('#37684F', [230, 286, 68, 166], 32)),
);

const log = (x: number, y: number) =>
  oval('#6F4B2E', x, y, 56) +
  oval('#E5C18E', x, y, 46) +
  ring('#C79B60', 4, x, y, 29) +
  ring('#C79B60', 4, x, y, 12);

export const firewood = canvas(
  '#DFE8DA',
  '#B4C49A',
  shadow(260) +
    [4, 3, 2]
      .flatMap((count, row) =>
        Array.from({length: count}, (_, rank) =>
          log(400 + (2 * rank + 1 - count) * 56, 456 - row * 97),
        ),
      )
      .join(''),
);

const ball = (colour: string, x: number, y: number, marks: string) =>
  placed(
    `translate(${x} ${y})`,
    oval(colour, 0, 0, 92) +
      oval('#FFFDF8', 0, 0, 56) +
      line('#33291F', 11, marks),
  );

export const lottoBalls = canvas(
  '#FFE9D9',
  '#F6CFB2',
  shadow(290, 440) +
    ball('#2F7F86', 215, 350, 'M-16-26h34L-6 28') +
    ball('#EDB63F', 585, 350, 'M10 28V-28L-22 12H22') +
    ball('#F0703F', 400, 250, 'M-12-14L4-28V28'),
  400,
);
