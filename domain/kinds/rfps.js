import { object } from 'yup';
import { editAction } from '../changes/actions.js';
import * as field from '../input/fields.js';
import { applied } from '../changes/outcomes.js';
import { isDeskStaff } from '../people/roles.js';
import { deskStaff } from '../records/readers.js';

export const RFP_STAGES = ['identified', 'preparing', 'submitted', 'won', 'lost', 'withdrawn'];
export const OPEN_RFP_STAGES = ['identified', 'preparing'];
export const UNDECIDED_RFP_STAGES = [...OPEN_RFP_STAGES, 'submitted'];
export const BID_STATUSES = ['draft', 'submitted', 'accepted', 'rejected'];

const rfpDetails = object({
  title: field.title(),
  client_id: field.reference(),
  prospect_name: field
    .text(field.TITLE_LENGTH)
    .test('buyer', { key: 'clientOrProspect' }, (name, { parent }) => !!(name || parent.client_id)),
  issued_on: field.calendarDate(),
  due_at: field.time().required(field.REQUIRED),
  est_value: field.amount(),
  stage: field.choice(RFP_STAGES, 'identified'),
  owner_id: field.reference().required(field.REQUIRED),
});

const bidDetails = object({
  amount: field.amount().required(field.REQUIRED),
  submitted_on: field.calendarDate(),
  status: field.choice(BID_STATUSES, 'draft'),
  notes: field.text(field.NOTE_LENGTH),
});

/** The stage that a bid's status suggests for its RFP, or null when the RFP is already there. */
export const stageSuggestedBy = (bids, { stage }) => {
  const has = (status) => bids.some((bid) => bid.status === status);
  if (has('accepted') && UNDECIDED_RFP_STAGES.includes(stage)) return 'won';
  return has('submitted') && OPEN_RFP_STAGES.includes(stage) ? 'submitted' : null;
};

export const winRateOf = ({ won, lost }) => (won + lost > 0 ? won / (won + lost) : null);

export const rfps = {
  owner: 'created_by',
  schema: rfpDetails,
  readers: [deskStaff],
  refersTo: { client_id: 'clients' },
  titleField: 'title',
  entityType: 'rfp',
  isOpen: ({ stage }) => OPEN_RFP_STAGES.includes(stage),
  responsibleFor: ({ owner_id }) => [owner_id],
  actions: {
    edit: editAction({
      schema: rfpDetails,
      allowed: isDeskStaff,
      linked: [['client_id', 'prospect_name']],
      planFor: (patch) => applied(patch, { mustBeActive: [patch.owner_id].filter(Boolean) }),
    }),
  },
};

export const bids = {
  parents: ['rfps'],
  owner: 'created_by',
  schema: bidDetails,
  actions: { edit: editAction({ schema: bidDetails, allowed: isDeskStaff }) },
};
