import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '../../domain/time/durations.js';
import { idOf } from '../../domain/records/paths.js';
import { kindOf, newRecordFields } from '../../domain/records/registry.js';
import { pick } from '../../domain/shared/values.js';
import { LEAST_INPUT } from '../support/records.js';
import { openRules } from '../support/rules.js';

const { company, as } = await openRules('demo-values');
const admin = await company.person('admin', { id: 'admin' });
await company.person('office', { id: 'office' });
await company.ticket(admin, { id: 't' });
await company.site(admin, { id: 'c' }, { id: 'of-c' });
await company.rfp(admin, { id: 'r' });

const letters = (count) => 'x'.repeat(count);
const text = (max) => ({
  valid: ['x', letters(max), 'two\nlines'],
  invalid: ['', ' ', '\u00a0', ' padded', letters(max + 1), 5],
});
const title = {
  valid: [letters(120), '😀'.repeat(60)],
  invalid: [null, '😀'.repeat(61), ...text(120).invalid],
};
const day = {
  valid: [null, '2028-02-29'],
  invalid: ['2027-02-29', '2027-13-01', '1/2/2027', 20270101],
};
const amount = { valid: [19.99, 0.07, 1, 1e9], invalid: [0, -1, 1.005, '5', 1e9 + 1, NaN] };
const crewOf = (size) => Array.from({ length: size }, (_, index) => `p${index}`);
const linesOf = (count) => crewOf(count).map((id) => ({ id, text: 'Mop', is_heading: false }));

// One table for both the schemas and the rules, which cannot share code.
const CASES = {
  tickets: {
    title,
    description: text(4000),
    priority: { valid: ['urgent'], invalid: ['asap', null] },
    client_id: { valid: [null, 'c-1'], invalid: ['a/b', ''] },
    due_at: { valid: [null, 1e12], invalid: ['soon', 5e12] },
  },
  workOrders: {
    title,
    checklist: { valid: [[], linesOf(2000)], invalid: [linesOf(2001), 'Mop', null] },
    client_id: { valid: ['c'], invalid: [null] },
    scheduled_end: {
      valid: [null, 1e12, 1e12 + 31 * DAY],
      invalid: [1e12 - 1, 1e12 + 31 * DAY + 1],
    },
    assignee_ids: {
      valid: [[], crewOf(20)],
      invalid: [crewOf(21), ['a', 'a'], ['a/b'], ['a b'], [5], 'a'],
    },
  },
  series: {
    repeat: { valid: ['monthly', 'quarterly', 'halfYearly', 'yearly'], invalid: ['hourly', null] },
    weekdays: { valid: [[0, 6]], invalid: [[], [7], ['1'], 1] },
    month_day: { valid: ['eve', 'weekday', 'lastWeekday'], invalid: ['first', null] },
    first_on: { valid: ['2028-02-29'], invalid: [null, ...day.invalid] },
    ends_on: { ...day, invalid: ['2001-09-08', ...day.invalid] },
  },
  absences: {
    user_id: { valid: ['a'], invalid: [null, 'a/b'] },
    stand_in_id: { valid: [null, 'a'], invalid: ['a/b'] },
    covers: { valid: [{ s: 'a', 's-2028-02-02': null }], invalid: [null, ['a'], 'a'] },
    last_day: {
      valid: ['2028-02-01', '2029-01-31'],
      invalid: [null, '2028-01-31', '2029-02-01', '2028-02-30'],
    },
  },
  closures: {
    name: text(120),
    extent: { valid: ['all'], invalid: ['clients', 'sites', 'some'] },
    site_ids: { valid: [crewOf(500)], invalid: [crewOf(501), ['a/b'], 'a'] },
  },
  'tickets/t/comments': { body: text(2000) },
  'tickets/t/photos': {
    caption: text(200),
    mime: { valid: ['image/jpeg'], invalid: ['text/html'] },
    phase: { valid: [null], invalid: ['during'] },
  },
  tasks: { title, notes: text(2000), priority: { valid: ['high'], invalid: ['urgent'] } },
  clients: {
    name: title,
    email: {
      valid: [null, "o'neil+x@a.example"],
      invalid: ['A@a.example', 'a@b', 'a b@c.example'],
    },
    phone: {
      valid: [null, '(312) 555-0100', '+52 55 1234 5678', '312.555.0100 Ext. 12'],
      invalid: ['12345', 'call me', '*#06#'],
    },
  },
  sites: {
    address: text(300),
    lat: { valid: [null], invalid: [41, 91] },
    supervisor_id: { valid: [null, 'admin'], invalid: ['a/b', 5] },
  },
  rfps: {
    est_value: amount,
    issued_on: { ...day, valid: [null, '2000-02-29'] },
    notes: text(4000),
    contact_name: text(120),
    walkthrough_at: { valid: [null, 1e12], invalid: ['soon', 5e12] },
    prospect_name: { valid: ['x'], invalid: [null] },
    stage: { valid: ['won'], invalid: ['open'] },
  },
  'rfps/r/bids': { amount, submitted_on: day, status: { valid: ['accepted'], invalid: ['won'] } },
  files: {
    name: { valid: ['../a b/ñ#?.pdf', letters(255)], invalid: ['', letters(256)] },
    size_bytes: { valid: [1, 25 * 1024 * 1024], invalid: [0, 25 * 1024 * 1024 + 1, 1.5] },
    mime: { valid: ['application/vnd.ms-excel'], invalid: ['pdf', 'a/b\r\nX: y'] },
    category: { valid: ['contract'], invalid: ['other'] },
    expires_on: day,
    extension: { valid: [null, 'numbers'], invalid: ['', 'PDF', '../x', letters(11)] },
  },
};

const draftIn = (collection) => {
  const path = `${collection}/${randomUUID()}`;
  return {
    path,
    kind: kindOf(path),
    fields: newRecordFields(path, LEAST_INPUT[idOf(collection)], admin),
  };
};

for (const [collection, byField] of Object.entries(CASES)) {
  for (const [field, { valid, invalid }] of Object.entries(byField)) {
    test(`schema and rules agree on ${collection}.${field}`, async () => {
      for (const value of [...valid, ...invalid]) {
        const { path, kind, fields } = draftIn(collection);
        const values = { ...pick(fields, Object.keys(kind.schema.fields)), [field]: value };
        const verdicts = [
          kind.schema.isValidSync(values, { strict: true }),
          await as('admin').create(path, {
            ...fields,
            ...values,
            ...kind.initial?.(values, { path, actor: admin }),
          }),
        ];
        assert.deepEqual(
          verdicts,
          Array(2).fill(valid.includes(value)),
          JSON.stringify({ value, verdicts }),
        );
      }
    });
  }
}

const FORGERIES = {
  tickets: [
    { status: 'closed' },
    { number: 1 },
    { past_assignee_ids: ['x'] },
    { search_words: ['x'] },
  ],
  workOrders: [
    { status: 'completed' },
    { due_at: 1 },
    { started_at: 1 },
    { visits: [{ user_id: 'x' }] },
    { lines_done: 5 },
    { checked_findings: ['short'] },
  ],
  'tickets/t/photos': [{ upload_state: 'uploaded' }, { storage_key: 'files/other' }],
  series: [{ made_days: ['2099-01-01'] }, { changes: [{}] }, { pauses: [{}] }, { copy_id: 'c' }],
  absences: [{ handed_over: true }, { decided_at: 1 }],
  tasks: [{ done: true }],
  clients: [{ contacts: [{ name: '' }] }],
  files: [
    { upload_state: 'uploaded' },
    { storage_key: 'files/other' },
    { reader_id: 'office' },
    { replaces_id: 'other' },
    { rfp_id: 'r' },
    { bid_id: 'b' },
    { superseded: true },
    { person_left: true },
  ],
};

for (const collection of Object.keys(CASES)) {
  test(`a new record in ${collection} cannot forge what is not its creator’s to say`, async () => {
    const owner = draftIn(collection).kind.owner;
    for (const forged of [
      { [owner]: 'office' },
      { extra: 1 },
      { updated_at: 1 },
      { created_at: 1 },
      ...(FORGERIES[collection] ?? []),
    ]) {
      const { path, fields } = draftIn(collection);
      assert.equal(
        await as('admin').create(path, { ...fields, ...forged }),
        false,
        JSON.stringify(forged),
      );
    }
  });
}

const OPTIONAL = {
  tickets: ['category', 'description', 'order_id', 'supplies'],
  'tickets/t/photos': ['caption', 'thumbnail_bytes'],
  tasks: ['notes'],
  clients: ['contact_name', 'email', 'notes', 'phone'],
  rfps: [
    'accepted_value',
    'contact_name',
    'email',
    'notes',
    'phone',
    'pipeline_value',
    'walkthrough_at',
  ],
  'rfps/r/bids': ['notes'],
  sites: ['supervisor_id'],
  files: ['site_id'],
};

for (const collection of Object.keys(CASES)) {
  test(`a new record in ${collection} may leave out its optional fields, and no other`, async () => {
    const needless = [];
    for (const field of Object.keys(draftIn(collection).fields).sort()) {
      const { path, fields } = draftIn(collection);
      delete fields[field];
      if (await as('admin').create(path, fields)) needless.push(field);
    }
    assert.deepEqual(needless, OPTIONAL[collection] ?? []);
  });
}

for (const collection of ['tickets', 'workOrders', 'series', 'files']) {
  test(`a new record in ${collection} can be only at a site of its own client`, async () => {
    const verdicts = [];
    for (const client_id of ['c', 'other']) {
      for (const site_id of ['of-c', 'absent']) {
        const { path, fields } = draftIn(collection);
        verdicts.push(await as('admin').create(path, { ...fields, client_id, site_id }));
      }
    }
    assert.deepEqual(verdicts, [true, false, false, false]);
  });
}

test('a phone cannot take the id of a series’ coming order', async () => {
  const { fields } = draftIn('workOrders');
  assert.equal(await as('admin').create('workOrders/porter-2027-03-01', fields), false);
  assert.equal(await as('admin').create('workOrders/porter', fields), true);
});
