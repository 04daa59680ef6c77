import sharp from 'sharp';
import { PHOTO_TYPE } from '../../domain/files/media.js';
import { BLANK_GUIDE, guidePathOf } from '../../domain/kinds/guides.js';
import { box, each } from './pictures.js';

const NOTES = {
  'harbor-tower': [
    'Use the loading dock after 6 PM. The lockbox code is 4471.\n\nAlarm: press 2280, then OFF, within 45 seconds. On leaving, press 2280, then AWAY.\n\nThe supply closet is on B2, where there is no signal.',
    'Entra por el muelle de carga después de las 6 p. m. El código de la caja de llaves es 4471.\n\nAlarma: marca 2280 y OFF en menos de 45 segundos. Al salir, marca 2280 y AWAY.\n\nEl cuarto de limpieza está en el B2, donde no hay señal.',
  ],
  'elmwood-main': ['Gloves and hospital-grade disinfectant in every exam room.'],
  'prairie-loop': ['Sign in with the guard. Never enter the vault corridor.'],
  'kessler-suite': ['Leave papers on desks exactly as they are.'],
};

const keypad = (x, y, size, fill) =>
  each([...Array(12).keys()], (key) =>
    box(
      x + (key % 3) * size * 1.6,
      y + Math.floor(key / 3) * size * 1.2,
      size * 1.3,
      size * 0.9,
      fill,
    ),
  );

const shelf = (y, fills) =>
  each(
    fills,
    (fill, at) =>
      box(52 + at * 42, y - 38, 28, 38, fill, 6) + box(60 + at * 42, y - 46, 12, 9, '#f4f4f2'),
  ) + box(40, y, 220, 7, '#8d989e');

const PHOTOS = {
  door: [
    'The dock door. The lockbox is on its right.',
    'La puerta del muelle. La caja de llaves está a la derecha.',
    box(0, 0, 400, 260, '#9c5a44', 0) +
      each([30, 62, 94, 126, 158, 190, 222], (y) => box(0, y, 400, 2, '#b98973', 0)) +
      box(0, 260, 400, 40, '#8a8f94', 0) +
      box(122, 44, 126, 216, '#39434d') +
      box(130, 52, 110, 208, '#5f7486') +
      box(160, 74, 50, 56, '#cfe3ee') +
      box(220, 158, 9, 30, '#d9dde0') +
      box(276, 132, 40, 56, '#20262e', 5) +
      keypad(282, 141, 6, '#d9dde0'),
  ],
  panel: [
    'The alarm panel, just inside on the left.',
    'El panel de la alarma, al entrar a la izquierda.',
    box(0, 0, 400, 300, '#e6e1d6', 0) +
      box(100, 36, 200, 228, '#fafafa', 12) +
      box(122, 56, 156, 44, '#9fc79a', 4) +
      keypad(122, 122, 24, '#c3c8cc') +
      each(['#4c8a58', '#d9a441', '#b94b4b'], (fill, at) =>
        box(244, 122 + at * 38, 34, 30, fill, 5),
      ),
  ],
  closet: [
    'The supply closet, room B2-14.',
    'El cuarto de limpieza, puerta B2-14.',
    box(0, 0, 400, 255, '#d5dbe0', 0) +
      box(0, 255, 400, 45, '#9aa0a6', 0) +
      shelf(80, ['#3d6a97', '#3d6a97', '#4c8a58', '#d9a441', '#d9a441']) +
      shelf(150, ['#b94b4b', '#7b5ea7', '#3d6a97', '#4c8a58']) +
      shelf(220, ['#ffffff', '#ffffff', '#ffffff', '#ffffff', '#ffffff']) +
      box(322, 60, 6, 170, '#a97c50') +
      box(290, 218, 72, 56, '#f0c030', 8),
  ],
};

const draw = (shapes, width) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 0.75}" viewBox="0 0 400 300">${shapes}</svg>`,
    ),
  )
    .jpeg({ quality: 80 })
    .toBuffer();

/** Ahead of the sites, whose arrival would make blank ones. */
export const seedGuides = async (seeder, author, time) => {
  const created_at = time.hoursAgo(200);
  for (const [id, [notes, notes_es = null]] of Object.entries(NOTES)) {
    await seeder.set(guidePathOf(id), { ...BLANK_GUIDE, notes, notes_es, created_at });
  }
  await Promise.all(
    Object.entries(PHOTOS).map(async ([id, [caption, caption_es, shapes]], index) =>
      seeder.addMedia(`${guidePathOf('harbor-tower')}/photos`, author, {
        ...{ id, caption, caption_es, mime: PHOTO_TYPE, taken_at: created_at + index },
        bytes: await draw(shapes, 1200),
        thumbnail: await draw(shapes, 400),
      }),
    ),
  );
};
