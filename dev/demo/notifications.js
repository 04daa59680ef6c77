import { newsOf } from '../../domain/notifications/audience.js';
import { composeNotifications } from '../../functions/src/notifications/compose.js';
import { readRecord } from '../../functions/src/shared/firestore.js';
import { DEMO_COMPANY } from '../company.js';

/**
 * The server tells people of seeded jobs as if they were new. These are the same notifications, by
 * id, dated to when each job was made.
 */
export const seedNotifications = ({ seeder: { db }, time }, jobs) =>
  Promise.all(
    jobs.map(async ({ path }) => {
      const record = await readRecord(db, path);
      const story = { record, occasion: 'created', ...newsOf({ after: record }) };
      const notifications = await composeNotifications({ db, company: DEMO_COMPANY }, story);
      const backdated = {
        created_at: new Date(record.created_at),
        read: record.created_at < time.hoursAgo(12),
      };
      await Promise.all(
        notifications.map(({ ref, fields }) => ref.set({ ...fields, ...backdated })),
      );
    }),
  );
