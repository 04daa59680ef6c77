import sharp from 'sharp';
import { sumOf } from '../../domain/shared/sums.js';
import { photoFile } from './fixtures.js';

// Grain makes a drawing as costly as a photograph.
export const photograph = async () => {
  const [file, size] = [await photoFile(), { width: 1600, height: 1200 }];
  const noise = { type: 'gaussian', mean: 128, sigma: 18 };
  const grain = await sharp({ create: { ...size, channels: 3, noise } })
    .png()
    .toBuffer();
  const picture = sharp(file.buffer)
    .resize(size)
    .composite([{ input: grain, blend: 'overlay' }]);
  return { ...file, buffer: await picture.jpeg({ quality: 90 }).toBuffer() };
};

/** Collects the pictures that a phone fetches from now on, with their sizes by address. */
export const downloadsOf = ({ page }) => {
  const sizes = new Map();
  page.on('response', (response) => {
    if (response.url().includes('/media/'))
      sizes.set(response.url(), Number(response.headers()['content-length']));
  });
  return sizes;
};

export const totalOf = (sizes) => sumOf([...sizes], Number);
