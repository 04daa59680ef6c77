import { addDays } from 'date-fns/addDays';
import { calendarDateOf } from '../../domain/time/calendar.js';
import { HOUR } from '../../domain/time/durations.js';
import { atClockTime } from '../../domain/jobs/orderTimes.js';
import { seedDirectory } from './directory.js';
import { seedHours } from './hours.js';
import { seedInspections } from './inspections.js';
import { seedNotifications } from './notifications.js';
import { seedOffice } from './office.js';
import { seedSchedule } from './schedule.js';
import { signOrder } from './signatures.js';
import { seedScopes } from './scopes.js';
import { seedSupplyList } from './supplies.js';
import { seedTickets } from './tickets.js';
import { seedTonight } from './tonight.js';
import { seedWorkOrders } from './workOrders.js';

/** A made-up company's week, dated from now. */
export const seedDemoCompany = async (seeder, now = Date.now()) => {
  const time = {
    inHours: (hours) => Math.round(now / HOUR + hours) * HOUR,
    hoursAgo: (hours) => Math.round(now - hours * HOUR),
    onDay: (days, hours) => atClockTime(addDays(now, days), { hours, minutes: 0 }),
    date: (days) => calendarDateOf(addDays(now, days)),
  };
  const company = { seeder, time, ...(await seedDirectory(seeder, time)) };
  const tickets = await seedTickets(company);
  const [orders, rounds] = await Promise.all([
    seedWorkOrders(company),
    seedHours(company),
    seedTonight(company),
    seedOffice(company),
    seedScopes(company),
    seedSupplyList(company),
    seedInspections(company),
  ]);
  await signOrder(seeder, 'workOrders/harbor-past', 'Luis Ferrer');
  await seedSchedule(company);
  await seedNotifications(company, [...tickets, ...orders, ...rounds]);
  return company;
};
