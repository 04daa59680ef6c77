import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertOperation } from '../../conversions/convert.js';
import { STEPS } from '../../conversions/steps.js';
import { describeChange, judgeChange } from '../../domain/changes/judging.js';
import { accessFrom } from '../../domain/guides/grants.js';
import { wordingsOf } from '../../domain/guides/writing.js';
import { BLANK_GUIDE } from '../../domain/kinds/guides.js';
import { staffingOf } from '../../domain/schedule/cover.js';
import { withScheduleFields } from '../../domain/schedule/ownChanges.js';
import { mapValues } from '../../domain/shared/values.js';
import { DAY, HOUR, MINUTE } from '../../domain/time/durations.js';
import { createCopyRig } from '../support/copyRig.js';
import { openOldPhone, openUpgradedPhone } from '../support/format1.js';
import { aTicket, anOrder, cleaner, clerk, supervisor } from '../support/records.js';

const place = { client_id: 'c', site_id: 'tower' };
const [ticket, order] = [aTicket(place), anOrder(place)];
const callOut = anOrder({ ...place, created_by: cleaner.id });
const readersBy = (job, now = 0) => accessFrom([job], job.site_id, now).reader_ids;

/** The job after each `[actor, action, input, seen]` in turn. */
const after = (first, ...steps) =>
  steps.reduce((record, [actor, action, input, seen = record]) => {
    const change = describeChange(seen, action, input);
    const { patch = {} } = judgeChange(change, { record, actor, related: {}, at: 2000 });
    const changed_by = { ...record.changed_by, ...mapValues(patch, () => actor.id) };
    return { ...record, ...patch, changed_by };
  }, first);

const toBank = (actor) => [actor, 'edit', { site_id: 'bank' }];
const resolve = [cleaner, 'move', { status: 'resolved', resolution_note: 'Fixed' }];
const reopen = (actor) => [actor, 'move', { status: 'open' }];
const vouch = (actor, seen) => [actor, 'vouch', { user_ids: [cleaner.id] }, seen];
const crew = (...assignee_ids) => [supervisor, 'assign', { assignee_ids }];
const reported = { ...ticket, created_by: cleaner.id, assignee_id: null };
const assign = (seen) => [supervisor, 'assign', { assignee_id: cleaner.id }, seen];

const jose = { ...cleaner, id: 'jose' };
const josesOrder = anOrder({ ...place, assignee_ids: [jose.id], created_at: 1 });
const josesCallOut = { ...josesOrder, created_by: jose.id };

/** The order as the schedule staffs it while `away` is absent and `standIn` covers for them. */
const covered = (job, away, standIn) => {
  const [day, stored] = ['2027-01-08', withScheduleFields(job)];
  const absence = { first_day: day, last_day: day, covers: {}, created_at: 9000, updated_at: 9000 };
  const schedule = {
    absences: new Map([[away?.id, [{ ...absence, stand_in_id: standIn?.id }]]]),
    profiles: new Map([cleaner, jose].map(({ id }) => [id, { active: true }])),
  };
  return { ...stored, ...staffingOf(stored, stored.usual_ids, day, schedule) };
};

const OPENING = {
  'an order on which they stand in': covered(josesOrder, jose, cleaner),
  'a call-out on which they stand in, once vouched for': after(
    covered(josesCallOut, jose, cleaner),
    vouch(supervisor),
  ),
  'a call-out that they were put on, and also stand in on': covered(
    after(josesCallOut, crew(jose.id, cleaner.id)),
    jose,
    cleaner,
  ),
  'an order': order,
  'a ticket': ticket,
  'a ticket that they retitled': after(ticket, [cleaner, 'edit', { title: 'Drip' }]),
  'their own report, once assigned to them': after(reported, toBank(cleaner), assign()),
  'a ticket that a supervisor moved': after(ticket, toBank(supervisor)),
  'a ticket that a supervisor reopened': after(ticket, resolve, reopen(supervisor)),
  'a call-out that a supervisor vouched for': after(callOut, vouch(supervisor)),
  'a call-out that a supervisor put them back on': after(callOut, crew(), crew(cleaner.id)),
};

const CLOSED = {
  'their own report': reported,
  'their own call-out': callOut,
  'a call-out that they vouched for': after(callOut, vouch(cleaner)),
  'a call-out that the office vouched for': after(callOut, vouch(clerk)),
  'a call-out that a supervisor retitled': after(callOut, [supervisor, 'edit', { title: 'Spill' }]),
  'a call-out that a supervisor added a helper to': after(callOut, crew(cleaner.id, 'helper')),
  'a call-out that they moved before the word came': after(
    callOut,
    toBank(cleaner),
    vouch(supervisor, callOut),
  ),
  'a call-out that they moved afterwards': after(callOut, vouch(supervisor), toBank(cleaner)),
  'a call-out that they put off': after(callOut, vouch(supervisor), [
    cleaner,
    'edit',
    { scheduled_start: 90 * DAY },
  ]),
  'an assigned ticket that they moved': after(ticket, toBank(cleaner)),
  'a ticket that they moved while it was being assigned': after(
    reported,
    toBank(cleaner),
    assign(reported),
  ),
  'a call-out whose maker they stand in for': covered(josesCallOut, jose, cleaner),
  'a call-out that its maker moved while they were away': covered(
    after(covered(after(josesCallOut, crew(jose.id, cleaner.id)), cleaner), toBank(jose)),
  ),
  'a resolved ticket': after(ticket, resolve),
  'a ticket that they reopened': after(ticket, resolve, reopen(cleaner)),
  'an order that they were taken off': after(order, crew('helper')),
  'a cancelled order': { ...order, status: 'cancelled' },
};

for (const [what, job] of Object.entries({ ...OPENING, ...CLOSED })) {
  test(`a cleaner ${what in OPENING ? 'reads' : 'does not read'} the guide for ${what}`, () =>
    assert.equal(readersBy(job).includes(cleaner.id), what in OPENING));
}

test('an order’s grant ends a day after it is due, and a ticket’s only with the ticket', () => {
  const end = order.due_at + DAY;
  assert.deepEqual(
    [readersBy(order, end - 1), readersBy(order, end), readersBy({ ...ticket, due_at: 1 }, end)],
    [[cleaner.id], [], [cleaner.id]],
  );
});

test('each reader gets their own language, or else the one that there is', () => {
  const firstOf = (guide, language) => wordingsOf(guide, 'notes', language)[0].text;
  const both = { notes: 'Door', notes_es: 'Puerta' };
  assert.deepEqual(
    [firstOf(both, 'en'), firstOf(both, 'es'), firstOf({ ...both, notes_es: null }, 'es')],
    ['Door', 'Puerta', 'Door'],
  );
});

const PANEL = 'guides/tower/photos/panel';

/** A cleaner's phone with orders due on some days from now. The grant names only the first. */
const phoneWithOrdersIn = async (...days) => {
  const rig = await createCopyRig(cleaner);
  const now = rig.clock.now();
  const orders = days.map((day) => anOrder({ ...place, id: `in-${day}`, due_at: now + day * DAY }));
  const access = accessFrom(orders.slice(0, 1), 'tower', now);
  const photo = { storage_key: PANEL, size_bytes: 5, upload_state: 'uploaded', taken_at: 1 };
  orders.forEach((each) => rig.server.write(each.path, each));
  rig.server.write(PANEL, { ...photo, caption: 'Alarm panel' });
  rig.server.write('guides/tower', {
    ...BLANK_GUIDE,
    ...access,
    notes: 'Code 4471',
    created_at: 1,
  });
  while (!(await rig.keptPictures.find(PANEL)) && rig.clock.now() < now + HOUR) await rig.settle();
  rig.pictures.add(PANEL);
  await rig.relaunchOffline();
  return rig;
};

const assertHoldsGuide = (rig, isHeld) =>
  assert.deepEqual(
    [
      rig.isStored('Code 4471'),
      rig.isStored('Alarm panel'),
      rig.disk.files.size > 0,
      rig.pictures.has(PANEL),
    ],
    Array(4).fill(isHeld),
  );

test('with no signal, a guide and its photos stay until a day after the last order, and then leave', async () => {
  const rig = await phoneWithOrdersIn(0, 1);
  await rig.clock.pass(2 * DAY - HOUR);
  assertHoldsGuide(rig, true);
  await rig.clock.pass(HOUR + 2 * MINUTE);
  assertHoldsGuide(rig, false);
});

test('a guide that ran out while the app was closed leaves as it opens', async () => {
  const rig = await phoneWithOrdersIn(0);
  await rig.close();
  await rig.clock.pass(2 * DAY);
  assertHoldsGuide(rig, true);
  await rig.relaunchOffline();
  assertHoldsGuide(rig, false);
});

test('a phone whose clock is ahead gets back what the server still grants, and keeps it', async () => {
  const rig = await phoneWithOrdersIn(0);
  await rig.clock.pass(DAY + HOUR);
  assertHoldsGuide(rig, false);
  rig.server.setReachable(true);
  await rig.clock.pass(10 * MINUTE);
  assert.ok(rig.isStored('Code 4471') && rig.isStored('Alarm panel'));
});

test('desk staff keep every guide with no signal, and no grant', async () => {
  const guide = {
    ...BLANK_GUIDE,
    id: 'g',
    path: 'guides/g',
    notes: 'Code 4471',
    created_at: 1,
    updated_at: 1,
  };
  const rig = await createCopyRig(clerk, [guide]);
  await rig.relaunchOffline();
  assert.equal(rig.copy.find(guide.path).notes, 'Code 4471');
});

test('desk staff hear a guide’s new words, and not its readers coming and going', async () => {
  const path = 'guides/g';
  const times = { created_at: 1, written_at: 1, updated_at: 1 };
  const rig = await createCopyRig(clerk, [
    { ...BLANK_GUIDE, ...times, path, id: 'g', notes: '4471' },
  ]);
  const costOf = (fields) => rig.readsOf(() => rig.server.write(path, fields));
  assert.equal(await costOf({ reader_ids: [cleaner.id] }), 0);
  assert.equal(await costOf({ notes: '2280', written_at: rig.clock.now() }), 1);
  assert.equal(rig.copy.find(path).notes, '2280');

  await rig.close();
  await rig.clock.pass(DAY);
  rig.server.write(path, { notes: '9000', written_at: rig.clock.now() });
  await rig.relaunch();
  assert.equal(rig.copy.find(path).notes, '9000');
});

test('notes that version 1.1.0 queued or drafted go to the guide, and not to the directory', async () => {
  const phone = await openUpgradedPhone();
  const sent = phone
    .valuesUnder('outbox/')
    .filter(({ path, values }) => path.startsWith('sites/') && values.notes);
  assert.deepEqual(
    sent.map(({ action, values }) => [action, values]),
    [
      ['editGuide', { notes: 'Alarm code 4471' }],
      ['editGuide', { notes: 'Sign in with the guard. Door code 2280.' }],
    ],
  );
  const { seen } = phone.valuesUnder('draft/').find(({ route }) => route.name === 'SiteForm');
  assert.match(seen['guides/harbor-tower'].notes, /^Use the loading dock/);
  assert.equal('notes' in seen['sites/harbor-tower'], false);
});

test('a notice of version 1.1.0 keeps only the part of a site’s edit that was lost', async () => {
  const edit = (await openOldPhone())
    .valuesUnder('outbox/')
    .find(({ path }) => path === 'sites/prairie-loop');
  const actionsAfter = (loss) =>
    convertOperation(STEPS, { ...edit, loss }).map(({ action }) => action);
  assert.deepEqual(
    [{ fields: ['notes'] }, { fields: ['name'] }, { fields: null }].map(actionsAfter),
    [['editGuide'], ['edit'], ['edit', 'editGuide']],
  );
});
