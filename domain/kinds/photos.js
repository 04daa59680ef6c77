import { number, object, string } from 'yup';
import { deleteAction } from '../changes/actions.js';
import { UNCHANGED, applied, refused } from '../changes/outcomes.js';
import { madeAt } from '../changes/tapTimes.js';
import { text, time } from '../input/fields.js';
import { PHOTO_TYPE, mediaFields, pendingMediaAt } from '../files/media.js';
import { MAX_THUMBNAIL_BYTES } from '../files/thumbnails.js';
import { editCaptions, isGuide } from '../guides/writing.js';
import { kindNameOf, rootOf } from '../records/paths.js';
import { isAdmin, isDeskStaff, isManager } from '../people/roles.js';
import { pick } from '../shared/values.js';
import { tickets } from './tickets.js';
import { workOrders } from './workOrders.js';

export const PHOTO_PHASES = ['before', 'after'];

/** A photo that is still on its way counts for Complete. One that will never arrive does not. */
export const COUNTING_STATES = ['pending', 'uploaded'];
export const isCounted = ({ upload_state }) => COUNTING_STATES.includes(upload_state);

const SHARED_PHOTO_FIELDS = [
  ...['id', 'path', 'caption', 'taken_at', 'uploaded_by'],
  ...['storage_key', 'size_bytes', 'thumbnail_bytes', 'upload_state'],
];

export const captionSchema = object({ caption: text(200) });

/** When it was taken, however wrong its phone's clock was. */
export const takenAt = ({ taken_at, sent_at, created_at = taken_at }) =>
  madeAt({ tapped_at: taken_at, sent_at, created_at });

export const byTimeTaken = (a, b) => takenAt(a) - takenAt(b) || a.taken_at - b.taken_at;

/** What a job holds of each photo of the ticket or inspection that it came from. */
export const sharedPhotoOf = (photo) => ({
  ...pick(photo, SHARED_PHOTO_FIELDS),
  taken_at: Math.floor(takenAt(photo)),
});

// An inspection keeps its photos as a finished job does.
const inspections = { isFinal: () => true };
const jobKindOf = ({ path }) => ({ inspections, tickets, workOrders })[kindNameOf(path)];
const isFinalJob = (parent) => Boolean(jobKindOf(parent)?.isFinal(parent));
const isTaker = (person, photo) => photo.uploaded_by === person.id;

export const isOwnUnsent = (person, photo) =>
  isTaker(person, photo) && photo.upload_state === 'pending';

const looksAfter = (person, photo, parent) =>
  isGuide(parent)
    ? isDeskStaff(person)
    : isTaker(person, photo) || (isManager(person) && Boolean(jobKindOf(parent)));

export const canCaptionPhoto = (person, photo, parent) =>
  isTaker(person, photo) && !isFinalJob(parent);

export const canRemovePhoto = (person, photo, parent) =>
  looksAfter(person, photo, parent) &&
  (!isFinalJob(parent) || isAdmin(person) || isOwnUnsent(person, photo));

const deletion = deleteAction({
  allowed: (person, photo, { parent }) => looksAfter(person, photo, parent),
  kept: ['uploaded_by'],
});

const entryFor = ({ id, record }, type) => ({
  path: rootOf(record.path),
  activity: { type, change_id: id },
});

// A finished job keeps what it held. Bytes that never left their phone are gone all the same.
const planOnFinalJob = (change, job) => {
  const { record, actor } = change;
  if (isOwnUnsent(actor, record)) {
    return applied({ upload_state: 'failed' }, { writes: [entryFor(change, 'photoWithdrawn')] });
  }
  return isCounted(record) ? refused('photoStays', job.changed_by?.status) : UNCHANGED;
};

const remove = {
  ...deletion,
  reads: ({ record }) => ({ parent: rootOf(record.path) }),
  plan: (change) => {
    const { record, actor, related } = change;
    const isFinal = related.parent && isFinalJob(related.parent);
    if (isFinal && !isAdmin(actor)) return planOnFinalJob(change, related.parent);
    const entry = entryFor(change, 'photoRemoved');
    const isLogged = jobKindOf(entry) && (isFinal || !isTaker(actor, record));
    return { ...deletion.plan(change), writes: isLogged ? [entry] : [] };
  },
};

export const photos = {
  parents: ['tickets', 'workOrders', 'profiles', 'guides', 'inspections'],
  thread: { sortedBy: 'taken_at', pageSize: 60 },
  owner: 'uploaded_by',
  schema: captionSchema.shape({
    phase: string().oneOf(PHOTO_PHASES).nullable().default(null),
    taken_at: time().required(),
    mime: mediaFields.mime.oneOf([PHOTO_TYPE]),
    size_bytes: mediaFields.size_bytes,
    thumbnail_bytes: number().integer().min(1).max(MAX_THUMBNAIL_BYTES).nullable().default(null),
  }),
  initial: (values, { path }) => pendingMediaAt(path),
  hasBytes: true,
  actions: { delete: remove, editCaptions },
};
