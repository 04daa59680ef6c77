import {
  adminLog,
  pendingDeletions,
  personnelList,
  personnelOf,
} from '#repositories/administration';
import { formerStaffPages } from '#repositories/profiles';
import { matching } from '../samples.js';

export const app = (user) => [
  formerStaffPages,
  ...(user.role === 'field' ? [] : [personnelList, ...personnelOf(['p'])]),
  ...(user.role === 'admin' ? [adminLog, pendingDeletions] : []),
];

export const server = [matching('profiles', 'active', 'role')];

export const expiring = { codeRequests: 'expires_at' };
