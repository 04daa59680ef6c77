import { createOperation, subjectOf } from '#sync/outbox/operations';

export const commentOperations = {
  add: ({ user, newId }, job, body) =>
    createOperation(user, `${job.path}/comments/${newId()}`, { body }, { subject: subjectOf(job) }),
};
