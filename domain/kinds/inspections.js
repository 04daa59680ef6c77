import { object } from 'yup';
import * as field from '../input/fields.js';
import { followUp } from '../inspections/followingUp.js';
import { areasField, ratedLinesOf } from '../inspections/sheet.js';
import { makeVoid, restore } from '../inspections/voiding.js';
import { crewField } from '../jobs/crew.js';
import { deskStaff, peopleIn } from '../records/readers.js';
import { signatureSchema } from '../signatures/signature.js';

/** It is a draft on its inspector's phone until it is finished, so it is final as soon as it exists. */
export const inspections = {
  owner: 'created_by',
  schema: object({
    client_id: field.reference().required(field.REQUIRED),
    site_id: field.reference().required(field.REQUIRED),
    // The visit or the complaint that it was started from.
    order_id: field.reference(),
    ticket_id: field.reference(),
    crew_ids: crewField,
    areas: areasField,
    notes: field.text(field.NOTE_LENGTH),
    signature: signatureSchema.nullable().default(null),
  }),
  initial: (values) => ({
    // Rules cannot look into its lines, and admit only these photos.
    photo_ids: ratedLinesOf(values).flatMap(({ photo_ids }) => photo_ids),
    follow_ups: [],
  }),
  readers: [deskStaff, peopleIn('crew_ids')],
  refersTo: { client_id: 'clients', site_id: 'sites' },
  entityType: 'inspection',
  isFinal: () => true,
  actions: { followUp, makeVoid, restore },
};

/** The server's digest of a site's inspections, under the site's id: `{ client_id, site_id, results }`. */
export const scorecards = { readers: [deskStaff] };
