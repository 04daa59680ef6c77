import { boolean, number, object, string } from 'yup';
import { OUTLINED, OUTLINES_A_PAGE, outlineOf } from '../../../domain/hours/outlines.js';
import { ID_PATTERN } from '../../../domain/records/paths.js';
import { recordOf } from '../../../domain/records/stored.js';

const moment = () => number().required();
const requestSchema = object({
  from: moment(),
  to: moment(),
  withLines: boolean().default(false),
  after: object({ scheduled_start: moment(), id: string().required().matches(ID_PATTERN) })
    .nullable()
    .default(null),
  limit: number().required().integer().min(1).max(OUTLINES_A_PAGE),
});

/**
 * A page of the outlines of the orders that start in a span. Checklists are most of an order's
 * bytes, and only the server's SDK can leave fields out.
 */
export const outlineOrders = async ({ db }, request) => {
  const { from, to, withLines, after, limit } = requestSchema.validateSync(request);
  const all = db
    .collection('workOrders')
    .where('scheduled_start', '>=', new Date(from))
    .where('scheduled_start', '<', new Date(to))
    .orderBy('scheduled_start')
    .orderBy('__name__')
    .select(...OUTLINED, ...(withLines ? ['checklist'] : []));
  const rest = after ? all.startAfter(new Date(after.scheduled_start), after.id) : all;
  const records = [];
  // One at a time, so that a page's checklists are never in memory together.
  for await (const snapshot of rest.limit(limit).stream())
    records.push(outlineOf(recordOf(snapshot), { withLines }));
  return { records };
};
