import { readFileSync, readdirSync } from 'node:fs';
import { createInstance } from 'i18next';
import { DEMO_COMPANY as company } from '../../dev/company.js';
import { checklistOf, tasksOf } from '../../domain/jobs/checklist.js';
import { blankVisitOf } from '../../domain/jobs/visits.js';
import { HOUR } from '../../domain/time/durations.js';
import { createReportFormat } from '../../src/reports/reportFormat.js';
import { serviceReport } from '../../src/reports/serviceReport.js';
import { anOrder } from './records.js';

export const FINISH = Date.parse('2027-01-11T23:30-06:00');

/** What the app hands to every report. A person's id serves as their name. */
export const reportContextIn = (lng) => {
  const folder = `src/i18n/locales/${lng}`;
  const namespaces = readdirSync(folder).map((name) => [
    name.replace('.json', ''),
    JSON.parse(readFileSync(`${folder}/${name}`)),
  ]);
  const i18n = createInstance();
  i18n.init({
    ...{ lng, resources: { [lng]: Object.fromEntries(namespaces) } },
    ...{ initAsync: false, interpolation: { escapeValue: false } },
  });
  const { t } = i18n;
  return { t, company, format: createReportFormat({ t, company }), nameOf: (id) => id };
};

export const visitOf = (name, length, facts) => ({
  ...blankVisitOf(name, anOrder()),
  ...{ arrived_at: FINISH - length, left_at: FINISH, ended_by: 'leave' },
  ...facts,
});

/** The proof of service of an order that was completed at `FINISH`. */
export const reportOn = (facts, { language = 'en', photos = [], unticked = [] } = {}) => {
  const order = anOrder({
    ...{ status: 'completed', started_at: FINISH - 3 * HOUR, completed_at: FINISH },
    assignee_ids: ['Ana', 'Ben'],
    visits: [visitOf('Ana', 3 * HOUR), visitOf('Ben', 2.5 * HOUR)],
    ...facts,
  });
  const ticks = tasksOf(order)
    .filter(({ text }) => !unticked.includes(text))
    .map(({ id }) => ({ line_id: id, at: FINISH - HOUR / 2, undone_at: null }));
  return serviceReport({
    ...reportContextIn(language),
    ...{ order, photos, checklist: checklistOf(order, ticks) },
    client: { name: 'Harbor Point Offices' },
    site: { name: 'North Tower', address: '410 N Harbor Dr, Chicago, IL' },
  });
};
