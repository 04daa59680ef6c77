import { PHOTO_TYPE } from '../../domain/files/media.js';
import { drawRoom, withThumbnail } from './pictures.js';

export const addPhoto = async (
  { seeder, people },
  job,
  { by, at, room, phase = null, caption = null },
) =>
  seeder.addMedia(`${job.path}/photos`, people[by], {
    ...{ phase, caption, taken_at: at, created_at: at, mime: PHOTO_TYPE },
    id: `${room}-${phase ?? 'found'}`,
    ...(await withThumbnail(await drawRoom(room, { isClean: phase === 'after' }))),
  });

/** The activity entries of a job that went through `steps`, each `{ to, at, by, note }`. */
export const addHistory = ({ seeder }, job, steps) =>
  Promise.all(
    steps.map(({ to, at, by, note = null }) =>
      seeder.set(`${job.path}/activity/${to}`, {
        type: 'status',
        to,
        note,
        actor_id: by,
        at,
        created_at: at,
      }),
    ),
  );
