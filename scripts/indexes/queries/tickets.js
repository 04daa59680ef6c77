import { activityOn } from '#repositories/activity';
import { ticketList } from '#repositories/tickets';
import { combinations } from '../samples.js';

export const app = (user) => [
  ...combinations({
    status: ['unfinished', 'open'],
    assignee: [user.id, 'other', 'nobody'],
    client: ['c'],
    search: ['tap'],
  }).map((filters) => ticketList(user, filters)),
  activityOn('tickets/own'),
];
