import { planReminders, reminderStepsOf } from '../../../domain/notifications/reminders.js';
import { recordOf, toStored } from '../../../domain/records/stored.js';
import { same } from '../../../domain/shared/values.js';
import { stamped, retryOnContention, writeIfUnchanged } from '../shared/firestore.js';
import { composeNotifications } from './compose.js';

// The reminder document and its notifications are written together or not at all.
const updateReminder = (server, path, now, decide) =>
  retryOnContention(async () => {
    const { db, company } = server;
    const [item, reminder] = await db.getAll(db.doc(path), db.doc(`${path}/reminders/next`));
    const record = recordOf(item);
    const plan = planReminders(
      reminderStepsOf(record, company.zone),
      reminder.get('told') ?? {},
      now,
    );
    const revision = (reminder.get('revision') ?? 0) + 1;
    const batch = db.batch();
    const state = await decide({ ...plan, item, record, revision, batch });
    await writeIfUnchanged(batch, reminder, toStored({ ...state, revision })).commit();
  });

export const sendDueReminders = (server, path, now) =>
  updateReminder(
    server,
    path,
    now,
    async ({ told, due, nextAt, item, record, revision, batch }) => {
      for (const step of due) {
        const story = { record, occasion: `${step.key} ${revision}`, news: [step], now };
        const heard = told[step.key] ?? [];
        const notifications = (await composeNotifications(server, story)).filter(
          ({ fields }) => !heard.includes(fields.user_id),
        );
        notifications.forEach(({ ref, fields }) => batch.create(ref, fields));
        told[step.key] = [...heard, ...notifications.map(({ fields }) => fields.user_id)];
        if (step.mark) writeIfUnchanged(batch, item, stamped(step.mark));
      }
      return { told, next_at: nextAt };
    },
  );

/** Who hears a step that is still to come is looked up when it comes, so a new crew costs nothing. */
const stepsChanged = ({ company }, { before, after }) => {
  const now = Date.now();
  const outlineOf = (record) =>
    reminderStepsOf(record, company.zone).map(({ at, to }) => [at, at <= now && to]);
  return !same(outlineOf(before), outlineOf(after));
};

/** Notes when the sweep should next look at a record. */
export const scheduleReminders = async (server, write) => {
  if (!stepsChanged(server, write)) return;
  await updateReminder(server, write.after.path, Date.now(), ({ told, due, nextAt }) => ({
    told,
    next_at: due[0]?.at ?? nextAt,
  }));
};

/** For files, which may be uploaded when they are already about to expire. */
export const remindAtOnce = async (server, write) => {
  if (stepsChanged(server, write)) await sendDueReminders(server, write.after.path, Date.now());
};
