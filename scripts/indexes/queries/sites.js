import { grantingWorkAt } from '#domain/guides/grants';
import { isDeskStaff } from '#domain/people/roles';
import { lastOrdersAt, nextOrdersAt, openTicketsAt } from '#repositories/places';

const [site, client] = [{ site_id: 's' }, { client_id: 'c' }];

export const app = (user) => [
  ...[site, client].map((place) => lastOrdersAt(user, place)),
  ...(isDeskStaff(user)
    ? [
        ...[site, client].map((place) => nextOrdersAt(user, place, Date.now())),
        openTicketsAt(user, site),
      ]
    : []),
];

export const server = [
  ...grantingWorkAt('s', Date.now()),
  { path: 'guides', group: true, where: [['next_at', '<=', 0]] },
];
