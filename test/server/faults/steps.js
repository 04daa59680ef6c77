import * as fc from 'fast-check';
import { checklistOf } from '../../../domain/jobs/checklist.js';
import { textOf } from '../../../domain/jobs/checklistText.js';
import { canEditOrder } from '../../../domain/jobs/permissions.js';
import { ticketMovesFor } from '../../../domain/kinds/tickets.js';
import { photoWithThumbnailOn } from '../../support/backlog.js';

const oneOf = (items, dice) => items[dice % items.length];

// Few titles, so that a field often returns to an earlier value, as a late replay needs.
const TITLES = ['Leaking tap', 'Blocked drain', 'Broken light'];

let topFloor = 2;

// Every floor has the same tasks, so that only its heading tells them apart.
const REVISIONS = [
  (floors) => [`Floor ${(topFloor += 1)}:\nMop\nDust`, ...floors],
  (floors) => [...floors.slice(1), `Floor ${(topFloor += 1)}:\nMop\nDust`],
  (floors) => floors.reverse(),
  ([first, ...others]) => [first.replace(/M(.)(.)/, 'M$2$1'), ...others],
];

/** What a user can do. Each is given their phone, a ticket and an order as they see them, and dice. */
export const TAPS = {
  create: ({ sync, disk }) =>
    sync.tickets.create({ title: TITLES[0], photos: [photoWithThumbnailOn(disk)] }),
  task: ({ sync }) => sync.tasks.create({ title: 'Buy mops' }),
  comment: ({ sync }, { ticket, order, dice }) =>
    sync.comments.add(oneOf([ticket, order], dice), 'Hello'),
  photo: ({ sync, disk }, { order }) =>
    sync.photos.add(order, photoWithThumbnailOn(disk, { phase: 'after' })),
  edit: ({ sync }, { ticket, dice }) =>
    sync.tickets.edit(ticket, {
      title: oneOf(
        TITLES.filter((title) => title !== ticket.title),
        dice,
      ),
    }),
  move: ({ sync, user }, { ticket, dice }) =>
    sync.tickets.move(
      ticket,
      oneOf(
        ticketMovesFor(user, ticket).filter((status) => status !== 'closed'),
        dice,
      ),
      `Note ${dice}`,
    ),
  tick: ({ sync }, { order, dice, floors }) => {
    const { heading, tasks } = oneOf(
      checklistOf(order, sync.viewAll(`${order.path}/ticks`)).sections,
      dice,
    );
    const line = oneOf(tasks, dice >> 3);
    floors.set(line.id, heading.text);
    return sync.orders[line.ticks.length > 0 ? 'untick' : 'tick'](order, line);
  },
  revise: (phone, seen) => {
    const { order, dice } = seen;
    if (!canEditOrder(phone.user, order)) return TAPS.tick(phone, seen);
    const floors = textOf(order.checklist).split(/\n(?=Floor)/);
    return phone.sync.orders.edit(order, { checklist: oneOf(REVISIONS, dice)(floors).join('\n') });
  },
  advance: async (phone, seen) => {
    const { order } = seen;
    if (order.status === 'scheduled') return phone.sync.orders.start(order);
    const path = await TAPS.photo(phone, seen);
    return order.status === 'in_progress' && phone.sync.orders.complete(order, [{ path }]);
  },
};

const weighted = (weights) =>
  fc.noBias(
    fc.constantFrom(
      ...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)),
    ),
  );

const step = fc.record({
  phone: fc.noBias(fc.nat(1)),
  mishap: weighted({
    none: 30,
    cut: 2,
    mend: 5,
    kill: 2,
    switchUser: 2,
    setClock: 2,
    refresh: 3,
    deliverLate: 3,
  }),
  tap: weighted({
    create: 1,
    task: 1,
    comment: 2,
    photo: 1,
    edit: 5,
    move: 4,
    tick: 5,
    revise: 4,
    advance: 1,
  }),
  target: fc.noBias(fc.nat(999)),
  dice: fc.noBias(fc.nat(999)),
});

export const shiftOf = (length) =>
  fc.record({
    steps: fc.array(step, { minLength: length, maxLength: length }),
    faults: fc.array(weighted({ none: 14, lost: 3, late: 2, slow: 1, cut: 1 }), {
      minLength: 211,
      maxLength: 211,
    }),
  });
