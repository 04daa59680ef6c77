import { logger } from 'firebase-functions';
import pLimit from 'p-limit';
import { rootOf } from '../../../domain/records/paths.js';
import { chunksOf } from '../../../domain/shared/values.js';
import { SECOND } from '../../../domain/time/durations.js';
import { regrant } from '../guides/grants.js';
import { deliver } from '../notifications/delivery.js';
import { sendDueReminders } from '../notifications/reminders.js';
import { advanceSeries } from '../scope/undoneLines.js';
import { finishAll } from '../shared/failures.js';
import { pagesOf } from '../shared/firestore.js';
import { isMigrated } from '../shared/migration.js';

export const SWEEP_SECONDS = 280;

// Leaves time to finish what was begun last.
const TIME_TO_BEGIN = (SWEEP_SECONDS - 40) * SECOND;
const AT_ONCE = 25;
const PAGE_SIZE = 100;

const singly = (chore) => ({ together: 1, run: (server, [path], now) => chore(server, path, now) });

/** By collection group: what to do for some records once a document's `next_at` has come. */
const CHORES = {
  deliveries: singly(deliver),
  reminders: singly(sendDueReminders),
  // All fall due at once each day. Together they share their queries, and one turn at the counter.
  series: { together: AT_ONCE, run: advanceSeries },
  guides: singly(regrant),
};

const workThrough = async (server, group, now, timeUp) => {
  const { together, run } = CHORES[group];
  // One that fails stays due for the next sweep, and holds up no other.
  const attempt = (paths) =>
    !timeUp.aborted &&
    run(server, paths, now).catch((error) =>
      paths.length > 1
        ? Promise.all(paths.map((path) => attempt([path])))
        : logger.error(`${group}: ${paths[0]}`, error),
    );

  const due = server.db.collectionGroup(group).where('next_at', '<=', new Date(now));
  for await (const page of pagesOf(due.orderBy('next_at').select('next_at'), PAGE_SIZE)) {
    const paths = page.map(({ ref }) => rootOf(ref.path));
    await pLimit(AT_ONCE / together).map(chunksOf(together, paths), attempt);
    if (timeUp.aborted) {
      logger.warn(`Time ran out for ${group}. The next sweep goes on with them.`);
      return;
    }
  }
};

/**
 * Does all that is due by `now`, so it catches up after missed runs. The chores run side by side,
 * so that one which is slow or failing takes nothing from the others.
 */
export const sweep = async (server, now, timeUp = AbortSignal.timeout(TIME_TO_BEGIN)) => {
  await finishAll(Object.keys(CHORES).map((group) => workThrough(server, group, now, timeUp)));
};

/** Between a deploy and its migration, records may have shapes that the chores would misread. */
export const sweepIfMigrated = async (server) => {
  if (await isMigrated(server.db)) await sweep(server, Date.now());
  else logger.error('Reminders and repeating jobs wait until `npm run migrate` has been run.');
};
