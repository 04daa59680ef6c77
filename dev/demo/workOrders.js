import { HOUR, MINUTE } from '../../domain/time/durations.js';
import { counterPathOf } from '../../functions/src/records/numbering.js';
import { placeAt } from './directory.js';
import { addRecordOfWork } from './jobRecords.js';
import { NIGHTLY_OFFICE, bilingual } from './scopes.js';
import { addHistory, addPhoto } from './threads.js';

const FIRST_NUMBER = 2301;

const JOBS = {
  office: ['Nightly office clean', 'office', NIGHTLY_OFFICE],
  clinic: [
    'Exam room disinfection',
    'restroom',
    [
      'Disinfect tables and counters',
      'Clean sinks and mirrors',
      'Refill soap and towels',
      'Mop with disinfectant',
    ],
  ],
  floors: [
    'Strip and wax floors',
    'lobby',
    [
      'Put out wet floor signs',
      'Strip the old finish',
      'Rinse twice',
      'Apply three coats',
      'Put the furniture back',
    ],
  ],
  lockers: [
    'Locker room deep clean',
    'restroom',
    ['Scrub showers and grout', 'Treat the drains', 'Wipe lockers and benches'],
  ],
  carpet: [
    'Boardroom carpet extraction',
    'office',
    ['Pre-treat the stain', 'Extract and rinse', 'Leave a fan running'],
  ],
  windows: ['Lobby glass and windows', 'lobby', []],
};

const weekOf = ({ onDay, inHours }) => [
  ['harbor-past', 'office', 'harbor-tower', onDay(-3, 18), 'completed', ['maria', 'tasha']],
  ['school', 'floors', 'northfield-campus', onDay(-3, 17), 'completed', ['jose', 'piotr']],
  ['clinic-past', 'clinic', 'elmwood-main', onDay(-2, 19), 'completed', ['maria']],
  ['depot', 'floors', 'calumet-depot', onDay(-2, 20), 'cancelled', ['jose']],
  ['annex', 'office', 'harbor-annex', inHours(-20), 'scheduled', ['carl']],
  ['lofts', 'windows', 'juniper-lobby', inHours(-5), 'completed', ['samuel']],
  ['gym', 'lockers', 'ironworks-gym', inHours(-2), 'in_progress', ['tasha', 'piotr']],
  ['harbor-tonight', 'office', 'harbor-tower', inHours(1), 'scheduled', ['maria', 'jose']],
  ['loop', 'office', 'prairie-loop', inHours(2), 'scheduled', ['linh']],
  ['clinic-next', 'clinic', 'elmwood-main', onDay(1, 19), 'scheduled', ['maria']],
  ['law', 'carpet', 'kessler-suite', onDay(1, 20), 'scheduled', ['tasha']],
  [
    'overnight',
    'floors',
    'harbor-tower',
    onDay(2, 22),
    'scheduled',
    ['jose', 'maria', 'piotr', 'samuel'],
  ],
  ['oak', 'windows', 'prairie-oak', onDay(3, 7), 'scheduled', []],
  ['harbor-next', 'office', 'harbor-tower', onDay(4, 18), 'scheduled', ['maria', 'tasha']],
];

const seedOrder = async (company, [id, kind, site, start, status, crew], index) => {
  const { seeder, people, time } = company;
  const [title, room, lines] = JOBS[kind];
  const [by] = crew;
  const end = start + (kind === 'floors' ? 8 : 4) * HOUR;
  const started_at = ['in_progress', 'completed'].includes(status) ? start + 4 * MINUTE : null;
  const completed_at = status === 'completed' ? end - 22 * MINUTE : null;
  const checklist = bilingual(lines);

  const order = await seeder.add('workOrders', people.dana, {
    ...{ id, title, status, checklist, started_at, completed_at, ...placeAt(site) },
    number: FIRST_NUMBER + index,
    scheduled_start: start,
    scheduled_end: end,
    assignee_ids: crew,
    start_missed: status === 'scheduled' && start < time.hoursAgo(1),
    ticket_id: kind === 'carpet' ? 'stain' : null,
    ...(id === 'harbor-past' && { ticket_ids: ['dispenser'] }),
    created_at: time.hoursAgo(130 - index * 8),
  });
  // One job gives a supervisor something to put right.
  const mishaps = id === 'school' ? { absent: ['piotr'], left: { jose: end + 6 * HOUR } } : {};
  await Promise.all([
    started_at && addRecordOfWork(seeder, order, mishaps),
    started_at && addHistory(company, order, [{ to: 'in_progress', at: started_at, by }]),
    started_at && addPhoto(company, order, { by, room, phase: 'before', at: started_at + MINUTE }),
    completed_at && addHistory(company, order, [{ to: 'completed', at: completed_at, by }]),
    completed_at &&
      addPhoto(company, order, {
        by,
        room,
        phase: 'after',
        at: completed_at - MINUTE,
        caption: 'Ready for the morning',
      }),
    status === 'cancelled' &&
      addHistory(company, order, [{ to: status, at: start - 5 * HOUR, by: 'dana' }]),
    id === 'harbor-tonight' &&
      seeder.add(`${order.path}/comments`, people.dana, {
        body: 'The 12th floor had a catered event, so start with its kitchen.',
        created_at: time.hoursAgo(1.3),
      }),
  ]);
  return order;
};

export const seedWorkOrders = async (company) => {
  const week = weekOf(company.time);
  await company.seeder.set(counterPathOf('workOrders'), { last: FIRST_NUMBER + week.length - 1 });
  return Promise.all(week.map((order, index) => seedOrder(company, order, index)));
};
