import { kindNameOf } from '../domain/records/paths.js';
import { mapValues } from '../domain/shared/values.js';

export const convertRecord = (steps, stored) =>
  steps.reduce(
    (record, { records }) => records?.[kindNameOf(record.path)]?.(record) ?? record,
    stored,
  );

/** What one document becomes, and the documents that come out of it. */
export const convertDocument = async (steps, stored, server) => {
  let record = stored;
  const additions = [];
  for (const step of steps) {
    const part = await step.server?.[kindNameOf(record.path)]?.(record, server);
    additions.push(...(part?.additions ?? []));
    record = convertRecord([step], { ...record, ...part?.fields });
  }
  return { record, additions };
};

/** What one outbox entry becomes. Several share its place in the queue. */
export const convertOperation = (steps, stored, phone) =>
  steps
    .reduce(
      (entries, { operations }) =>
        entries.flatMap((entry) => operations?.[kindNameOf(entry.path)]?.(entry, phone) ?? entry),
      [stored],
    )
    .map((entry, index, all) => ({ ...entry, order: stored.order + index / all.length }));

export const convertDraft = (steps, stored) =>
  steps.reduce((earlier, step) => {
    const draft = step.drafts?.[earlier.route.name]?.(earlier) ?? earlier;
    return { ...draft, seen: mapValues(draft.seen, (record) => convertRecord([step], record)) };
  }, stored);
