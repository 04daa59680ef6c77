import { FieldValue } from 'firebase-admin/firestore';
import { borrowedPhotosOf } from '../../../domain/files/borrowedPhotos.js';
import { byTimeTaken, sharedPhotoOf } from '../../../domain/kinds/photos.js';
import { workOrders } from '../../../domain/kinds/workOrders.js';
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

const COPIED_WHEN_MOVED = ['order_ids', 'number', 'description', 'findings'];

export const linkToTicket = async ({ db }, { before, after }) => {
  if (before || !after.ticket_id) return;
  await db
    .doc(`tickets/${after.ticket_id}`)
    .update({ order_ids: FieldValue.arrayUnion(after.id), updated_at: serverTime() });
};

// A finished order keeps the words that it had, and only learns what became of its photos' bytes.
const copyFor = (order, ticket, photos) => {
  if (!order.ticket || !workOrders.isFinal(order)) {
    const shared = photos.sort(byTimeTaken).map(sharedPhotoOf);
    return { ...pick(ticket, ['number', 'description']), photos: shared };
  }
  const states = new Map(photos.map(({ id, upload_state }) => [id, upload_state]));
  return {
    ...order.ticket,
    photos: order.ticket.photos
      .filter(({ id }) => states.has(id))
      .map((photo) => ({ ...photo, upload_state: states.get(photo.id) })),
  };
};

const copyOnto = (db, ticketPath, orderId) =>
  retryOnContention(async () => {
    const snapshot = await db.doc(`workOrders/${orderId}`).get();
    const order = recordOf(snapshot);
    if (!order) return;
    const photos = await readAll(db.collection(`${ticketPath}/photos`).orderBy('taken_at'));
    const source = await readRecord(db, ticketPath);
    const ticket = copyFor(order, source, [...borrowedPhotosOf(source), ...photos]);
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
