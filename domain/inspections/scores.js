import { madeAt } from '../changes/tapTimes.js';
import { groupBy, uniqueById } from '../shared/values.js';
import { DAY } from '../time/durations.js';
import { calendarDateIn } from '../time/zones.js';

/**
 * All that a trend needs of an inspection. Its `revision` rises when it is voided or restored.
 * @typedef {{ id: string, at: number, score: ?number, is_void?: true, revision?: number }} Result
 */

const [GOOD, FAIR] = [90, 75];
const REMEMBERED = 366 * DAY;

// Rounding never hides a failure.
const rounded = (score) => Math.min(Math.round(score), score < 100 ? 99 : 100);

/** How some areas were rated. The `score` is passed over rated, in percent, or null if none was. */
export const tallyOf = (areas) => {
  const ratings = areas.flatMap(({ lines }) => lines.map(({ rating }) => rating));
  const [pass, fail, na] = ['pass', 'fail', 'na'].map(
    (rating) => ratings.filter((each) => each === rating).length,
  );
  const score = pass + fail === 0 ? null : rounded((100 * pass) / (pass + fail));
  return { pass, fail, na, unrated: ratings.length - pass - fail - na, score };
};

export const gradeOf = (score) => {
  if (score === null) return 'unscored';
  return (score >= GOOD && 'good') || (score >= FAIR ? 'fair' : 'poor');
};

export const percent = (score) => (score === null ? '–' : `${score}%`);

export const resultOf = (inspection) => ({
  id: inspection.id,
  at: Math.round(madeAt(inspection)),
  score: tallyOf(inspection.areas).score,
  ...(inspection.voided && { is_void: true }),
  ...(inspection.void_log && { revision: inspection.void_log.length }),
});

/** Each result once, from the earliest. */
export const inOrder = (results) => uniqueById(results).sort((a, b) => a.at - b.at);

const standing = (results) => results.filter(({ is_void }) => !is_void);

const laterOf = (a, b) => ((b.revision ?? 0) > (a.revision ?? 0) ? b : a);

/**
 * What a building's scorecard keeps: the year up to its latest inspection. A void one stays, marked,
 * so that older news of it cannot bring it back.
 */
export const keptResults = (results) => {
  const all = inOrder(
    [...groupBy(results, ({ id }) => id).values()].map((versions) => versions.reduce(laterOf)),
  );
  const latest = standing(all).at(-1) ?? all.at(-1);
  return all.filter(({ at }) => at > latest.at - REMEMBERED);
};

/**
 * The Results that count, each with its `site_id`. Some `inspections` add what their scorecards have
 * yet to hear, and nothing else, so the answer does not depend on which of them a phone holds.
 */
export const countedResults = (scorecards, inspections) => {
  const known = [
    ...scorecards,
    ...inspections.map((each) => ({ site_id: each.site_id, results: [resultOf(each)] })),
  ].flatMap(({ site_id, results }) => results.map((result) => ({ ...result, site_id })));
  const bySite = groupBy(known, ({ site_id }) => site_id);
  return inOrder(standing([...bySite.values()].flatMap(keptResults)));
};

const scored = (results) => results.filter(({ score }) => score !== null);

export const averageOf = (results) => {
  const scores = scored(results).map(({ score }) => score);
  return scores.length > 0 ? rounded(scores.reduce((a, b) => a + b) / scores.length) : null;
};

const averagesBy = (results, keyOf) =>
  [...groupBy(scored(inOrder(results)), keyOf)].map(([when, theirs]) => ({
    when,
    score: averageOf(theirs),
  }));

/** The points of one building's score line: `when` is a calendar date. */
export const dailyTrendOf = (results, zone) =>
  averagesBy(results, ({ at }) => calendarDateIn(zone, at));

/** The same for several buildings, by month (`2027-01`) unless all fall in one. */
export const overallTrendOf = (results, zone) => {
  const months = averagesBy(results, ({ at }) => calendarDateIn(zone, at).slice(0, 7));
  return months.length > 1 ? months : dailyTrendOf(results, zone);
};

const RANKS = {
  lowest: ({ score }) => score ?? 101,
  longest: ({ inspected_at }) => inspected_at ?? 0,
};
export const RANKINGS = Object.keys(RANKS);

/** Sites with their latest `score` and `inspected_at`, those that most need a visit first. */
export const rankSites = (sites, resultsBySite, ranking) =>
  sites
    .map((site) => {
      const results = inOrder(resultsBySite.get(site.id) ?? []);
      const score = scored(results).at(-1)?.score ?? null;
      return { ...site, score, inspected_at: results.at(-1)?.at ?? null };
    })
    .sort((a, b) => RANKS[ranking](a) - RANKS[ranking](b));
