import { isAdmin, isManager } from '../people/roles.js';
import { isFinal } from './orderStatus.js';

export const isOnCrew = ({ id }, order) => order.assignee_ids.includes(id);
const wasOnCrewAt = (at, person, order) =>
  isOnCrew(person, order) ||
  (order.crew_removals ?? []).some((removal) => removal.user_id === person.id && at < removal.at);

export const wasTakenOff = (userId, order) =>
  order.past_assignee_ids.includes(userId) && !order.assignee_ids.includes(userId);

export const isEditor = (person, order) => isManager(person) || order.created_by === person.id;

export const isWorker = (person, order) => isManager(person) || isOnCrew(person, order);

/** Work done offline still lands after its author was taken off the crew. */
export const isOrWasWorker = (person, order) =>
  isWorker(person, order) || order.past_assignee_ids.includes(person.id);

export const wasWorkerAt = (at, person, order) =>
  isManager(person) || wasOnCrewAt(at, person, order);

/** Whoever starts a job for its crew gets no visit. */
export const startsForOthers = (person, order, at = Infinity) =>
  isManager(person) && order.assignee_ids.length > 0 && !wasOnCrewAt(at, person, order);

export const canWorkOrder = (person, order) => isWorker(person, order) && !isFinal(order);
export const canEditOrder = (person, order) => isEditor(person, order) && !isFinal(order);
export const canCancelOrder = (person, order) => isManager(person) && !isFinal(order);

export const canChangeOnward = (person, order) =>
  isManager(person) && Boolean(order.series_id) && order.status === 'scheduled';

export const canCorrectTimeOf = (person, userId) =>
  isAdmin(person) || (isManager(person) && person.id !== userId);
