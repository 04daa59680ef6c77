import { kindNameOf } from './paths.js';
import { KINDS, kindOf, kindsWith } from './registry.js';

/** The names of the kinds that make up the thread under a record. */
export const threadPartsOf = ({ path }) =>
  kindsWith('thread').filter((name) => KINDS.get(name).parents.includes(kindNameOf(path)));

/** The people whose phones keep a record's thread unasked. */
export const keepersOf = (record) =>
  record && !record.deleted ? (kindOf(record.path)?.keptBy?.(record) ?? []) : [];
