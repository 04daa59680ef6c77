import { useRoute } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { EVERYWHERE, areasOf, siteIdsIn } from '#domain/board/areas';
import { boardOf, troubledDaysOf } from '#domain/board/board';
import { asJobs, jobsIn } from '#domain/schedule/jobs';
import { withScheduleFields } from '#domain/schedule/ownChanges';
import { spanFrom } from '#domain/schedule/spans';
import { isCalendarDate } from '#domain/time/calendar';
import { useUser } from '#hooks/account/useAccount';
import { useMinute } from '#hooks/app/useNow';
import { useHeldRecords, useLiveLists } from '#hooks/data/useList';
import { useSteadyRows } from '#hooks/data/useSources';
import { stateOfAll, useSchedule } from '#hooks/schedule/useSchedule';
import { boardLists, daysAheadOf, irregularAhead, leftFromYesterday } from '#repositories/board';
import { irregularOrders, ordersIn } from '#repositories/schedule';

const among = (siteIds) => {
  const ids = new Set(siteIds);
  return ({ site_id }) => !siteIds || ids.has(site_id);
};

const jobsOn = (day, orders, { schedule, isKnown }) => {
  const span = spanFrom(day, 1);
  if (!isKnown) return asJobs(orders.map(withScheduleFields), span, schedule);
  // Today is read whole, so an order that was made for it and is not there has been moved.
  const read = new Set(orders.map(({ id }) => id));
  const stands = ({ id, isMade }) => day > schedule.today || !isMade || read.has(id);
  return jobsIn(span, orders, schedule).filter(stands);
};

const useJobsOn = (day, siteIds, { schedule, isKnown, ...directories }) => {
  const { zone, today } = schedule;
  // Until the sites are known, it would be the whole company that was read.
  const lists = directories.isLoading ? [] : boardLists({ day, today, zone, siteIds });
  const state = stateOfAll([directories, useLiveLists(lists)]);
  const orders = useSteadyRows(
    useHeldRecords(day > today ? irregularOrders(today, zone) : ordersIn(spanFrom(day, 1), zone)),
  );
  const { isLoading } = state;
  const jobs = useMemo(
    () => (isLoading ? [] : jobsOn(day, orders, { schedule, isKnown }).filter(among(siteIds))),
    [day, orders, schedule, isKnown, isLoading, siteIds],
  );
  return { ...state, jobs };
};

const useArea = (chosen, user, schedule) => {
  const areas = areasOf(schedule);
  const offered = [EVERYWHERE, ...areas];
  return { areas, area: [chosen, user.id, EVERYWHERE].find((each) => offered.includes(each)) };
};

/**
 * One working day of one area. Its `view` is `{ day, area, state }`, of which `choose(part)` sets
 * some. `chosen` is as much of it as the user has set: the rest follows the clock and the sites.
 */
export const useBoard = () => {
  const [user, known, now] = [useUser(), useSchedule(), useMinute()];
  const [chosen, setChosen] = useState(useRoute().params ?? {});
  const { schedule, isKnown } = known;
  const { area, areas } = useArea(chosen.area, user, schedule);
  const day = chosen.day && isCalendarDate(chosen.day) ? chosen.day : schedule.today;

  const siteIds = useMemo(() => siteIdsIn(area, user, schedule), [area, user, schedule]);
  const { jobs, ...reading } = useJobsOn(day, siteIds, known);
  const { entries, ...figures } = useMemo(
    () => boardOf(jobs, schedule, now),
    [jobs, schedule, now],
  );
  // Once the last job of a state has been dealt with, the others come back.
  const state = figures.counts[chosen.state] > 0 ? chosen.state : undefined;
  if (chosen.state && !state && !reading.isLoading) setChosen({ ...chosen, state });

  return {
    ...{ schedule, isKnown, areas, siteIds, figures, chosen },
    view: { day, area, state },
    choose: (part) => setChosen({ ...chosen, ...part }),
    list: { ...reading, records: entries.filter((entry) => !state || entry.state === state) },
  };
};

export const useLeftOverCount = ({ schedule, siteIds }) =>
  useHeldRecords(leftFromYesterday(schedule)).filter(among(siteIds)).length;

/** The coming week's days with gaps or clashes. Tonight's changes do not work them out again. */
export const useTroubledDays = ({ schedule, siteIds }) => {
  const orders = useSteadyRows(useHeldRecords(irregularAhead(schedule)));
  const sources = useMemo(() => ({ orders, schedule, siteIds }), [orders, schedule, siteIds]);
  const drawn = useDeferredValue(sources, null);
  return useMemo(() => {
    if (!drawn) return null;
    const jobs = jobsIn(daysAheadOf(drawn.schedule.today), drawn.orders, drawn.schedule);
    return troubledDaysOf(jobs.filter(among(drawn.siteIds)));
  }, [drawn]);
};
