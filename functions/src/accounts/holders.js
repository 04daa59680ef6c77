import { Problem } from '../../../domain/shared/Problem.js';
import { readAll } from '../shared/firestore.js';

// What no two people may share.
const UNIQUE_FIELDS = {
  email: { collection: 'profiles', problem: 'emailTaken' },
  username: { collection: 'profiles', problem: 'usernameTaken' },
  payroll_id: { collection: 'personnel', problem: 'payrollIdTaken' },
};

const holderQuery = (db, field, value) =>
  db.collection(UNIQUE_FIELDS[field].collection).where(field, '==', value).limit(1);

/** The active person with `{ email }` or `{ username }`, or null. */
export const activeHolderOf = async (db, name) => {
  const [profile] = await readAll(holderQuery(db, ...Object.entries(name)[0]));
  return profile?.active ? profile : null;
};

/** Throws if anyone but the person `id` has the e-mail, username or payroll id among `values`. */
export const refuseIfTaken = async (db, transaction, id, values) => {
  for (const [field, { problem }] of Object.entries(UNIQUE_FIELDS)) {
    if (!values[field]) continue;
    const [holder] = (await transaction.get(holderQuery(db, field, values[field]))).docs;
    if (holder && holder.id !== id) throw new Problem(problem, { user_id: holder.id });
  }
};
