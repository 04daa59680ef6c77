import { object } from 'yup';
import { UNCHANGED, applied, conflict } from '../changes/outcomes.js';
import { crewField } from '../jobs/crew.js';
import { isManager } from '../people/roles.js';
import { mapValues, pick, unique, without } from '../shared/values.js';

/*
 * Only supervisors and admins put other people on a job, so they vouch for whoever is on it. The
 * exceptions, who gain nothing by the job, are in its `unvouched_ids` once it has been changed.
 * A stand-in gains only what the person whose place they fill would.
 */

const peopleOn = (job) => job.assignee_ids ?? [job.assignee_id].filter(Boolean);

const awayFrom = (job) => (job.covers ?? []).map(({ user_id }) => user_id);

const callOutMakerOf = (job) => (job.assignee_ids && !job.series_id ? [job.created_by] : []);

const exceptionsOf = (job) => job.unvouched_ids ?? callOutMakerOf(job);

const hasOwnPlace = ({ usual_ids, own_changes }, id) =>
  usual_ids.includes(id) || own_changes?.crew?.added.some(({ user_id }) => user_id === id);

/** The people whose places on a job someone fills. */
const placesOf = (job, id) => {
  const covers = (job.covers ?? []).filter(({ stand_in_id }) => stand_in_id === id);
  const own = covers.length === 0 || hasOwnPlace(job, id) ? [id] : [];
  return [...own, ...covers.map(({ user_id }) => user_id)];
};

export const vouchedOn = (job) =>
  peopleOn(job).filter((id) => without(placesOf(job, id), exceptionsOf(job)).length > 0);

export const unvouchedOn = (job) => without(peopleOn(job), vouchedOn(job));

/** What a job holds once someone other than a supervisor or admin has changed its site. */
export const withNobodyVouched = (job) => ({
  unvouched_ids: unique([...exceptionsOf(job), ...peopleOn(job), ...awayFrom(job)]),
});

const afterManager = (before, after, { seen }) => {
  if (after.site_id !== before.site_id) return { unvouched_ids: [] };
  const added = without(peopleOn(after), peopleOn(before));
  // The job was moved while its assignment was on its way.
  const isUnseenMove = 'site_id' in seen && seen.site_id !== before.site_id;
  const movers = added.filter((id) => isUnseenMove && id === before.changed_by?.site_id);
  if (movers.length === 0 && !added.some((id) => exceptionsOf(before).includes(id))) return null;
  return { unvouched_ids: [...without(exceptionsOf(before), added), ...movers] };
};

const afterOther = (before, after, { actor }) => {
  if (after.site_id !== before.site_id) return withNobodyVouched(before);
  const lastsLonger = before.assignee_ids
    ? after.due_at > before.due_at
    : before.status === 'resolved' && after.status === 'open';
  return lastsLonger ? { unvouched_ids: unique([...exceptionsOf(before), actor.id]) } : null;
};

const trackingVouches = (action) => ({
  ...action,
  plan: (change) => {
    const plan = action.plan(change);
    if (!plan.patch) return plan;
    const { record, actor, seen = {} } = change;
    const follow = isManager(actor) ? afterManager : afterOther;
    const effect = follow(record, { ...record, ...plan.patch }, { actor, seen });
    return { ...plan, patch: { ...plan.patch, ...effect } };
  },
});

const seeingSite = (action) => ({
  ...action,
  describe: (job, input) => {
    const change = action.describe(job, input);
    return { ...change, seen: { ...change.seen, ...pick(job, ['site_id']) } };
  },
});

/** A supervisor's word that some of a job's people do belong at its site. */
const vouch = seeingSite({
  schema: object({ user_ids: crewField }),
  allowed: isManager,
  describe: (job, values) => ({ fields: ['unvouched_ids'], values }),
  plan: ({ record, values, seen }) => {
    if (seen.site_id !== record.site_id) return conflict(record, ['site_id']);
    const added = unvouchedOn(record).filter((id) => values.user_ids.includes(id));
    if (added.length === 0) return UNCHANGED;
    const activity = { type: 'vouched', added };
    const places = added.map((id) => placesOf(record, id)[0]);
    return applied({ unvouched_ids: without(exceptionsOf(record), places) }, { activity });
  },
});

/** A job's actions, of which none can then give its user the guide to a site. */
export const withVouching = (actions) => ({
  ...mapValues({ ...actions, assign: seeingSite(actions.assign) }, trackingVouches),
  vouch,
});
