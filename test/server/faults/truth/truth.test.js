import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import * as fc from 'fast-check';
import { MINUTE } from '../../../../domain/time/durations.js';
import { bindActions } from '../../../../src/repositories/actions.js';
import { commentOperations } from '../../../../src/repositories/comments.js';
import { taskOperations } from '../../../../src/repositories/tasks.js';
import { ticketOperations } from '../../../../src/repositories/tickets.js';
import { eventually } from '../../../support/company.js';
import { waitOutDayChange } from '../../../support/dayChange.js';
import { openDirectServer } from '../../../support/directServer.js';
import { listenOverHttp } from '../../../support/phoneTransport.js';
import { checkScreens, checkStorage, checkWorkingSet } from './checks.js';
import { openOffice } from './office.js';
import { screensOf } from './screens.js';

listenOverHttp();
const { createLivePhone } = await import('./livePhone.js');

const SEED = Number(process.env.SEED ?? 2027);
const ROUNDS = Math.ceil(Number(process.env.OPS ?? 80) / 40);
const FAULTS = ['none', 'none', 'none', 'none', 'slow', 'slow', 'lost'];

const createDice = (seed) => {
  const [rolls] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });
  const roll = () => rolls.next().value;
  return {
    oneOf: (items) => items[roll() % items.length],
    shuffled: (items) =>
      items
        .map((item) => [roll(), item])
        .sort(([a], [b]) => a - b)
        .map(([, item]) => item),
  };
};

const { oneOf, shuffled } = createDice(SEED);
const faultDice = createDice(SEED + 1);
let lastId = 1_000_000;
const world = {
  oneOf,
  // They sort in the order made, so that a seed picks the same records in every run.
  newId: () => `r${(lastId += 1)}`,
  errors: [],
  isCalm: true,
  needsAMinute: false,
  nextFault: () => (world.isCalm ? 'none' : faultDice.oneOf(FAULTS)),
  breathe: () => pause(60),
};

const screenNamesOf = (phone) => Object.keys(screensOf(phone.workspace().user));

const tapOn = (collection, builders, tap) => (phone) => {
  const { user, outbox, copy } = phone.workspace();
  const held = copy.known(collection);
  const record = held.get(oneOf([...held.keys()].sort()));
  return (
    record && tap(bindActions(builders, { user, newId: world.newId, add: outbox.add }), record)
  );
};

const navigate = (phone) => phone.show(screenNamesOf(phone).filter(() => oneOf([true, false])));
const mend = (phone) => phone.setCut(false);

const ON_A_PHONE = [
  ...[navigate, navigate, navigate, mend, mend],
  (phone) => phone.setCut(true),
  (phone) => phone.restart(),
  tapOn('tickets', ticketOperations, ({ create }) => create({ title: 'Blocked drain' })),
  tapOn('tickets', ticketOperations, ({ move }, ticket) => move(ticket, 'resolved', 'Fixed')),
  tapOn('tickets', commentOperations, ({ add }, ticket) => add(ticket, 'On my way')),
  tapOn('tasks', taskOperations, ({ finish }, task) => finish(task, !task.done)),
];

const checkOnceQuiet = async (phone, company) => {
  phone.setCut(false);
  await eventually(() => assert.equal(phone.workspace().outbox.ledger.size(), 0));
  await company.caughtUp();
  // Before the other screens open, because their answers would put much right.
  await eventually(() => checkStorage(phone, company));
  await eventually(() => checkWorkingSet(phone));
  phone.show(screenNamesOf(phone));
  await eventually(async () => {
    if (world.needsAMinute) phone.passMinute();
    await checkScreens(phone);
  });
};

test(`through outages, restarts and the office’s changes, phones come to show the truth (seed ${SEED})`, async (context) => {
  // The working set moves on with the day.
  await waitOutDayChange(3 * MINUTE);
  const backend = openDirectServer();
  const { company } = backend;
  await company.reset();
  const staff = await Promise.all(
    Object.entries({ Ana: 'field', Ben: 'field', Sue: 'supervisor' }).map(([full_name, role]) =>
      company.person(role, { full_name }),
    ),
  );
  const deeds = Object.values(await openOffice(backend, staff, world));
  await company.caughtUp();
  const phones = await Promise.all(staff.map((person) => createLivePhone(person, world)));
  context.after(() => Promise.all(phones.map((phone) => phone.close())));
  const checkAll = () => Promise.all(phones.map((phone) => checkOnceQuiet(phone, company)));

  await checkAll();
  for (let round = 0; round < ROUNDS; round += 1) {
    Object.assign(world, { isCalm: false, needsAMinute: false });
    phones.forEach(navigate);
    for (const deed of shuffled([...deeds, ...shuffled(deeds).slice(0, 7)])) {
      await Promise.all([deed(), oneOf(ON_A_PHONE)(oneOf(phones))]);
      await world.breathe();
    }
    world.isCalm = true;
    await checkAll();
  }
  assert.deepEqual(world.errors, []);
});
