import { editAction, loggedEdit } from '../changes/actions.js';
import { UNCHANGED, isLoss } from '../changes/outcomes.js';
import { withVouching } from '../guides/vouching.js';
import * as field from '../input/fields.js';
import { acceptVisit, correctVisit } from '../jobs/corrections.js';
import { assign } from '../jobs/crew.js';
import { detailsSchema, jobSchema } from '../jobs/jobSchema.js';
import { locate, move } from '../jobs/moves.js';
import { isFinal } from '../jobs/orderStatus.js';
import { orderDueAt } from '../jobs/orderTimes.js';
import { isEditor, leadsSeries } from '../jobs/permissions.js';
import { tick, untick } from '../jobs/ticking.js';
import { arrive, leave } from '../jobs/visiting.js';
import { keepingVisits } from '../jobs/visitRecords.js';
import { deskStaff, peopleIn, personIn } from '../records/readers.js';

const edit = keepingVisits(
  editAction({
    schema: detailsSchema,
    allowed: isEditor,
    linked: [
      ['client_id', 'site_id'],
      ['scheduled_start', 'scheduled_end'],
    ],
    isFinal,
    planFor: (patch, { record }) => ({
      ...loggedEdit(patch),
      patch: {
        ...patch,
        due_at: orderDueAt({ ...record, ...patch }),
        ...('scheduled_start' in patch &&
          patch.scheduled_start !== record.scheduled_start && { start_missed: false }),
      },
    }),
  }),
);

/** An action for this order and all later ones in its series. It passes over any that has started. */
const onward = (name, action) => ({
  ...action,
  allowed: leadsSeries,
  plan: (change) => {
    const result = change.record.status === 'scheduled' ? action.plan(change) : UNCHANGED;
    return isLoss(result)
      ? { ...result, patch: undefined, writes: [] }
      : { ...result, mustBeActive: change.values.added, onward: name };
  },
});

export const workOrders = {
  owner: 'created_by',
  schema: jobSchema.shape({ ticket_id: field.reference() }),
  initial: (values) => ({
    status: 'scheduled',
    number: null,
    due_at: orderDueAt(values),
    started_at: null,
    completed_at: null,
    start_lat: null,
    start_lng: null,
    visits: [],
    past_assignee_ids: [],
  }),
  readers: [deskStaff, peopleIn('assignee_ids'), personIn('created_by')],
  refersTo: { client_id: 'clients', site_id: 'sites', ticket_id: 'tickets' },
  titleField: 'title',
  entityType: 'work_order',
  isNumbered: true,
  isOpen: (order) => !isFinal(order),
  isFinal,
  keptBy: ({ assignee_ids }) => assignee_ids,
  keptPictures: (order) => (!isFinal(order) && order.ticket?.photos) || [],
  responsibleFor: ({ assignee_ids }) => assignee_ids,
  actions: withVouching({
    move,
    arrive,
    leave,
    acceptVisit,
    correctVisit,
    tick,
    untick,
    locate,
    assign,
    edit,
    editOnward: onward('edit', edit),
    assignOnward: onward('assign', assign),
    cancelOnward: onward('move', {
      ...move,
      schema: move.schema.shape({ status: field.choice(['cancelled']) }),
    }),
  }),
};
