import { array, object } from 'yup';
import { UNCHANGED, applied } from '../changes/outcomes.js';
import * as field from '../input/fields.js';
import { isFinal } from '../jobs/orderStatus.js';
import { isManager } from '../people/roles.js';
import { unique, without } from '../shared/values.js';
import { CHECKABLE, checksOn, keysOf } from './findings.js';

export const checkable = (findings) => findings.filter(({ name }) => CHECKABLE.includes(name));

/** A job that is still open has to be finished or cancelled first. */
export const canMarkChecked = ({ job, findings }) => isFinal(job) && checkable(findings).length > 0;

export const isMarkedChecked = (entry) => checksOn(entry.job).length > 0 && !canMarkChecked(entry);

// Only what its user saw is added or removed, so a later finding, or a colleague's check, stands.
const checkAction = (type, revise) => ({
  schema: object({ keys: array(field.requiredText(100)).required().max(200) }),
  allowed: isManager,
  describe: (order, findings) => ({
    fields: ['checked_findings'],
    values: { keys: findings ? checkable(findings).flatMap(keysOf) : checksOn(order) },
    seen: {},
  }),
  plan: ({ record, values: { keys } }) => {
    const before = record.checked_findings ?? [];
    const checked_findings = revise(before, keys);
    return checked_findings.length === before.length
      ? UNCHANGED
      : applied({ checked_findings }, { activity: { type } });
  },
});

export const markChecked = checkAction('checked', (before, keys) => unique([...before, ...keys]));

/** Takes back the check of some findings, or with none given, of all. */
export const unmarkChecked = checkAction('unchecked', without);
