import { kindNameOf } from '../../domain/records/paths.js';
import { shiftCalendarDate } from '../../domain/time/calendar.js';
import { MINUTE } from '../../domain/time/durations.js';
import { workingDayOf } from '../../domain/time/workingDays.js';
import { momentIn } from '../../domain/time/zones.js';
import { reactToWrite } from '../../functions/src/records/reactions.js';
import { announceOrder } from '../../functions/src/series/reactions.js';
import { changeOn } from './calls.js';
import { waitOutDayChange } from './dayChange.js';
import { openDirectServer } from './directServer.js';

// A file's tests all count their days from the one on which it began.
await waitOutDayChange(3 * MINUTE);

const WATCHED = ['series', 'absences', 'closures', 'workOrders', 'profiles', 'clients', 'sites'];

/** A direct server on which a test changes the schedule, and then has the events delivered. */
export const openScheduleRig = (projectId) => {
  const { company, server, trigger } = openDirectServer(projectId);
  const { zone } = server.company;
  const today = workingDayOf(zone, Date.now());
  const day = (ahead) => shiftCalendarDate(today, ahead);
  const [seen, told] = [new Map(), new Set()];

  /** The writes since it was last asked. Ask between two to one record, or they come as one. */
  const takeEvents = async () => {
    const records = (await Promise.all(WATCHED.map((name) => company.all(name)))).flat();
    const events = records
      .map((after) => ({ before: seen.get(after.path) ?? null, after }))
      .filter(({ before, after }) => before?.updated_at !== after.updated_at);
    records.forEach((record) => seen.set(record.path, record));
    return events;
  };
  // An order's other reactions are many, and have no bearing on the schedule.
  const deliver = (event) =>
    (kindNameOf(event.after.path) === 'workOrders' ? announceOrder : reactToWrite)(server, event);

  /** Delivers each event twice, until there are no more. Resolves with the new notifications. */
  const deliverAll = async () => {
    for (let events; (events = await takeEvents()).length > 0;) {
      await Promise.all([...events, ...events].map(deliver));
    }
    const news = (await company.all('notifications')).filter(({ id }) => !told.has(id));
    news.forEach(({ id }) => told.add(id));
    return news.sort((a, b) => a.user_id.localeCompare(b.user_id));
  };

  return {
    company,
    server,
    trigger,
    day,
    at: (ahead, clockTime) => momentIn(zone, day(ahead), clockTime),
    takeEvents,
    deliver,
    deliverAll,

    /** Empties the company, and gives it two supervisors, some cleaners, and a client's two sites. */
    reset: async (cleanerIds) => {
      await company.reset();
      [seen, told].forEach((each) => each.clear());
      const person = (role) => (id) =>
        company.add('profiles', null, { id, role, full_name: id, email: `${id}@test.example` });
      const [dana, ruben] = await Promise.all(['dana', 'ruben'].map(person('supervisor')));
      const client = await company.client(dana, { id: 'harbor' });
      await Promise.all([
        ...cleanerIds.map(person('field')),
        ...['tower', 'annex'].map((id) => company.site(dana, client, { id, name: id })),
      ]);
      await takeEvents();
      return { dana, ruben };
    },

    /** Changes the record at `path` as it is now. */
    change: async (actor, path, ...change) =>
      changeOn(server, actor, await company.read(path), ...change),
  };
};
