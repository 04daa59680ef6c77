import { object, string } from 'yup';
import { deleteAction } from '../changes/actions.js';
import { text, time } from '../input/fields.js';
import { PHOTO_TYPE, mediaFields, pendingMediaAt } from '../files/media.js';
import { kindNameOf } from '../records/paths.js';
import { isManager } from '../people/roles.js';
import { tickets } from './tickets.js';
import { workOrders } from './workOrders.js';

export const PHOTO_PHASES = ['before', 'after'];

export const captionSchema = object({ caption: text(200) });

export const canRemovePhoto = (person, photo, parent) => {
  const jobs = { tickets, workOrders }[kindNameOf(parent.path)];
  const isTaker = photo.uploaded_by === person.id;
  return jobs ? (isTaker || isManager(person)) && !jobs.isFinal(parent) : isTaker;
};

export const photos = {
  parents: ['tickets', 'workOrders', 'profiles'],
  thread: { sortedBy: 'taken_at', pageSize: 60 },
  owner: 'uploaded_by',
  schema: captionSchema.shape({
    phase: string().oneOf(PHOTO_PHASES).nullable().default(null),
    taken_at: time().required(),
    mime: mediaFields.mime.oneOf([PHOTO_TYPE]),
    size_bytes: mediaFields.size_bytes,
  }),
  initial: (values, { path }) => pendingMediaAt(path),
  hasBytes: true,
  actions: {
    delete: deleteAction({
      allowed: (person, photo, { parent }) => canRemovePhoto(person, photo, parent),
      kept: ['uploaded_by'],
    }),
  },
};
