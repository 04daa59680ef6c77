import { describeChange, planChange } from '../changes/judging.js';
import { closes } from '../kinds/closures.js';
import { kindNameOf } from '../records/paths.js';
import { Problem } from '../shared/Problem.js';
import { differingFields, pick, unique } from '../shared/values.js';
import { jobKeyOf, seriesInvolving } from './cover.js';
import { jobsIn } from './jobs.js';
import { ORDER_FIELDS, versionsOf } from './rules.js';

/** A series as an action would leave it. Throws if the action would be refused. */
export const seriesAfter = (actor, series, action, input) => {
  const change = { ...describeChange(series, action, input), id: 'preview' };
  const { patch, reason } = planChange(change, { record: series, actor, at: Infinity });
  if (reason) throw new Problem(reason);
  return { ...series, ...patch };
};

const at = (isThere) => (record, all) =>
  all.filter((series) => versionsOf(series).some((version) => isThere(record, version)));

const CONCERNED = {
  series: ({ id }, all) => all.filter((series) => series.id === id),
  absences: ({ user_id }, all, { absences }) =>
    seriesInvolving(user_id, all, [...absences.values()].flat()),
  closures: at(closes),
  clients: at(({ id }, { client_id }) => id === client_id),
  sites: at(({ id }, { site_id }) => id === site_id),
};

/** The jobs of a span, leaving out the series that `record` has no bearing on. */
export const jobsConcerning = (record, span, orders, schedule) => {
  const all = [...schedule.series.values()];
  return jobsIn(span, orders, schedule, CONCERNED[kindNameOf(record.path)](record, all, schedule));
};

/** How many jobs of a span are `cancelled`, `added` and `changed` when `record` alters a schedule. */
export const impactOf = (record, span, orders, schedules) => {
  const [was, now] = schedules.map((schedule) => {
    const jobs = jobsConcerning(record, span, orders, schedule);
    const standing = jobs.filter(({ status }) => status === 'scheduled');
    return new Map(standing.map((job) => [jobKeyOf(job), pick(job, ORDER_FIELDS)]));
  });
  const keys = unique([...was.keys(), ...now.keys()]);
  const kept = keys.filter((key) => was.has(key) && now.has(key));
  return {
    cancelled: was.size - kept.length,
    added: now.size - kept.length,
    changed: kept.filter((key) => differingFields(was.get(key), now.get(key)).length > 0).length,
  };
};
