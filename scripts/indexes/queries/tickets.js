import { activityOn } from '#repositories/activity';
import { ticketFeed, ticketList } from '#repositories/tickets';
import { combinations, latestChangesOf } from '../samples.js';

export const app = (user) => [
  latestChangesOf(ticketFeed(user)),
  ...combinations({
    status: ['unfinished', 'open'],
    assignee: [user.id, 'other', 'nobody'],
    client: ['c'],
    search: ['tap'],
  }).map((filters) => ticketList(user, filters)),
  activityOn('tickets/own'),
];
