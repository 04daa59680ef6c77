import { matching } from '../samples.js';

export const server = [matching('sites', 'client_id', 'name', 'address')];
