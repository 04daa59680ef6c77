import { randomUUID } from 'node:crypto';
import { assign, crewChangeBetween } from '../../../domain/jobs/crew.js';
import { withScheduleFields } from '../../../domain/schedule/ownChanges.js';
import { PLACE, TIMES } from '../../../domain/schedule/rules.js';
import { differingFields, mapValues, pick } from '../../../domain/shared/values.js';
import { created, stamped, writeIfUnchanged } from '../shared/firestore.js';

const LOGGED_FIELDS = ['title', 'checklist', ...PLACE, ...TIMES];

export const fieldsOutOfLine = ({ was, now }) => differingFields(withScheduleFields(was), now);

/** Brings a stored order into line, and logs that as a change by hand would be. */
export const addUpdate = (batch, { snapshot, was, now }, { actorId, at, announcement }) => {
  const fields = fieldsOutOfLine({ was, now });
  const crew = assign.plan({
    record: { ...was, status: 'scheduled' },
    values: crewChangeBetween(was.assignee_ids, now.assignee_ids),
    at,
  });
  const patch = { ...crew.patch, ...pick(now, [...fields, 'usual_ids']) };
  const changed_by = { ...was.changed_by, ...mapValues(patch, () => actorId) };
  const stamps = { changed_by, updated_by: actorId, announced_with: announcement };
  writeIfUnchanged(batch, snapshot, stamped({ ...patch, ...stamps }));

  const edited = fields.filter((field) => LOGGED_FIELDS.includes(field));
  const { status: to, cancel_reason } = now;
  const entries = [
    was.status !== to && { type: 'status', from: was.status, to, cancel_reason, note: null },
    edited.length > 0 && { type: 'edited', fields: edited },
    crew.activity,
  ];
  for (const entry of entries.filter(Boolean)) {
    const ref = snapshot.ref.collection('activity').doc();
    batch.create(ref, created({ ...entry, actor_id: actorId, at }));
  }
};

/** Gives `add(batch, firstNumber)` for some new orders. */
export const prepareOrders = async (db, orders, { announcement }) => {
  const taken = await db.getAll(...orders.map(({ path }) => db.doc(path)));
  return (batch, firstNumber) =>
    orders.forEach(({ id, path, ...order }, index) => {
      // An order that already has the day's id would fail the batch, and stall the series for good.
      const { exists, ref } = taken[index];
      const facts = { number: firstNumber + index, is_routine: !exists };
      batch.create(
        exists ? db.doc(`workOrders/${randomUUID()}`) : ref,
        created({ ...order, ...facts, announced_with: announcement }),
      );
    });
};
