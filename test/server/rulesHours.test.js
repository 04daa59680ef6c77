import assert from 'node:assert/strict';
import { test } from 'node:test';
import { visitQueriesFor } from '../../domain/hours/queries.js';
import { newRecordFields } from '../../domain/records/registry.js';
import { monthOf } from '../../domain/time/periods.js';
import { everyVisitOf, openConcerns } from '../../src/repositories/hours.js';
import { aVisit, zone } from '../support/hours.js';
import { openRules } from '../support/rules.js';

const { company, as } = await openRules('demo-rules-hours');
await Promise.all(
  Object.entries({ maria: 'field', jose: 'field', alex: 'admin' }).map(([id, role]) =>
    company.person(role, { id }),
  ),
);

test('field staff find their own hours, and nobody else’s by any query', async () => {
  const [own, others] = ['maria', 'jose'].map((id) =>
    aVisit(id, '2026-02-02 08:00', '2026-02-02 10:00'),
  );
  for (const { id, path, ...visit } of [own, others]) await company.set(path, visit);
  const month = [{ ...monthOf('2026-02-02'), zone, week_starts_on: 0 }];
  const phone = as('maria');

  assert.deepEqual(await phone.find(visitQueriesFor(month, 'maria').dated), [own.id]);
  for (const spec of [
    ...[visitQueriesFor(month), visitQueriesFor(month, 'jose')].flatMap(Object.values),
    everyVisitOf(['maria', 'jose']),
    { path: 'visits', where: [['order_id', '==', own.order_id]] },
    openConcerns,
  ]) {
    await assert.rejects(phone.find(spec), { code: 'permission-denied' });
  }
  assert.equal(await phone.get(others.path), false);
  for (const name of ['approvals', 'carryovers', 'workedDays', 'personnel'])
    assert.deepEqual([await phone.list(name), await phone.get(`${name}/maria`)], [false, false]);
});

test('not even an admin’s phone writes hours, approvals or settings', async () => {
  for (const path of [
    'visits/v',
    'approvals/2026-02-01',
    'carryovers/c',
    'workedDays/d',
    'companySettings/hours',
  ])
    assert.equal(await as('alex').create(path, { user_id: 'alex' }), false);
});

test('a concern is created by its own person, unanswered, and never rewritten', async () => {
  const path = 'concerns/c';
  const fields = newRecordFields(path, { body: 'Wrong', week: '2026-02-01' }, { id: 'maria' });
  assert.equal(await as('jose').create(path, fields), false);
  for (const wrong of [
    { status: 'resolved' },
    { answer: 'Yes' },
    { week: null },
    { body: '' },
    { body: 'x'.repeat(2001) },
  ])
    assert.equal(await as('maria').create(path, { ...fields, ...wrong }), false);
  assert.equal(await as('maria').create(path, fields), true);
  assert.equal(await as('maria').update(path, { body: 'Other' }), false);
});
