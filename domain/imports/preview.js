import { ValidationError } from 'yup';

/**
 * Marks each row "new", "present" or "wrong". `existing` holds what the company already has, in the
 * shape of rows. A wrong row has a `fault`: the field, and the message that names the cause.
 */
export const markRows = (rows, layout, existing) => {
  const keys = new Set(existing.map(layout.keyOf));

  return rows.map(({ line, cells, isRagged }) => {
    const typed = layout.valuesOf(cells);
    if (isRagged) return { line, values: typed, state: 'wrong', fault: { key: 'raggedRow' } };
    try {
      const values = layout.schema.validateSync(typed);
      const state = keys.has(layout.keyOf(values)) ? 'present' : 'new';
      keys.add(layout.keyOf(values));
      return { line, values, state };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const message = error.type === 'oneOf' ? { key: error.path } : error.errors[0];
      return { line, values: typed, state: 'wrong', fault: { ...message, field: error.path } };
    }
  });
};
