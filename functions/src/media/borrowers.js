import { borrowedPhotosOf } from '../../../domain/files/borrowedPhotos.js';
import { canRead } from '../../../domain/records/registry.js';
import { unique } from '../../../domain/shared/values.js';
import { readRecord } from '../shared/firestore.js';

const pathsMadeFrom = ({ order_ids = [], follow_ups = [] }) =>
  unique([...order_ids.map((id) => `workOrders/${id}`), ...follow_ups.map(({ job }) => job)]);

/** Whether a person may read a job that was made from `source`, and that shows this photo of it. */
export const isLentTo = async (db, person, photo, source) => {
  const jobs = await Promise.all(pathsMadeFrom(source).map((path) => readRecord(db, path)));
  const shows = (job) => job && borrowedPhotosOf(job).some(({ path }) => path === photo.path);
  for (const job of jobs.filter(shows)) {
    if (canRead(person, job) || (await isLentTo(db, person, photo, job))) return true;
  }
  return false;
};
