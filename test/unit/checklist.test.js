import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checklistField, linesOf, reviseChecklist } from '../../domain/jobs/checklist.js';
import { readLines, textOf } from '../../domain/jobs/checklistText.js';
import { DAY } from '../../domain/time/durations.js';
import { openJob } from '../support/job.js';
import { createRig } from '../support/outboxRig.js';
import { anOrder, cleaner, personWith, supervisor } from '../support/records.js';

const mate = personWith('field', 'mate');
const PHOTOS = [{ path: 'workOrders/one/photos/p' }];

const read = (...rows) =>
  readLines(rows.join('\n')).map(({ text, is_heading }) => (is_heading ? `# ${text}` : text));
const marks = (job) =>
  job.checklist().tasks.map(({ text, ticks }) => (ticks.length > 0 ? `✓ ${text}` : text));
const tickAll = (job, person, at) =>
  job.checklist().tasks.forEach((line) => job.tap(person, at, 'tick', line));
const roomsUpTo = (length) =>
  Array.from({ length }, (_, at) => `Vacuum and dust room ${at}`).join('\n');

test('pasted bullets, boxes and numbers are dropped, and so is a line with no words', () => {
  const marked = [
    '- [ ] ',
    '☐ ',
    '\uf0b7\t',
    'o\t',
    '•',
    '* [x] ',
    '1. ',
    '12) ',
    '2.1\t',
    'a) ',
    '-',
  ];
  assert.deepEqual(
    read(...marked.map((mark) => `${mark}Mop  the floor\r`), '---', '', '☐', '___', '#'),
    marked.map(() => 'Mop the floor'),
  );
  const plain = ['2 coats of wax', '1.5 oz a gallon', 'o bien trapear', 'E. wing', '3rd floor'];
  assert.deepEqual(read(...plain), plain);
});

test('a heading has a colon or a #, or capitals among other lines in a list that opens with one', () => {
  assert.deepEqual(read('Mop', '1. Lobby:', '## Kitchen', 'LOCK UP'), [
    'Mop',
    '# Lobby',
    '# Kitchen',
    'LOCK UP',
  ]);
  assert.deepEqual(read('BAÑOS', 'Mop', 'FLOOR 2', '101'), ['# BAÑOS', 'Mop', '# FLOOR 2', '101']);
  assert.deepEqual(read('MOP', 'DUST'), ['MOP', 'DUST']);
});

test('whichever lines are switched to headings or tasks, the text reads back the same', () => {
  const texts = ['LOBBY', 'Mop', 'HVAC', 'Floor 2'];
  for (let choice = 0; choice < 16; choice += 1) {
    const lines = texts.map((text, at) => ({ text, is_heading: Boolean(choice & (1 << at)) }));
    assert.deepEqual(readLines(textOf(lines)), lines);
  }
  const stored = ['Lobby:', '# 5 lift'].map((text) => ({ text, is_heading: false }));
  assert.deepEqual(readLines(textOf(stored)), stored);
});

test('a checklist takes 300 lines and no more, and passes over what is not a line', () => {
  assert.equal(checklistField.validateSync(roomsUpTo(300)).length, 300);
  assert.throws(() => checklistField.validateSync(roomsUpTo(301)), {
    errors: [{ key: 'tooManyLines', max: 300 }],
  });
  const [line] = checklistField.cast('Mop');
  assert.equal(checklistField.isValidSync([line, line]), false);
  assert.deepEqual(linesOf({ checklist: [null, 5, { id: 'a', text: {} }, line] }), [line]);
});

// Each new line's place in the old list, or null for a new one.
const REVISIONS = [
  ['Mpo the flor,Vaccum', 'Mop the floor,Vacuum', [0, 1]],
  ['limpiar banos,rest rooms', 'Limpiar baños.,Restrooms', [0, 1]],
  ['Mop,Dust,Wax', 'Wax,Mop,Dust', [2, 0, 1]],
  [
    'Lock doors,Room 12,Wing A,East hall',
    'Unlock doors,Room 13,Wing B,West hall',
    [null, null, null, null],
  ],
  ['Men’s room,Interior glass,Mop', 'Women’s room,Exterior glass,Mop twice', [null, null, null]],
  ['Floor 1,Mop,Floor 2,Mop', 'Floor 2,Mop,Floor 1,Mop', [2, 3, 0, 1]],
  ['Floor 1,Mop,Floor 2,Mop', 'Floor 2,Mop,Floor 3,Mop', [2, 3, null, null]],
  [
    'Floor 1,Mop,Floor 2,Mop',
    'Cellar,Mop,Floor 1,Dust,Mop,Floor 2,Mop',
    [null, null, 0, null, 1, 2, 3],
  ],
  ['Floor 1:,Mpo,Floor 2:,Mop', 'Floor 1:,Mop,Floor 2:,Mop', [0, 1, 2, 3]],
  ['Floor 1:,Mop,Floor 2:,Mop', 'Ground:,Mop,Floor 2:,Mop', [null, 1, 2, 3]],
  ['Floor 1:,Mop,Floor 2:,Mop', 'Floor 1:,Floor 2:,Mop', [0, 2, 3]],
  ['Floor 1:,Floor 2:,Mop', 'Floor 1:,Mop,Floor 2:,Mop', [0, null, 1, 2]],
  ['Mop,Mop', 'Mop,Mop,Mop', [0, 1, null]],
];
for (const [before, after, places] of REVISIONS) {
  test(`lines keep their ids from "${before}" to "${after}"`, () => {
    const order = anOrder({ checklist: before.replaceAll(',', '\n') });
    const ids = order.checklist.map(({ id }) => id);
    assert.deepEqual(
      reviseChecklist(order, after.replaceAll(',', '\n'), 'salt').map(({ id }) =>
        ids.includes(id) ? ids.indexOf(id) : null,
      ),
      places,
    );
  });
}

test('four ticks made offline survive two corrected typos, and an added line is noted', () => {
  const job = openJob({ checklist: 'Emty trash\nVacum\nDust\nMop' });
  const phone = job.offline();
  phone.tap(cleaner, 10, 'start');
  tickAll(phone, cleaner, 20);
  phone.tap(cleaner, 30, 'complete', PHOTOS);
  job.tap(supervisor, 15, 'edit', { checklist: 'Empty trash\nVacuum\nDust\nMop\nLock up' });
  job.receive(phone);

  assert.deepEqual(marks(job), ['✓ Empty trash', '✓ Vacuum', '✓ Dust', '✓ Mop', 'Lock up']);
  assert.equal(job.checklist().tasks[0].ticks[0].text, 'Emty trash');
  const { lines_done, unseen_line_ids, checklist } = job.order();
  assert.deepEqual([lines_done, unseen_line_ids], [4, [checklist[4].id]]);
});

test('a tick stays on its floor when another is put on top, and shows when its line is taken away', () => {
  const job = openJob({ checklist: 'Floor 1\nMop\nFloor 2\nMop' });
  job.tap(cleaner, 1, 'tick', job.checklist().tasks[1]);
  job.tap(supervisor, 2, 'edit', { checklist: 'Basement\nMop\nFloor 1\nMop\nFloor 2\nMop' });
  assert.deepEqual(marks(job), ['Basement', 'Mop', 'Floor 1', '✓ Mop', 'Floor 2', 'Mop']);

  job.tap(supervisor, 3, 'edit', { checklist: 'Dust' });
  job.tap(supervisor, 4, 'edit', { checklist: 'Dust\nMop' });
  assert.deepEqual(
    [marks(job), job.checklist().removed.map(({ text }) => text)],
    [['Dust', 'Mop'], ['Mop']],
  );
});

test('each heading has its own progress', () => {
  const job = openJob({ checklist: 'Sign in\nLobby:\nMop\nDust\nKitchen:\nMop' });
  job.tap(cleaner, 1, 'tick', job.checklist().tasks[1]);
  assert.deepEqual(
    job
      .checklist()
      .sections.map(({ heading, done, total }) => `${heading?.text ?? ''} ${done}/${total}`),
    [' 0/1', 'Lobby 1/2', 'Kitchen 0/1'],
  );
});

test('an untick undoes only the ticks that its user saw', () => {
  const job = openJob({ checklist: 'Mop', assignee_ids: [cleaner.id, mate.id] });
  const phone = job.offline();
  tickAll(phone, cleaner, 1);
  phone.tap(cleaner, 2, 'untick', phone.checklist().tasks[0]);
  tickAll(job, mate, 3);
  job.receive(phone);
  assert.deepEqual(
    job.checklist().tasks[0].ticks.map(({ by }) => by),
    [mate.id],
  );

  job.tap(cleaner, 4, 'untick', job.checklist().tasks[0]);
  assert.deepEqual(marks(job), ['Mop']);
});

test('a completed order gains a former crew member’s late tick, and loses none of its own', () => {
  const job = openJob({ checklist: 'Mop\nDust', assignee_ids: [cleaner.id, mate.id] });
  const line = (index) => job.checklist().tasks[index];
  job.tap(mate, 1, 'start');
  job.tap(cleaner, 2, 'tick', line(0));
  job.tap(supervisor, 3, 'edit', { assignee_ids: [mate.id] });
  job.tap(mate, 5, 'complete', PHOTOS);

  assert.equal(job.tap(cleaner, 90 * DAY, 'untick', line(0)).reason, 'final');
  job.tap(cleaner, 4, 'tick', line(1));
  assert.deepEqual([marks(job), job.order().lines_done], [['✓ Mop', '✓ Dust'], 2]);
  job.tap(cleaner, 4, 'untick', line(1));
  assert.deepEqual([marks(job), job.order().lines_done], [['✓ Mop', 'Dust'], 1]);
});

test('with 42 orders of 300 lines held, a tick leaves its order alone and stores under 10 KB', async () => {
  const orders = Array.from({ length: 42 }, (_, at) =>
    anOrder({ id: `o${at}`, checklist: roomsUpTo(300) }),
  );
  const [order] = orders;
  const rig = await createRig(...orders);
  await rig.clock.pass();
  const before = rig.storage.bytesWritten;
  await rig.orders.tick(order, order.checklist[7]);
  await rig.clock.pass();
  await rig.close();
  assert.equal(rig.server.all(`${order.path}/ticks`).length, 1);
  assert.equal(rig.server.records.get(order.path), order);
  const written = rig.storage.bytesWritten - before;
  assert.ok(written > 0 && written < 10_000, `${written} bytes`);
});
