import {
  JOINING_CODE_DAYS,
  JOINING_CODE_LENGTH,
  JOINING_CODE_LETTERS,
  canGiveCode,
  joinSchema,
  joinsByCode,
} from '../../../domain/people/joining.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { DAY } from '../../../domain/time/durations.js';
import { tell } from '../notifications/announce.js';
import { deliver } from '../notifications/delivery.js';
import { stamped } from '../shared/firestore.js';
import { activeHolderOf } from './holders.js';
import { setPassword } from './logins.js';
import { oneTimeCode } from './oneTimeCodes.js';
import { lockOut, markJoined } from './sessions.js';

const joiningCode = oneTimeCode({
  name: 'joiningCode',
  letters: JOINING_CODE_LETTERS,
  length: JOINING_CODE_LENGTH,
  life: JOINING_CODE_DAYS * DAY,
});

// Pushed from here, because their phones are forgotten before any trigger could reach them.
const warnOfNewCode = async (server, person, actor) => {
  const paths = await tell(server, {
    record: person,
    occasion: person.updated_at,
    actorId: actor.id,
    news: [{ type: 'assignment', event: 'newJoiningCode', to: [person.id] }],
  });
  await Promise.all(paths.map((path) => deliver(server, path, Date.now())));
};

export const issueJoiningCode = async (server, person, values, actor) => {
  if (!canGiveCode(actor, person)) throw new Problem('forbidden');
  if (!person.active) throw new Problem('personInactive');
  if (person.invitation === 'accepted') await warnOfNewCode(server, person, actor);
  await lockOut(server, person);
  const { code, expires_at } = await joiningCode.issue(server.db, person);
  await server.db
    .doc(person.path)
    .update(stamped({ invitation: 'sent', code_expires_at: expires_at }));
  return { username: person.username, code, expires_at };
};

/** Trades a joining code for a password of the person's own choosing. */
export const join = async (server, request) => {
  const { db } = server;
  const { username, code, password } = joinSchema.validateSync(request);
  const person = await activeHolderOf(db, { username });
  const { isRight, wasLastTry } =
    person && joinsByCode(person) ? await joiningCode.spend(db, person, code) : {};
  if (!isRight) {
    // So that their supervisor sees that they need another.
    if (wasLastTry) await db.doc(person.path).update(stamped({ code_expires_at: null }));
    throw new Problem('wrongJoiningCode');
  }
  await setPassword(server, person.id, password);
  await markJoined(server, person);
};
