import { useEffect, useMemo } from 'react';
import { useWorkspace } from '#context/WorkspaceContext';
import { hoursOf, totalOf } from '#domain/hours/hours';
import { partsOf, payrollOf, visitsIn } from '#domain/hours/payroll';
import { approvalQueriesFor, visitQueriesFor } from '#domain/hours/queries';
import { timesheetOf } from '#domain/hours/timesheet';
import { visitsOf } from '#domain/jobs/visitRecords';
import { MINUTE } from '#domain/time/durations';
import { useCompanyZone } from '#hooks/app/useCompany';
import { useAsTimePasses } from '#hooks/app/useNow';
import { useActions } from '#hooks/data/useActions';
import { useHeldRecords, useLiveList } from '#hooks/data/useList';
import { useInUse, useIsOnline, useStable } from '#hooks/data/useSources';
import { useWholeRead } from '#hooks/data/useWholeRead';
import { concernOperations, concernsOf, openConcerns } from '#repositories/hours';
import { LONGEST_COMMIT, changesOf } from '#sync/reads/changes';
import { newestOf } from './readHours.js';

const everyHeld = (path) => ({ path, orderBy: ['updated_at', 'asc'] });

/**
 * Some visits as the orders on this phone have them, unsent taps and corrections included. Where
 * the visits are `partial`, those orders add any that are missing.
 */
const withOrders = (visits, orders, { isPartial = false } = {}) => {
  const ids = new Set(visits.map(({ id }) => id));
  const inOrders = orders.flatMap((order) =>
    visitsOf(order).map((visit) => ({ ...visit, updated_at: order.updated_at })),
  );
  return newestOf([...visits, ...inOrders.filter(({ id }) => isPartial || ids.has(id))]);
};

/**
 * Everyone's hours in a period, with the state of their reading. The visits are read once, and
 * after that only their changes. `shown` lets an export do the same.
 */
export const usePayroll = ({ period, isKnown }) => {
  const { reads, user } = useWorkspace();
  const zone = useCompanyZone();
  const now = useAsTimePasses((time) => time - (time % MINUTE));
  const approvals = useWholeRead(isKnown ? approvalQueriesFor(period) : null);
  const found = approvals.records;
  const queries = found && visitQueriesFor(partsOf(period, found, zone));
  const { records, begunAfter, ...reading } = useWholeRead(queries);

  const upTo = begunAfter - LONGEST_COMMIT;
  const changes = useStable(records && changesOf(user, 'visits', { upTo }));
  useInUse(changes);
  useEffect(() => (changes ? reads.watch(changes) : undefined), [reads, changes]);
  const held = useHeldRecords(everyHeld('visits'));
  const orders = useHeldRecords(everyHeld('workOrders'));

  const payroll = useMemo(() => {
    if (!found || !records) return null;
    // One that is still unsent is at version 0.
    const news = held.filter(({ updated_at }) => updated_at > upTo || updated_at === 0);
    const visits = withOrders([...Object.values(records).flat(), ...news], orders);
    return payrollOf(period, { ...found, visits }, { zone, now });
  }, [found, records, held, orders, upTo, period, zone, now]);

  return {
    payroll,
    reading: found ? reading : approvals,
    refresh: approvals.retry,
    shown: { queries, records, changes },
  };
};

/** One person's workweek, which with no signal is as much of it as the phone holds. */
export const useWeekOf = (userId, week, week_starts_on) => {
  const zone = useCompanyZone();
  const part = useStable({ ...week, zone, week_starts_on });
  const queries = visitQueriesFor([part], userId);
  const [dated, earlier] = [useLiveList(queries.dated), useLiveList(queries.earlier)];
  const orders = useHeldRecords(everyHeld('workOrders'));
  const isPartial = !useIsOnline();

  const sheet = useMemo(() => {
    const visits = withOrders([...dated.records, ...earlier.records], orders, { isPartial }).filter(
      ({ user_id }) => user_id === userId,
    );
    const [days, inWeek] = [hoursOf(visits, part), visitsIn(part, zone, visits)];
    return {
      ...timesheetOf({ period: part, zone, days, visits: inWeek }),
      visits: inWeek,
      total: totalOf(days),
    };
  }, [dated.records, earlier.records, orders, isPartial, userId, part, zone]);

  return {
    ...sheet,
    isPartial,
    isLoading: dated.isLoading || earlier.isLoading,
    hasFailed: dated.hasFailed || earlier.hasFailed,
    refresh: dated.refresh ?? earlier.refresh,
  };
};

export const useOpenConcerns = () => useLiveList(openConcerns).records;
export const useConcernsOf = (userId, week) => useLiveList(concernsOf(userId, week)).records;
export const useConcernActions = () => useActions(concernOperations);
