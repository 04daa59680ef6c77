import { DEMO_COMPANY } from '../../dev/company.js';
import { buildRecord } from '../../dev/demo/seeder.js';
import { scheduleOf } from '../../domain/schedule/schedule.js';
import { daysOf, spanFrom } from '../../domain/schedule/spans.js';
import { wantedOn } from '../../domain/schedule/wanted.js';
import { HOUR } from '../../domain/time/durations.js';
import { workingDayOf } from '../../domain/time/workingDays.js';
import { momentIn } from '../../domain/time/zones.js';
import { counterPathOf } from '../../functions/src/records/numbering.js';
import { asConversion } from '../../functions/src/shared/migration.js';

const { zone } = DEMO_COMPANY;
const JOBS_EACH = 3;

// Of every twelve buildings. The first three clients have two in three: 40 of 60.
const CLIENTS = { 'Alder Bank': 3, 'Birch Clinics': 3, 'Cedar Schools': 2, 'Dogwood Lofts': 4 };

const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(String(index + 1).padStart(2, '0'), index));

/**
 * A company with `jobs` buildings that are cleaned every night, three to a cleaner at 18:00, 20:00
 * and 22:00. "Cleaner 01" has "Building 01" to 03, and "Sam Spare" has none. Only its supervisor, its
 * first cleaner and the spare can sign in. Orders are made for `nights` working days from today, and
 * nothing that it writes sets off a reaction.
 */
export const seedNightlyCompany = async (company, { jobs = 60, nights = 1 } = {}) => {
  const now = Date.now();
  const today = workingDayOf(zone, now);
  const [supervisor, spare, first] = await Promise.all([
    company.person('supervisor', { full_name: 'Dana Whitfield' }),
    company.person('field', { full_name: 'Sam Spare' }),
    company.person('field', { full_name: 'Cleaner 01', phone: '(312) 555-0101' }),
  ]);
  const build = (collection, facts) => buildRecord(collection, supervisor, facts);

  const others = times(Math.ceil(jobs / JOBS_EACH), (n) =>
    build('profiles', {
      full_name: `Cleaner ${n}`,
      email: `cleaner${n}@test.example`,
      phone: `(312) 555-01${n.slice(-2)}`,
      invitation: 'accepted',
    }),
  ).slice(1);
  const cleaners = [first, ...others];
  const clients = Object.keys(CLIENTS).map((name) => build('clients', { name }));
  const owners = clients.flatMap((client) => Array(CLIENTS[client.name]).fill(client.id));
  const sites = times(jobs, (n, index) =>
    build('sites', {
      client_id: owners[index % owners.length],
      name: `Building ${n}`,
      address: `${index + 1} Main St`,
    }),
  );
  const series = times(jobs, (n, index) => {
    const scheduled_start = momentIn(zone, today, `${18 + 2 * (index % JOBS_EACH)}:00`);
    return build('series', {
      id: `nightly-${n}`,
      title: 'Nightly clean',
      client_id: sites[index].client_id,
      site_id: sites[index].id,
      checklist: 'Empty trash\nVacuum\nClean restrooms',
      scheduled_start,
      scheduled_end: scheduled_start + 2 * HOUR,
      assignee_ids: [cleaners[Math.floor(index / JOBS_EACH)].id],
      repeat: 'daily',
      first_on: today,
      made_days: [...daysOf(spanFrom(today, nights))],
    });
  });
  const schedule = scheduleOf([...cleaners, ...series], { zone, now });
  const orders = series
    .flatMap((each) => each.made_days.map((day) => wantedOn(each, day, schedule)))
    .map((order, index) => ({ ...order, number: index + 1, created_at: now }));

  const batch = company.db.batch();
  for (const { id, path, ...fields } of [others, clients, sites, series, orders].flat()) {
    batch.set(company.db.doc(path), asConversion(fields));
  }
  await batch.set(company.db.doc(counterPathOf('workOrders')), { last: orders.length }).commit();
  await company.caughtUp();
  return { today, supervisor, spare, cleaners, clients, sites, series, orders };
};
