import { useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { EVERYWHERE, areasOf, isAmong, siteIdsIn } from '#domain/board/areas';
import { boardOf, troubleAmong } from '#domain/board/board';
import { jobsOfAreaOn } from '#domain/board/days';
import { asJobs } from '#domain/schedule/jobs';
import { withScheduleFields } from '#domain/schedule/ownChanges';
import { daysOf, spanFrom } from '#domain/schedule/spans';
import { isCalendarDate } from '#domain/time/calendar';
import { useUser } from '#hooks/account/useAccount';
import { useMinute } from '#hooks/app/useNow';
import { stateOfAll } from '#hooks/data/listState';
import { useHeldRecords, useLiveLists } from '#hooks/data/useList';
import { useSteadyRows } from '#hooks/data/useSources';
import { useSchedule } from '#hooks/schedule/useSchedule';
import { boardLists, daysAheadOf, irregularAhead, leftFromYesterday } from '#repositories/board';
import { irregularOrders, ordersIn } from '#repositories/schedule';

const BREATH = 30;

const useJobsOn = (day, siteIds, { schedule, isKnown, ...directories }) => {
  const { zone, today } = schedule;
  // Until the sites are known, it would be the whole company that was read.
  const lists = directories.isLoading ? [] : boardLists({ day, today, zone, siteIds });
  const state = stateOfAll([directories, useLiveLists(lists)]);
  const orders = useSteadyRows(
    useHeldRecords(day > today ? irregularOrders(today, zone) : ordersIn(spanFrom(day, 1), zone)),
  );
  const { isLoading } = state;
  const jobs = useMemo(() => {
    if (isLoading) return [];
    return isKnown
      ? jobsOfAreaOn(day, { orders, siteIds, schedule })
      : asJobs(orders.map(withScheduleFields), spanFrom(day, 1), schedule).filter(isAmong(siteIds));
  }, [day, orders, schedule, isKnown, isLoading, siteIds]);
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
  useHeldRecords(leftFromYesterday(schedule)).filter(isAmong(siteIds)).length;

/**
 * The coming week's days with gaps or clashes, or null until they are known. They are worked out a
 * day at a time, so that taps get in between, and not again for tonight's changes.
 */
export const useTroubledDays = ({ schedule, siteIds }) => {
  const orders = useSteadyRows(useHeldRecords(irregularAhead(schedule)));
  const [troubled, setTroubled] = useState(null);
  useEffect(() => {
    const found = [];
    const lookAt = ([day, ...later]) => {
      found.push({ day, ...troubleAmong(jobsOfAreaOn(day, { orders, siteIds, schedule })) });
      if (later.length > 0) timer = setTimeout(() => lookAt(later), BREATH);
      else setTroubled(found.filter(({ gaps, clashes }) => gaps + clashes > 0));
    };
    let timer = setTimeout(() => lookAt([...daysOf(daysAheadOf(schedule.today))]), BREATH);
    return () => clearTimeout(timer);
  }, [orders, schedule, siteIds]);
  return troubled;
};
