import { ROLES } from '../people/roles.js';
import { peopleIn } from '../records/readers.js';
import { DAY } from '../time/durations.js';

export const HINT_LIFE = 90 * DAY;

/**
 * The server's word to some people, or to whole roles, to look again at the record or the part of a
 * thread whose path is `about`. It is how a phone hears what no query of its own would tell it.
 */
export const hints = {
  readers: [
    peopleIn('user_ids'),
    { roles: ROLES, filterFor: ({ role }) => ['roles', 'array-contains', role] },
  ],
};
