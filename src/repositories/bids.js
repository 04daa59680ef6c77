import { idOf } from '#domain/records/paths';
import { changeOperation, createOperation, subjectOf } from '#sync/outbox/operations';
import { fileOperations } from './files.js';

export const bidsOn = (path) => ({
  path: `${path}/bids`,
  orderBy: ['created_at', 'desc'],
});

export const bidOperations = {
  /** Adds a bid, or edits `bid` if one is given, with the files to attach. */
  save: (context, rfp, bid, { attachments, ...values }) => {
    const path = bid?.path ?? `${rfp.path}/bids/${context.newId()}`;
    const extras = { subject: subjectOf(rfp) };
    return [
      bid
        ? changeOperation(bid, 'edit', values, extras)
        : createOperation(context.user, path, values, extras),
      ...attachments.map((file) =>
        fileOperations.create(context, file, {
          rfp_id: rfp.id,
          bid_id: idOf(path),
          client_id: rfp.client_id,
        }),
      ),
    ];
  },
  remove: (context, rfp, bid) => changeOperation(bid, 'delete', {}, { subject: subjectOf(rfp) }),
};
