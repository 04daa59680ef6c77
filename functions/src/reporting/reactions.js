import { unfinishedTicketsAt } from '../../../domain/guides/grants.js';
import { BLANK_GUIDE, guidePathOf } from '../../../domain/kinds/guides.js';
import { tickets } from '../../../domain/kinds/tickets.js';
import { findStored, recordOf } from '../../../domain/records/stored.js';
import { askedIn, isSupplyRequest } from '../../../domain/reporting/supplies.js';
import { same, unique } from '../../../domain/shared/values.js';
import {
  created,
  readAll,
  retryOnContention,
  stamped,
  writeIfUnchanged,
} from '../shared/firestore.js';

/**
 * Sets a list on a record to what `workOut` finds, since the event itself may be stale. An event
 * that finds nothing to change takes no part in the race, so every write is followed by another look.
 */
const refreshList = async (db, path, { field, workOut, blank }) => {
  const write = async () => {
    const snapshot = await db.doc(path).get();
    const [record, list] = [recordOf(snapshot), await workOut()];
    if (!(record ?? blank) || same(record?.[field] ?? [], list)) return false;
    const fields = record ? stamped({ [field]: list }) : created({ ...blank, [field]: list });
    await writeIfUnchanged(db.batch(), snapshot, fields).commit();
    return true;
  };
  while (await retryOnContention(write));
};

const present = (ids) => unique(ids.filter(Boolean));

/** Keeps an order's `ticket_ids`: the problems and complaints about it. Supplies are neither. */
export const linkToVisit = async ({ db }, { before, after }) => {
  if (isSupplyRequest(after) || same(before?.order_id, after.order_id)) return;
  for (const id of present([before?.order_id, after.order_id])) {
    const workOut = async () =>
      (await readAll(db.collection('tickets').where('order_id', '==', id)))
        .filter((ticket) => !isSupplyRequest(ticket))
        .map((ticket) => ticket.id);
    await refreshList(db, `workOrders/${id}`, { field: 'ticket_ids', workOut });
  }
};

const requestOf = (ticket) =>
  ticket && tickets.isOpen(ticket) ? [ticket.site_id, ticket.supplies] : [];

/** Cleaners cannot read each other's tickets, so a site's guide says what has been asked for there. */
export const noteSuppliesAsked = async ({ db }, { before, after }) => {
  if (!isSupplyRequest(after) || same(requestOf(before), requestOf(after))) return;
  for (const id of present([before?.site_id, after.site_id])) {
    const workOut = async () => askedIn(await findStored(db, [unfinishedTicketsAt(id)]));
    await refreshList(db, guidePathOf(id), {
      field: 'supplies_asked',
      workOut,
      blank: BLANK_GUIDE,
    });
  }
};
