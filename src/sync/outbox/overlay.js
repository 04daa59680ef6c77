import { planChange } from '#domain/changes/judging';
import { idOf } from '#domain/records/paths';

const EFFECTS = {
  // Version 0, so that whatever the server has replaces it.
  create: (record, { path, values, tapped_at }) =>
    record ?? { ...values, id: idOf(path), path, tapped_at, created_at: tapped_at, updated_at: 0 },

  update: (record, { values }) => record && { ...record, ...values },

  upload: (record) => record,

  change: (record, operation, actor) => {
    const { patch, replaces } = planChange(operation, { record, actor, at: operation.tapped_at });
    if (!patch) return record;
    const { id, path, updated_at } = record;
    return { ...(replaces ? { id, path, updated_at } : record), ...patch };
  },
};

/** A record as it will be once its pending operations are sent. */
export const overlay = (record, operations, actor) =>
  operations.reduce(
    (current, operation) => EFFECTS[operation.type](current, operation, actor),
    record ?? null,
  );

/** The activity entries that a record's pending operations will make. */
export const pendingActivity = (held, operations, actor) => {
  let record = held;
  return operations.flatMap((operation) => {
    const at = operation.tapped_at;
    const { activity } =
      operation.type === 'change' ? planChange(operation, { record, actor, at }) : {};
    record = overlay(record, [operation], actor);
    return activity
      ? { ...activity, id: operation.id, actor_id: actor.id, at, isUnsent: true }
      : [];
  });
};
