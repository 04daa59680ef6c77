import { ROLES } from '../../domain/people/roles.js';
import { unique } from '../../domain/shared/values.js';
import { activityOn } from '../../src/repositories/activity.js';
import { adminLog, pendingDeletions } from '../../src/repositories/administration.js';
import { bidsOn } from '../../src/repositories/bids.js';
import { fileFeed, fileList, folderList } from '../../src/repositories/files.js';
import { notificationList } from '../../src/repositories/notifications.js';
import { rfpFeed, rfpList, stageTotals } from '../../src/repositories/rfps.js';
import { doneTasks } from '../../src/repositories/tasks.js';
import { ticketFeed, ticketList } from '../../src/repositories/tickets.js';
import { workingSetOf } from '../../src/repositories/workingSet.js';
import { orderFeed, orderList } from '../../src/repositories/workOrders.js';
import { sortFieldsOf } from '../../src/sync/copy/querySpec.js';
import { personWith } from './records.js';

const DAY = '2027-01-11';

/** Every way to leave out each filter or give it one of its values. */
const combinations = (options) =>
  Object.entries(options).reduce(
    (sets, [name, values]) =>
      sets.flatMap((set) => [undefined, ...values].map((value) => ({ ...set, [name]: value }))),
    [{}],
  );

/** Every query that the app can make for a user. */
export const specsFor = (user) => {
  const { planAt, threadsOf } = workingSetOf(user);
  const isDesk = user.role !== 'field';
  const feeds = [ticketFeed(user), orderFeed(user), fileFeed(user), ...(isDesk ? [rfpFeed] : [])];
  return [
    ...Object.values(planAt(Date.now())).flat(),
    ...threadsOf({ path: 'tickets/own' }),
    ...feeds.map((feed) => ({ ...feed, orderBy: ['updated_at', 'desc'] })),
    ...combinations({
      status: ['unfinished', 'open'],
      assignee: [user.id, 'other', 'nobody'],
      client: ['c'],
      search: ['tap'],
    }).map((filters) => ticketList(user, filters)),
    ...combinations({
      status: ['unfinished', 'completed'],
      assignee: [user.id],
      client: ['c'],
      day: [DAY],
    }).map((filters) => orderList(user, filters)),
    ...[
      {},
      { folder: 'company' },
      { folder: 'rfp', owner: 'r' },
      { client: 'c' },
      { bid: 'b' },
      { expiringAt: DAY },
    ].flatMap((place) =>
      combinations({ category: ['contract'], search: ['tap'] }).map((filters) =>
        fileList(user, { ...place, ...filters }),
      ),
    ),
    ...combinations({ status: ['scheduled', 'completed'], assignee: [user.id] }).map((filters) =>
      orderList(user, { ...filters, missed: true }),
    ),
    orderList(user, { ticket: 'own' }),
    activityOn('tickets/own'),
    folderList(user, ['company', 'client']),
    doneTasks(user),
    notificationList(user),
    ...(isDesk
      ? [
          bidsOn('rfps/r'),
          stageTotals('won'),
          rfpList({ stage: 'won' }),
          rfpList({ stage: 'open', owner: 'o' }),
          rfpList({ stage: 'open', dueSoonAt: DAY }),
        ]
      : []),
    ...(user.role === 'admin' ? [adminLog, pendingDeletions] : []),
  ];
};

// Firestore merges indexes that share a sort, so each equality filter needs one of its own.
const indexesFor = (spec) => {
  const sorts = spec.sum
    ? [{ fieldPath: spec.sum, order: 'ASCENDING' }]
    : sortFieldsOf(spec).map((fieldPath) => ({
        fieldPath,
        order: spec.orderBy[1] === 'desc' ? 'DESCENDING' : 'ASCENDING',
      }));
  const equalities = [
    ...(spec.where ?? []),
    ...(spec.anyOf ?? []),
    ...(spec.search ? [['search_words', 'array-contains']] : []),
  ]
    .filter(([, operator]) => ['==', 'in', 'array-contains'].includes(operator))
    .map(([fieldPath, operator]) => [
      {
        fieldPath,
        ...(operator === 'array-contains' ? { arrayConfig: 'CONTAINS' } : { order: 'ASCENDING' }),
      },
    ]);
  return (equalities.length > 0 ? equalities : [[]])
    .map((first) => ({
      collectionGroup: spec.path.split('/').at(-1),
      queryScope: 'COLLECTION',
      fields: [...first, ...sorts],
    }))
    .filter(({ fields }) => fields.length > 1);
};

export const neededIndexes = () =>
  unique(
    ROLES.flatMap((role) => specsFor(personWith(role)))
      .flatMap(indexesFor)
      .map((index) => JSON.stringify(index)),
  ).sort();
