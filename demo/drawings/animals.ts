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

const INK = '#33291F';
const CREAM = '#FBF6EE';
const PINK = '#E9A79B';
const FUR = '#A08B73';
const STRIPE = '#5F4E3D';

const TABBY = [
  shadow(170),
  line(FUR, 34, 'M490 490C590 500 612 440 592 380'),
  line(CREAM, 34, 'M592 380Q586 362 588 348'),
  line(STRIPE, 10, 'M548 474l8 22M584 446l22 10M588 408l22-2'),
  shape(FUR, 'M335 300C280 380 262 510 330 510H470C538 510 520 380 465 300Z'),
  oval('#E4D6C1', 400, 385, 48, 75),
  mirrored(
    line(STRIPE, 10, 'M314 362l26 12M300 402l32 10M294 444l32 6') +
      line('#B09C84', 42, 'M372 420V488') +
      oval('#E4D6C1', 370, 500, 27, 16) +
      shape(FUR, 'M298 220Q286 150 306 112Q352 128 378 168Z') +
      shape(PINK, 'M312 190Q308 156 316 138Q338 150 350 170Z'),
  ),
  oval(FUR, 400, 244, 114, 94),
  line(STRIPE, 10, 'M400 160v42'),
  mirrored(
    line(STRIPE, 9, 'M370 164l6 30M294 238l24 5M298 268l22-3') +
      oval('#C9D67A', 356, 238, 19, 20) +
      oval(INK, 357, 238, 9, 16) +
      oval(CREAM, 361, 231, 4) +
      oval(CREAM, 381, 290, 26, 20) +
      line(CREAM, 3, 'M352 286l-84-6M354 297l-76 16'),
  ),
  shape(PINK, 'M386 268h28l-14 17Z'),
].join('');

export const catAtHome = canvas(
  '#F7E3D2',
  '#E3C3A3',
  box(CREAM, [70, 90, 170, 220], 8) +
    box('#CFE4EC', [82, 102, 146, 196]) +
    line(CREAM, 8, 'M155 102v196M82 200h146') +
    line('#6E9468', 16, 'M690 390q-4-60-36-96M690 390V262M690 390q6-52 40-84') +
    shape('#D97B52', 'M646 384h88l-12 86h-64Z') +
    TABBY,
);

export const catInBarn = canvas(
  '#8A6A4F',
  '#E2BE6A',
  line('#755840', 5, 'M100 0v446M250 0v446M400 0v446M550 0v446M700 0v446') +
    box('#EDCF85', [20, 330, 220, 150], 18) +
    line(
      '#C79F48',
      6,
      'M80 334v142M180 334v142M90 550l60-14M620 540l70 12M690 490l50-12',
    ) +
    placed('translate(760 50) scale(-0.9 0.9)', TABBY),
);

export const beagle = canvas(
  '#DCEAE4',
  '#A9C68F',
  shadow(160) +
    line(INK, 24, 'M490 470Q570 450 572 380') +
    line(CREAM, 24, 'M572 380v-22') +
    shape(
      INK,
      'M335 310C290 390 270 510 330 510H470C530 510 510 390 465 310Z',
    ) +
    oval(CREAM, 400, 400, 58, 100) +
    mirrored(
      oval('#C98442', 312, 478, 42, 34) + line(CREAM, 44, 'M368 420V492'),
    ) +
    line('#D2402F', 18, 'M340 326q60 42 120 0') +
    oval('#EDC14B', 400, 362, 12) +
    oval('#C98442', 400, 226, 98, 100) +
    shape(CREAM, 'M390 128h20q2 90 42 130H348q40-40 42-130Z') +
    oval('#E9807B', 400, 322, 16, 20) +
    oval(CREAM, 400, 278, 60, 44) +
    mirrored(
      shape(
        '#8F552A',
        'M338 142C270 140 244 250 262 304C290 346 328 300 322 240Z',
      ) +
        oval(INK, 360, 214, 12, 14) +
        oval(CREAM, 364, 209, 4) +
        line(INK, 4, 'M400 276q0 28-32 20'),
    ) +
    oval(INK, 400, 262, 22, 16),
);

export const rabbit = canvas(
  '#CFE0D0',
  '#9DBE86',
  shadow(140) +
    oval('#F1EBE1', 400, 420, 116, 92) +
    mirrored(
      placed(
        'rotate(-10 360 250)',
        oval(CREAM, 360, 170, 30, 90) + oval(PINK, 360, 176, 13, 62),
      ) + oval(CREAM, 352, 500, 38, 18),
    ) +
    oval(CREAM, 400, 310, 92, 80) +
    mirrored(
      oval(INK, 364, 300, 10, 12) +
        line(FUR, 3, 'M400 338q-2 20-20 16M352 336l-66-4M354 348l-58 14'),
    ) +
    shape(PINK, 'M388 324h24l-12 16Z'),
);
