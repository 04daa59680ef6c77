import { tasksOf } from '../jobs/checklist.js';
import { groupBy, same, unique } from '../shared/values.js';
import { PLACE, TIMES } from './rules.js';

/** What a change can do to one person's job, in the order in which they are told. */
export const EFFECTS = ['cancelled', 'lost', 'gained', 'moved', 'rescoped'];

const crewOf = (order) => (order?.status === 'scheduled' ? order.assignee_ids : []);

// A line that comes back is no news: it mostly does so before dawn, and says why itself.
const dueTasksOf = (order) => tasksOf(order).filter(({ owed_since }) => !owed_since);

const effectOn = (userId, { was, now }) => {
  const [had, has] = [was, now].map((order) => crewOf(order).includes(userId));
  if (!has) return now?.status === 'scheduled' ? 'lost' : 'cancelled';
  if (!had) return 'gained';
  if ([...TIMES, ...PLACE].some((field) => was[field] !== now[field])) return 'moved';
  return was.checklist === now.checklist || same(dueTasksOf(was), dueTasksOf(now))
    ? null
    : 'rescoped';
};

/**
 * By person, what happened to their own work, as `{ effect, job }` from the earliest job. `pairs`
 * holds each job as it `was` and as it is `now`, of which either may be missing.
 */
export const effectsByPerson = (pairs) =>
  groupBy(
    pairs
      .flatMap((pair) =>
        unique([...crewOf(pair.was), ...crewOf(pair.now)]).map((user_id) => ({
          user_id,
          effect: effectOn(user_id, pair),
          job: crewOf(pair.now).includes(user_id) ? pair.now : pair.was,
        })),
      )
      .filter(({ effect }) => effect)
      .sort((a, b) => a.job.scheduled_start - b.job.scheduled_start),
    ({ user_id }) => user_id,
  );
