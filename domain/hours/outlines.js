import { tasksOf } from '../jobs/checklist.js';
import { pick } from '../shared/values.js';
import { TALLIED_FROM } from './buildings.js';

export const OUTLINES_A_PAGE = 1000;

export const OUTLINED = [...TALLIED_FROM, ...['number', 'title', 'completed_at', 'lines_done']];

/** What a report on many orders needs of one. Of its checklist, that is at most how many `lines` it has. */
export const outlineOf = (order, { withLines }) => ({
  ...pick(order, ['id', 'path', ...OUTLINED]),
  ...(withLines && { lines: tasksOf(order).length }),
});
