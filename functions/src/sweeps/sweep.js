import { logger } from 'firebase-functions';
import { rootOf } from '../../../domain/records/paths.js';
import { makeOrders } from '../series/makeOrders.js';
import { deliver } from '../notifications/delivery.js';
import { sendDueReminders } from '../notifications/reminders.js';

const AT_ONCE = 25;

const workThrough = async (server, group, now, handle) => {
  const due = server.db.collectionGroup(group).where('next_at', '<=', new Date(now));
  const firstPage = due.orderBy('next_at').limit(AT_ONCE);
  for (let page = firstPage; page;) {
    const { docs } = await page.get();
    await Promise.all(
      docs.map(({ ref }) =>
        // One that fails stays due for the next sweep, and holds up no other.
        handle(server, rootOf(ref.path), now).catch((error) => logger.error(ref.path, error)),
      ),
    );
    page = docs.length === AT_ONCE ? firstPage.startAfter(docs.at(-1)) : null;
  }
};

/** Does all that is due by `now`, so it catches up after missed runs and reads nothing when idle. */
export const sweep = async (server, now) => {
  await workThrough(server, 'deliveries', now, deliver);
  await workThrough(server, 'series', now, makeOrders);
  await workThrough(server, 'reminders', now, sendDueReminders);
};
