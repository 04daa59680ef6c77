import { tasksOf } from '../jobs/checklist.js';
import { isFinal } from '../jobs/orderStatus.js';
import { plannedLengthOf } from '../jobs/orderTimes.js';
import { isTooShort, wasDone, workedSpanOf } from '../jobs/outcomes.js';
import { startDistanceOf, wasStartedFarAway } from '../jobs/startPosition.js';
import { flagsOf } from '../jobs/visitFlags.js';
import { visitsOf } from '../jobs/visitRecords.js';
import { wasWorkedAnyway } from '../jobs/visits.js';
import { without } from '../shared/values.js';

export const checksOn = (order) => (isFinal(order) && order.checked_findings) || [];

const ifCompleted = (find) => (order) => order.status === 'completed' && find(order);

const UNTICKED = 'unticked/';

// A late tick makes them fewer, which is nothing new to look at.
const hasCheckedAsMany = (order, count) =>
  checksOn(order).some(
    (key) => key.startsWith(UNTICKED) && Number(key.slice(UNTICKED.length)) >= count,
  );

// Each gives the facts for its words, or nothing.
const FINDERS = {
  short: ifCompleted((order) => {
    const { started_at, completed_at } = workedSpanOf(order);
    const took = completed_at - started_at;
    return isTooShort(took, order) && { took, planned: plannedLengthOf(order) };
  }),
  unticked: ifCompleted((order) => {
    const count = tasksOf(order).length - (order.lines_done ?? 0);
    return count > 0 && !hasCheckedAsMany(order, count) && { count, keys: [UNTICKED + count] };
  }),
  ticket: (order) => {
    const linked = (order.ticket_ids ?? []).map((id) => `tickets/${id}`);
    const keys = without(linked, checksOn(order));
    return keys.length > 0 && { count: keys.length, keys };
  },
  flagged: (order, { now }) => visitsOf(order).some((visit) => flagsOf(visit, now).length > 0),
  far: (order, { site }) =>
    wasStartedFarAway(order, site) && { metres: startDistanceOf(order, site) },
  workedAnyway: (order) => wasWorkedAnyway(order) && !wasDone(order),
};

/** A look is enough for these. Flagged times have to be accepted or corrected. */
export const CHECKABLE = without(Object.keys(FINDERS), ['flagged']);

const wasChecked = (order, name) => CHECKABLE.includes(name) && checksOn(order).includes(name);

/** What `checked_findings` holds of a finding: its name, or of one that can grow, what was seen. */
export const keysOf = ({ name, keys = [name] }) => keys;

/** What a supervisor has yet to look at in an order, each as `{ name, ...facts }`. */
export const findingsOf = (order, site, now) =>
  Object.entries(FINDERS).flatMap(([name, find]) => {
    const facts = find(order, { site, now });
    return facts && !wasChecked(order, name) ? { name, ...facts } : [];
  });
