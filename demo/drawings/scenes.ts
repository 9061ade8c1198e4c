import {box, canvas, line, oval, placed, shape} from './canvas';

const STONE = '#F6E9D3';
const SLATE = '#5C6B7A';
const TILE = '#CF6A45';
const WOOD = '#6F4B2E';

const house = (x: number, y: number) =>
  placed(
    `translate(${x} ${y})`,
    box(STONE, [0, -60, 90, 60]) +
      shape(TILE, 'M-8-60l22-38h62l22 38Z') +
      box(SLATE, [14, -44, 18, 20]) +
      box(WOOD, [52, -40, 20, 40]),
  );

const tree = (x: number, y: number) =>
  line(WOOD, 8, `M${x} ${y}v-40`) + oval('#5E8F5C', x, y - 66, 30, 42);

const WHEEL =
  [0, 30, 60, 90, 120, 150]
    .map(angle => placed(`rotate(${angle})`, line(WOOD, 7, 'M-62 0H62')))
    .join('') +
  `<circle r="50" fill="none" stroke="${WOOD}" stroke-width="10"/>`;

export const millVillage = canvas(
  '#DCECF2',
  '#DCECF2',
  oval('#FFDFA0', 660, 180, 44) +
    shape('#BFD6A8', 'M0 320Q160 220 380 300T800 280V600H0Z') +
    shape('#9FC287', 'M0 380Q300 330 800 370V600H0Z') +
    box(STONE, [216, 236, 50, 150]) +
    shape(SLATE, 'M208 238l33-90 33 90Z') +
    oval(SLATE, 241, 266, 11) +
    tree(60, 390) +
    house(104, 392) +
    house(276, 398) +
    tree(404, 396) +
    tree(740, 396) +
    box(STONE, [460, 280, 170, 156]) +
    shape(TILE, 'M446 282l99-78 99 78Z') +
    box(SLATE, [484, 304, 26, 32]) +
    box(SLATE, [540, 304, 26, 32]) +
    box(WOOD, [486, 372, 36, 60]) +
    placed('translate(628 392)', WHEEL) +
    shape('#86BBD1', 'M0 450Q240 410 460 428T800 424V600H0Z') +
    line('#C4E1EC', 6, 'M120 490h90M330 470h70M560 466h130M420 530h110'),
);
