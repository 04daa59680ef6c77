import { actionOf } from '#domain/changes/judging';
import { FORMAT } from '#domain/records/format';
import { Problem } from '#domain/shared/Problem';
import { isRecordPath } from '#domain/records/registry';
import { isObject } from '#domain/shared/values';

const TYPES = ['create', 'update', 'change', 'upload'];

const isOperation = (value) =>
  value.format === FORMAT &&
  TYPES.includes(value.type) &&
  isRecordPath(value.path) &&
  (value.type !== 'change' || Boolean(actionOf(value))) &&
  Number.isFinite(value.order) &&
  [value.values, value.fields, value.refs, value.subject].every(isObject);

/** One key an operation, under its user's id, so that no write ever needs two keys to agree. */
export const createOutboxStorage = ({ storage, userId, makeRoom }) => {
  const prefix = `outbox/${userId}/`;
  const write = (operations) =>
    storage.multiSet(
      operations.map((operation) => [
        prefix + operation.id,
        JSON.stringify({ ...operation, format: FORMAT }),
      ]),
    );

  // Key by key, because on Android one value that cannot be read would fail a whole `multiGet`.
  const read = async (key) => {
    const id = key.slice(prefix.length);
    try {
      const operation = JSON.parse(await storage.getItem(key));
      return { id, operation: operation.id === id && isOperation(operation) ? operation : null };
    } catch {
      return { id, operation: null };
    }
  };

  return {
    /** Unreadable entries are left as they are: a later version may be able to read them. */
    load: async () => {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const entries = await Promise.all(keys.map(read));
      return {
        operations: entries
          .flatMap(({ operation }) => operation ?? [])
          .sort((a, b) => a.order - b.order),
        unreadableIds: entries.filter(({ operation }) => !operation).map(({ id }) => id),
      };
    },

    save: (operations) =>
      write(operations)
        .catch(async () => {
          await makeRoom();
          await write(operations);
        })
        .catch(() => {
          throw new Problem('storageFull');
        }),

    remove: async (ids) => {
      if (ids.length > 0) await storage.multiRemove(ids.map((id) => prefix + id));
    },
  };
};
