export const LAST_DAY = 45;
export const SITES = ['tower', 'annex'];
export const POOLS = {
  leads: ['lead-1', 'lead-2', 'lead-3'],
  mates: ['mate'],
  standIns: ['stand-in-1', 'stand-in-2'],
  extras: ['extra-1', 'extra-2'],
};

/**
 * The schedule as a wall chart, with a cell for each building and night, that shares no code with
 * the product. `day(ahead)` names a night.
 */
export const createModel = (day) => {
  const chartFor = (lead) =>
    Array.from({ length: LAST_DAY + 1 }, () => ({
      lead,
      mate: null,
      time: '22:00',
      weekdays: [1, 2, 3, 4, 5],
    }));
  const nights = Object.fromEntries(SITES.map((site, at) => [site, chartFor(POOLS.leads[at])]));
  const [absences, closures] = [[], []];

  const wanted = (site, ahead) => {
    const night = nights[site][ahead];
    const isOn = ({ first, last }) => ahead >= first && ahead <= last;
    const isHere = ({ extent, site_ids }) => extent === 'all' || site_ids.includes(site);
    if (night.isCancelled) return { reason: 'client' };
    if (!night.weekdays.includes(new Date(day(ahead)).getUTCDay())) return { reason: 'other' };
    if (closures.filter(isOn).some(isHere)) return { reason: 'closed' };

    const workerFor = (id, tried = []) => {
      const theirs = absences.filter(isOn).filter(({ user_id }) => user_id === id);
      if (!id || tried.includes(id)) return [];
      if (theirs.length === 0) return id;
      return workerFor(theirs.findLast(({ stand_in_id }) => stand_in_id)?.stand_in_id, [
        ...tried,
        id,
      ]);
    };
    const crew = [night.cover ?? night.lead, night.mate].flatMap((id) => workerFor(id));
    return { time: night.ownTime ?? night.time, crew: [...new Set(crew)].sort() };
  };

  const workOf = (id) =>
    SITES.flatMap((site) =>
      nights[site].slice(1).map((night, at) => {
        const { crew, time } = wanted(site, at + 1);
        return crew?.includes(id) ? time : '';
      }),
    ).join();

  return { nights, absences, closures, wanted, workOf };
};
