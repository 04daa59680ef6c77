import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertDraft } from '../../conversions/convert.js';
import { STEPS } from '../../conversions/steps.js';
import { checklists } from '../../conversions/steps/checklists.js';
import { checklistField, reviseChecklist } from '../../domain/jobs/checklist.js';
import { newRecordFields } from '../../domain/records/registry.js';
import { oldRecord } from '../support/format1.js';
import { openJob } from '../support/job.js';
import { LEAST_INPUT, supervisor } from '../support/records.js';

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

test('a format 1 checklist of over 300 lines can be edited and repeated, but not lengthened', () => {
  const text = Array.from({ length: 400 }, (_, room) => `Room ${room}`).join('\n');
  const { checklist: lines } = checklists.records.series({ checklist: text });
  const job = openJob({ checklist: lines });
  const respelt = { lines, text: text.replace('Room 7', 'Rooms 7') };
  assert.ok(checklistField.isValidSync(respelt));
  for (const values of [{ title: 'Hotel' }, { checklist: respelt }])
    assert.equal(job.tap(supervisor, 1, 'edit', values).outcome, 'applied');
  const repeated = { ...LEAST_INPUT.series, checklist: job.order().checklist };
  assert.equal(newRecordFields('series/one', repeated, supervisor).checklist.length, 400);
  assert.throws(() => checklistField.validateSync({ lines, text: `${text}\nRoof` }), {
    errors: [{ key: 'tooManyLines', max: 400 }],
  });

  const longest = checklists.records.series({ checklist: 'a\n'.repeat(2000) }).checklist;
  assert.deepEqual(
    [longest, [...longest, lines[0]]].map((each) => checklistField.isValidSync(each)),
    [true, false],
  );
});
