import { stretchesOf, timeIn } from '#domain/hours/stretches';
import { groupBy } from '#domain/shared/values';
import { shiftCalendarDate } from '#domain/time/calendar';
import { DIRECTORY } from '#sync/copy/querySpec';
import { changeOperation, createOperation } from '#sync/outbox/operations';
import { equalTo } from './filters.js';

// Kept, so that a week begins on the right day with no signal too.
export const settingsDirectory = {
  path: 'companySettings',
  keep: DIRECTORY,
  orderBy: ['updated_at', 'asc'],
  seldomChanges: true,
};

export const openConcerns = {
  path: 'concerns',
  where: equalTo({ status: 'open' }),
  orderBy: ['created_at', 'asc'],
};

/** If the workweek has moved since, a concern goes with the week that shares most of its days. */
export const concernsOf = (user_id, { first_day }) => ({
  path: 'concerns',
  where: [
    ...equalTo({ user_id }),
    ['week', '>=', shiftCalendarDate(first_day, -3)],
    ['week', '<=', shiftCalendarDate(first_day, 3)],
  ],
  orderBy: ['week', 'asc'],
});

export const everyVisitOf = (user_id) => ({
  path: 'visits',
  where: equalTo({ user_id }),
  orderBy: ['dated_at', 'asc'],
});

const mainSiteIdOf = (visits) =>
  [...groupBy(visits, ({ site_id }) => site_id)]
    .map(([id, there]) => ({ id, time: timeIn(stretchesOf(there)) }))
    .sort((a, b) => b.time - a.time)
    .find(({ id }) => id)?.id;

export const concernOperations = {
  /** It goes to the supervisor of the building where most of the week's `visits` were spent. */
  raise: ({ user, newId }, values, visits) =>
    createOperation(user, `concerns/${newId()}`, { ...values, site_id: mainSiteIdOf(visits) }),
  answer: (context, concern, values) => changeOperation(concern, 'answer', values),
};
