import { awaitsInvitation, isSameName } from '../../../domain/imports/staff/rows.js';
import { administer } from '../accounts/administer.js';
import { readRecord } from '../shared/firestore.js';

const TAKEN = ['emailTaken', 'usernameTaken', 'payrollIdTaken'];

const importPerson = async (server, values, actor) => {
  const run = async (request) =>
    (await administer(server, request, actor)).mailProblem ? 'unmailed' : 'added';
  try {
    return await run({ action: 'invite', values });
  } catch (error) {
    if (!TAKEN.includes(error.code)) throw error;
    const holder = await readRecord(server.db, `profiles/${error.details.user_id}`);
    if (error.code !== 'emailTaken' && !isSameName(holder, values)) return 'wrong';
    return awaitsInvitation(holder) ? run({ action: 'sendInvite', user_id: holder.id }) : 'present';
  }
};

export const importStaff = async (server, rows, actor) => {
  const states = [];
  for (const row of rows) states.push(await importPerson(server, row, actor));
  return states;
};
