import { isCounted } from '../../../domain/kinds/photos.js';
import { collectionOf, kindNameOf, rootOf } from '../../../domain/records/paths.js';
import { tell } from '../notifications/announce.js';
import { readAll, readRecord } from '../shared/firestore.js';

/** A job may be completed on a photo that then never arrives. Its people are asked for another. */
export const announceLostProof = async (server, { before, after }) => {
  const path = rootOf(after.path);
  const isLost = before && isCounted(before) && !isCounted(after);
  if (!isLost || kindNameOf(path) !== 'workOrders') return;
  const order = await readRecord(server.db, path);
  if (order?.status !== 'completed') return;
  const photos = await readAll(server.db.collection(collectionOf(after.path)));
  if (photos.some(isCounted)) return;
  await tell(server, {
    record: order,
    // Photos that go together are one piece of news.
    occasion: `none of ${photos.length} photos`,
    news: [
      { type: 'assignment', event: 'noPhotoLeft', to: order.assignee_ids, toSupervisor: true },
    ],
  });
};
