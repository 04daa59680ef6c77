import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeChange, judgeChange } from '../../domain/changes/judging.js';
import { MOST_CONTACTS } from '../../domain/directory/contacts.js';
import { oldRecord, openUpgradedPhone } from '../support/format1.js';
import { cleaner, clerk } from '../support/records.js';

const aContact = (name, facts) => ({ name, position: null, phone: null, email: null, ...facts });
const [ana, luis, raj] = ['Ana', 'Luis', 'Raj'].map((name) => aContact(name));

/** Applies changes that were each made while looking at `contacts`. */
const afterAll = (contacts, inputs, actor = clerk) => {
  let record = { path: 'clients/c', contacts };
  const outcomes = inputs.map((input) => {
    const plan = judgeChange(describeChange(record, 'changeContact', input), { record, actor });
    record = { ...record, ...plan.patch };
    return plan.reason ?? plan.outcome;
  });
  return [outcomes, record.contacts];
};

test('two people each add a contact while a third removes one, and all of it stands once', () => {
  const inputs = [{ contact: ana }, { contact: raj }, { former: luis }];
  assert.deepEqual(afterAll([luis], [...inputs, ...inputs]), [
    [...Array(3).fill('applied'), ...Array(3).fill('unchanged')],
    [ana, raj],
  ]);
});

test('edits to one contact conflict only on the same detail, or with its removal', () => {
  const edit = (facts) => ({ former: luis, contact: { ...luis, ...facts } });
  const [position, phone] = ['Security', '312 555 0100'];
  assert.deepEqual(
    afterAll(
      [luis],
      [edit({ position }), edit({ phone }), edit({ position: 'Porter' }), { former: luis }],
    ),
    [['applied', 'applied', 'conflict', 'conflict'], [{ ...luis, position, phone }]],
  );
  assert.deepEqual(afterAll([luis], [{ former: luis }, edit({ phone })]), [
    ['applied', 'conflict'],
    [],
  ]);
});

test('a contact past the limit, or from field staff, is refused', () => {
  const full = Array.from({ length: MOST_CONTACTS }, (_, at) => aContact(`Person ${at}`));
  assert.deepEqual(afterAll(full, [{ contact: ana }]), [['contactsFull'], full]);
  assert.deepEqual(afterAll([], [{ contact: ana }], cleaner), [['forbidden'], []]);
});

test('a contact queued by version 1.1.0 joins one that was added meanwhile', async () => {
  const queued = (await openUpgradedPhone()).valuesUnder('outbox/priya/');
  const change = queued.find(({ path }) => path === 'clients/harbor');
  const client = oldRecord(change.path);
  const record = { ...client, contacts: [...client.contacts, raj] };
  assert.deepEqual(
    judgeChange(change, { record, actor: clerk }).patch.contacts.map(({ name }) => name),
    ['Luis Ferrer', 'Raj', 'Ana Reyes'],
  );
});
