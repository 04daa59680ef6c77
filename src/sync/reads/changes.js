import { readableBy } from '#domain/records/registry';
import { mapValues } from '#domain/shared/values';
import { MINUTE } from '#domain/time/durations';

/** `updated_at` is the time of a request, not of its commit, which may come this much later. */
export const LONGEST_COMMIT = MINUTE;

/**
 * How far a collection's changes have been heard.
 *
 * @typedef {object} Cursor
 * @property {number} upTo Every change up to this `updated_at` has been.
 * @property {number} newest The latest `updated_at` heard.
 * @property {number} heardAt When that was, by the phone's clock, of which only spans are trusted.
 */
export const START = { upTo: 0, newest: 0, heardAt: 0 };

/** A cursor after an answer that was made no earlier than `serverTime`. */
export const advance = (cursor, records, { now, serverTime }) => {
  const newest = records.reduce((max, { updated_at }) => Math.max(max, updated_at), cursor.newest);
  const hasSettled = now - cursor.heardAt >= LONGEST_COMMIT;
  return {
    upTo: Math.max(
      cursor.upTo,
      hasSettled ? cursor.newest : 0,
      Math.max(newest, serverTime) - LONGEST_COMMIT,
    ),
    newest,
    heardAt: newest > cursor.newest ? now : cursor.heardAt,
  };
};

/** All that a user may read of a collection and that has changed past a cursor, latest first. */
export const changesOf = (user, path, { upTo } = START, field = 'updated_at') => {
  const { where = [], anyOf } = path.includes('/') ? {} : readableBy(user, path);
  return {
    path,
    anyOf,
    where: [...where, [field, '>', upTo]],
    orderBy: [field, 'desc'],
  };
};

/** Named specs, less what `changesOf` finds past a cursor. Between them, they read each record once. */
export const unchangedOf = (specs, { upTo }) =>
  mapValues(specs, (spec) => ({ ...spec, where: [...spec.where, ['updated_at', '<=', upTo]] }));

/** A cursor behind which no change can still be committed. */
export const settledCursorOf = (reader) => ({ upTo: reader.pastServerTime() - LONGEST_COMMIT });
