import { standInsOf } from '../schedule/cover.js';
import { jobsIn } from '../schedule/jobs.js';
import { hasOrderOn } from '../schedule/making.js';
import { peopleOf, versionsOf } from '../schedule/rules.js';
import { spanFrom } from '../schedule/spans.js';
import { isAmong } from './areas.js';

const withStandIns = (ids, { absences }) => {
  const people = new Set(ids);
  for (const id of people)
    absences
      .get(id)
      ?.flatMap(standInsOf)
      .forEach((each) => people.add(each));
  return [...people];
};

/**
 * The Jobs of an area on a day. Of the repeating jobs elsewhere, only those that share someone with
 * it are worked out, for their clashes.
 */
export const jobsOfAreaOn = (day, { orders, siteIds, schedule }) => {
  const isHere = isAmong(siteIds);
  const all = [...schedule.series.values()];
  const own = new Set(all.filter((series) => versionsOf(series).some(isHere)));
  const crews = [
    ...[...own].map(peopleOf),
    ...orders.filter(isHere).map((each) => each.assignee_ids),
  ];
  const staff = new Set(withStandIns(crews.flat(), schedule));

  // The area's today is read whole, so an order that was made for it and is not there has been moved.
  const matters = (series) =>
    own.has(series)
      ? day > schedule.today || !hasOrderOn(series, day, schedule)
      : withStandIns(peopleOf(series), schedule).some((id) => staff.has(id));
  return jobsIn(spanFrom(day, 1), orders, schedule, all.filter(matters)).filter(isHere);
};
