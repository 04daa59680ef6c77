import { isUntold, reminderStepsOf } from '../../domain/notifications/reminders.js';
import { idOf, rootOf } from '../../domain/records/paths.js';
import { recordOf } from '../../domain/records/stored.js';
import { unique } from '../../domain/shared/values.js';

const typeOf = (key) => (/^(overdue|expiry 2)/.test(key) ? 'overdue' : 'due_soon');

/** A reminder noted which steps were `sent`. Their notifications show who was `told` each. */
export const reminders = {
  server: {
    reminders: async ({ path, sent, told: toldSince = {}, next_at }, { db, company }) => {
      if (!sent) return null;
      const [item, { docs }] = await Promise.all([
        db.doc(rootOf(path)).get(),
        db
          .collection('notifications')
          .where('entity_id', '==', idOf(rootOf(path)))
          .get(),
      ]);
      const steps = reminderStepsOf(recordOf(item), company.zone);
      const hearersOf = (key) => {
        const since = key === 'overdue' ? 0 : (steps.find((step) => step.key === key)?.at ?? 0);
        const heard = docs
          .map(recordOf)
          .filter(({ type, created_at }) => type === typeOf(key) && created_at >= since);
        return unique([...(toldSince[key] ?? []), ...heard.map(({ user_id }) => user_id)]);
      };
      const told = {
        ...toldSince,
        ...Object.fromEntries(sent.map((key) => [key, hearersOf(key)])),
      };

      // Whoever was assigned after a reminder went is still owed it.
      const owed = steps.filter((step) => sent.includes(step.key) && isUntold(told, step));
      return { fields: { told, next_at: owed[0]?.at ?? next_at } };
    },
  },
  records: { reminders: ({ sent, ...reminder }) => reminder },
};
