import { object } from 'yup';
import { UNCHANGED, applied } from '../changes/outcomes.js';
import * as field from '../input/fields.js';
import { isFinal } from '../jobs/orderStatus.js';
import { isOnCrew } from '../jobs/permissions.js';
import { without } from '../shared/values.js';
import { DAY } from '../time/durations.js';

/** Actions are judged without the company's zone, so half a day counts as another one. */
export const isOnAnotherDay = (before, after) =>
  Math.abs(after.scheduled_start - before.scheduled_start) >= DAY / 2;

export const hasDeclined = ({ id }, order) => Boolean(order.declined_ids?.includes(id));

export const canDecline = (person, order) =>
  isOnCrew(person, order) &&
  !isFinal(order) &&
  !order.visits.some(({ user_id }) => user_id === person.id);

/** "I can't come", and taking that back. They stay on the crew until someone else is found. */
export const decline = {
  schema: object({ declines: field.flag() }),
  allowed: (person, order, { values }) =>
    isOnCrew(person, order) || (values.declines && order.past_assignee_ids.includes(person.id)),
  describe: (order, values) => ({ fields: ['declined_ids'], values, seen: {} }),
  plan: ({ record, values: { declines }, actor }) => {
    if (!canDecline(actor, record) || hasDeclined(actor, record) === declines) return UNCHANGED;
    const others = without(record.declined_ids ?? [], [actor.id]);
    return applied(
      { declined_ids: declines ? [...others, actor.id] : others, is_routine: false },
      { activity: { type: declines ? 'declined' : 'undeclined' } },
    );
  },
};
