import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeChange, judgeChange } from '../../domain/changes/judging.js';
import { anOrder, supervisor } from '../support/records.js';

const shift = (...times) => {
  const [start, end] = times.map((time) => new Date(`2027-01-${time}`).getTime());
  return { scheduled_start: start, scheduled_end: end };
};

test('when one supervisor extends Wednesday and another moves it to Monday, the first wins whole', () => {
  const seen = anOrder(shift('13T18:00', '13T19:00'));
  const edits = [shift('13T18:00', '13T19:30'), shift('11T18:00', '11T19:00')];
  for (const [first, second] of [edits, edits.toReversed()]) {
    const { outcome, patch } = judgeChange(describeChange(seen, 'edit', second), {
      record: { ...seen, ...first },
      actor: supervisor,
      at: 500,
    });
    assert.deepEqual([outcome, patch], ['conflict', undefined]);
  }
});
