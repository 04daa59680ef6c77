import { FieldValue } from 'firebase-admin/firestore';
import { workOrders } from '../../../domain/kinds/workOrders.js';
import { canRead } from '../../../domain/records/registry.js';
import { kindNameOf, rootOf } from '../../../domain/records/paths.js';
import { recordOf } from '../../../domain/records/stored.js';
import { pick, same } from '../../../domain/shared/values.js';
import {
  readAll,
  readRecord,
  serverTime,
  stamped,
  retryOnContention,
  writeIfUnchanged,
} from '../shared/firestore.js';

const COPIED_WHEN_MOVED = ['order_ids', 'number', 'description'];

export const linkToTicket = async ({ db }, { before, after }) => {
  if (before || !after.ticket_id) return;
  await db
    .doc(`tickets/${after.ticket_id}`)
    .update({ order_ids: FieldValue.arrayUnion(after.id), updated_at: serverTime() });
};

const copyOnto = (db, ticketPath, orderId) =>
  retryOnContention(async () => {
    const snapshot = await db.doc(`workOrders/${orderId}`).get();
    const order = recordOf(snapshot);
    if (!order || (order.ticket && workOrders.isFinal(order))) return;
    const photos = await readAll(db.collection(`${ticketPath}/photos`).orderBy('taken_at'));
    const ticket = {
      ...pick(await readRecord(db, ticketPath), ['number', 'description']),
      photos: photos.map((photo) =>
        pick(photo, [
          'id',
          'path',
          'storage_key',
          'caption',
          'taken_at',
          'upload_state',
          'uploaded_by',
        ]),
      ),
    };
    if (!same(order.ticket, ticket))
      await writeIfUnchanged(db.batch(), snapshot, stamped({ ticket })).commit();
  });

/** Gives a crew the description and photos of a ticket that they may not be allowed to open. */
export const copyTicketOntoOrders = async ({ db }, { before, after }) => {
  if (
    !after.order_ids ||
    same(pick(before ?? {}, COPIED_WHEN_MOVED), pick(after, COPIED_WHEN_MOVED))
  )
    return;
  await Promise.all(after.order_ids.map((id) => copyOnto(db, after.path, id)));
};

export const copyPhotoOntoOrders = async ({ db }, { after }) => {
  const path = rootOf(after.path);
  if (kindNameOf(path) !== 'tickets') return;
  const { order_ids = [] } = (await readRecord(db, path)) ?? {};
  await Promise.all(order_ids.map((id) => copyOnto(db, path, id)));
};

export const isSharedThroughAnOrder = async (db, person, photo, { order_ids = [] }) => {
  const orders = await Promise.all(order_ids.map((id) => readRecord(db, `workOrders/${id}`)));
  return orders.some(
    (order) =>
      canRead(person, order) && order.ticket?.photos.some(({ path }) => path === photo.path),
  );
};
