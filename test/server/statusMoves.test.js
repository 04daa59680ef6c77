import assert from 'node:assert/strict';
import { test } from 'node:test';
import { staffOf } from '../support/calls.js';
import { openCompany } from '../support/company.js';

const company = openCompany();
await company.reset();
const staff = await staffOf(company);

const KINDS = {
  ticket: {
    statuses: ['open', 'in_progress', 'on_hold', 'resolved', 'closed'],
    forAll: [
      'open>in_progress',
      'open>on_hold',
      'open>resolved',
      'on_hold>in_progress',
      'in_progress>resolved',
      'resolved>open',
    ],
    forManagers: ['resolved>closed'],
    make: (user, status) => company.ticket(user, { status, assignee_id: user.id }),
    note: { resolution_note: 'Fixed' },
  },
  'work order': {
    statuses: ['scheduled', 'in_progress', 'completed', 'cancelled'],
    forAll: ['scheduled>in_progress', 'in_progress>completed'],
    forManagers: ['scheduled>cancelled', 'in_progress>cancelled'],
    note: { cancel_reason: 'other' },
    make: async (user, status, to) => {
      const order = await company.order(user, {
        status,
        assignee_ids: [user.id],
        started_at: status === 'scheduled' ? null : 1,
      });
      if (to === 'completed') await company.photo(user, order);
      return order;
    },
  },
};

for (const [kind, { statuses, forAll, forManagers, make, note }] of Object.entries(KINDS)) {
  for (const user of Object.values(staff)) {
    test(`every pair of ${kind} statuses, for an assigned ${user.role}`, async () => {
      const made = [];
      for (const from of statuses) {
        for (const to of statuses) {
          const { path } = await make(user, from, to);
          const { outcome } = await user.api.send({
            path,
            action: 'move',
            values: { status: to, ...note },
            seen: { status: from, reopen_count: 0 },
          });
          assert.equal((await company.read(path)).status, outcome === 'applied' ? to : from);
          if (outcome === 'applied') made.push(`${from}>${to}`);
          else assert.equal(outcome, 'refused');
        }
      }
      const expected = [
        ...forAll,
        ...(['supervisor', 'admin'].includes(user.role) ? forManagers : []),
      ];
      assert.deepEqual(made.sort(), expected.sort());
    });
  }
}
