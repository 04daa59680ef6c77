export const LAST_DAY = 45;
export const SITES = ['tower', 'annex'];
/** The nights of a week that a job may run on. */
export const PATTERNS = [
  [0, 3, 4, 5, 6],
  [1, 2, 4, 6],
  [0, 1, 2, 3, 4, 5, 6],
];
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
  // Counted from today, so that a seed makes the same chart on any day of the week.
  const weekdaysOf = (nights) => nights.map((ahead) => new Date(day(ahead)).getUTCDay()).sort();
  const chartFor = (lead) =>
    Array.from({ length: LAST_DAY + 1 }, () => ({
      lead,
      mate: null,
      time: '22:00',
      weekdays: weekdaysOf(PATTERNS[0]),
    }));
  const nights = Object.fromEntries(SITES.map((site, at) => [site, chartFor(POOLS.leads[at])]));
  const [absences, closures, pauses] = [[], [], []];

  /*
   * The cards on the chart. Each is on the night `ahead`. One that was put there by hand has the
   * `turn` at which that was done, as absences, closures and pauses have. A one-off has its own
   * `worker`, whom it was given at the turn `madeIn`.
   */
  const cards = SITES.flatMap((site) =>
    nights[site]
      .slice(1)
      .map((night, at) => ({ id: `${site}-${day(at + 1)}`, site, ahead: at + 1 })),
  );

  const wanted = (card) => {
    const { site, ahead, worker, turn = 0 } = card;
    const night = nights[site][ahead];
    const isOn = ({ first, last }) => ahead >= first && ahead <= last;
    const stops = (each) =>
      isOn(each) && each.turn > turn && (each.extent === 'all' || each.site_ids.includes(site));
    const isOffDay = !turn && !night.weekdays.includes(new Date(day(ahead)).getUTCDay());
    if (card.isCancelled) return { reason: 'client' };
    if (isOffDay || (!worker && pauses.some(stops))) return { reason: 'other' };
    if (closures.some(stops)) return { reason: 'closed' };

    const workerFor = (id, counts, tried = []) => {
      const theirs = absences.filter((each) => isOn(each) && each.user_id === id && counts(each));
      if (!id || tried.includes(id)) return [];
      if (theirs.length === 0) return [id];
      const last = theirs.findLast(({ stand_in_id }) => stand_in_id);
      const countsNext = (each) => !each.is_for_good || each.turn > last.turn;
      return workerFor(last?.stand_in_id, countsNext, [...tried, id]);
    };
    // The chart itself shows who has taken over for good.
    const crew = worker
      ? workerFor(worker, (each) => each.turn > card.madeIn)
      : [card.cover ?? night.lead, night.mate].flatMap((id) =>
          workerFor(id, (each) => !each.is_for_good),
        );
    return { day: day(ahead), time: card.time ?? night.time, crew: [...new Set(crew)].sort() };
  };

  const workOf = (id) =>
    cards
      .flatMap((card) => {
        const job = wanted(card);
        return job.crew?.includes(id) ? `${card.id} ${job.day} ${job.time}` : [];
      })
      .join();

  return { nights, cards, absences, closures, pauses, wanted, weekdaysOf, workOf };
};
