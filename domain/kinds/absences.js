import { mixed, object } from 'yup';
import { deleteAction, editAction } from '../changes/actions.js';
import { applied } from '../changes/outcomes.js';
import * as field from '../input/fields.js';
import { isManager } from '../people/roles.js';
import { ID_PATTERN } from '../records/paths.js';
import { deskStaff, personIn } from '../records/readers.js';
import { LONGEST_SPAN, spanFields, spanFrom } from '../schedule/spans.js';
import { isObject } from '../shared/values.js';

const MOST_COVERS = 500;

const isId = (value) => typeof value === 'string' && ID_PATTERN.test(value);

const details = object({
  ...spanFields,
  stand_in_id: field.reference(),
  // By the key of a job or the id of a series: another stand-in for that, or null for none.
  covers: mixed((value) => isObject(value) && !Array.isArray(value))
    .required()
    .test('ids', field.REQUIRED, (covers = {}) =>
      Object.entries(covers).every(([key, id]) => isId(key) && (id === null || isId(id))),
    )
    .test(
      'size',
      { key: 'tooMany', max: MOST_COVERS },
      (covers = {}) => Object.keys(covers).length <= MOST_COVERS,
    )
    .default(() => ({})),
});

/** What was entered, as an absence: a hand-over has no last day of its own. */
export const absenceFrom = (values) =>
  values.is_for_good && values.first_day
    ? { ...values, ...spanFrom(values.first_day, LONGEST_SPAN) }
    : values;

/**
 * Days on which a person's jobs go to others. One that `is_for_good` is a hand-over: the server
 * writes it into their series, and its days only bound the single orders that it moves.
 */
export const absences = {
  owner: 'created_by',
  schema: details.shape({
    user_id: field.reference().required(field.REQUIRED),
    is_for_good: field.flag(),
  }),
  readers: [deskStaff, personIn('user_id')],
  actions: {
    edit: editAction({
      schema: details,
      allowed: (person, absence) => isManager(person) && !absence.is_for_good,
      linked: [['first_day', 'last_day']],
      planFor: (patch, { at }) => applied({ ...patch, decided_at: at }),
    }),
    delete: deleteAction({ allowed: isManager, kept: ['user_id', 'created_by'] }),
  },
};
