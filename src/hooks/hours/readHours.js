import { partsOf } from '#domain/hours/payroll';
import { approvalQueriesFor, visitQueriesFor } from '#domain/hours/queries';
import { same } from '#domain/shared/values';
import { calendarDateIn } from '#domain/time/zones';
import { everyVisitOf } from '#repositories/hours';

/** The newest version of each record. Of two that are as new, the later one stands. */
export const newestOf = (records) => {
  const newest = new Map();
  for (const record of records) {
    if (!(newest.get(record.id)?.updated_at > record.updated_at)) newest.set(record.id, record);
  }
  return [...newest.values()];
};

/**
 * All that `payrollOf` needs, as the server has it now. If a screen has `shown` the same visits,
 * only their changes are read.
 */
export const readHours = async (read, zone, period, shown) => {
  const found = await read(approvalQueriesFor(period));
  const queries = visitQueriesFor(partsOf(period, found, zone));
  const lists = same(queries, shown?.queries)
    ? { ...shown.records, ...(await read({ changes: shown.changes })) }
    : await read(queries);
  return { ...found, period, visits: newestOf(Object.values(lists).flat()) };
};

/** The same for all the time that one person has ever worked. */
export const readHoursOf = async (read, zone, userId) => {
  const { visits } = await read({ visits: everyVisitOf(userId) });
  const [began, last_day] = [visits[0]?.dated_at ?? Date.now(), Date.now()].map((time) =>
    calendarDateIn(zone, time),
  );
  const { approvals } = await read({
    approvals: approvalQueriesFor({ first_day: began, last_day: began }).approvals,
  });
  const [first_day] = [began, approvals[0]?.first_day ?? began].sort();
  const found = await read(approvalQueriesFor({ first_day, last_day }));
  const theirs = (records) => records.filter(({ user_id }) => user_id === userId);
  return {
    period: { first_day, last_day },
    visits,
    settings: found.settings,
    approvals: found.approvals.map((each) => ({
      ...each,
      lines: theirs(each.lines),
      carried: theirs(each.carried),
    })),
    ownCarryovers: theirs(found.ownCarryovers),
    openCarryovers: theirs(found.openCarryovers),
  };
};
