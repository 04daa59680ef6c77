import { isField } from '#domain/people/roles';
import { bidsOn } from '#repositories/bids';
import { rfpFeed, rfpList, stageTotals } from '#repositories/rfps';
import { A_DAY, combinations, latestChangesOf } from '../samples.js';

const DESK_QUERIES = [
  latestChangesOf(rfpFeed),
  bidsOn('rfps/r'),
  stageTotals('won'),
  ...combinations({ stage: ['open', 'won'], owner: ['o'], dueSoonAt: [A_DAY] }).map(rfpList),
];

export const app = (user) => (isField(user) ? [] : DESK_QUERIES);
