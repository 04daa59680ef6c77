import { blankVisitOf } from '../../domain/jobs/visits.js';
import { dayAfter } from '../../domain/schedule/spans.js';
import { MINUTE } from '../../domain/time/durations.js';
import { workingDayOf, workingDayStart } from '../../domain/time/workingDays.js';
import { DEMO_COMPANY } from '../company.js';
import { placeAt } from './directory.js';
import { addRecordOfWork } from './jobRecords.js';
import { addHistory, addPhoto } from './threads.js';

const FIRST_NUMBER = 2291;
const ROUNDING = 5 * MINUTE;
const LENGTH = 120 * MINUTE;
const LINES = ['Empty trash', 'Vacuum', 'Clean and restock restrooms', 'Mop', 'Lock up'];

const CLEANERS = {
  yolanda: 'Yolanda Cruz',
  darnell: 'Darnell Hayes',
  grace: 'Grace Adeyemi',
  marek: 'Marek Kowal',
};

const SITES = {
  'prairie-pilsen': ['Pilsen branch', '1800 S Ashland Ave', 41.8577, -87.6664],
  'elmwood-north': ['North clinic', '6900 N Clark St', 42.0073, -87.6738],
  'calumet-dispatch': ['Dispatch center', '4100 S Pulaski Rd', 41.8187, -87.7242],
  'kessler-records': ['Records office', '180 N Wacker Dr', 41.8852, -87.6372],
  'ironworks-lakeview': ['Lakeview gym', '3200 N Halsted St', 41.9401, -87.6495],
  'juniper-garden': ['Garden building', '2600 W Diversey Ave', 41.9322, -87.6928],
  'prairie-hyde': ['Hyde Park branch', '1500 E 53rd St', 41.7996, -87.5893],
  'northfield-gym': ['Gymnasium', '5650 N Pulaski Rd', 41.9841, -87.7289],
  'prairie-uptown': ['Uptown branch', '4700 N Broadway', 41.9672, -87.6588],
};

// In minutes: when each `starts`, from now, how `late` it began, and how long it `took` or its
// cleaner `stayed` without completing it.
const NIGHT = [
  { site: 'prairie-pilsen', by: 'yolanda', starts: 50, declined_ids: ['yolanda'] },
  { site: 'elmwood-north', by: 'darnell', starts: -40, start_missed: true },
  { site: 'calumet-dispatch', by: 'grace', starts: -155, late: 3 },
  { site: 'kessler-records', by: 'marek', starts: -200, late: 6, took: 25, lines_done: 2 },
  {
    site: 'ironworks-lakeview',
    by: 'yolanda',
    starts: -240,
    late: 2,
    took: 112,
    ticket_ids: ['dryer'],
  },
  { site: 'juniper-garden', by: 'marek', starts: -45, late: 4, start_lat: 41.9441 },
  { site: 'prairie-hyde', by: 'darnell', starts: -230, late: 1, took: 109 },
  { site: 'northfield-gym', by: 'grace', starts: 70 },
  { site: 'prairie-uptown', by: 'grace', starts: -290, late: 2, stayed: 108 },
];

/** A job in each of the Board's states at `now`. Around 04:00 they are kept inside that working day. */
export const nightAt = (now) => {
  const { zone } = DEMO_COMPANY;
  const today = workingDayOf(zone, now);
  const [from, to] = [today, dayAfter(today)].map((day) => workingDayStart(zone, day));

  return NIGHT.map(({ site, by, starts, late, took, stayed, ...facts }, index) => {
    const wanted = Math.round((now + starts * MINUTE) / ROUNDING) * ROUNDING;
    const scheduled_start = Math.min(Math.max(wanted, from), to - ROUNDING);
    const started_at = wanted + late * MINUTE;
    const [, , start_lat, start_lng] = SITES[site];
    const visit = {
      ...blankVisitOf(by, { id: site, visits: [] }),
      ...{ arrived_at: started_at, left_at: started_at + stayed * MINUTE, ended_by: 'leave' },
    };
    return {
      ...placeAt(site),
      id: site,
      number: FIRST_NUMBER + index,
      title: 'Nightly clean',
      checklist: LINES.join('\n'),
      assignee_ids: [by],
      scheduled_start,
      scheduled_end: scheduled_start + LENGTH,
      ...(late && { status: 'in_progress', started_at, start_accuracy: 18, located_by: by }),
      ...(late && { start_lat: start_lat + 0.0002, start_lng }),
      ...(took && { status: 'completed', lines_done: LINES.length }),
      ...(took && { completed_at: started_at + took * MINUTE }),
      ...(stayed && { visits: [visit] }),
      ...facts,
    };
  });
};

const seedJob = async (company, facts) => {
  const { seeder, people, time } = company;
  const order = await seeder.add('workOrders', people.dana, {
    ...facts,
    created_at: time.hoursAgo(30),
  });
  const { started_at, completed_at } = order;
  const [by] = order.assignee_ids;
  await Promise.all([
    started_at && addRecordOfWork(seeder, order),
    started_at && addHistory(company, order, [{ to: 'in_progress', at: started_at, by }]),
    completed_at && addHistory(company, order, [{ to: 'completed', at: completed_at, by }]),
    completed_at &&
      addPhoto(company, order, { by, room: 'office', phase: 'after', at: completed_at - MINUTE }),
  ]);
};

export const seedTonight = async ({ seeder, time, ...company }) => {
  const people = { ...company.people };
  const addCleaner = async ([id, full_name], index) => {
    const contact = { email: `${id}@lakeshore.example`, phone: `(773) 555-01${60 + index}` };
    people[id] = await seeder.addPerson({
      id,
      full_name,
      role: 'field',
      position: 'Cleaner',
      ...contact,
    });
  };
  const addSite = ([id, [name, street, lat, lng]]) =>
    seeder.add('sites', people.priya, {
      ...{ id, name, lat, lng },
      address: `${street}, Chicago, IL`,
      client_id: placeAt(id).client_id,
      supervisor_id: 'dana',
    });
  await Promise.all([
    ...Object.entries(CLEANERS).map(addCleaner),
    ...Object.entries(SITES).map(addSite),
  ]);
  await Promise.all([
    ...nightAt(time.hoursAgo(0)).map((facts) => seedJob({ seeder, time, people }, facts)),
    seeder.add('tickets', people.yolanda, {
      ...placeAt('ironworks-lakeview'),
      id: 'dryer',
      number: 1040,
      title: 'Hand dryer is out in the women’s locker room',
      order_id: 'ironworks-lakeview',
      created_at: time.hoursAgo(3),
    }),
  ]);
};
