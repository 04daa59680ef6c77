import { array, object } from 'yup';
import { choice } from '../../../domain/input/fields.js';
import { IMPORT_LAYOUTS } from '../../../domain/imports/layouts.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { importClients } from './importClients.js';
import { importStaff } from './importStaff.js';

const IMPORTERS = { clients: importClients, staff: importStaff };

const requestSchema = object({ kind: choice(Object.keys(IMPORTERS)) }).required();

/**
 * Imports one chunk of rows. Each comes out "added", "unmailed" (added, but its invitation failed),
 * already "present", or "wrong" (its username or payroll id is someone else's).
 */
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
