import { object } from 'yup';
import { choice, reference } from '../../../domain/input/fields.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { isAdmin, isManager } from '../../../domain/people/roles.js';
import { createIfAbsent, created, derivedId, readRecord } from '../shared/firestore.js';
import { deactivate, reactivate, setRole } from './access.js';
import { completeDeletion, rejectDeletion, startDeletion } from './deletion.js';
import { editDetails } from './details.js';
import { changeSignInName, invite, sendInvite } from './invites.js';
import { issueJoiningCode } from './joiningCodes.js';

// Each is `(server, person, values, actor)`, and may answer `isUnchanged` to stay out of the log.
const ON_A_PERSON = {
  sendInvite,
  issueJoiningCode,
  changeSignInName,
  editDetails,
  setRole,
  deactivate,
  reactivate,
  startDeletion,
  completeDeletion,
  rejectDeletion,
};

export const ADMIN_ACTIONS = ['invite', ...Object.keys(ON_A_PERSON)];

const requestSchema = object({
  action: choice(ADMIN_ACTIONS),
  user_id: reference(),
  values: object().default({}),
}).required();

const isOpenTo = (actor, action) => (action === 'issueJoiningCode' ? isManager : isAdmin)(actor);

const carryOut = async (server, { action, user_id, values }, actor) => {
  if (action === 'invite') return invite(server, values, user_id ?? undefined);
  const person = user_id && (await readRecord(server.db, `profiles/${user_id}`));
  if (!person || (person.erased && action !== 'completeDeletion')) throw new Problem('missing');
  return { user_id, ...(await ON_A_PERSON[action](server, person, values, actor)) };
};

const log = ({ db }, action, actor, { user_id, role = null }) => {
  const entries = db.collection('adminLog');
  // A person is invited once, however often the request is repeated.
  const ref = action === 'invite' ? entries.doc(derivedId(action, user_id)) : entries.doc();
  return createIfAbsent(ref, created({ action, actor_id: actor.id, user_id, role }));
};

export const administer = async (server, data, actor) => {
  if (!isOpenTo(actor, data?.action)) throw new Problem('forbidden');
  const request = requestSchema.validateSync(data);
  const { isUnchanged, ...result } = await carryOut(server, request, actor);
  if (!isUnchanged) await log(server, request.action, actor, result);
  return result;
};
