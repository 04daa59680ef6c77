import { sumOf } from '#domain/shared/sums';
import { markup } from './markup.js';

// A row's width is counted in its own height: three wide photos, or four upright ones, fill it.
const [FULL_ROW, LONE_ROW] = [2.9, 2.5];

// A panorama or a long receipt is fitted into a photo's usual space.
const widthOf = ({ picture: { width, height } }) => Math.min(Math.max(width / height, 0.7), 1.8);

const widthOfRow = (photos) => sumOf(photos, widthOf);

const figure = (photo) => {
  const { picture, label, note, caption } = photo;
  return markup`<figure style="flex-grow: ${widthOf(photo)}"><img src="${picture.uri}" alt="" style="aspect-ratio: ${widthOf(photo)}">
    <figcaption><strong>${label}</strong><small>${note}</small><div>${caption}</div></figcaption></figure>`;
};

/**
 * Blocks of uncropped photos that fill the page's width, whichever way up they were taken. Each photo
 * is `{ picture: { uri, width, height }, label, note, caption }`. A wider `loneRow` keeps a few photos small.
 */
export const photoRows = (photos, { loneRow = LONE_ROW } = {}) => {
  const rows = [];
  for (const photo of photos) {
    if (rows.length > 0 && widthOfRow(rows.at(-1)) < FULL_ROW) rows.at(-1).push(photo);
    else rows.push([photo]);
  }
  return rows.map((row, index) => {
    // A short last row is as tall as the one above it.
    const room = index > 0 ? widthOfRow(rows[index - 1]) : loneRow;
    const spare = widthOfRow(row) < FULL_ROW ? room - widthOfRow(row) : 0;
    return markup`<div class="block photos">${row.map(figure)}${spare > 0 && markup`<div style="flex-grow: ${spare}"></div>`}</div>`;
  });
};
