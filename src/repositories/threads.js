import { KINDS } from '#domain/records/registry';
import { keepersOf, threadPartsOf } from '#domain/records/threads';

/** One part of the thread under a record, such as its "comments", newest first. */
export const threadPart = ({ path }, name) => {
  const { sortedBy, pageSize } = KINDS.get(name).thread;
  return { path: `${path}/${name}`, orderBy: [sortedBy, 'desc'], limit: pageSize };
};

/** The parts that a user's phone keeps under a record of their working set. */
export const keptThreadOf = (user, record) =>
  keepersOf(record).includes(user.id)
    ? threadPartsOf(record).map((name) => threadPart(record, name))
    : [];
