import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertDraft } from '../../conversions/convert.js';
import { STEPS } from '../../conversions/steps.js';
import { reviseChecklist } from '../../domain/jobs/checklist.js';
import { oldRecord } from '../support/format1.js';

test('saving a format 1 draft of an edit keeps each stored line a task, with its id', () => {
  const stored = oldRecord('workOrders/harbor-tonight');
  const { values, seen } = convertDraft(STEPS, {
    route: { name: 'OrderForm', params: { id: stored.id } },
    values: { checklist: `${stored.checklist}\nRefill the soap` },
    seen: { [stored.path]: stored },
    files: [],
  });
  const order = seen[stored.path];
  const lines = reviseChecklist(order, values.checklist, 'salt');
  assert.deepEqual(
    lines.slice(0, -1).map(({ id, is_heading }) => [id, is_heading]),
    order.checklist.map(({ id }) => [id, false]),
  );
  assert.deepEqual([lines.length, lines.at(-1).text], [8, 'Refill the soap']);
});
