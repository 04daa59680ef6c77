import { kindNameOf } from '../records/paths.js';
import { canRead } from '../records/registry.js';
import { assignmentNews, dueDateMoved, followersOf, newlyAssigned, takenOff } from './assignees.js';
import { orderNews } from './orderNews.js';
import { statusNews, ticketNews } from './ticketNews.js';

/**
 * Something to tell about a record. Someone in several pieces of one story hears only the first.
 * @typedef {object} News
 * @property {string} type Of its notifications.
 * @property {string} event Names its sentence.
 * @property {string[]} [to] Who hears it, by id.
 * @property {string[]} [toRoles]
 * @property {boolean} [toSupervisor] So does whoever answers for the record's site.
 * @property {boolean} [orAdmins] They hear it if nobody else can.
 * @property {boolean} [isPersonal] It also reaches someone who can no longer read the record.
 * @property {object} [asKnown] An earlier version of the record, to word it from.
 */

const rfpNews = (before, after) => {
  if (!before) return [newlyAssigned(before, after)];
  const isWithdrawn = before.stage !== 'withdrawn' && after.stage === 'withdrawn';
  return [
    newlyAssigned(before, after),
    // An owner who has become field staff must learn nothing of RFPs.
    { ...takenOff(before, after), isPersonal: false },
    isWithdrawn && assignmentNews('cancelled', [after.owner_id]),
    dueDateMoved(before, after),
  ];
};

const NEWS_BY_KIND = { tickets: ticketNews, workOrders: orderNews, rfps: rfpNews };

// Nothing is said of a record until it has its number; then it is news as a whole.
const announced = (record) => (record?.number === null || record?.deleted ? null : record);

const isAddressed = (news) => news && (news.toRoles || news.toSupervisor || news.to.length > 0);

/** The news in a write to a record, a comment on it or a `move` in its log, and who caused it. */
export const newsOf = ({ before, after, comment, move }) => {
  if (move) return { actorId: move.actor_id, news: [statusNews(after, move.to)] };
  if (comment) {
    const news = { type: 'ticket_update', event: 'commented', to: followersOf(after) };
    return { actorId: comment.author_id, news: [news] };
  }
  const [earlier, current] = [announced(before), announced(after)];
  if (!current) return { actorId: null, news: [] };
  return {
    actorId: current.updated_by ?? current.created_by,
    news: NEWS_BY_KIND[kindNameOf(current.path)](earlier, current).filter(isAddressed),
  };
};

/** Pairs each person with the one piece of news they hear. */
export const listenersOf = ({ record, actorId, news }, people) =>
  people
    .filter((person) => person.active && person.id !== actorId)
    .map((person) => ({
      person,
      heard: news.find(
        ({ to, toRoles }) => to?.includes(person.id) || toRoles?.includes(person.role),
      ),
    }))
    .filter(({ person, heard }) => heard && (heard.isPersonal || canRead(person, record)));
