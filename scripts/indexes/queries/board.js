import { isManager } from '#domain/people/roles';
import { absencesOf, boardLists } from '#repositories/board';
import { A_DAY } from '../samples.js';

const tonight = (siteIds) => boardLists({ day: A_DAY, today: A_DAY, zone: 'UTC', siteIds });

export const app = (user) => [
  absencesOf(user.id, { first_day: A_DAY }),
  ...(isManager(user) ? [null, ['s', null]].flatMap(tonight) : []),
];
