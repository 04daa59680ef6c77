import { kindOf } from '../records/registry.js';
import { unique, without } from '../shared/values.js';

export const responsibleFor = (record) =>
  record ? kindOf(record.path).responsibleFor(record) : [];

export const followersOf = (record) => unique([record.created_by, ...responsibleFor(record)]);

export const assignmentNews = (event, to, extras) => ({ type: 'assignment', event, to, ...extras });

export const newlyAssigned = (before, after) =>
  assignmentNews('assigned', without(responsibleFor(after), responsibleFor(before)));

export const takenOff = (before, after) =>
  assignmentNews('removed', without(responsibleFor(before), responsibleFor(after)), {
    isPersonal: true,
    asKnown: before,
  });

export const dueDateMoved = (before, after) =>
  before.due_at !== after.due_at &&
  kindOf(after.path).isOpen(after) &&
  assignmentNews(after.due_at === null ? 'undated' : 'newDueDate', responsibleFor(after));
