import { assignmentNews, newlyAssigned, takenOff } from './assignees.js';

export const orderNews = (before, after) => {
  const { assignee_ids: crew } = after;
  // In a series, one order carries the news for the others.
  if ((after.announced_with ?? null) !== (before?.announced_with ?? null)) return [];
  if (after.status === 'cancelled') {
    if (!before || before.status === 'cancelled') return [];
    // The same batch may have moved the job, or changed its crew, before it cancelled it.
    return [
      assignmentNews('cancelled', before.assignee_ids, { isPersonal: true, asKnown: before }),
    ];
  }
  if (!before) return [assignmentNews(after.series_id ? 'assignedToSeries' : 'assigned', crew)];
  const changed = (...fields) => fields.some((field) => before[field] !== after[field]);
  return [
    newlyAssigned(before, after),
    takenOff(before, after),
    changed('client_id', 'site_id') && assignmentNews('relocated', crew),
    changed('scheduled_start', 'scheduled_end') && assignmentNews('rescheduled', crew),
  ];
};
