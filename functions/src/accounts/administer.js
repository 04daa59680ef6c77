import { object } from 'yup';
import { choice, reference } from '../../../domain/input/fields.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { isAdmin } from '../../../domain/people/roles.js';
import { created, readRecord } from '../shared/firestore.js';
import { deactivate, editDetails, reactivate, setRole } from './access.js';
import { completeDeletion, rejectDeletion } from './deletion.js';
import { invite, sendInvite } from './invites.js';

const ON_A_PERSON = {
  sendInvite,
  editDetails,
  setRole,
  deactivate,
  reactivate,
  completeDeletion,
  rejectDeletion,
};

const requestSchema = object({
  action: choice(['invite', ...Object.keys(ON_A_PERSON)]),
  user_id: reference(),
  values: object().default({}),
}).required();

const actOn = async (server, { action, user_id, values }) => {
  const person = user_id && (await readRecord(server.db, `profiles/${user_id}`));
  if (!person || (person.erased && action !== 'completeDeletion')) throw new Problem('missing');
  return { user_id, ...(await ON_A_PERSON[action](server, person, values)) };
};

export const administer = async (server, data, actor) => {
  if (!isAdmin(actor)) throw new Problem('forbidden');
  const request = requestSchema.validateSync(data);
  const { action, values } = request;
  const result = action === 'invite' ? await invite(server, values) : await actOn(server, request);
  await server.db
    .collection('adminLog')
    .add(
      created({ action, actor_id: actor.id, user_id: result.user_id, role: result.role ?? null }),
    );
  return result;
};
