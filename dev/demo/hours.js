import { HOUR, MINUTE } from '../../domain/time/durations.js';
import { weekOf } from '../../domain/time/periods.js';
import { placeAt } from './directory.js';
import { addRecordOfWork } from './jobRecords.js';

const FIRST_NUMBER = 2201;
const DAYS = [-9, -8, -7, -6, -5, -4, -3, -2, -1];

// Olga has both, with travel between them, and so runs into overtime.
const ROUNDS = [
  { site: 'prairie-oak', hour: 7, length: 5, crew: ['olga', 'linh'] },
  { site: 'kessler-suite', hour: 12.5, length: 3.5, crew: ['olga', 'maria'] },
];

/** Day rounds already worked, so that there are hours to add up, and one query about them. */
export const seedHours = async ({ seeder, people, time }) => {
  const worked = DAYS.filter((day) => new Date(time.onDay(day, 12)).getDay() !== 0).flatMap((day) =>
    ROUNDS.map((round) => ({ ...round, day })),
  );
  const seedRound = async ({ day, site, hour, length, crew }, index) => {
    const start = time.onDay(day, 12) + (hour - 12) * HOUR;
    const end = start + length * HOUR;
    const order = await seeder.add('workOrders', people.ruben, {
      ...{
        id: `round-${index}`,
        number: FIRST_NUMBER + index,
        title: 'Day round',
        ...placeAt(site),
      },
      ...{ scheduled_start: start, scheduled_end: end, assignee_ids: crew, status: 'completed' },
      started_at: start + (index % 4) * MINUTE,
      completed_at: end + (((index * 7) % 25) - 12) * MINUTE,
      created_at: time.onDay(-12, 9),
    });
    await addRecordOfWork(seeder, order);
    return order;
  };
  await seeder.add('concerns', people.jose, {
    id: 'school',
    body: 'I left the school at one in the morning, but only tapped out when I woke up.',
    week: weekOf(time.date(-3), 0).first_day,
    site_id: 'northfield-campus',
    created_at: time.hoursAgo(30),
  });
  return Promise.all(worked.map(seedRound));
};
