import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeChange, judgeChange } from '../../domain/changes/judging.js';
import { inspectionFingerprints } from '../../domain/inspections/sheet.js';
import { checklistOf } from '../../domain/jobs/checklist.js';
import { orderFingerprints, signatureOnOrder } from '../../domain/signatures/orders.js';
import {
  DRAWING_LENGTH,
  changesSince,
  signatureSchema,
  withPoint,
} from '../../domain/signatures/signature.js';
import { HOUR, MINUTE } from '../../domain/time/durations.js';
import { areaRated, signatureOver } from '../support/inspections.js';
import { anOrder, cleaner, clerk } from '../support/records.js';
import { FINISH, reportOn } from '../support/reports.js';

test('a drawing stays on its pad, and within its length', () => {
  assert.equal(withPoint('M1 1L1 1', { x: -20.4, y: 900 }), 'M1 1L1 1L0 300');
  assert.equal(withPoint('M1 1L1 1', { x: 2, y: 2 }), 'M1 1L1 1');
  assert.equal(withPoint('M1 1L1 1', { x: 2, y: 2 }, { begins: true }), 'M1 1L1 1M2 2L2 2');
  let drawing = '';
  for (let step = 0; step < 5000; step += 1)
    drawing = withPoint(drawing, { x: (step % 50) * 10, y: 100 });
  assert.ok(drawing.length <= DRAWING_LENGTH);
  assert.ok(signatureSchema.isValidSync(signatureOver([], { drawing })));
});

test('a signature needs a name and a drawing that is only a drawing', () => {
  for (const facts of [{ name: ' ' }, { drawing: '' }, { drawing: 'M1 1L1 1"/><script>' }])
    assert.equal(signatureSchema.isValidSync(signatureOver([], facts)), false);
});

test('an inspection’s lines that changed after signing are known, and trimming is no change', () => {
  const printsOf = (notes, ...ratings) =>
    inspectionFingerprints({ notes, areas: [areaRated(ratings)] });
  const signature = signatureOver(printsOf('', { rating: 'fail', note: 'Dust ' }, 'fail'));
  assert.deepEqual(
    changesSince(signature, printsOf(null, { rating: 'fail', note: 'Dust' }, 'pass')),
    {
      ids: ['0-1'],
      removed: 0,
    },
  );
});

test('a proof of service prints its signature, and marks what came after it', () => {
  const checklist = 'Mop\nDust';
  const order = anOrder({ checklist });
  const ticks = [{ line_id: order.checklist[0].id, undone_at: null }];
  const signature = signatureOver(
    orderFingerprints({ order, checklist: checklistOf(order, ticks), photos: [{ id: 'gone' }] }),
    { signed_at: FINISH - HOUR },
  );
  const page = reportOn({ checklist, signature });
  assert.ok(page.includes(`d="${signature.drawing}"`));
  assert.match(page, /Joan Mercer.*\s*.*Signed Jan 11, 2027, 10:30\sPM/);
  assert.deepEqual(page.match(/\w+(?= <span class="changed">Changed after signing)/g), ['Dust']);
  assert.match(page, /1 item was added or changed after signing\. 1 item was removed/);
});

test('a crewmate’s tick or photo from before a signature is no change, however late it arrives', () => {
  const order = anOrder({ checklist: 'Mop\nDust' });
  const signature = signatureOver(
    orderFingerprints({ order, checklist: checklistOf(order, []), photos: [] }),
  );
  const photos = Object.entries({ Earlier: -MINUTE, Later: MINUTE }).map(([caption, gap]) => ({
    ...{ id: caption, caption, phase: 'after', picture: 'data:,' },
    ...{ taken_at: FINISH - HOUR, tapped_at: signature.signed_at + gap, created_at: FINISH + HOUR },
  }));
  const signed = { signature, changed_by: { signature: cleaner.id } };
  const markedWith = (checklist) =>
    reportOn({ checklist, ...signed }, { photos }).match(/\w+(?= <span class="changed">Changed)/g);
  const [mop, dust] = order.checklist;
  assert.deepEqual(markedWith([mop, dust]), ['Later']);
  assert.deepEqual(markedWith([mop, { ...dust, text: 'Rust' }]), ['Rust', 'Later']);
});

test('what the signature’s taker adds afterwards is a change, whatever their clock said', () => {
  const order = anOrder({ checklist: 'Mop' });
  const signature = signatureOver(
    orderFingerprints({ order, checklist: checklistOf(order, []), photos: [] }),
  );
  const [{ id: line_id }, at] = [order.checklist[0], signature.signed_at - MINUTE];
  const changedBy = (by) => {
    const job = {
      order: { ...order, signature, changed_by: { signature: cleaner.id } },
      checklist: checklistOf(order, [{ line_id, by, at, undone_at: null }]),
      photos: [{ id: 'photo', uploaded_by: by, tapped_at: at, created_at: at }],
    };
    return changesSince(signatureOnOrder(job), orderFingerprints(job)).ids;
  };
  assert.deepEqual([changedBy('crewmate'), changedBy(cleaner.id)], [[], [line_id, 'photo']]);
});

test('a signature lands late, but never takes the place of one that its sender did not see', () => {
  const [first, second] = ['M1 1L1 1', 'M2 2L2 2'].map((drawing) => signatureOver([], { drawing }));
  const outcomeOf = (seen, stored, actor = cleaner) =>
    judgeChange(describeChange(anOrder(seen), 'sign', second), {
      record: anOrder(stored),
      actor,
      at: 5,
    }).outcome;
  const signed = { status: 'in_progress', signature: first };
  assert.equal(outcomeOf({}, { status: 'completed' }), 'applied');
  assert.equal(outcomeOf(signed, signed), 'applied');
  assert.equal(outcomeOf({}, signed), 'conflict');
  assert.equal(outcomeOf(signed, { ...signed, status: 'completed' }), 'refused');
  assert.equal(outcomeOf({}, { status: 'in_progress' }, clerk), 'refused');
});
