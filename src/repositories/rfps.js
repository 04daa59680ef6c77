import { localMidnightOf, shiftCalendarDate } from '#domain/time/calendar';
import { mainContactFields } from '#domain/directory/contacts';
import { OPEN_RFP_STAGES } from '#domain/kinds/rfps';
import { idOf } from '#domain/records/paths';
import { pick } from '#domain/shared/values';
import { changeOperation, createOperation } from '#sync/outbox/operations';
import { clientOperations } from './clients.js';
import { equalTo } from './filters.js';

const path = 'rfps';
const SOON_DAYS = 7;
const AWAITED = ['open', ...OPEN_RFP_STAGES];

/** `stage` may be "open". Deadlines still to be met come first; others run from the latest. */
export const rfpList = ({ stage, owner, client, dueSoonAt }) => ({
  path,
  where: [
    ...equalTo({
      stage: stage === 'open' ? OPEN_RFP_STAGES : stage,
      owner_id: owner,
      client_id: client,
    }),
    ...(dueSoonAt
      ? [['due_at', '<', localMidnightOf(shiftCalendarDate(dueSoonAt, SOON_DAYS + 1)).getTime()]]
      : []),
  ],
  orderBy: ['due_at', AWAITED.includes(stage) ? 'asc' : 'desc'],
});

export const stageTotals = (stage) => ({ ...rfpList({ stage }), sum: 'pipeline_value' });

const edit = (context, rfp, values) => changeOperation(rfp, 'edit', values);

const linkClient = (context, rfp, { path: clientPath }) =>
  edit(context, rfp, { client_id: idOf(clientPath), prospect_name: null });

export const rfpOperations = {
  create: ({ user, newId }, values) => createOperation(user, `${path}/${newId()}`, values),
  edit,
  remove: (context, rfp) => changeOperation(rfp, 'delete'),
  linkClient,
  makeClient: (context, rfp) => {
    const contact = pick(rfp, Object.keys(mainContactFields));
    const client = clientOperations.create(context, { name: rfp.prospect_name, ...contact });
    return [client, linkClient(context, rfp, client)];
  },
};
