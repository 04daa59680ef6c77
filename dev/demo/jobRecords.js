import { tasksOf } from '../../domain/jobs/checklist.js';
import { newTick } from '../../domain/jobs/ticking.js';
import { visitsOf } from '../../domain/jobs/visitRecords.js';
import { withArrival, withCompletion, withDeparture } from '../../domain/jobs/visits.js';
import { MINUTE } from '../../domain/time/durations.js';
import { stamped } from '../../functions/src/shared/firestore.js';

/**
 * Gives a started order its ticks, and a visit for each of its crew who was not `absent`. `left`
 * holds, by person, when any of them tapped Leave.
 */
export const addRecordOfWork = async (seeder, order, { absent = [], left = {} } = {}) => {
  const { started_at, completed_at } = order;
  const present = order.assignee_ids.filter((id) => !absent.includes(id));
  let worked = order;
  for (const [index, id] of present.entries()) {
    worked = withArrival(worked, id, { at: started_at + index * 9 * MINUTE });
    if (left[id]) worked = withDeparture(worked, id, 'leave', { at: left[id] });
  }
  if (completed_at) worked = withCompletion(worked, { at: completed_at });
  const ticked = tasksOf(order).slice(0, completed_at ? order.lines_done : 2);
  const pace = completed_at
    ? Math.floor((completed_at - started_at) / (ticked.length + 1))
    : 15 * MINUTE;

  await Promise.all([
    ...ticked.map(({ id, text }, index) => {
      const [by, at] = [present[index % present.length], started_at + (index + 1) * pace];
      const tick = newTick({ line_id: id, text, by, at, tapped_at: at, created_at: at });
      return seeder.set(`${order.path}/ticks/${id}`, tick);
    }),
    seeder.db
      .doc(order.path)
      .update(
        stamped({ visits: worked.visits, ...(completed_at && { lines_done: ticked.length }) }),
      ),
    ...visitsOf(worked).map(({ id, path, ...visit }) =>
      seeder.set(path, { ...visit, created_at: visit.dated_at }),
    ),
  ]);
};
