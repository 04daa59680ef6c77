import { object, string } from 'yup';
import { choice } from '../../../domain/input/fields.js';
import { checkUploadSize } from '../../../domain/files/media.js';
import { rootOf } from '../../../domain/records/paths.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { canRead, isRecordPath } from '../../../domain/records/registry.js';
import { recordOf } from '../../../domain/records/stored.js';
import { unique } from '../../../domain/shared/values.js';
import { isSharedThroughAnOrder } from '../records/ticketLinks.js';
import { spendAllowance } from './allowance.js';

const isOwner = (actor, record) => record.uploaded_by === actor.id;
const hasBytes = (record) => record.storage_key === record.path;

const INTENTS = {
  read: {
    allowed: (actor, record, parent, db) => {
      if (!hasBytes(record)) return false;
      if (!parent) return canRead(actor, record);
      return (
        canRead(actor, parent) ||
        isOwner(actor, record) ||
        isSharedThroughAnOrder(db, actor, record, parent)
      );
    },
    run: async ({ bucket }, record) => ({ url: await bucket.signDownload(record.path) }),
  },
  write: {
    allowed: (actor, record) => hasBytes(record) && isOwner(actor, record),
    run: async (server, record) => {
      checkUploadSize(record.size_bytes);
      if (await server.bucket.has(record.path)) return { stored: true };
      await spendAllowance(server, record, Date.now());
      return server.bucket.signUpload(record.path, record);
    },
  },
  // For bytes that landed after their record was deleted.
  remove: {
    allowed: (actor, record) => record.deleted && isOwner(actor, record),
    run: async ({ bucket }, record) => {
      await bucket.remove(record.path);
    },
  },
};

const requestSchema = object({
  key: string()
    .required()
    .test((key = '') => isRecordPath(key)),
  intent: choice(Object.keys(INTENTS)),
}).required();

export const signMedia = async (server, request, actor) => {
  const { key, intent } = requestSchema.validateSync(request);
  const refs = unique([key, rootOf(key)]).map((path) => server.db.doc(path));
  const [record, parent] = (await server.db.getAll(...refs)).map(recordOf);
  if (!record || !(await INTENTS[intent].allowed(actor, record, parent, server.db)))
    throw new Problem('forbidden');
  if (!server.bucket) throw new Problem('noMediaStore');
  return INTENTS[intent].run(server, record);
};
