import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { clockTimeIn } from '../../domain/time/zones.js';
import { sweep } from '../../functions/src/sweeps/sweep.js';
import { LAST_DAY, POOLS, SITES, createModel } from '../support/scheduleModel.js';
import { openScheduleRig } from '../support/scheduleRig.js';

const SEED = Number(process.env.SEED ?? 1);
const ROUNDS = Number(process.env.ROUNDS ?? 40);

const rig = openScheduleRig('demo-schedule-simulation');
const { company, server, day, at, change } = rig;
const people = Object.values(POOLS).flat();
const model = createModel(day);
const [rolls] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed: SEED, numRuns: 1 });
const between = (least, most) => least + (rolls.next().value % (most - least + 1));
const oneOf = (items) => items[between(0, items.length - 1)];
let [dana, daysSwept, lastId] = [null, 0, 0];

const someDays = () => {
  const first = between(1, 24);
  const last = first + between(0, 5);
  return { first, last, stored: { first_day: day(first), last_day: day(last) } };
};

const revise = (valuesFor) => () => {
  const [site, from] = [oneOf(SITES), between(1, 24)];
  const [input, apply] = valuesFor(model.nights[site][from]);
  model.nights[site].slice(from).forEach(apply);
  return change(dana, `series/${site}`, 'edit', { ...input, from: day(from) });
};
const otherThan = (value, options) =>
  oneOf(options.filter((each) => String(each) !== String(value)));

const adding = (collection, factsFor) => () => {
  const { stored, ...days } = someDays();
  const facts = { id: `r${(lastId += 1)}`, ...factsFor() };
  model[collection].push({ ...days, ...facts });
  return company.add(collection, dana, { ...stored, ...facts });
};
const removing = (collection) => () => {
  const [gone] = model[collection].splice(between(0, model[collection].length - 1), 1);
  return gone && change(dana, `${collection}/${gone.id}`, 'delete');
};

const STEPS = [
  revise(({ time: old }) => {
    const time = otherThan(old, ['18:00', '22:00', '01:00']);
    return [{ scheduled_start: at(1, time) }, (night) => (night.time = time)];
  }),
  revise(({ weekdays: old }) => {
    const weekdays = otherThan(old, [
      [1, 2, 3, 4, 5],
      [0, 2, 4, 6],
      [0, 1, 2, 3, 4, 5, 6],
    ]);
    return [{ weekdays }, (night) => (night.weekdays = weekdays)];
  }),
  revise(({ lead, mate: old }) => {
    const mate = old ? null : POOLS.mates[0];
    return [{ assignee_ids: [lead, mate].filter(Boolean) }, (night) => (night.mate = mate)];
  }),
  () => {
    const site = oneOf(SITES);
    const [{ lead: old, mate }] = model.nights[site];
    const lead = otherThan(old, POOLS.leads);
    model.nights[site].forEach((night) => (night.lead = lead));
    return change(dana, `series/${site}`, 'edit', {
      from: day(0),
      assignee_ids: [lead, mate].filter(Boolean),
    });
  },
  adding('absences', () => ({
    user_id: oneOf([...POOLS.leads, ...POOLS.mates, ...POOLS.standIns]),
    stand_in_id: oneOf([null, ...POOLS.standIns]),
  })),
  adding('closures', () => ({ extent: oneOf(['all', 'sites']), site_ids: [oneOf(SITES)] })),
  removing('absences'),
  removing('closures'),
  () => sweep(server, at((daysSwept = Math.min(daysSwept + 1, 8)), '12:00')),
];

/** A change to one order, made as its user sees it. */
const changeOne = async () => {
  const [site, ahead] = [oneOf(SITES), between(1, 14)];
  const [night, path] = [model.nights[site][ahead], `workOrders/${site}-${day(ahead)}`];
  const { crew, time } = model.wanted(site, ahead);
  if (!crew) return;
  const kind = oneOf(['cover', 'cover', 'time', 'cancel']);
  if (kind === 'cover' && crew.includes(night.lead)) {
    night.cover = oneOf(POOLS.extras);
    const assignee_ids = crew.map((id) => (id === night.lead ? night.cover : id));
    await change(dana, path, 'assign', { assignee_ids });
  } else if (kind === 'time') {
    night.ownTime = otherThan(time, ['19:30', '20:30']);
    await change(dana, path, 'edit', { scheduled_start: at(ahead, night.ownTime) });
  } else if (kind === 'cancel') {
    night.isCancelled = true;
    await change(dana, path, 'move', { status: 'cancelled', cancel_reason: 'client' });
  }
};

const checkOrders = async (label) => {
  const orders = new Map((await company.all('workOrders')).map((order) => [order.id, order]));
  for (const site of SITES) {
    for (let ahead = 1; ahead <= LAST_DAY; ahead += 1) {
      const id = `${site}-${day(ahead)}`;
      const order = orders.get(id);
      orders.delete(id);
      if (!order && ahead > 14) continue;
      const found =
        order?.status === 'scheduled'
          ? {
              time: clockTimeIn(server.company.zone, order.scheduled_start),
              crew: [...order.assignee_ids].sort(),
            }
          : { reason: order?.cancel_reason ?? 'other' };
      assert.deepEqual(
        found,
        model.wanted(site, ahead),
        `${label}: ${id} is ${JSON.stringify(found)}`,
      );
    }
  }
  assert.deepEqual([...orders.keys()], [], label);
};

test(`random changes in any order leave exactly the wanted orders, and tell each person once (seed ${SEED})`, async () => {
  ({ dana } = await rig.reset(people));
  for (const id of SITES) {
    const [{ lead, weekdays, time }] = model.nights[id];
    const rule = { repeat: 'weekdays', weekdays, scheduled_start: at(1, time) };
    await company.series(dana, {
      id,
      client_id: 'harbor',
      site_id: id,
      assignee_ids: [lead],
      ...rule,
    });
  }
  await rig.deliverAll();

  for (let round = 1; round <= ROUNDS; round += 1) {
    const before = people.map(model.workOf);
    // Several changes may be made before the server hears of any, and it hears of them in any order.
    const more = Array.from({ length: oneOf([0, 0, 1, 2]) }, () => oneOf(STEPS));
    const steps = [between(1, 3) === 1 ? changeOne : oneOf(STEPS), ...more];
    const events = [];
    for (const step of steps) {
      await step();
      events.push(...(await rig.takeEvents()));
    }
    while (events.length > 0) {
      const [event] = events.splice(between(0, events.length - 1), 1);
      await rig.deliver(event);
      if (between(1, 3) === 1) events.push(event);
    }
    const news = await rig.deliverAll();

    await checkOrders(`round ${round}`);
    people.forEach((id, index) => {
      const heard = news.filter(({ user_id }) => user_id === id).length;
      const least = model.workOf(id) === before[index] ? 0 : 1;
      const most = steps.length === 1 ? least : steps.length;
      assert.ok(heard >= least && heard <= most, `round ${round}: ${id} heard ${heard} times`);
    });
  }
});
