import { checklistOf, withIds } from '../../domain/jobs/checklist.js';
import { textOf } from '../../domain/jobs/checklistText.js';
import { newTick } from '../../domain/jobs/ticking.js';
import { shortHash } from '../../domain/shared/shortHash.js';

// Format 1 held a checklist as text, and knew a line by the key "<occurrence>:<words>". A line's id
// is that key's hash, so the server and every phone arrive at the same ids apart.
const BULLET = /^([-*•]|\[ ?\])\s+/;

const linesIn = (text) =>
  withIds(
    (text ?? '')
      .split('\n')
      .map((row) => ({ text: row.trim().replace(BULLET, ''), is_heading: false }))
      .filter((line) => line.text),
  );

const lineOf = (key) => ({ line_id: shortHash(key), text: key.replace(/^\d+:/, '') });

const withLines = (values) =>
  'checklist' in values && !Array.isArray(values.checklist)
    ? { ...values, checklist: linesIn(values.checklist) }
    : values;

// A line had one tick at most, so that takes the line's id.
const ticksIn = ({ path, ticks = [] }) =>
  ticks.map(({ key, by, at }) => ({
    ...newTick({ ...lineOf(key), by, at }),
    path: `${path}/ticks/${shortHash(key)}`,
    tapped_at: at,
    created_at: at,
  }));

const orderFrom = (stored) => {
  const { ticks, ...order } = withLines(stored);
  return ticks && order.status === 'completed'
    ? { ...order, lines_done: checklistOf(order, ticksIn(stored)).done }
    : order;
};

const tickFrom = (operation) => {
  const line = lineOf(operation.values.key);
  const action = operation.values.done ? 'tick' : 'untick';
  const values = action === 'tick' ? line : { ...line, tick_ids: [line.line_id] };
  return { ...operation, action, values, fields: [`${action} ${line.line_id}`] };
};

const operationFrom = (operation) => {
  const { action, values, seen } = operation;
  if (action === 'tick') return tickFrom(operation);
  return { ...operation, values: orderFrom(values), ...(seen && { seen: withLines(seen) }) };
};

export const checklists = {
  server: { workOrders: async (order) => ({ additions: ticksIn(order) }) },
  copy: { workOrders: ticksIn },
  records: { workOrders: orderFrom, series: withLines },
  operations: { workOrders: operationFrom, series: operationFrom },
  drafts: {
    // An edit's lines stay tasks, as the stored ones do. A new order's text is read as any is.
    OrderForm: (draft) =>
      draft.route.params?.id && draft.values
        ? {
            ...draft,
            values: { ...draft.values, checklist: textOf(linesIn(draft.values.checklist)) },
          }
        : draft,
  },
};
