import { adminLog, pendingDeletions, personnelList } from '#repositories/administration';
import { formerStaffPages } from '#repositories/profiles';
import { matching } from '../samples.js';

export const app = (user) => [
  formerStaffPages,
  ...(user.role === 'field' ? [] : [personnelList]),
  ...(user.role === 'admin' ? [adminLog, pendingDeletions] : []),
];

export const server = [matching('profiles', 'active', 'role')];

export const expiring = { codeRequests: 'expires_at' };
