import { localMidnightOf, shiftCalendarDate } from '#domain/time/calendar';
import { clientKeyOf } from '#domain/imports/clients/keys';
import { OPEN_RFP_STAGES } from '#domain/kinds/rfps';
import { shortHash } from '#domain/shared/shortHash';
import { changeOperation, createOperation } from '#sync/outbox/operations';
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

export const rfpOperations = {
  create: ({ user, newId }, values) => createOperation(user, `${path}/${newId()}`, values),
  edit,
  remove: (context, rfp) => changeOperation(rfp, 'delete'),
  linkClient: (context, rfp, { id }) => edit(context, rfp, { client_id: id, prospect_name: null }),

  /** Every phone gives a prospect the same id, unless one of `clients` has it and was renamed since. */
  makeClient: ({ newId }, rfp, clients) => {
    const usual = `prospect-${shortHash(clientKeyOf({ name: rfp.prospect_name }))}`;
    const client_id = clients.some(({ id }) => id === usual) ? newId() : usual;
    return changeOperation(rfp, 'makeClient', { client_id });
  },
};
