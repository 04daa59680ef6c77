import { object } from 'yup';
import { deleteAction, editAction } from '../changes/actions.js';
import { mainContactFields } from '../directory/contacts.js';
import { BUYER_FIELDS, makeClient } from '../directory/prospects.js';
import * as field from '../input/fields.js';
import { applied, refused } from '../changes/outcomes.js';
import { writesOf } from '../changes/writes.js';
import { isDeskStaff, isOffice } from '../people/roles.js';
import { deskStaff } from '../records/readers.js';
import { calendarDateOf } from '../time/calendar.js';
import { HOUR } from '../time/durations.js';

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
  ...mainContactFields,
  issued_on: field.calendarDate(),
  due_at: field.time().required(field.REQUIRED),
  walkthrough_at: field.time(),
  est_value: field.amount(),
  stage: field.choice(RFP_STAGES, 'identified'),
  owner_id: field.reference().required(field.REQUIRED),
  notes: field.text(field.LONG_TEXT_LENGTH),
});

/** The form compares the two dates on its user's calendar. */
export const rfpFormSchema = rfpDetails.shape({
  issued_on: rfpDetails.fields.issued_on.test(
    'order',
    { key: 'issuedAfterDue' },
    (day, { parent: { due_at } }) => !day || !due_at || day <= calendarDateOf(due_at),
  ),
});

// The server does not know that calendar, so it refuses what is wrong in every zone.
const EARLIEST_ZONE = 14 * HOUR;
const isIssuedAfterDue = ({ issued_on, due_at }) => Date.parse(issued_on) > due_at + EARLIEST_ZONE;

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

/** An RFP counts in the pipeline for its accepted bids, and until there is one, for its estimate. */
export const worthOf = ({ est_value }, bids) => {
  const cents = bids
    .filter(({ status }) => status === 'accepted')
    .reduce((sum, { amount }) => sum + Math.round(amount * 100), 0);
  const accepted_value = cents / 100 || null;
  return { accepted_value, pipeline_value: accepted_value ?? est_value };
};

export const canDeleteRfp = (person, { created_by, owner_id }) =>
  isOffice(person) || (isDeskStaff(person) && [created_by, owner_id].includes(person.id));

export const canDeleteBid = (person, bid, { parent }) =>
  canDeleteRfp(person, bid) || canDeleteRfp(person, parent);

const planEdit = (patch, { record }) => {
  const movesDates = 'issued_on' in patch || 'due_at' in patch;
  if (movesDates && isIssuedAfterDue({ ...record, ...patch })) return refused('invalid');
  const worth = 'est_value' in patch && {
    pipeline_value: record.accepted_value ?? patch.est_value,
  };
  return applied({ ...patch, ...worth }, { mustBeActive: [patch.owner_id].filter(Boolean) });
};

const deleteBid = deleteAction({ allowed: canDeleteBid, kept: ['created_by'] });

export const rfps = {
  owner: 'created_by',
  schema: rfpDetails,
  initial: (values) => worthOf(values, []),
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
      linked: [BUYER_FIELDS],
      planFor: planEdit,
    }),
    makeClient,
    delete: deleteAction({
      allowed: canDeleteRfp,
      kept: ['created_by', 'owner_id', 'client_id'],
      reads: ({ record }) => ({ bids: { path: `${record.path}/bids` } }),
      writesFor: ({ related }) =>
        related.bids.map((record) => writesOf(record.path, deleteBid.plan({ record }))[0]),
    }),
  },
};

export const bids = {
  parents: ['rfps'],
  owner: 'created_by',
  schema: bidDetails,
  actions: { edit: editAction({ schema: bidDetails, allowed: isDeskStaff }), delete: deleteBid },
};
