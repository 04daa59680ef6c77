import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { absenceFrom } from '../../domain/kinds/absences.js';
import { workingDayOf } from '../../domain/time/workingDays.js';
import { clockTimeIn } from '../../domain/time/zones.js';
import { sweep } from '../../functions/src/sweeps/sweep.js';
import { LAST_DAY, PATTERNS, POOLS, SITES, createModel } from '../support/scheduleModel.js';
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
let [dana, daysSwept, lastTurn] = [null, 0, 0];
const nextTurn = () => ({ turn: (lastTurn += 1), id: `r${lastTurn}` });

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
  const facts = { ...nextTurn(), ...factsFor() };
  model[collection].push({ ...days, ...facts });
  return company.add(collection, dana, { ...stored, ...facts });
};
const takeOneOf = (entries) => {
  const gone = oneOf(entries.filter(({ is_for_good }) => !is_for_good));
  return gone && entries.splice(entries.indexOf(gone), 1)[0];
};
const removing = (collection) => () => {
  const gone = takeOneOf(model[collection]);
  return gone && change(dana, `${collection}/${gone.id}`, 'delete');
};

const pause = () => {
  const [{ stored, ...days }, site, { id, turn }] = [someDays(), oneOf(SITES), nextTurn()];
  model.pauses.push({ ...days, id, turn, site_ids: [site] });
  return change(dana, `series/${site}`, 'pause', stored, { id });
};
const resume = () => {
  const gone = takeOneOf(model.pauses);
  return gone && change(dana, `series/${gone.site_ids[0]}`, 'undo', { entry_id: gone.id });
};

const STEPS = [
  revise(({ time: old }) => {
    const time = otherThan(old, ['18:00', '22:00', '01:00']);
    return [{ scheduled_start: at(1, time) }, (night) => (night.time = time)];
  }),
  revise(({ weekdays: old }) => {
    const weekdays = otherThan(old, PATTERNS.map(model.weekdaysOf));
    return [{ weekdays }, (night) => (night.weekdays = weekdays)];
  }),
  revise(({ lead, mate: old }) => {
    const mate = old ? null : POOLS.mates[0];
    return [{ assignee_ids: [lead, mate].filter(Boolean) }, (night) => (night.mate = mate)];
  }),
  revise(({ lead: old, mate }) => {
    const lead = otherThan(old, POOLS.leads);
    return [{ assignee_ids: [lead, mate].filter(Boolean) }, (night) => (night.lead = lead)];
  }),
  pause,
  resume,
  adding('absences', () => ({
    user_id: oneOf([...POOLS.leads, ...POOLS.mates, ...POOLS.standIns]),
    stand_in_id: oneOf([null, ...POOLS.standIns]),
  })),
  adding('closures', () => ({ extent: oneOf(['all', 'sites']), site_ids: [oneOf(SITES)] })),
  removing('absences'),
  removing('closures'),
  () => sweep(server, at((daysSwept = Math.min(daysSwept + 1, 8)), '12:00')),
];

const handOver = () => {
  const [first, user_id] = [between(1, 24), oneOf(POOLS.leads)];
  const stand_in_id = otherThan(user_id, POOLS.leads);
  const facts = { ...nextTurn(), user_id, stand_in_id, is_for_good: true };
  model.absences.push({ ...facts, first, last: LAST_DAY });
  SITES.flatMap((site) => model.nights[site].slice(first))
    .filter(({ lead }) => lead === user_id)
    .forEach((night) => (night.lead = stand_in_id));
  return company.add('absences', dana, absenceFrom({ ...facts, first_day: day(first) }));
};

const addOneOff = () => {
  const { id, turn } = nextTurn();
  const [site, ahead, worker] = [oneOf(SITES), between(1, 24), oneOf(POOLS.leads)];
  model.cards.push({ id, site, ahead, worker, turn, madeIn: turn, time: '09:00' });
  const place = { client_id: 'harbor', site_id: site };
  return company.order(dana, {
    id,
    ...place,
    assignee_ids: [worker],
    scheduled_start: at(ahead, '09:00'),
  });
};

const mustBeMade = ({ turn, ahead }) => Boolean(turn) || ahead <= 14;

/** A change to one order, made as its user sees it. */
const changeOne = async () => {
  const card = oneOf(model.cards.filter((each) => mustBeMade(each) && model.wanted(each).crew));
  if (!card) return;
  const [{ crew, time }, { lead }] = [model.wanted(card), model.nights[card.site][card.ahead]];
  const path = `workOrders/${card.id}`;
  const kind = oneOf(['cover', 'cover', 'time', 'day', 'day', 'cancel']);
  if (kind === 'cancel') {
    card.isCancelled = true;
    await change(dana, path, 'move', { status: 'cancelled', cancel_reason: 'client' });
  } else if (kind !== 'cover') {
    const ahead = kind === 'day' ? between(1, 20) : card.ahead;
    const isHome = card.id.endsWith(day(ahead));
    Object.assign(card, { ahead, turn: isHome ? 0 : nextTurn().turn });
    card.time = otherThan(time, ['19:30', '20:30']);
    await change(dana, path, 'edit', { scheduled_start: at(ahead, card.time) });
  } else if (!card.worker && !card.cover && crew.includes(lead)) {
    card.cover = oneOf(POOLS.extras);
    const assignee_ids = crew.map((id) => (id === lead ? card.cover : id));
    await change(dana, path, 'assign', { assignee_ids });
  }
};

const checkOrders = async (label) => {
  const { zone } = server.company;
  const orders = new Map((await company.all('workOrders')).map((order) => [order.id, order]));
  for (const card of model.cards) {
    const order = orders.get(card.id);
    orders.delete(card.id);
    if (!order && !mustBeMade(card)) continue;
    const found =
      order?.status === 'scheduled'
        ? {
            day: workingDayOf(zone, order.scheduled_start),
            time: clockTimeIn(zone, order.scheduled_start),
            crew: [...order.assignee_ids].sort(),
          }
        : { reason: order?.cancel_reason ?? 'other' };
    assert.deepEqual([label, card.id, found], [label, card.id, model.wanted(card)]);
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
    const byHand = oneOf([changeOne, changeOne, changeOne, addOneOff]);
    const steps = [oneOf([byHand, oneOf(STEPS)]), ...more];
    // A hand-over reaches a series only with its event, so no edit of that round could see it.
    if (between(1, 6) === 1) steps.splice(-1, 1, handOver);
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

    const label = `round ${round} (${steps.map((step) => step.name || STEPS.indexOf(step))})`;
    await checkOrders(label);
    people.forEach((id, index) => {
      const heard = news.filter(({ user_id }) => user_id === id).length;
      const least = model.workOf(id) === before[index] ? 0 : 1;
      const most = steps.length === 1 ? least : steps.length;
      assert.ok(heard >= least && heard <= most, `${label}: ${id} heard ${heard} times`);
    });
  }
});
