import { approvalQueriesFor, visitQueriesFor, workedDaysIn } from '#domain/hours/queries';
import { monthOf } from '#domain/time/periods';
import { concernsOf, everyVisitOf, openConcerns } from '#repositories/hours';
import { START, unchangedOf } from '#sync/reads/changes';
import { A_DAY } from '../samples.js';

const parts = [{ ...monthOf(A_DAY), zone: 'UTC', week_starts_on: 0 }];

export const server = [
  visitQueriesFor(parts),
  visitQueriesFor(parts, 'someone'),
  approvalQueriesFor(parts[0]),
].flatMap(Object.values);

const ofDeskStaff = [
  ...server,
  ...Object.values(unchangedOf(visitQueriesFor(parts), START)),
  workedDaysIn(parts[0]),
  everyVisitOf('someone'),
  openConcerns,
];

export const app = (user) => [
  ...Object.values(visitQueriesFor(parts, user.id)),
  concernsOf(user.id, parts[0]),
  ...(user.role === 'field' ? [] : ofDeskStaff),
];
