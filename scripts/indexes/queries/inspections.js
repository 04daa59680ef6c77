import { isDeskStaff } from '#domain/people/roles';
import { monthOf } from '#domain/time/periods';
import { inspectionsAt, reviewSources, scorecardsAt } from '#repositories/inspections';
import { A_DAY } from '../samples.js';

export const app = (user) =>
  isDeskStaff(user)
    ? [
        inspectionsAt({ site_id: 's' }),
        ...[{}, { site_id: 's' }, { client_id: 'c' }].map(scorecardsAt),
        ...Object.values(reviewSources('UTC', monthOf(A_DAY), 'c')),
      ]
    : [];
