import { array, object } from 'yup';
import { UNCHANGED, applied, conflict, refused } from '../changes/outcomes.js';
import * as field from '../input/fields.js';
import { isManager } from '../people/roles.js';
import { unique, without } from '../shared/values.js';
import { isFinal } from './orderStatus.js';

export const LARGEST_CREW = 20;

export const crewField = array(field.reference().required())
  .required()
  .max(LARGEST_CREW, { key: 'tooMany', max: LARGEST_CREW })
  .test('distinct', field.REQUIRED, (ids = []) => unique(ids).length === ids.length)
  .default([]);

export const crewChangeBetween = (before, after) => ({
  added: without(after, before),
  removed: without(before, after),
});

export const changedCrew = (ids, { added, removed }) =>
  without(unique([...ids, ...added]), removed);

/** Whether someone whom a change removes has already given way to a person its user never saw. */
const isAlreadyReplaced = ({ assignee_ids, covers = [] }, { added, removed }, seen) => {
  const gaps = covers.flatMap(({ user_id, stand_in_id }) => (stand_in_id ? [] : user_id));
  const newcomers = without(assignee_ids, [...(seen?.assignee_ids ?? assignee_ids), ...added]);
  return newcomers.length > 0 && without(removed, [...assignee_ids, ...gaps]).length > 0;
};

/** Adds some people and removes others. Two supervisors' changes both stand, unless they fill one place. */
export const assign = {
  schema: object({ added: crewField, removed: crewField }),
  allowed: isManager,
  describe: (order, { assignee_ids = order.assignee_ids }) => {
    const values = crewChangeBetween(order.assignee_ids, crewField.validateSync(assignee_ids));
    return {
      fields: [...values.added, ...values.removed].map((id) => `crew ${id}`),
      values,
      seen: { assignee_ids: order.assignee_ids },
    };
  },
  plan: ({ record, values, seen, at }) => {
    const assignee_ids = changedCrew(record.assignee_ids, values);
    const { added, removed } = crewChangeBetween(record.assignee_ids, assignee_ids);
    if (added.length + removed.length === 0) return UNCHANGED;
    if (isFinal(record)) return refused('final', record.changed_by?.status);
    if (added.length > 0 && isAlreadyReplaced(record, values, seen))
      return conflict(record, ['assignee_ids']);
    if (assignee_ids.length > LARGEST_CREW) return refused('invalid');
    const earlier = (record.crew_removals ?? []).filter(
      ({ user_id }) => !removed.includes(user_id),
    );
    return applied(
      {
        assignee_ids,
        past_assignee_ids: unique([...record.past_assignee_ids, ...removed]),
        crew_removals: [...earlier, ...removed.map((user_id) => ({ user_id, at }))],
      },
      { activity: { type: 'assigned', added, removed }, mustBeActive: added },
    );
  },
};
