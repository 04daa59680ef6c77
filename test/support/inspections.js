import { buildRecord } from '../../dev/demo/seeder.js';
import { SCRAWL } from '../../dev/demo/signatures.js';
import { supervisor } from './records.js';

/** An area with a line for each rating. In place of a rating, a line's fields can be given. */
export const areaRated = (ratings, { index = 0, text = 'Restrooms' } = {}) => ({
  ...{ text, text_es: null },
  lines: ratings.map((rating, at) => ({
    ...{ id: `${index}-${at}`, text: `Line ${at}`, text_es: null, note: null, photo_ids: [] },
    ...(rating?.rating ? rating : { rating }),
  })),
});

export const times = (count, rating) => Array(count).fill(rating);

export const anInspection = (ratings, facts) =>
  buildRecord('inspections', supervisor, {
    ...{ client_id: 'c', site_id: 's', areas: [areaRated(ratings)] },
    ...facts,
  });

export const signatureOver = (covers, facts) => ({
  ...{ name: 'Joan Mercer', drawing: SCRAWL, signed_at: Date.parse('2027-01-11T23:25-06:00') },
  covers,
  ...facts,
});
