import sharp from 'sharp';
import { THUMBNAIL_SIDE } from '../../domain/files/thumbnails.js';

export const each = (values, draw) => values.map(draw).join('');
export const box = (x, y, width, height, fill, radius = 2) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const blot = (x, y, size, fill, opacity = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${size}" ry="${size / 3.2}" fill="${fill}" opacity="${opacity}"/>`;

const pane = (x, width, height) =>
  box(x - 3, 27, width + 6, height + 6, '#f7f7f4') +
  box(x, 30, width, height, '#27496d') +
  box(x + width / 2 - 1, 30, 2, height, '#f7f7f4');

const plant = (x) =>
  `<path d="M${x} 165q-30-30-18-58q18 18 18 58q2-52 20-66q8 36-20 66" fill="#4c8a58"/>` +
  box(x - 13, 163, 26, 32, '#b9714b', 4);

const ROOMS = {
  office: {
    wall: '#e6e1d6',
    floor: '#7d8b9c',
    things:
      each([40, 150], (x) => pane(x, 90, 70)) +
      each(
        [45, 190],
        (x) =>
          box(x + 36, 112, 46, 30, '#20262e') +
          box(x + 56, 142, 6, 9, '#20262e') +
          box(x, 150, 120, 9, '#a97c50') +
          box(x + 4, 159, 6, 48, '#555d68') +
          box(x + 84, 159, 32, 48, '#8f6843'),
      ) +
      plant(355),
  },
  restroom: {
    wall: '#d5e6e8',
    floor: '#c3c8cc',
    things:
      each(
        [70, 190],
        (x) =>
          box(x - 3, 32, 86, 76, '#9aa7ad') +
          box(x, 35, 80, 70, '#eef7fa') +
          box(x + 37, 114, 6, 16, '#8d989e') +
          box(x + 36, 150, 8, 36, '#8d989e') +
          box(x + 8, 130, 64, 24, '#ffffff', 11),
      ) +
      box(50, 127, 240, 8, '#44525c') +
      box(318, 70, 38, 48, '#f4f4f2', 6) +
      box(316, 150, 42, 52, '#6f7b84', 4),
  },
  lobby: {
    wall: '#efe7da',
    floor: '#cbb797',
    things:
      pane(145, 110, 147) +
      plant(100) +
      box(285, 135, 100, 34, '#31587f', 8) +
      box(280, 160, 110, 28, '#3d6a97', 8) +
      box(25, 55, 48, 60, '#d9a441'),
  },
};

const GRIME =
  each(
    [
      [150, 238, 52],
      [192, 252, 30],
      [305, 268, 26],
      [70, 274, 20],
    ],
    (spot) => blot(...spot, '#5b4226', 0.45),
  ) +
  each(
    [
      [250, 225],
      [100, 222],
      [345, 240],
    ],
    ([x, y]) => `<path d="M${x} ${y}l14-5 7 9-15 5z" fill="#f5f2ea"/>`,
  ) +
  `<rect width="400" height="300" fill="#3b2f1c" opacity="0.14"/>`;

const SHINE =
  blot(200, 245, 130, '#ffffff', 0.2) +
  each(
    [
      [120, 232],
      [275, 255],
      [200, 222],
    ],
    ([x, y]) => `<path d="M${x} ${y}q1 8 9 9q-8 1-9 9q-1-8-9-9q8-1 9-9" fill="#ffffff"/>`,
  );

/** A JPEG of a room before or after it is cleaned. */
export const drawRoom = (name, { isClean }) => {
  const { wall, floor, things } = ROOMS[name];
  const seams =
    each([-3, -2, -1, 0, 1, 2, 3], (step) => `M${200 + step * 62} 180L${200 + step * 130} 300`) +
    each([204, 240, 288], (y) => `M0 ${y}H400`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
    ${box(0, 0, 400, 180, wall, 0)}${box(0, 180, 400, 120, floor, 0)}${box(0, 175, 400, 6, '#ffffff', 0)}
    <path d="${seams}" stroke="#000000" opacity="0.1"/>${things}${isClean ? SHINE : GRIME}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 80 }).toBuffer();
};

/** A picture's `bytes` and `thumbnail`, as the seeder takes them. */
export const withThumbnail = async (bytes) => ({
  bytes,
  thumbnail: await sharp(bytes).resize(THUMBNAIL_SIDE).jpeg({ quality: 60 }).toBuffer(),
});
