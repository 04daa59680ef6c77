import { array, object } from 'yup';
import { choice } from '../../../domain/input/fields.js';
import { IMPORT_LAYOUTS } from '../../../domain/imports/layouts.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { administer } from '../accounts/administer.js';
import { importClients } from './importClients.js';

const inviteRow = async (server, values, actor) => {
  try {
    const { mailProblem } = await administer(server, { action: 'invite', values }, actor);
    return mailProblem ? 'unmailed' : 'added';
  } catch (error) {
    if (error.code !== 'emailTaken') throw error;
    return 'present';
  }
};

const importStaff = async (server, rows, actor) => {
  const states = [];
  for (const row of rows) states.push(await inviteRow(server, row, actor));
  return states;
};

const IMPORTERS = { clients: importClients, staff: importStaff };

const requestSchema = object({ kind: choice(Object.keys(IMPORTERS)) }).required();

/** Imports one chunk of rows, and says of each whether it was "added" or already "present". */
export const importRows = async (server, request, actor) => {
  const { kind } = requestSchema.validateSync(request);
  const { isOpenTo, schema, chunkSize } = IMPORT_LAYOUTS[kind];
  if (!isOpenTo(actor)) throw new Problem('forbidden');
  if (request.rows?.length > chunkSize) throw new Problem('invalid');
  const rows = array(schema.required())
    .required()
    .validateSync(request.rows, { stripUnknown: true });
  return { states: await IMPORTERS[kind](server, rows, actor) };
};
