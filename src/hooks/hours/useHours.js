import { useEffect, useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { hoursOf, totalOf } from '#domain/hours/hours';
import { partsOf, payrollOf, visitsIn } from '#domain/hours/payroll';
import { approvalQueriesFor, visitQueriesFor } from '#domain/hours/queries';
import { timesheetOf } from '#domain/hours/timesheet';
import { visitsOf } from '#domain/jobs/visitRecords';
import { MINUTE } from '#domain/time/durations';
import { useCompanyZone } from '#hooks/app/useCompany';
import { useAsTimePasses } from '#hooks/app/useNow';
import { useActions } from '#hooks/data/useActions';
import { useChanges } from '#hooks/data/useChanges';
import { useHeldRecords, useLiveList } from '#hooks/data/useList';
import { useIsOnline, useStable } from '#hooks/data/useSources';
import { useWholeRead } from '#hooks/data/useWholeRead';
import { concernOperations, concernsOf, openConcerns } from '#repositories/hours';
import { newestOf } from './readHours.js';

const orderBy = ['updated_at', 'asc'];
const HELD_ORDERS = { path: 'workOrders', orderBy };
// A record that the server has yet to make is at version 0.
const UNSENT_VISITS = { path: 'visits', where: [['updated_at', '==', 0]], orderBy };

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

/** What `approvalQueriesFor` finds, read again whenever a difference is noted or carried. */
const useApprovals = (period) => {
  const approvals = useWholeRead(period && approvalQueriesFor(period));
  const newest = useChanges('carryovers', approvals.cursor).records?.[0]?.updated_at;
  const [readAgain, isOnline] = [useLatestCallback(approvals.retry), useIsOnline()];
  useEffect(() => void (newest && isOnline && readAgain()), [newest, isOnline, readAgain]);
  return approvals;
};

/**
 * Everyone's hours in a period, with the state of their reading. The visits are read once, and
 * after that only their changes. `shown` lets an export do the same.
 */
export const usePayroll = ({ period, isKnown }) => {
  const zone = useCompanyZone();
  const now = useAsTimePasses((time) => time - (time % MINUTE));
  const approvals = useApprovals(isKnown ? period : null);
  const found = approvals.records;
  const queries = found && visitQueriesFor(partsOf(period, found, zone));
  const { records, cursor, ...reading } = useWholeRead(queries, { hearsChanges: true });
  const changes = useChanges('visits', cursor);
  const news = changes.records;
  const [unsent, orders] = [useHeldRecords(UNSENT_VISITS), useHeldRecords(HELD_ORDERS)];

  const payroll = useMemo(() => {
    if (!found || !news) return null;
    const visits = withOrders([...Object.values(records).flat(), ...news, ...unsent], orders);
    return payrollOf(period, { ...found, visits }, { zone, now });
  }, [found, records, news, unsent, orders, period, zone, now]);

  return {
    payroll,
    reading: [approvals, changes].find(({ error }) => error) ?? reading,
    refresh: approvals.retry,
    shown: { queries, records, changes: changes.spec },
  };
};

/** One person's workweek, which with no signal is as much of it as the phone holds. */
export const useWeekOf = (userId, week, week_starts_on) => {
  const zone = useCompanyZone();
  const part = useStable({ ...week, zone, week_starts_on });
  const queries = visitQueriesFor([part], userId);
  const [dated, earlier] = [useLiveList(queries.dated), useLiveList(queries.earlier)];
  const orders = useHeldRecords(HELD_ORDERS);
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
