import { setTimeout as pause } from 'node:timers/promises';
import { DAY, HOUR } from '../../../domain/time/durations.js';
import { createFaultyPhone } from './faultyPhone.js';
import { TAPS } from './steps.js';

const CLOCK_ERRORS = [0, 0, -HOUR, -365 * DAY, DAY - Date.now(), Date.UTC(2099, 0) - Date.now()];

const createWorld = (faults, tally) => {
  const heldBack = [];
  let requests = 0;
  const world = {
    tally,
    isCalm: false,
    bytes: new Set(),
    errors: [],
    // By line id, the heading that each ticked line stood under.
    floors: new Map(),
    holdBack: (paths, request) => heldBack.push({ paths, request }),
    // A stray copy of a held-back request lands just before each later one on the same record.
    deliverStrays: async (paths) => {
      const strays = heldBack
        .filter((each) => each.paths.some((path) => paths.includes(path)))
        .slice(-2);
      for (const { request } of strays) await request().catch(() => {});
    },
    deliverLate: async () => {
      for (const { request } of heldBack.splice(0)) await request().catch(() => {});
    },
    nextFault: () => {
      const fault = world.isCalm ? 'none' : faults[(requests += 1) % faults.length];
      tally.spoiledRequests += Number(fault !== 'none');
      return fault;
    },
  };
  return world;
};

const drain = async (phone, user) => {
  await phone.signIn(user);
  const { outbox } = phone.sync;
  while (outbox.ledger.size() > 0) await pause(50);
  const lost = outbox.notices.get().list.flatMap(({ operations }) => operations);
  await phone.sync.close();
  return lost;
};

/**
 * Two cleaners who share a phone, and a supervisor with her own, work through `steps`. Each has a
 * ticket and an order to themselves, and all three compete for one more of each.
 */
export const workShift = async (company, users, { steps, faults }, tally) => {
  const [ana, ben, supervisor] = users;
  const world = createWorld(faults, tally);
  const phones = [await createFaultyPhone(world), await createFaultyPhone(world)];
  const orderFor = (crew) =>
    company.order(supervisor, {
      assignee_ids: crew.map(({ id }) => id),
      checklist: 'Floor 1:\nMop\nDust\nFloor 2:\nMop\nDust',
    });
  const contested = {
    ticket: await company.ticket(ana, { assignee_id: ben.id }),
    order: await orderFor([ana, ben]),
  };
  const work = new Map();
  for (const user of users) {
    work.set(user, {
      tickets: [await company.ticket(user), contested.ticket],
      orders: [await orderFor([user]), contested.order],
    });
  }
  const [accepted, attempted] = [[], []];

  const refresh = async ({ user, sync }) => {
    for (const { path } of Object.values(work.get(user)).flat()) {
      const record = await company.read(path);
      if (record)
        [record, ...(await company.all(`${path}/ticks`))].forEach((each) =>
          sync.copy.confirm(each),
        );
    }
  };

  const MISHAPS = {
    none: () => {},
    cut: (phone) => (phone.isCut = true),
    mend: (phone) => phone.sync.outbox.wake((phone.isCut = false)),
    kill: (phone, dice) => phone.killAfter(1 + (dice % 25)),
    switchUser: async () => {
      tally.userSwitches += 1;
      await phones[0].signIn(phones[0].user === ana ? ben : ana);
    },
    setClock: (phone, dice) => (phone.clockError = CLOCK_ERRORS[dice % CLOCK_ERRORS.length]),
    refresh,
    deliverLate: world.deliverLate,
  };

  const tapOn = async (phone, { tap, target, dice }) => {
    const { sync, user, life } = phone;
    const { tickets, orders } = work.get(user);
    const viewOf = (records) => sync.view(records[target % records.length].path);
    if (!viewOf(tickets) || !viewOf(orders)) await refresh(phone);

    const { add } = sync.outbox;
    sync.outbox.add = async (drafts) => {
      attempted.push(...drafts.map((draft) => ({ ...draft, user_id: user.id })));
      accepted.push(...(await add(drafts)));
      if (tap === 'create') tickets.push(drafts[0]);
    };
    await Promise.race([
      TAPS[tap](phone, {
        ticket: viewOf(tickets),
        order: viewOf(orders),
        dice,
        floors: world.floors,
      }),
      life.ended,
    ]);
    sync.outbox.add = add;
  };

  await Promise.all([phones[0].signIn(ana), phones[1].signIn(supervisor)]);
  for (const step of steps) {
    const phone = phones[step.phone];
    await phone.revive();
    await MISHAPS[step.mishap](phone, step.dice);
    await tapOn(phone, step);
    await pause(25);
  }

  world.isCalm = true;
  phones.forEach((phone) => (phone.isCut = false));
  const lost = [
    ...(await drain(phones[0], ana)),
    ...(await drain(phones[0], ben)),
    ...(await drain(phones[1], supervisor)),
  ];
  await world.deliverLate();
  return { ...world, accepted, attempted, lost };
};
