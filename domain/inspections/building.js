import { LARGEST_CREW } from '../jobs/crew.js';
import { outlookOf } from '../schedule/outlook.js';
import { nextDaysOf, versionsOf } from '../schedule/rules.js';
import { wantedOn } from '../schedule/wanted.js';
import { unique } from '../shared/values.js';
import { DAY, HOUR } from '../time/durations.js';

const VISITS_AHEAD = 14;
const SOON = 7 * DAY;

const outlooksAt = (siteId, schedule) =>
  [...schedule.series.values()]
    .filter((series) => versionsOf(series).some(({ site_id }) => site_id === siteId))
    .map((series) => ({ series, ...outlookOf(series, schedule) }))
    .filter(({ rule, state }) => rule.site_id === siteId && state !== 'ended');

/** The present rules of a building's repeating jobs. */
export const standingJobsAt = (siteId, schedule) =>
  outlooksAt(siteId, schedule).map(({ rule }) => rule);

export const activeCrewOf = (jobs, { profiles }) =>
  unique(jobs.flatMap(({ assignee_ids }) => assignee_ids))
    .filter((id) => profiles.get(id)?.active)
    .slice(0, LARGEST_CREW);

/**
 * Who puts an inspection's failures right, and when: the crew of the building's next visit, as that
 * ends. With no visit in the coming week, it is the crew that was inspected, this time tomorrow.
 * `orders` are the building's unfinished ones.
 */
export const nextChanceFor = ({ site_id, crew_ids }, { schedule, orders, now }) => {
  const repeating = outlooksAt(site_id, schedule).flatMap(({ series }) =>
    nextDaysOf(series, schedule.today, VISITS_AHEAD).map((day) => wantedOn(series, day, schedule)),
  );
  const [visit] = [
    ...repeating,
    ...orders.filter((order) => !order.series_id && !order.inspection_id),
  ]
    .filter((order) => order && !order.called_off && order.assignee_ids.length > 0)
    .map(({ assignee_ids, scheduled_start, scheduled_end }) => ({
      assignee_ids,
      scheduled_start: scheduled_end ?? scheduled_start,
    }))
    .filter(({ scheduled_start }) => scheduled_start > now && scheduled_start < now + SOON)
    .sort((a, b) => a.scheduled_start - b.scheduled_start);
  return (
    visit ?? {
      assignee_ids: activeCrewOf([{ assignee_ids: crew_ids }], schedule),
      scheduled_start: Math.ceil((now + DAY) / HOUR) * HOUR,
    }
  );
};
