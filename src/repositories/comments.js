import { createOperation, subjectOf } from '#sync/outbox/operations';

export const commentsOn = (path) => ({
  path: `${path}/comments`,
  orderBy: ['created_at', 'asc'],
  whole: true,
});

export const commentOperations = {
  add: ({ user, newId }, job, body) =>
    createOperation(user, `${job.path}/comments/${newId()}`, { body }, { subject: subjectOf(job) }),
};
