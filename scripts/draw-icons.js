import sharp from 'sharp';
import { LOGO_PATHS } from '../src/themes/logo.js';
import { schemes } from '../src/themes/tokens.js';

const { header, gold, onHeader } = schemes.light.colors;

const draw = (name, { size, scale, ground = 'none', sun = gold }) => {
  const margin = (100 - 100 * scale) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${ground}"/>
    <g transform="translate(${margin} ${margin}) scale(${scale})">
      <path d="${LOGO_PATHS.sun}" fill="${sun}"/>
      <path d="${LOGO_PATHS.glint}${LOGO_PATHS.floor}" fill="${onHeader}"/>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(`${import.meta.dirname}/../assets/${name}.png`);
};

await draw('icon', { size: 1024, scale: 0.78, ground: header });
// Android crops an adaptive icon to its middle two thirds.
await draw('mark', { size: 1024, scale: 0.54 });
await draw('notification', { size: 96, scale: 1, sun: onHeader });
