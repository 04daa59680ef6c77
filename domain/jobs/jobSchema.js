import { object } from 'yup';
import * as field from '../input/fields.js';
import { checklistField } from './checklist.js';
import { crewField } from './crew.js';
import { LONGEST_ORDER, LONGEST_ORDER_DAYS } from './orderTimes.js';

/** The end of a span of work that begins at the field `start`. */
export const endField = (start) => {
  const lengthIs =
    (isAcceptable) =>
    (end, { parent }) =>
      end == null || parent[start] == null || isAcceptable(end - parent[start]);
  return field
    .time()
    .test(
      'order',
      { key: 'endBeforeStart' },
      lengthIs((length) => length >= 0),
    )
    .test(
      'length',
      { key: 'orderTooLong', max: LONGEST_ORDER_DAYS },
      lengthIs((length) => length <= LONGEST_ORDER),
    );
};

export const detailsSchema = object({
  title: field.title(),
  client_id: field.reference().required(field.REQUIRED),
  site_id: field.reference(),
  checklist: checklistField,
  scheduled_start: field.time().required(field.REQUIRED),
  scheduled_end: endField('scheduled_start'),
});

/** What a work order and a repeating job have in common. */
export const jobSchema = detailsSchema.shape({ assignee_ids: crewField });
