import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rfpFormSchema } from '../../domain/kinds/rfps.js';
import { newRecordFields } from '../../domain/records/registry.js';
import { wholeDayDue } from '../../domain/time/due.js';
import { DAY, HOUR } from '../../domain/time/durations.js';
import { sweep } from '../../functions/src/sweeps/sweep.js';
import { rfpOperations, stageTotals } from '../../src/repositories/rfps.js';
import { openOffice } from '../support/office.js';
import { openRules } from '../support/rules.js';
import { shapeFaultsOf } from '../support/storedShapes.js';

const PROJECT = 'demo-rfps';
const { as } = await openRules(PROJECT);
const { company, server, staff, trigger, act, upload } = openOffice(PROJECT);

const bidOn = async (rfp, facts) =>
  trigger(await company.add(`${rfp.path}/bids`, staff.priya, { amount: 50000, ...facts }));
const worthOf = async ({ path }) => (await company.read(path))[stageTotals('won').sum];
const placeOf = async ({ path }) => {
  const { client_id, rfp_id, bid_id, field_visible } = await company.read(path);
  assert.equal(field_visible, false);
  return [client_id, rfp_id, bid_id];
};

test('an RFP counts for its accepted bid, and for its estimate while it has none', async () => {
  const rfp = await company.rfp(staff.priya, { stage: 'won' });
  await bidOn(rfp, { status: 'rejected', amount: 70000 });
  const bid = await bidOn(rfp, { status: 'accepted' });
  assert.equal(await worthOf(rfp), 50000);
  await act(staff.priya, rfp, 'edit', { est_value: 60000 });
  assert.equal(await worthOf(rfp), 50000);
  await act(staff.priya, bid, 'delete');
  assert.equal(await worthOf(rfp), 60000);
});

test('an RFP’s files follow it to another client, one that arrives late too', async () => {
  const rfp = await company.rfp(staff.priya, { client_id: 'old', prospect_name: null });
  const filed = { rfp_id: rfp.id, client_id: 'old' };
  const early = await upload(staff.priya, filed);
  await act(staff.priya, rfp, 'edit', { client_id: 'new' });
  assert.deepEqual(await placeOf(early), ['new', rfp.id, null]);
  assert.deepEqual(await placeOf(await upload(staff.dana, filed)), ['new', rfp.id, null]);
});

test('a mistaken bid or RFP is deleted by its owner or the office, and no file is lost', async () => {
  const rfp = await trigger(await company.rfp(staff.priya, { client_id: 'c' }));
  const [bid, other] = [await bidOn(rfp), await bidOn(rfp)];
  const file = await upload(staff.dana, { rfp_id: rfp.id, bid_id: bid.id });
  for (const person of [staff.maria, staff.dana]) {
    for (const record of [bid, rfp])
      assert.equal((await act(person, record, 'delete')).reason, 'forbidden');
  }
  await act(staff.priya, bid, 'delete');
  assert.deepEqual(await placeOf(file), ['c', rfp.id, null]);
  await act(staff.priya, rfp, 'delete');
  assert.deepEqual(await placeOf(file), ['c', null, null]);
  assert.equal((await company.read(other.path)).deleted, true);

  const late = `${rfp.path}/bids/late`;
  assert.equal(
    await as('dana').create(late, newRecordFields(late, { amount: 1 }, staff.dana)),
    false,
  );
  await sweep(server, rfp.due_at + HOUR);
  assert.deepEqual(await company.all('notifications'), []);
});

test('an issue date cannot follow the due date: in the form, the rules or a change', async () => {
  const due_at = wholeDayDue(new Date('2027-03-01T12:00'));
  const rfp = await company.rfp(staff.priya, { due_at, issued_on: '2027-03-01' });
  assert.deepEqual(
    ['2027-03-01', '2027-03-02'].map((issued_on) =>
      rfpFormSchema.isValidSync({ ...rfp, issued_on }),
    ),
    [true, false],
  );
  const creates = (issued_on) =>
    as('priya').create('rfps/new', newRecordFields('rfps/new', { ...rfp, issued_on }, staff.priya));
  assert.deepEqual([await creates('2027-03-04'), await creates('2027-03-01')], [false, true]);
  assert.equal(
    (await act(staff.priya, rfp, 'edit', { due_at: due_at - 3 * DAY })).reason,
    'invalid',
  );
});

test('a walk-through reminds the owner a day ahead, again if it moves, and not once it is lost', async () => {
  const [at, due_at] = [3, 60].map((days) => (Math.round(Date.now() / HOUR) + days * 24) * HOUR);
  const rfp = await trigger(await company.rfp(staff.priya, { walkthrough_at: at, due_at }));
  const heardBy = async (...times) => {
    for (const time of times) await sweep(server, time);
    const told = await company.notificationsOf(staff.priya);
    return told.filter(({ type, body }) => type === 'due_soon' && /^Walk-through .*\d/.test(body))
      .length;
  };
  assert.deepEqual([await heardBy(at - DAY - 1), await heardBy(at - DAY, at - HOUR)], [0, 1]);
  const { record } = await act(staff.priya, rfp, 'edit', { walkthrough_at: at + 7 * DAY });
  assert.equal(await heardBy(at + 6 * DAY), 2);
  await act(staff.priya, record, 'edit', { walkthrough_at: at + 14 * DAY, stage: 'lost' });
  assert.equal(await heardBy(at + 13 * DAY), 2);
});

const makeClient = (person, rfp, clients = []) => {
  const { action, values } = rfpOperations.makeClient({ newId: () => 'fresh' }, rfp, clients);
  return act(person, rfp, action, values);
};
const wonFrom = (prospect_name) => company.rfp(staff.priya, { prospect_name, stage: 'won' });

test('people who make one prospect a client at once make one client, from any of its RFPs', async () => {
  const [lobby, garage] = [await wonFrom('The Marlowe'), await wonFrom('the marlowe.')];
  assert.equal((await makeClient(staff.maria, lobby)).reason, 'forbidden');
  const answers = await Promise.all([
    makeClient(staff.priya, lobby),
    makeClient(staff.dana, garage),
  ]);
  answers.push(await makeClient(staff.dana, lobby));
  assert.deepEqual(
    answers.map(({ outcome }) => outcome),
    ['applied', 'applied', 'unchanged'],
  );
  const [client, ...twins] = await company.all('clients');
  const linked = (await company.all('rfps')).map(({ client_id }) => client_id);
  assert.deepEqual([twins, linked, shapeFaultsOf(client)], [[], [client.id, client.id], []]);
});

test('no client is made for an RFP that has another by now, nor is a renamed one taken for it', async () => {
  const [first, second, third] = await Promise.all(Array(3).fill('The Marlowe').map(wonFrom));
  await act(staff.dana, first, 'edit', { client_id: 'other', prospect_name: null });
  assert.equal((await makeClient(staff.priya, first)).outcome, 'conflict');
  assert.deepEqual(await company.all('clients'), []);

  await makeClient(staff.priya, second);
  const [made] = await company.all('clients');
  const { record: renamed } = await act(staff.priya, made, 'edit', { name: 'Harbor Hotels' });
  assert.equal((await makeClient(staff.priya, third, [renamed])).record.client_id, 'fresh');
});
