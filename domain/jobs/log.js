import { CLOCK_TOLERANCE, madeAt } from '../changes/tapTimes.js';
import { groupBy } from '../shared/values.js';

const ENDS = ['completed', 'cancelled', 'closed'];

const byTime = (a, b) => a.at - b.at;

/** Comments on a job made at `since`, from the earliest, each with the time `at` which it was written. */
export const inOrderWritten = (comments, since) =>
  comments
    .map((comment) => ({ ...comment, at: madeAt(comment, since) }))
    // Those sent together from a wrong clock all take the time of their arrival.
    .sort((a, b) => byTime(a, b) || a.tapped_at - b.tapped_at);

/** The entry that had ended the job, or taken a person off it, when something of theirs arrived. */
const cutoffFor = (entries, { actor_id, created_at }) => {
  const earlier = entries.filter((entry) => entry.created_at < created_at);
  const lastAssignment = earlier
    .filter(
      ({ type, added, removed }) =>
        type === 'assigned' && [...added, ...removed].includes(actor_id),
    )
    .at(-1);
  return (
    earlier.find(({ to }) => ENDS.includes(to)) ??
    (lastAssignment?.removed.includes(actor_id) ? lastAssignment : null)
  );
};

/**
 * A job's history in the order of its times. `entries` are the stored ones in order of arrival.
 * What came late is marked `isLate`, and late ticks, photos and comments get an entry a person.
 */
export const logOf = (job, { entries, unsent = [], ticks = [], photos = [], comments = [] }) => {
  // What is done knowingly afterwards, such as a comment on a finished job, arrives at once.
  const cameLate = (fact) => {
    const cutoff = cutoffFor(entries, fact);
    return (
      Boolean(cutoff) && fact.at < Math.max(cutoff.created_at, fact.created_at - CLOCK_TOLERANCE)
    );
  };
  const isLateWork = (fact) => Boolean(cutoffFor(entries, fact));

  const lateEntries = (type, records, author, isLate) => {
    const facts = records.map((record) => ({
      actor_id: record[author],
      at: madeAt(record, madeAt(job)),
      created_at: record.created_at,
    }));
    return [...groupBy(facts.filter(isLate).sort(byTime), ({ actor_id }) => actor_id)].map(
      ([id, theirs]) => ({
        ...theirs.at(-1),
        id: `${type} ${id}`,
        type,
        count: theirs.length,
        isLate: true,
      }),
    );
  };
  const isWork = ({ type }) => ['arrived', 'finished'].includes(type);

  return [
    { id: 'created', type: 'created', actor_id: job.created_by, at: madeAt(job) },
    ...[
      ...entries.map((entry) => ({
        ...entry,
        isLate: (isWork(entry) ? isLateWork : cameLate)(entry),
      })),
      ...lateEntries('ticks', ticks, 'by', isLateWork),
      ...lateEntries('photos', photos, 'uploaded_by', cameLate),
      ...lateEntries('comments', comments, 'author_id', cameLate),
      ...unsent.filter(({ id }) => !entries.some(({ change_id }) => change_id === id)),
    ].sort(byTime),
  ];
};
