import { matching } from '../samples.js';

export const server = [
  matching('visits', 'user_id', 'is_open'),
  {
    path: 'visits',
    where: [
      ['user_id', '==', ''],
      ['dated_at', '>=', 0],
    ],
    orderBy: ['dated_at', 'asc'],
  },
];
