import { refused } from '#domain/changes/outcomes';
import { collectionOf } from '#domain/records/paths';
import { kindOf } from '#domain/records/registry';
import { pick } from '#domain/shared/values';
import { abortWhenStalled } from '#utils/transfers';

const CHANGE_FIELDS = ['id', 'user_id', 'path', 'action', 'values', 'seen', 'tapped_at'];
const DENIALS = ['permission-denied', 'forbidden', 'fileLost'];
const REFUSALS = ['invalid', 'emptyFile', 'fileTooLarge'];
const APPLIED = { outcome: 'applied' };
const UNREACHABLE = { outcome: 'unreachable' };

export const UPLOADED = { upload_state: 'uploaded' };

/**
 * Sends one operation and works out what the answer means. It never throws. In a verdict, `record`
 * is the server's version, null if the user may no longer read it, or absent if it was not read.
 */
export const createSender = ({ userId, backend, mediaStore, disk, clock }) => {
  const { auth, writer } = backend;
  const isOwnSession = () => auth.userId() === userId;

  const SENDERS = {
    create: ({ path, values, tapped_at }) =>
      writer.set(path, { ...values, tapped_at }, ['created_at']),
    update: ({ path, values }) => writer.update(path, values),
    change: (operation) => backend.call('change', pick(operation, CHANGE_FIELDS)),
    upload: async ({ path, media }, controls) => {
      const uri = await disk.uriOf(media);
      await abortWhenStalled(clock, controls, ({ onProgress, signal }) =>
        mediaStore.upload(uri, path, onProgress, signal),
      );
      await writer.update(path, UPLOADED);
    },
  };

  const readIfAllowed = (path) =>
    writer.read(path).catch((error) => {
      if (error.code !== 'permission-denied') throw error;
      return null;
    });

  // Rules also deny a create that is sent again after its reply was lost.
  const explainDenial = async ({ type, path }, code) => {
    const record = await readIfAllowed(path);
    if (type === 'create' && record?.[kindOf(path).owner] === userId) return { ...APPLIED, record };
    if (type === 'upload' && record?.upload_state === 'uploaded') return { ...APPLIED, record };
    if (type === 'upload' && record?.deleted) await mediaStore.remove(path);

    const profile = await readIfAllowed(`profiles/${userId}`);
    if (!profile?.active) return UNREACHABLE;
    if (type === 'change') return { outcome: 'trouble' };
    const isMoot = record ? record.deleted : collectionOf(path) === 'notifications';
    if (isMoot) return { outcome: 'unchanged', record };
    return refused(code === 'fileLost' ? code : 'forbidden');
  };

  const explain = async (operation, { code }) => {
    if (DENIALS.includes(code)) return explainDenial(operation, code);
    if (REFUSALS.includes(code)) return refused(code);
    if (code === 'noMediaStore') return { outcome: 'held', reason: code };
    if (code === 'deadline-exceeded') return UNREACHABLE;
    if (code === 'unauthenticated') await auth.refresh();
    // A dead link and a failing server give the same errors. Only the server can answer a read.
    await writer.read(`profiles/${userId}`);
    return { outcome: 'trouble' };
  };

  return async (operation, controls) => {
    await auth.ready();
    if (!isOwnSession()) return UNREACHABLE;
    try {
      return (await SENDERS[operation.type](operation, controls)) ?? APPLIED;
    } catch (error) {
      const result = await explain(operation, error).catch(() => UNREACHABLE);
      return isOwnSession() ? result : UNREACHABLE;
    }
  };
};
