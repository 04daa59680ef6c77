import { recordOf, toStored } from '../../../domain/records/stored.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { DAY } from '../../../domain/time/durations.js';
import { calendarDateIn } from '../../../domain/time/zones.js';
import { derivedId, retryOnContention, writeIfUnchanged } from '../shared/firestore.js';

/** About 3,000 photos, or 40 files of the largest size. */
const DAILY_UPLOAD_BYTES = 1024 ** 3;

/**
 * Counts a record's bytes against what its owner may upload today: once, however often a poor link
 * makes the phone ask. The counts expire with receipts, under ids that no change can have.
 */
export const spendAllowance = ({ db, company }, record, now) =>
  retryOnContention(async () => {
    const { path, size_bytes, thumbnail_bytes, uploaded_by } = record;
    const today = `profiles/${uploaded_by}/receipts/uploads_${calendarDateIn(company.zone, now)}`;
    const [total, counted] = await db.getAll(db.doc(today), db.doc(`${today}_${derivedId(path)}`));
    if (counted.exists) return;
    const bytes = (recordOf(total)?.bytes ?? 0) + size_bytes + (thumbnail_bytes ?? 0);
    if (bytes > DAILY_UPLOAD_BYTES) throw new Problem('uploadLimit');

    const expiry = toStored({ expires_at: now + 2 * DAY });
    await writeIfUnchanged(db.batch(), total, { bytes, ...expiry })
      .create(counted.ref, expiry)
      .commit();
  });
