import { changeOperation, createOperation } from '#sync/outbox/operations';
import { equalTo } from './filters.js';

const path = 'tasks';

export const openTasks = ({ id }) => ({
  path,
  keep: 'openTasks',
  where: equalTo({ owner_id: id, done: false }),
  orderBy: ['due_at', 'asc'],
});

export const doneTasks = ({ id }) => ({
  path,
  where: equalTo({ owner_id: id, done: true }),
  orderBy: ['done_at', 'desc'],
});

export const taskOperations = {
  create: ({ user, newId }, values) => createOperation(user, `${path}/${newId()}`, values),
  edit: (context, task, values) => changeOperation(task, 'edit', values),
  finish: (context, task, done) => changeOperation(task, 'finish', { done }),
  remove: (context, task) => changeOperation(task, 'delete'),
};
