// What a change comes to. A `patch` is written even in a conflict: it holds the fields that stand.

export const applied = (patch, extras) => ({ outcome: 'applied', patch, ...extras });

export const UNCHANGED = { outcome: 'unchanged' };

export const refused = (reason, by = null) => ({ outcome: 'refused', reason, by });

export const conflict = (record, fields) => ({
  outcome: 'conflict',
  fields,
  by: fields.map((field) => record.changed_by?.[field]).find(Boolean) ?? null,
});

export const isLoss = ({ outcome }) => outcome === 'conflict' || outcome === 'refused';
