import { idOf, kindNameOf, rootOf } from '../domain/records/paths.js';
import { canRead } from '../domain/records/registry.js';
import { groupBy } from '../domain/shared/values.js';
import { workingSetOf } from '../src/repositories/workingSet.js';
import { openCopy } from '../src/sync/copy/copy.js';
import { START } from '../src/sync/reads/changes.js';
import { convertRecord } from './convert.js';

/** Format 1 stored each query's answer under this, in parts of `{ data: { spec, records } }`. */
export const OLD_COPY = 'copy/1/';

// Key by key, so that a value which cannot be read spoils no other.
const valuesUnder = async (storage, keys, start) => {
  const reads = keys
    .filter((key) => key.startsWith(start))
    .map((key) => storage.getItem(key).then(JSON.parse));
  return (await Promise.allSettled(reads)).flatMap(({ value }) => value ?? []);
};

/** The newest version of each record that was kept or has work queued on it, with its thread. */
const worthKeeping = (answers, operations) => {
  const kept = answers.filter(({ spec }) => spec.keep).flatMap(({ records }) => records);
  const roots = new Set([...kept, ...operations].map(({ path = '' }) => rootOf(path)));
  const versions = answers
    .flatMap(({ records }) => records)
    .filter(({ path }) => roots.has(rootOf(path)))
    .sort((a, b) => a.updated_at - b.updated_at);
  const newest = new Map(versions.map((record) => [record.path, record]));
  return [...newest.values()].filter(({ deleted }) => !deleted);
};

const convertAll = (steps, stored, now) => {
  const records = stored.map((record) => convertRecord(steps, record));
  const byKind = groupBy(records, ({ path }) => kindNameOf(path));
  const phone = { now, heldOf: (kind) => byKind.get(kind) ?? [] };
  const additionsOf = (record) =>
    steps
      .flatMap(({ copy }) => copy?.[kindNameOf(record.path)]?.(record, phone) ?? [])
      .map((made) => ({ ...made, id: idOf(made.path), updated_at: record.updated_at }));
  return [...records, ...stored.flatMap(additionsOf)];
};

const readableBy = (user, records) => {
  const roots = records.filter(({ path }) => path === rootOf(path));
  const readable = new Set(roots.filter((root) => canRead(user, root)).map(({ path }) => path));
  return records.filter(({ path }) => readable.has(rootOf(path)));
};

// The old copy could miss a change, so the directories are read again from their start. All else
// is checked at the first signal, as on any phone that has heard no hints for long.
const fill = (copy, records, { lists, directories }) => {
  records.forEach((record) => copy.receive([record], 0));
  const hasRows = (spec) => copy.rowsOf({ spec }).length > 0;
  lists.filter(hasRows).forEach((spec) => copy.note(spec, {}));
  directories.filter(hasRows).forEach((spec) => copy.note(spec, { cursor: START }));
};

/** Carries over the signed-in user's work and the directories, for a first launch with no signal. */
export const convertCopy = async ({ storage, clock }, steps, keys) => {
  const [user] = await valuesUnder(storage, keys, 'session');
  if (!user) return;
  const [parts, operations] = await Promise.all([
    valuesUnder(storage, keys, `${OLD_COPY}${user.id}/${user.role}/`),
    valuesUnder(storage, keys, `outbox/${user.id}/`),
  ]);
  const answers = parts.map(({ data }) => data);
  const records = convertAll(steps, worthKeeping(answers, operations), clock.now());

  const copy = await openCopy({ user, storage, clock });
  try {
    fill(copy, readableBy(user, records), workingSetOf(user).planAt(clock.now()));
    await copy.flush();
  } finally {
    await copy.close();
  }
};
