import { readFileSync, readdirSync } from 'node:fs';
import { createInstance } from 'i18next';
import Papa from 'papaparse';
import { DEMO_COMPANY } from '../../dev/company.js';
import { visitsOf } from '../../domain/jobs/visitRecords.js';
import { blankVisitOf } from '../../domain/jobs/visits.js';
import { momentIn } from '../../domain/time/zones.js';

export const { zone } = DEMO_COMPANY;

/** The moment of "2027-01-09 22:00" in the company's zone. */
export const at = (text) => (typeof text === 'string' ? momentIn(zone, ...text.split(' ')) : text);

let orders = 0;

/** A visit record, on an order of its own that has no scheduled end. */
export const aVisit = (user_id, arrival, departure, { site_id = 'tower', ...facts } = {}) => {
  const [arrived_at, left_at] = [arrival, departure].map(at);
  const order = {
    id: `order-${(orders += 1)}`,
    title: 'Nightly clean',
    client_id: 'harbor',
    site_id,
    visits: [],
  };
  const visit = {
    ...blankVisitOf(user_id, order),
    arrived_at,
    left_at,
    ended_by: 'leave',
    ...facts,
  };
  return visitsOf({ ...order, scheduled_start: arrived_at, visits: [visit] })[0];
};

/** The rows of a CSV file, by its headings. */
export const rowsIn = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

export const appWordsIn = (lng) => {
  const folder = `src/i18n/locales/${lng}`;
  const namespaces = readdirSync(folder).map((name) => [
    name.replace('.json', ''),
    JSON.parse(readFileSync(`${folder}/${name}`)),
  ]);
  const i18n = createInstance();
  i18n.init({ lng, resources: { [lng]: Object.fromEntries(namespaces) }, initAsync: false });
  return i18n.t;
};
