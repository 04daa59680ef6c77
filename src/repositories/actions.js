import { mapValues } from '#domain/shared/values';
import { mediaPathOf } from '#sync/outbox/overlay';

/**
 * Turns a repository's operation builders into functions that queue them. Each resolves with the
 * path of the first record it touched or uploaded, once all is safe on the phone.
 */
export const bindActions = (builders, { user, newId, add }) =>
  mapValues(builders, (build) => async (...inputs) => {
    const drafts = [build({ user, newId }, ...inputs)].flat().filter(Boolean);
    await add(drafts);
    return drafts[0] && mediaPathOf(drafts[0]);
  });
