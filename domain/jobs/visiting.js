import { object } from 'yup';
import { UNCHANGED, applied } from '../changes/outcomes.js';
import * as field from '../input/fields.js';
import { same } from '../shared/values.js';
import { isOrWasWorker } from './permissions.js';
import { keepingVisits } from './visitRecords.js';
import { visitsBy, withArrival, withDeparture } from './visits.js';

const planFor = (record, { visits }, type) =>
  same(record.visits, visits) ? UNCHANGED : applied({ visits }, { activity: { type } });

/** "I'm here", on a job that someone else started. */
export const arrive = keepingVisits({
  schema: object(),
  allowed: isOrWasWorker,
  describe: () => ({ fields: ['arrived_at'], values: {}, seen: {} }),
  plan: ({ record, actor, ...tap }) =>
    planFor(record, withArrival(record, actor.id, tap), 'arrived'),
});

export const leave = keepingVisits({
  schema: object({ ended_by: field.choice(['leave', 'next_job']) }),
  allowed: (person, order) => isOrWasWorker(person, order) || visitsBy(person.id, order).length > 0,
  describe: (order, { ended_by = 'leave' } = {}) => ({
    fields: ['left_at'],
    values: { ended_by },
    seen: {},
  }),
  plan: ({ record, values: { ended_by }, actor, ...tap }) =>
    planFor(
      record,
      withDeparture(record, actor.id, ended_by, tap),
      ended_by === 'leave' ? 'left' : 'wentOn',
    ),
});
