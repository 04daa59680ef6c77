import { number, object } from 'yup';
import { UNCHANGED, applied } from '../changes/outcomes.js';
import { isFinal } from '../jobs/orderStatus.js';
import { isManager } from '../people/roles.js';
import { CHECKABLE, wasChecked } from './findings.js';

export const checkable = (findings) => findings.filter(({ name }) => CHECKABLE.includes(name));

/** A job that is still open has to be finished or cancelled first. */
export const canMarkChecked = ({ job, findings }) => isFinal(job) && checkable(findings).length > 0;

/** Notes the findings that a supervisor saw, and how many of each, so that a later one still shows. */
export const markChecked = {
  schema: object(Object.fromEntries(CHECKABLE.map((name) => [name, number().integer().min(1)]))),
  allowed: isManager,
  describe: (order, findings) => ({
    fields: ['checked_findings'],
    values: Object.fromEntries(checkable(findings).map(({ name, count = 1 }) => [name, count])),
    seen: {},
  }),
  plan: ({ record, values }) => {
    const fresh = Object.entries(values).filter(
      ([name, count]) => !wasChecked(record, { name, count }),
    );
    if (fresh.length === 0) return UNCHANGED;
    return applied(
      { checked_findings: { ...record.checked_findings, ...Object.fromEntries(fresh) } },
      { activity: { type: 'checked' } },
    );
  },
};
