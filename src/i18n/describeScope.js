import { FREQUENCIES, isPeriodic } from '#domain/scope/frequency';
import { WEEK } from './describeSchedule.js';

/** How often a line is due, or null if at every visit. */
export const describeFrequency = (t, line) => {
  if (!isPeriodic(line)) return null;
  const days = WEEK.filter((day) => [line.weekdays].flat().includes(day));
  return t(`scope:due.${line.every}`, {
    days: days.map((day) => t(`workOrders:weekday.${day}`)).join(', '),
  });
};

/** "13 every visit · 3 weekly · 3 monthly", which wraps only between its parts. */
export const describeScope = (t, tasks) =>
  ['visit', ...FREQUENCIES]
    .map((every) => [
      every,
      tasks.filter((task) => (isPeriodic(task) ? task.every : 'visit') === every).length,
    ])
    .filter(([, count]) => count > 0)
    .map(([every, count]) => t(`scope:count.${every}`, { count }).replace(/ /g, '\u00a0'))
    .join(' · ');
