import { kindNameOf } from '#domain/records/paths';
import { changeOperation } from '#sync/outbox/operations';

/**
 * The record of a discarded upload is on the server, where it would wait for ever. So may a discarded
 * photo's be, if only the reply was lost.
 */
export const closingOperationsFor = ({ type, path, subject, order }) =>
  type === 'upload' || (type === 'create' && kindNameOf(path) === 'photos')
    ? [changeOperation({ path }, 'delete', {}, { subject, order, withdraws: true })]
    : [];
