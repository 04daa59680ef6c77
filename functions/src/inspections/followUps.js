import { findingOf } from '../../../domain/inspections/followingUp.js';
import { standingOf } from '../../../domain/inspections/followUps.js';
import { ratedLinesOf } from '../../../domain/inspections/sheet.js';
import { kindNameOf, rootOf } from '../../../domain/records/paths.js';
import { recordOf } from '../../../domain/records/stored.js';
import { differingFields } from '../../../domain/shared/values.js';
import {
  readAll,
  readRecord,
  retryOnContention,
  stamped,
  writeIfUnchanged,
} from '../shared/firestore.js';

// It looks again after writing: a later event may have found nothing to do while this one was slow.
const keepTrue = async (db, path, fieldsFor) => {
  const hasWritten = await retryOnContention(async () => {
    const snapshot = await db.doc(path).get();
    const record = recordOf(snapshot);
    const fields = record && (await fieldsFor(record));
    if (!fields || differingFields(record, fields).length === 0) return false;
    await writeIfUnchanged(db.batch(), snapshot, stamped(fields)).commit();
    return true;
  });
  if (hasWritten) await keepTrue(db, path, fieldsFor);
};

const noteStanding = (db, { path, inspection_id }) =>
  keepTrue(db, `inspections/${inspection_id}`, async ({ follow_ups }) => {
    const job = await readRecord(db, path);
    const ticks = job?.status === 'completed' ? await readAll(db.collection(`${path}/ticks`)) : [];
    const refreshed = (each) =>
      each.job === path ? { ...each, ...standingOf(each.line_id, job, ticks) } : each;
    return job && { follow_ups: follow_ups.map(refreshed) };
  });

/** Shows on an inspection what has become of a ticket or order that was made from it. */
export const reportToInspection = async ({ db }, { before, after }) => {
  const hasMoved = before?.status !== after.status || before.resolved_at !== after.resolved_at;
  if (after.inspection_id && hasMoved) await noteStanding(db, after);
};

export const reportLateTick = async ({ db }, { after: tick }) => {
  const order = tick.is_late && (await readRecord(db, rootOf(tick.path)));
  if (order?.inspection_id) await noteStanding(db, order);
};

/** A photo may arrive, finish uploading or be removed after its failure was followed up. */
export const copyPhotoOntoFollowUps = async ({ db }, { after: photo }) => {
  const path = rootOf(photo.path);
  const inspection = kindNameOf(path) === 'inspections' && (await readRecord(db, path));
  if (!inspection) return;
  const line = ratedLinesOf(inspection).find(({ photo_ids }) => photo_ids.includes(photo.id));
  const withLine = async ({ findings }) => {
    const photos = await Promise.all(
      line.photo_ids.map((id) => readRecord(db, `${path}/photos/${id}`)),
    );
    const finding = findingOf(line, photos.filter(Boolean));
    return { findings: findings.map((each) => (each.id === line.id ? finding : each)) };
  };
  await Promise.all(
    inspection.follow_ups
      .filter(({ line_id }) => line_id === line?.id)
      .map(({ job }) => keepTrue(db, job, withLine)),
  );
};
