import { linesOf } from '../jobs/checklist.js';
import { canEverRun, ruleOn } from '../schedule/rules.js';
import { shortHash } from '../shared/shortHash.js';

/**
 * All the lines of a building's repeating jobs that have not ended by `day`, however often they are
 * due. Where there are several jobs, one that opens with no heading gets its title as one.
 */
export const scopeAt = (siteId, allSeries, day) => {
  const jobs = allSeries
    .map((series) => ({ series, rule: ruleOn(series, day) }))
    .filter(({ series, rule }) => rule.site_id === siteId && canEverRun(series, day))
    .filter(({ rule }) => linesOf(rule).length > 0);
  if (jobs.length === 1) return linesOf(jobs[0].rule);

  return jobs.flatMap(({ series, rule }) => {
    const lines = linesOf(rule);
    const title = lines[0].is_heading ? [] : [{ id: '', text: rule.title, is_heading: true }];
    // Two jobs made from one template have the same line ids.
    return [...title, ...lines].map((line) => ({ ...line, id: shortHash(series.id + line.id) }));
  });
};
