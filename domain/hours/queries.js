import { shiftCalendarDate } from '../time/calendar.js';
import { boundsOf, midnightIn, weekOf } from '../time/periods.js';
import { LONGEST_TRAVEL } from './stretches.js';

// What hours are worked out from, as query specs, so that a phone and the server read the same.

export const LONGEST_APPROVAL = 31;

const within = (field, first, last) => ({
  where: [
    [field, '>=', first],
    [field, '<=', last],
  ],
  orderBy: [field, 'asc'],
});

/**
 * The visits that decide the hours of some parts of a period: those `dated` in them, and the
 * `earlier` ones that ran into them. No visit is in both. `userId` narrows them to one person's.
 */
export const visitQueriesFor = (parts, userId) => {
  const starts = parts.map(({ zone, first_day, week_starts_on }) =>
    midnightIn(zone, weekOf(first_day, week_starts_on).first_day),
  );
  const from = Math.min(...starts) - LONGEST_TRAVEL;
  const to = boundsOf(parts.at(-1).zone, parts.at(-1)).to + LONGEST_TRAVEL;
  const visits = ({ where, orderBy }) => ({
    path: 'visits',
    where: userId ? [['user_id', '==', userId], ...where] : where,
    orderBy,
  });
  return {
    dated: visits(within('dated_at', from, to)),
    earlier: visits({
      where: [
        ['left_at', '>=', from],
        ['dated_at', '<', from],
      ],
      orderBy: ['left_at', 'asc'],
    }),
  };
};

/** The settings, the approvals that may touch a period, and the carryovers from them or still open. */
export const approvalQueriesFor = ({ first_day, last_day }) => ({
  settings: { path: 'companySettings', orderBy: ['updated_at', 'asc'] },
  approvals: {
    path: 'approvals',
    ...within('last_day', first_day, shiftCalendarDate(last_day, LONGEST_APPROVAL - 1)),
  },
  ownCarryovers: { path: 'carryovers', ...within('first_day', first_day, last_day) },
  openCarryovers: {
    path: 'carryovers',
    where: [
      ['is_open', '==', true],
      ['first_day', '<', first_day],
    ],
    orderBy: ['first_day', 'asc'],
  },
});

export const workedDaysIn = ({ first_day, last_day }) => ({
  path: 'workedDays',
  ...within('day', first_day, last_day),
});
