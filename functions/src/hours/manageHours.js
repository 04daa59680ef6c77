import { SETTINGS_PATH, settingsSchema } from '../../../domain/hours/payPeriods.js';
import { isAdmin, isDeskStaff } from '../../../domain/people/roles.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { pick } from '../../../domain/shared/values.js';
import { stamped } from '../shared/firestore.js';
import { approve, withdraw } from './approvals.js';
import { outlineOrders } from './outlineOrders.js';
import { statement } from './statement.js';

/** Changes only the settings that are given. */
const configure = ({ db }, values) =>
  db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(db.doc(SETTINGS_PATH));
    const settings = settingsSchema.validateSync({ ...snapshot.data(), ...values });
    transaction.set(snapshot.ref, stamped(pick(settings, Object.keys(settingsSchema.fields))));
  });

const seesHoursOf = (actor, { user_id }) => isDeskStaff(actor) || actor.id === user_id;

const ACTIONS = new Map([
  ['approve', { allowed: isDeskStaff, run: approve }],
  ['withdraw', { allowed: isAdmin, run: withdraw }],
  ['configure', { allowed: isAdmin, run: configure }],
  ['statement', { allowed: seesHoursOf, run: statement }],
  ['outlineOrders', { allowed: isDeskStaff, run: outlineOrders }],
]);

export const manageHours = async (server, request, actor) => {
  const action = ACTIONS.get(request?.action);
  const values = request?.values ?? {};
  if (!action?.allowed(actor, values)) throw new Problem('forbidden');
  return action.run(server, values, actor);
};
