import { object } from 'yup';
import { staffFormEdit } from '../../../domain/kinds/profiles.js';
import { recordOf } from '../../../domain/records/stored.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { mapValues } from '../../../domain/shared/values.js';
import { stamped } from '../shared/firestore.js';
import { refuseIfTaken } from './holders.js';

const editSchema = object({ values: object().required(), seen: object().required() });

/** Sets what the admin changed. Its `lostFields` are those that someone else changed first. */
export const editDetails = ({ db }, { id, path }, edit, actor) => {
  const { values: given, seen } = editSchema.validateSync(edit);
  const values = staffFormEdit.schema
    .pick(Object.keys(given))
    .validateSync(given, { stripUnknown: true });
  const refs = [db.doc(path), db.doc(`personnel/${id}`)];

  return db.runTransaction(async (transaction) => {
    const [person, personnel] = (await transaction.getAll(...refs)).map(recordOf);
    if (person.erased) throw new Problem('missing');
    const record = { ...person, payroll_id: personnel?.payroll_id };
    const { patch = {}, fields = [], reason } = staffFormEdit.plan({ record, values, seen });
    if (reason) throw new Problem(reason);
    await refuseIfTaken(db, transaction, id, patch);

    const { payroll_id, ...details } = patch;
    if (Object.keys(details).length > 0) {
      const changed_by = { ...person.changed_by, ...mapValues(details, () => actor.id) };
      transaction.update(refs[0], stamped({ ...details, changed_by }));
    }
    if (payroll_id !== undefined) transaction.set(refs[1], stamped({ payroll_id }));
    return { lostFields: fields, isUnchanged: Object.keys(patch).length === 0 };
  });
};
