import { object } from 'yup';
import { choice } from '../../../domain/input/fields.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { ROLES, isAdmin, isField } from '../../../domain/people/roles.js';
import { devicesOf } from '../notifications/devices.js';
import { deleteAll, stamped } from '../shared/firestore.js';
import { setLoginEnabled } from './logins.js';

const roleSchema = object({ role: choice(ROLES) });

/** In one transaction, so that two admins cannot remove each other at the same moment. */
export const updateKeepingAnAdmin = ({ db }, person, patch) =>
  db.runTransaction(async (transaction) => {
    const admins = db
      .collection('profiles')
      .where('role', '==', 'admin')
      .where('active', '==', true);
    const { docs } = await transaction.get(admins.limit(2));
    const remaining = docs.map((doc) => ({ ...doc.data(), ...(doc.id === person.id && patch) }));
    if (!remaining.some((admin) => admin.active && isAdmin(admin))) throw new Problem('lastAdmin');
    transaction.update(db.doc(person.path), stamped(patch));
  });

export const setRole = async (server, person, values) => {
  const { role } = roleSchema.validateSync(values);
  if (!person.email && !isField({ role })) throw new Problem('needsEmail');
  await updateKeepingAnAdmin(server, person, { role });
  return { role };
};

export const deactivate = async (server, person) => {
  await updateKeepingAnAdmin(server, person, { active: false });
  await Promise.all([
    setLoginEnabled(server, person.id, false),
    deleteAll(devicesOf(server.db, person.id)),
  ]);
};

export const reactivate = async (server, person) => {
  await setLoginEnabled(server, person.id, true);
  await server.db.doc(person.path).update(stamped({ active: true }));
};
