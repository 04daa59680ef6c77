import { localMidnightOf, shiftCalendarDate } from '#domain/time/calendar';
import { OPEN_RFP_STAGES } from '#domain/kinds/rfps';
import { idOf } from '#domain/records/paths';
import { changeOperation, createOperation } from '#sync/outbox/operations';
import { clientOperations } from './clients.js';
import { equalTo } from './filters.js';

const path = 'rfps';
const SOON_DAYS = 7;
const AWAITED = ['open', ...OPEN_RFP_STAGES];

/** `stage` may be "open". Deadlines still to be met come first; others run from the latest. */
export const rfpList = ({ stage, owner, dueSoonAt }) => ({
  path,
  where: [
    ...equalTo({ stage: stage === 'open' ? OPEN_RFP_STAGES : stage, owner_id: owner }),
    ...(dueSoonAt
      ? [['due_at', '<', localMidnightOf(shiftCalendarDate(dueSoonAt, SOON_DAYS + 1)).getTime()]]
      : []),
  ],
  orderBy: ['due_at', AWAITED.includes(stage) ? 'asc' : 'desc'],
});

export const stageTotals = (stage) => ({ ...rfpList({ stage }), sum: 'est_value' });

const edit = (context, rfp, values) => changeOperation(rfp, 'edit', values);

export const rfpOperations = {
  create: ({ user, newId }, values) => createOperation(user, `${path}/${newId()}`, values),
  edit,
  makeClient: (context, rfp) => {
    const client = clientOperations.create(context, { name: rfp.prospect_name });
    return [client, edit(context, rfp, { client_id: idOf(client.path), prospect_name: null })];
  },
};
