import { markChecked, unmarkChecked } from '../board/checking.js';
import { editAction, loggedEdit } from '../changes/actions.js';
import { borrowedPhotosOf } from '../files/borrowedPhotos.js';
import { withVouching } from '../guides/vouching.js';
import * as field from '../input/fields.js';
import { acceptVisit, correctVisit } from '../jobs/corrections.js';
import { assign } from '../jobs/crew.js';
import { detailsSchema, jobSchema } from '../jobs/jobSchema.js';
import { locate, move } from '../jobs/moves.js';
import { isFinal } from '../jobs/orderStatus.js';
import { orderDueAt } from '../jobs/orderTimes.js';
import { isEditor } from '../jobs/permissions.js';
import { tick, untick } from '../jobs/ticking.js';
import { arrive, leave } from '../jobs/visiting.js';
import { keepingVisits } from '../jobs/visitRecords.js';
import { deskStaff, peopleIn, personIn } from '../records/readers.js';
import { decline } from '../schedule/declining.js';
import { notingOwnChanges } from '../schedule/ownChanges.js';
import { sign } from '../signatures/orders.js';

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
    // Whether it is just as its series wants it, so that it can be foreseen without being read.
    is_routine: false,
  }),
  readers: [deskStaff, peopleIn('assignee_ids'), personIn('created_by')],
  refersTo: { client_id: 'clients', site_id: 'sites', ticket_id: 'tickets' },
  titleField: 'title',
  entityType: 'work_order',
  isNumbered: true,
  isOpen: (order) => !isFinal(order),
  isFinal,
  keptBy: ({ assignee_ids }) => assignee_ids,
  keptPictures: (order) => (isFinal(order) ? [] : borrowedPhotosOf(order)),
  responsibleFor: ({ assignee_ids }) => assignee_ids,
  actions: withVouching({
    move: notingOwnChanges(move, ({ status }) => status === 'cancelled'),
    arrive,
    leave,
    acceptVisit,
    correctVisit,
    tick,
    untick,
    locate,
    sign,
    assign: notingOwnChanges(assign),
    edit: notingOwnChanges(edit),
    decline,
    markChecked,
    unmarkChecked,
  }),
};
