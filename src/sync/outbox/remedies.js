import { judgeChange, lookupsOf } from '#domain/changes/judging';
import { rootOf } from '#domain/records/paths';
import { kindOf } from '#domain/records/registry';
import { threadPartsOf } from '#domain/records/threads';
import { mapValues } from '#domain/shared/values';
import { shareForm } from './notices.js';

// Only these can pass without the change itself being made anew.
const PASSING_REASONS = ['forbidden', 'reassigned'];
const MENDABLE_REASONS = ['invalid', 'neverRuns'];

const isFromForm = ({ type, action }) => type === 'create' || Boolean(action?.startsWith('edit'));

/** The parts of a notice that its record's form can show again. */
export const formPartsOf = ({ parts }) =>
  parts.filter((part) => isFromForm(part) && shareForm(part, parts[0]));

/**
 * For each way to put a notice right, the parts that it can save, judged on the records as the phone
 * now holds them: `retry` as they are, `reopen` in their form, or `comment` on their job.
 */
export const remediesFor = (notice, { find, user, now }) => {
  const { parts } = notice;
  const [first] = parts;
  const root = find(rootOf(first.path));

  const verdictOn = (change) => {
    const context = { record: find(change.path), parent: root, actor: user, at: now };
    if (!context.record || !root) return {};
    const related = mapValues(lookupsOf(change, context), (lookup) =>
      typeof lookup === 'string' ? (find(lookup) ?? null) : [],
    );
    return judgeChange(change, { ...context, related });
  };

  const canRetry = (part) => {
    if (part.type === 'upload') return part.loss.reason !== 'fileLost';
    if (part.type === 'update') return Boolean(root) && !kindOf(root.path).isFinal?.(root);
    return PASSING_REASONS.includes(part.loss.reason) && verdictOn(part).outcome === 'applied';
  };

  // Its form starts from the record as it is now, and lets its user mend what is invalid.
  const canReopen = (part) => {
    const { outcome, reason } = verdictOn(part);
    return ['applied', 'conflict'].includes(outcome) || MENDABLE_REASONS.includes(reason);
  };

  // The rules do not say why they refuse a new record, so it may always be tried again.
  if (first.type === 'create') return { retry: parts, reopen: formPartsOf(notice), comment: [] };

  const leaderOf = ({ loss }) => parts.find((part) => part.loss.id === loss.id);
  const reopen = formPartsOf(notice).filter(canReopen);
  const takesComments =
    threadPartsOf(first).includes('comments') &&
    (root ? !root.deleted : parts.some(({ loss }) => loss.reason === 'reassigned'));
  return {
    retry: parts.filter((part) => canRetry(leaderOf(part))),
    reopen,
    comment: parts.filter(
      (part) => takesComments && part.path === first.path && !reopen.includes(part),
    ),
  };
};
