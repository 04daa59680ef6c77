import { isOnAnotherDay } from '../schedule/declining.js';
import { without } from '../shared/values.js';
import { assignmentNews, newlyAssigned, takenOff } from './assignees.js';

const declinings = (before, after) => {
  const [was, now] = [before, after].map(({ declined_ids }) => declined_ids ?? []);
  const isBack =
    !isOnAnotherDay(before, after) &&
    without(was, now).some((id) => after.assignee_ids.includes(id));
  const event = (without(now, was).length > 0 && 'declined') || (isBack && 'undeclined');
  return event && assignmentNews(event, [], { toSupervisor: true });
};

export const orderNews = (before, after) => {
  const { assignee_ids: crew } = after;
  // The schedule tells of its own writes, once for them all.
  if ((after.announced_with ?? null) !== (before?.announced_with ?? null)) return [];
  if (after.status === 'cancelled') {
    if (!before || before.status === 'cancelled') return [];
    // The same batch may have moved the job, or changed its crew, before it cancelled it.
    return [
      assignmentNews('cancelled', before.assignee_ids, { isPersonal: true, asKnown: before }),
    ];
  }
  if (!before) return [assignmentNews('assigned', crew)];
  const changed = (...fields) => fields.some((field) => before[field] !== after[field]);
  return [
    newlyAssigned(before, after),
    takenOff(before, after),
    declinings(before, after),
    changed('client_id', 'site_id') && assignmentNews('relocated', crew),
    changed('scheduled_start', 'scheduled_end') && assignmentNews('rescheduled', crew),
  ];
};
