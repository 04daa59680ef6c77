import { kindNameOf } from '#domain/records/paths';
import { changeOperation, updateOperation } from '#sync/outbox/operations';

/** A discarded upload's record is already on the server, where it would wait for ever. */
export const closingOperationsFor = ({ type, path, subject }) => {
  if (type !== 'upload') return [];
  return kindNameOf(path) === 'files'
    ? [changeOperation({ path }, 'delete', {}, { subject })]
    : [updateOperation({ path }, { upload_state: 'failed' }, { subject })];
};
