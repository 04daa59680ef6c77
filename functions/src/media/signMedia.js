import { object, string } from 'yup';
import { choice } from '../../../domain/input/fields.js';
import { checkUploadSize } from '../../../domain/files/media.js';
import { recordPathOf, storedObjectsOf } from '../../../domain/files/thumbnails.js';
import { rootOf } from '../../../domain/records/paths.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { canRead, isRecordPath, readsOwnPart } from '../../../domain/records/registry.js';
import { recordOf } from '../../../domain/records/stored.js';
import { unique } from '../../../domain/shared/values.js';
import { spendAllowance } from './allowance.js';
import { isLentTo } from './borrowers.js';

const isOwner = (actor, record) => record.uploaded_by === actor.id;
const hasBytes = (record) => record.storage_key === record.path;

const INTENTS = {
  read: {
    allowed: (actor, record, parent, db) => {
      if (!hasBytes(record)) return false;
      if (!parent) return canRead(actor, record);
      return (
        canRead(actor, parent) || readsOwnPart(actor, record) || isLentTo(db, actor, record, parent)
      );
    },
    run: async ({ bucket }, record, key) => ({ url: await bucket.signDownload(key) }),
  },
  write: {
    allowed: (actor, record) => hasBytes(record) && isOwner(actor, record),
    run: async (server, record, key) => {
      const declared = storedObjectsOf(record).find(({ storage_key }) => storage_key === key);
      if (!declared) throw new Problem('forbidden');
      checkUploadSize(declared.size_bytes);
      if (await server.bucket.has(key)) return { stored: true };
      await spendAllowance(server, record, Date.now());
      return server.bucket.signUpload(key, { ...record, ...declared });
    },
  },
  // For bytes that landed after their record was deleted.
  remove: {
    allowed: (actor, record) => record.deleted && isOwner(actor, record),
    run: async ({ bucket }, record, key) => {
      await bucket.remove(key);
    },
  },
};

const requestSchema = object({
  key: string()
    .required()
    .test((key = '') => isRecordPath(recordPathOf(key))),
  intent: choice(Object.keys(INTENTS)),
}).required();

/** A thumbnail is signed for whoever may have its photo. */
export const signMedia = async (server, request, actor) => {
  const { key, intent } = requestSchema.validateSync(request);
  const path = recordPathOf(key);
  const refs = unique([path, rootOf(path)]).map((each) => server.db.doc(each));
  const [record, parent] = (await server.db.getAll(...refs)).map(recordOf);
  if (!record || !(await INTENTS[intent].allowed(actor, record, parent, server.db)))
    throw new Problem('forbidden');
  if (!server.bucket) throw new Problem('noMediaStore');
  return INTENTS[intent].run(server, record, key);
};
