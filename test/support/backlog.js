import { thumbnailKeyOf } from '../../domain/files/thumbnails.js';
import { photoOn } from './outboxRig.js';

export const photoWithThumbnailOn = (disk, facts) => {
  const photo = photoOn(disk, { thumbnail_bytes: 4, ...facts });
  disk.files.set(`documents/${thumbnailKeyOf(photo.media)}`, Buffer.from('tiny'));
  return photo;
};

export const JOB_CHECKLIST = Array.from({ length: 40 }, (_, at) => `Clean room ${at}`).join('\n');

/** Queues a night's work on one order: Start, every tick, six photos, two comments and Complete. */
export const workWholeJob = async (sync, disk, { path }) => {
  const order = () => sync.view(path);
  const photos = [];
  const photograph = async (phase) => {
    for (let count = 0; count < 3; count += 1) {
      photos.push(sync.view(await sync.photos.add(order(), photoWithThumbnailOn(disk, { phase }))));
    }
    await sync.comments.add(order(), `The ${phase} photos are in.`);
  };

  await sync.orders.start(order());
  await photograph('before');
  for (const line of order().checklist) await sync.orders.tick(order(), line);
  await photograph('after');
  await sync.orders.complete(order(), photos);
};
