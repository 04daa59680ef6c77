import { changeOperation } from '#sync/outbox/operations';

export const signatureOperations = {
  sign: (context, order, signature) => changeOperation(order, 'sign', signature),
};
