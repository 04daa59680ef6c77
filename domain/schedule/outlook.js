import { canEverRun, nextDaysOf, ruleOn, stopsOn } from './rules.js';

/**
 * Where a series stands today.
 *
 * @typedef {object} Outlook
 * @property {string} [next] Its next working day.
 * @property {object} rule As it is on that day.
 * @property {'running' | 'needsCover' | 'paused' | 'ended'} state
 */

const stateOf = (series, rule, { today, profiles }) => {
  if (!canEverRun(series, today)) return 'ended';
  if (stopsOn(series, today).length > 0) return 'paused';
  return rule.assignee_ids.some((id) => profiles.get(id)?.active) ? 'running' : 'needsCover';
};

export const outlookOf = (series, schedule) => {
  const [next] = nextDaysOf(series, schedule.today);
  const rule = ruleOn(series, next ?? schedule.today);
  return { id: series.id, path: series.path, next, rule, state: stateOf(series, rule, schedule) };
};
