import { UNCHANGED, applied, conflict, refused } from '../changes/outcomes.js';
import { madeAt } from '../changes/tapTimes.js';
import { isOrWasWorker } from '../jobs/permissions.js';
import { shortHash } from '../shared/shortHash.js';
import { fingerprint, idIn, signatureSchema } from './signature.js';

const linesIn = ({ tasks, removed }) => [...tasks, ...removed];
const linePrint = ({ id, text, ticks }) => fingerprint(id, text, ticks.length > 0);
const photoPrint = ({ id, caption }) => fingerprint(id, caption);

/** What a signature on an order stands for. `photos` are those that count. */
export const orderFingerprints = ({ order, checklist, photos }) => [
  fingerprint('details', order.title, order.client_id, order.site_id),
  ...linesIn(checklist).map(linePrint),
  ...photos.map(photoPrint),
  ...order.visits
    .filter(({ corrections }) => corrections.length > 0)
    .map(({ id, corrections }) => fingerprint(id, corrections.length)),
];

/** An order's signature, which also covers crewmates' earlier ticks and photos that had yet to reach its phone. */
export const signatureOnOrder = ({ order: { signature, changed_by }, checklist, photos }) => {
  if (!signature) return null;
  const { covers, signed_at } = signature;
  // That phone showed all of its own user's work, so no clock is asked about that.
  const wasUnseen = (by, at) => by !== changed_by?.signature && at < signed_at;
  const wasTickedUnseen = (line) =>
    line.ticks.some(({ by, at }) => wasUnseen(by, at)) &&
    covers.includes(linePrint({ ...line, ticks: [] }));
  const wasAddedUnseen = (photo) =>
    wasUnseen(photo.uploaded_by, madeAt(photo)) &&
    !covers.some((print) => idIn(print) === photo.id);
  return {
    ...signature,
    covers: [
      ...covers,
      ...linesIn(checklist).filter(wasTickedUnseen).map(linePrint),
      ...photos.filter(wasAddedUnseen).map(photoPrint),
    ],
  };
};

/** Until the job is completed, a signature that went wrong can be made again. */
export const canSignOrder = (person, order) =>
  isOrWasWorker(person, order) &&
  (order.status === 'in_progress' || (order.status === 'completed' && !order.signature));

const versionOf = ({ signature }) => (signature ? shortHash(signature.drawing) : null);

export const sign = {
  schema: signatureSchema.omit(['signed_at']),
  allowed: isOrWasWorker,
  describe: (order, { signed_at, ...signature }) => ({
    fields: ['signature'],
    values: sign.schema.validateSync(signature),
    seen: { signature: versionOf(order) },
  }),
  plan: ({ record, values, seen, at }) => {
    if (record.signature?.drawing === values.drawing) return UNCHANGED;
    if (record.signature && versionOf(record) !== seen.signature)
      return conflict(record, ['signature']);
    if (record.signature && record.status !== 'in_progress')
      return refused('final', record.changed_by?.status);
    const activity = { type: 'signed', note: values.name };
    return applied({ signature: { ...values, signed_at: at } }, { activity });
  },
};
