import { EFFECTS } from '../../../domain/schedule/news.js';
import { unique } from '../../../domain/shared/values.js';
import { workingDayOf } from '../../../domain/time/workingDays.js';
import { dateFormatFor, wordingFor } from '../shared/wording.js';

const MOST_PLACES = 3;
const MOST_DAYS = 3;

/**
 * The title and body that tell a person what happened to their jobs, with the span of each effect.
 * One that goes on past the day `settledOn` has no end. `kept` are the jobs that they still have.
 */
export const wordEffects = (effects, { reader, schedule, settledOn, kept }) => {
  const t = wordingFor(reader);
  const { zone, sites, clients } = schedule;
  const format = dateFormatFor(reader);
  const dayOf = (job) => workingDayOf(zone, job.scheduled_start);
  const wordDay = (job) => format.day(dayOf(job), 'UTC');

  const isLasting = (job) => Boolean(settledOn && job.series_id) && dayOf(job) > settledOn;
  const stillTheirs = new Set(kept.filter(isLasting).map(({ series_id }) => series_id));

  const sentenceOf = (effect) => {
    const jobs = effects.filter((each) => each.effect === effect).map(({ job }) => job);
    if (jobs.length === 0) return [];
    const goesOn = jobs.some(isLasting);
    if (goesOn && effect === 'cancelled' && stillTheirs.has(jobs[0].series_id)) {
      return t('schedule.otherDays', { days: jobs.slice(0, MOST_DAYS).map(wordDay).join('; ') });
    }
    return t(`schedule.${effect}${goesOn ? 'Onward' : ''}`, {
      count: jobs.length,
      start: format.moment(jobs[0].scheduled_start, zone),
      first: wordDay(jobs[0]),
      span: unique([jobs[0], jobs.at(-1)].map(wordDay)).join(' – '),
    });
  };
  const names = unique(
    effects.flatMap(
      ({ job }) => (sites.get(job.site_id) ?? clients.get(job.client_id))?.name ?? [],
    ),
  );
  const [named, count] = [names.slice(0, MOST_PLACES).join(', '), names.length - MOST_PLACES];
  const places = count > 0 ? t('schedule.andMore', { named, count }) : named;
  const titles = unique(effects.map(({ job }) => job.title));

  return {
    title: [t('schedule.title'), ...(titles.length === 1 ? titles : [])].join(': '),
    body: [...EFFECTS.flatMap(sentenceOf), places].filter(Boolean).join('\n'),
  };
};
