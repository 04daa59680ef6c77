import { HOUR } from '../../domain/time/durations.js';
import { placeAt } from './directory.js';
import { BANK_BRANCH, leftUndoneOn } from './scopes.js';

const WEEKNIGHTS = { repeat: 'weekdays', weekdays: [1, 2, 3, 4, 5] };

const SERIES = [
  {
    id: 'porter',
    site: 'juniper-lobby',
    first: [1, 7],
    title: 'Morning porter round',
    checklist: 'Sweep the entrance\nPolish the elevator doors\nTidy the mail room',
    assignee_ids: ['linh'],
    repeat: 'weekdays',
    weekdays: [1, 3, 5],
  },
  {
    id: 'oak-nightly',
    site: 'prairie-oak',
    first: [1, 17],
    title: 'Nightly office clean',
    checklist: BANK_BRANCH,
    assignee_ids: ['linh'],
    ...WEEKNIGHTS,
  },
  {
    id: 'depot-floors',
    site: 'calumet-depot',
    first: [22, 20],
    title: 'Burnish the depot floors',
    assignee_ids: ['jose', 'piotr'],
    repeat: 'quarterly',
    month_day: 'weekday',
  },
  {
    id: 'annex-stairs',
    site: 'harbor-annex',
    first: [2, 19],
    title: 'Stairwells',
    assignee_ids: ['carl'],
    repeat: 'fortnightly',
  },
];

/** The absence and the closure come first, so that the orders are made as they will stay. */
export const seedSchedule = async ({ seeder, people, time }) => {
  const days = (first, last) => ({ first_day: time.date(first), last_day: time.date(last) });
  await Promise.all([
    seeder.add('absences', people.dana, {
      id: 'linh-holiday',
      user_id: 'linh',
      ...days(6, 12),
      stand_in_id: 'samuel',
      covers: { porter: null },
    }),
    seeder.add('closures', people.dana, {
      id: 'bank-holiday',
      name: 'Bank holiday',
      ...days(4, 5),
      extent: 'clients',
      client_ids: ['prairie'],
    }),
  ]);
  const add = ({ site, first, ...facts }) =>
    seeder.addSeries(people.ruben, {
      ...placeAt(site),
      scheduled_start: time.onDay(...first),
      scheduled_end: time.onDay(...first) + 3 * HOUR,
      ...facts,
      ...(facts.checklist === BANK_BRANCH && { line_outcomes: leftUndoneOn(time.date(-1)) }),
    });
  await Promise.all(SERIES.map(add));
};
