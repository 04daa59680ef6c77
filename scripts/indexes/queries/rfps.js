import { isField } from '#domain/people/roles';
import { bidsOn } from '#repositories/bids';
import { rfpList, stageTotals } from '#repositories/rfps';
import { A_DAY, combinations } from '../samples.js';

const DESK_QUERIES = [
  bidsOn('rfps/r'),
  stageTotals('won'),
  rfpList({ client: 'c' }),
  ...combinations({ stage: ['open', 'won'], owner: ['o'], dueSoonAt: [A_DAY] }).map(rfpList),
];

export const app = (user) => (isField(user) ? [] : DESK_QUERIES);
