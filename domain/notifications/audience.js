import { kindNameOf } from '../records/paths.js';
import { kindOf } from '../records/registry.js';
import { unique, without } from '../shared/values.js';

/*
 * Who hears what. A piece of news is `{ type, event, to, toRoles }`: its notification type, the
 * sentence to use, and who hears it by id or by role. Someone in several hears only the first.
 * News that `isPersonal` also reaches someone who can no longer read its record.
 */

const responsibleFor = (record) => (record ? kindOf(record.path).responsibleFor(record) : []);
const followersOf = (record) => unique([record.created_by, ...responsibleFor(record)]);

const newlyAssigned = (before, after) => ({
  type: 'assignment',
  event: 'assigned',
  to: without(responsibleFor(after), responsibleFor(before)),
});

const ticketNews = (before, after) => [
  newlyAssigned(before, after),
  !before &&
    !after.assignee_id && { type: 'ticket_update', event: 'unassigned', toRoles: ['supervisor'] },
  after.status !== (before?.status ?? 'open') && {
    type: 'ticket_update',
    event: `status.${after.status}`,
    to: followersOf(after),
  },
];

const orderNews = (before, after) => {
  const news = (event, to) => ({ type: 'assignment', event, to });
  // In a series, one order carries the news for the others.
  if ((after.announced_with ?? null) !== (before?.announced_with ?? null)) return [];
  if (after.status === 'cancelled') {
    return [before && before.status !== 'cancelled' && news('cancelled', after.assignee_ids)];
  }
  if (!before) return [news(after.series_id ? 'assignedToSeries' : 'assigned', after.assignee_ids)];
  const moved = ['scheduled_start', 'scheduled_end'].some((at) => before[at] !== after[at]);
  return [
    newlyAssigned(before, after),
    { ...news('removed', without(before.assignee_ids, after.assignee_ids)), isPersonal: true },
    moved && news('rescheduled', after.assignee_ids),
  ];
};

const NEWS_BY_KIND = {
  tickets: ticketNews,
  workOrders: orderNews,
  rfps: (before, after) => [newlyAssigned(before, after)],
};

// Nothing is said of a record until it has its number; then it is news as a whole.
const announced = (record) => (record?.number === null ? null : record);

/** The news in one write to a record, or in a comment on it, and who caused it. */
export const newsOf = ({ before, after, comment }) => {
  if (comment) {
    const news = { type: 'ticket_update', event: 'commented', to: followersOf(after) };
    return { actorId: comment.author_id, news: [news] };
  }
  const [earlier, current] = [announced(before), announced(after)];
  if (!current) return { actorId: null, news: [] };
  return {
    actorId: current.updated_by ?? current.created_by,
    news: NEWS_BY_KIND[kindNameOf(current.path)](earlier, current).filter(
      (news) => news && (news.toRoles || news.to.length > 0),
    ),
  };
};

/** Pairs each person with the one piece of news they hear. */
export const listenersOf = ({ actorId, news }, people) =>
  people
    .filter((person) => person.active && person.id !== actorId)
    .map((person) => ({
      person,
      heard: news.find(
        ({ to, toRoles }) => to?.includes(person.id) || toRoles?.includes(person.role),
      ),
    }))
    .filter(({ heard }) => heard);
