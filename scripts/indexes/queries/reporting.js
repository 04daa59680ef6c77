import { isDeskStaff } from '#domain/people/roles';
import { openSupplyRequests } from '#repositories/supplies';
import { ticketsAbout } from '#repositories/tickets';

export const app = (user) =>
  isDeskStaff(user) ? [openSupplyRequests, ticketsAbout(user, { id: 'o' })] : [];
