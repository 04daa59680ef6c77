import { adminLog, pendingDeletions } from '#repositories/administration';
import { matching } from '../samples.js';

export const app = (user) => (user.role === 'admin' ? [adminLog, pendingDeletions] : []);

export const server = [matching('profiles', 'active', 'role')];
