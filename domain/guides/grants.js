import { UNFINISHED_ORDER_STATUSES } from '../jobs/orderStatus.js';
import { UNFINISHED_TICKET_STATUSES } from '../kinds/tickets.js';
import { kindNameOf } from '../records/paths.js';
import { kindOf } from '../records/registry.js';
import { unique } from '../shared/values.js';
import { DAY } from '../time/durations.js';
import { vouchedOn } from './vouching.js';

/**
 * A person's right to read a site's guide.
 * @typedef {object} Grant
 * @property {string} user_id
 * @property {?number} ends_at Null for a ticket's, which ends only with the ticket.
 */

const PAST_DUE = DAY;

export const unfinishedTicketsAt = (siteId) => ({
  path: 'tickets',
  where: [
    ['site_id', '==', siteId],
    ['status', 'in', UNFINISHED_TICKET_STATUSES],
  ],
  orderBy: ['created_at', 'desc'],
});

/** The queries for all the work that may give a site's guide to someone. */
export const grantingWorkAt = (siteId, now) => [
  {
    path: 'workOrders',
    where: [
      ['site_id', '==', siteId],
      ['status', 'in', UNFINISHED_ORDER_STATUSES],
      ['due_at', '>', now - PAST_DUE],
    ],
    orderBy: ['due_at', 'asc'],
  },
  unfinishedTicketsAt(siteId),
];

/** The grants to a site's guide that some tickets and orders give. */
export const grantsFrom = (jobs, siteId) =>
  jobs
    .filter((job) => job?.site_id === siteId && kindOf(job.path).isOpen(job))
    .flatMap((job) => {
      const ends_at = kindNameOf(job.path) === 'tickets' ? null : job.due_at + PAST_DUE;
      return vouchedOn(job).map((user_id) => ({ user_id, ends_at }));
    });

/** When the last of a person's grants ends: 0 if they have none, and Infinity for a ticket's. */
export const endOfGrants = (grants, userId) =>
  grants
    .filter(({ user_id }) => user_id === userId)
    .reduce((latest, { ends_at }) => Math.max(latest, ends_at ?? Infinity), 0);

const unlessEndless = (time) => (time === Infinity ? null : time);

/** A guide's `grants`, `reader_ids` and `next_at`, from all the work at its site. */
export const accessFrom = (jobs, siteId, now) => {
  const given = grantsFrom(jobs, siteId);
  const endOf = (id) => endOfGrants(given, id);
  const reader_ids = unique(given.map(({ user_id }) => user_id))
    .filter((id) => endOf(id) > now)
    .sort();
  return {
    reader_ids,
    grants: reader_ids.map((user_id) => ({ user_id, ends_at: unlessEndless(endOf(user_id)) })),
    next_at: unlessEndless(Math.min(...reader_ids.map(endOf))),
  };
};

/**
 * Whether a job that gave the grants `was`, and now gives `is`, may change who reads a guide. For a
 * regular crew it does not: neither tonight's order nor a newly made one is what their grant rests on.
 */
export const mayChangeReaders = ({ grants }, { was, is }, now) =>
  [...was, ...is].some(({ user_id }) => {
    const [granted, before, after] = [grants, was, is].map((each) => endOfGrants(each, user_id));
    return granted === 0 ? after > now : before >= granted && after < granted;
  });
