import { object } from 'yup';
import { UNCHANGED, applied, conflict, refused } from '../changes/outcomes.js';
import { CLOCK_TOLERANCE } from '../changes/tapTimes.js';
import * as field from '../input/fields.js';
import { pick, same } from '../shared/values.js';
import { endField } from './jobSchema.js';
import { canCorrectTimeOf } from './permissions.js';
import { flagsOf } from './visitFlags.js';
import { keepingVisits, visitsOf } from './visitRecords.js';
import { TIMES, blankVisitOf, hasTime, isOpen, withVisit } from './visits.js';

const REASON_LENGTH = 200;

/** With no `visit_id` it adds a visit. With no times it says that the person did not work. */
export const correctionSchema = object({
  visit_id: field.reference(),
  user_id: field.reference().required(field.REQUIRED),
  arrived_at: field.time(),
  left_at: endField('arrived_at'),
  reason: field.requiredText(REASON_LENGTH),
});

const visitNamedBy = ({ visit_id, user_id }, visits) =>
  visits.find((visit) => visit.id === visit_id && visit.user_id === user_id);

const flagsOn = (order, visit) => flagsOf(visitsOf({ ...order, visits: [visit] })[0]);

/** Whoever accepts or sets a visit's times has passed all that can be seen in them. */
const reviewed = (type, visit, changes, { record, values: { reason = null }, actor, at }) => {
  const was = pick(visit, TIMES);
  const corrections = [...visit.corrections, { type, by: actor.id, at, reason, was }];
  const after = { ...visit, ...changes, corrections, accepted: [] };
  const accepted = flagsOn(record, after).filter(
    (flag) => type === 'accepted' || flag !== 'overlap',
  );
  const entry = { user_id: visit.user_id, was, now: pick(after, TIMES), note: reason };
  return applied(pick(withVisit(record, { ...after, accepted }), ['visits']), {
    activity: { type: 'time', how: type, ...entry },
  });
};

const reviewAction = (schema, planFor) =>
  keepingVisits({
    schema,
    allowed: (person, order, { values }) => canCorrectTimeOf(person, values.user_id),
    describe: (order, input) => {
      const values = schema.validateSync(input, { stripUnknown: true });
      const seen = pick(visitNamedBy(values, order.visits) ?? {}, TIMES);
      return { fields: [`visit ${values.visit_id ?? values.arrived_at}`], values, seen };
    },
    reads: ({ values }) => ({ person: `profiles/${values.user_id}` }),
    plan: (change) => {
      const { record, related, values, seen } = change;
      const visit = values.visit_id
        ? visitNamedBy(values, record.visits)
        : related.person && blankVisitOf(values.user_id, record);
      if (!visit) return refused('missing');
      const plan = planFor(visit, change);
      const hasMoved = !same(pick(visit, TIMES), pick(seen, TIMES));
      return plan.patch && hasMoved ? conflict(record, ['visits']) : plan;
    },
  });

export const acceptVisit = reviewAction(
  correctionSchema.pick(['user_id']).shape({ visit_id: field.reference().required() }),
  (visit, change) => {
    if (isOpen(visit)) return refused('invalid');
    const isFlagged = flagsOn(change.record, visit).length > 0;
    return isFlagged
      ? reviewed(hasTime(visit) ? 'accepted' : 'removed', visit, {}, change)
      : UNCHANGED;
  },
);

export const correctVisit = reviewAction(correctionSchema, (visit, change) => {
  const times = pick(change.values, TIMES);
  if (same(times, pick(visit, TIMES))) return UNCHANGED;
  const isWhole = hasTime(times) ? !isOpen(times) || isOpen(visit) : times.left_at === null;
  const isPast = Math.max(times.arrived_at, times.left_at) <= change.at + CLOCK_TOLERANCE;
  if (!isWhole || !isPast) return refused('invalid');

  // An end that was not touched can still give way to its person's own Leave.
  const ended_by = times.left_at === visit.left_at ? visit.ended_by : 'correction';
  const changes = { ...times, ended_by: times.left_at === null ? null : ended_by };
  const type = (!hasTime(times) && 'removed') || (hasTime(visit) ? 'corrected' : 'added');
  return reviewed(type, visit, changes, change);
});
