import { comparableOf, searchFor } from '../records/search.js';
import { groupBy } from '../shared/values.js';
import { expiryOf } from './expiry.js';
import { stemOf } from './media.js';

const WORST_FIRST = ['missing', 'expired', 'uploading', 'today', 'expiring', 'valid'];
const LACKING = ['missing', 'expired', 'uploading'];

const stateOf = (file, today) =>
  file.upload_state === 'uploaded' ? (expiryOf(file, today)?.state ?? 'valid') : 'uploading';

const byState = (a, b) => WORST_FIRST.indexOf(a.state) - WORST_FIRST.indexOf(b.state);

/**
 * How each person stands for the files that a search for `name` finds, judged by their best one:
 * `{ id, file, state, isLacking }`, with those who lack a valid one first.
 */
export const coverageOf = (name, { people, files, today }) => {
  const isFound = searchFor(name);
  const byPerson = groupBy(
    files.filter((file) => isFound(file.name)),
    ({ person_id }) => person_id,
  );
  const standingOf = ({ id }) => {
    const theirs = (byPerson.get(id) ?? []).map((file) => ({ file, state: stateOf(file, today) }));
    const best = theirs.sort(byState).at(-1) ?? { file: null, state: 'missing' };
    return { id, ...best, isLacking: LACKING.includes(best.state) };
  };
  return people.map(standingOf).sort(byState);
};

/** The names that some files go by, the commonest first. */
export const namesAmong = (files) =>
  [...groupBy(files.map(({ name }) => stemOf(name)).sort(), comparableOf).values()]
    .sort((a, b) => b.length - a.length)
    .map(([name]) => name);
