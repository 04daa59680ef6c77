import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checklistField, reviseChecklist, typingOf, withIds } from '../../domain/jobs/checklist.js';
import { readLines, textOf } from '../../domain/jobs/checklistText.js';
import { scopeTemplates } from '../../domain/kinds/scopeTemplates.js';
import { effectsByPerson } from '../../domain/schedule/news.js';
import { onwardRevisionsOf } from '../../domain/schedule/revising.js';
import { scheduleOf } from '../../domain/schedule/schedule.js';
import { NEW_SERIES } from '../../domain/schedule/seriesActions.js';
import { wantedOn, wantedOrder } from '../../domain/schedule/wanted.js';
import { scopeAt } from '../../domain/scope/building.js';
import { glossaryOf } from '../../domain/scope/glossary.js';
import { outcomesAfter } from '../../domain/scope/outcomes.js';
import { SHIPPED_TEMPLATES } from '../../domain/scope/shippedTemplates.js';
import { wordingOf } from '../../domain/scope/wording.js';
import { DAY } from '../../domain/time/durations.js';

const zone = 'UTC';
const task = (text, details) => ({ id: text, text, is_heading: false, ...details });
const SCOPE = [
  task('Trash', { text_es: 'Basura' }),
  { id: 'Extra', text: 'Extra', is_heading: true },
  task('Dust', { every: 'week', weekdays: [2, 5] }),
  task('Vents', { every: 'month' }),
  task('Windows', { every: 'quarter' }),
];

// Weeknights from Monday 11 January 2027.
const aSeries = (facts) => ({
  ...NEW_SERIES,
  ...{ id: 's', path: 'series/s', title: 'Nightly', client_id: 'c', site_id: 'tower' },
  ...{ repeat: 'weekdays', weekdays: [1, 2, 3, 4, 5], first_on: '2027-01-11', ends_on: null },
  scheduled_start: Date.parse('2027-01-11T18:00Z'),
  scheduled_end: null,
  assignee_ids: ['maria'],
  checklist: SCOPE,
  ...facts,
});
const maria = { id: 'maria', path: 'profiles/maria', active: true };
const scheduleOn = (series, today) =>
  scheduleOf([series, maria], { zone, now: Date.parse(`${today}T12:00Z`) });
const orderOn = (series, day, today = '2027-01-11') =>
  wantedOn(series, day, scheduleOn(series, today));
const read = (lines) =>
  lines.map(({ text, owed_since }) => text + (owed_since ? '!' : '')).join(' ');
const linesOn = (...visit) => read(orderOn(...visit).checklist);

test('each visit has the lines that are due at it, under their headings', () => {
  for (const [day, lines] of [
    ['2027-01-11', 'Trash Extra Vents Windows'],
    ['2027-01-12', 'Trash Extra Dust'],
    ['2027-01-13', 'Trash'],
    ['2027-02-01', 'Trash Extra Vents'],
    ['2027-04-01', 'Trash Extra Vents Windows'],
    // May begins on a Saturday.
    ['2027-05-03', 'Trash Extra Vents'],
    ['2027-05-05', 'Trash'],
    ['2028-01-03', 'Trash Extra Vents Windows'],
  ])
    assert.equal(linesOn(aSeries(), day), lines, day);
});

test('a line whose day has no visit falls on the next one', () => {
  const paused = aSeries({ pauses: [{ first_day: '2027-01-30', last_day: '2027-02-02' }] });
  assert.equal(linesOn(paused, '2027-02-03'), 'Trash Extra Dust Vents');
  assert.equal(linesOn(paused, '2027-02-04'), 'Trash');
  const yearly = aSeries({ repeat: 'yearly', month_day: 'date' });
  assert.equal(linesOn(yearly, '2028-01-11'), 'Trash Extra Dust Vents Windows');
});

test('a job that is set up once its first shift is over has its monthly work at its first real visit', () => {
  const madeAt = (time) => aSeries({ created_at: Date.parse(time) });
  const late = madeAt('2027-01-20T12:00Z');
  assert.equal(linesOn(late, '2027-01-20', '2027-01-20'), 'Trash Extra Vents Windows');
  assert.equal(linesOn(late, '2027-01-21', '2027-01-20'), 'Trash');
  assert.equal(
    linesOn(madeAt('2027-01-12T03:00Z'), '2027-01-12'),
    'Trash Extra Dust Vents Windows',
  );
  assert.equal(linesOn(madeAt('2027-01-11T19:00Z'), '2027-01-12'), 'Trash Extra Dust');
});

test('an order that is moved to another day takes its lines along', () => {
  const order = orderOn(aSeries(), '2027-02-01');
  const own_changes = { ...order.own_changes, fields: ['scheduled_start', 'scheduled_end'] };
  const moved = { ...order, own_changes, scheduled_start: order.scheduled_start + 2 * DAY };
  assert.equal(
    read(wantedOrder(moved, scheduleOn(aSeries(), '2027-01-11')).checklist),
    'Trash Extra Vents',
  );
});

const visit = (day, isDone) => [
  [
    {
      id: 'Vents',
      ticks: isDone ? [{}] : [],
      ...(day > '2027-02-01' && { owed_since: '2027-02-01' }),
    },
  ],
  day,
];
const after = (...visits) =>
  aSeries({ line_outcomes: visits.reduce((known, each) => outcomesAfter(known, ...each), {}) });

test('an undone line is at the next visit only, until it is done', () => {
  const missed = visit('2027-02-01', false);
  assert.equal(linesOn(after(missed), '2027-02-02', '2027-02-01'), 'Trash Extra Dust Vents!');
  assert.equal(linesOn(after(missed), '2027-02-03', '2027-02-02'), 'Trash');
  // Tuesday's order had been cancelled by hand, so it never had the line.
  assert.equal(linesOn(after(missed), '2027-02-03', '2027-02-03'), 'Trash Extra Vents!');
  assert.equal(
    linesOn(after(missed, visit('2027-02-02', true)), '2027-02-03', '2027-02-03'),
    'Trash',
  );
});

test('visits may be noted in any order, and again', () => {
  const isOwed = (...visits) => linesOn(after(...visits), '2027-02-03', '2027-02-03').includes('!');
  assert.equal(isOwed(visit('2027-02-02', true), visit('2027-02-01', false)), false);
  assert.equal(isOwed(visit('2027-02-02', false), visit('2027-02-01', true)), false);
  assert.equal(isOwed(visit('2027-02-01', true), visit('2027-02-02', false)), false);
  assert.equal(isOwed(visit('2027-02-01', true), visit('2027-02-01', false)), true);
  assert.equal(isOwed(visit('2027-02-01', false), visit('2027-01-11', true)), true);
});

test('a line that comes back is not announced as a change', () => {
  const [was, now] = [aSeries(), after(visit('2027-02-01', false))].map((series) =>
    orderOn(series, '2027-02-03', '2027-02-03'),
  );
  assert.notDeepEqual(was.checklist, now.checklist);
  assert.equal(effectsByPerson([{ was, now }]).size, 0);
});

test('one night’s edit, carried to all later ones, keeps the lines that were not due that night', () => {
  const onward = (series, day, edit) => {
    const order = orderOn(series, day, day);
    const checklist = reviseChecklist(order, edit(textOf(order.checklist)), 'salt');
    return onwardRevisionsOf(series, order, { ...order, checklist }, zone).map(({ values }) =>
      read(values.checklist),
    );
  };
  assert.deepEqual(
    onward(aSeries(), '2027-01-13', (text) => text),
    [],
  );
  assert.deepEqual(
    onward(aSeries(), '2027-01-13', (text) => `${text}\nMop`),
    ['Trash Mop Extra Dust Vents Windows'],
  );
  assert.deepEqual(
    onward(aSeries(), '2027-01-12', () => 'Trash'),
    ['Trash Extra Vents Windows'],
  );
  assert.deepEqual(
    onward(after(visit('2027-02-01', false)), '2027-02-03', (text) => `Mop\n${text}`),
    ['Mop Trash Extra Dust Vents Windows'],
  );
});

test('typing keeps a line’s details, and a reworded line loses only its Spanish', () => {
  const details = { is_heading: false, every: 'month' };
  const checklist = withIds([
    { text: 'Dust the vents', text_es: 'Sacudir las rejillas', ...details },
  ]);
  const typed = (text, spanish) =>
    reviseChecklist({ checklist }, { ...typingOf(checklist), text, spanish }, 'x');

  const [added, moved] = typed('Mop\n- Dust the vents', ['Trapear', 'Otra cosa']);
  assert.deepEqual([added.text_es, added.every, moved], ['Trapear', undefined, checklist[0]]);
  const [{ id, ...reworded }] = typed('Dust the vents and lamps');
  assert.notEqual(id, checklist[0].id);
  assert.deepEqual(reworded, { text: 'Dust the vents and lamps', ...details });
  const cleared = reviseChecklist({ checklist }, [task('Dust the vents')], 'x');
  assert.deepEqual(cleared, [{ ...task('Dust the vents'), id: checklist[0].id }]);
});

test('a line typed under a heading is due as often as all the others there, where the form shows that', () => {
  const [office] = SHIPPED_TEMPLATES;
  const addedUnder = (heading, repeats) => {
    const typing = typingOf(office.checklist);
    const text = typing.text.replace(`${heading}:`, `${heading}:\nPolish brass`);
    const lines = reviseChecklist(office, { ...typing, text, repeats }, 'x');
    const { every, weekdays } = lines.find((line) => line.text === 'Polish brass');
    return [every, weekdays];
  };
  assert.deepEqual(addedUnder('Monthly', true), ['month', undefined]);
  assert.deepEqual(addedUnder('Weekly', true), ['week', [5]]);
  assert.deepEqual(addedUnder('Before you leave', true), [undefined, undefined]);
  assert.deepEqual(addedUnder('Monthly', false), [undefined, undefined]);

  const mixed = { ...typingOf(SCOPE), text: `${textOf(SCOPE)}\nMop`, repeats: true };
  assert.equal(reviseChecklist({ checklist: SCOPE }, mixed, 'x').at(-1).every, undefined);
});

test('a template saved from a night’s checklist does not keep what that night owed', () => {
  const { checklist } = orderOn(after(visit('2027-02-01', false)), '2027-02-03', '2027-02-03');
  assert.equal(read(checklist), 'Trash Extra Vents!');
  const saved = scopeTemplates.schema.validateSync({
    name: 'Bank',
    checklist: typingOf(checklist),
  });
  assert.equal(read(saved.checklist), 'Trash Extra Vents');
});

test('a line that is made a heading by mistake, and a task again, is due as before', () => {
  const heading = { checklist: reviseChecklist({ checklist: [SCOPE[3]] }, 'Vents:', 'x') };
  assert.deepEqual(reviseChecklist(heading, 'Vents', 'y'), [SCOPE[3]]);
});

test('a line’s details are checked', () => {
  const isValid = (details) => checklistField.isValidSync([task('Mop', details)], { strict: true });
  assert.equal(isValid({ every: 'week', weekdays: [0], text_es: 'Trapear' }), true);
  for (const details of [
    { every: 'year' },
    { every: 'week' },
    { every: 'week', weekdays: [7] },
    { text_es: 'a'.repeat(30_001) },
    { owed_since: 'Friday' },
  ])
    assert.equal(isValid(details), false);
});

test('a reader gets their language where there is one, and Spanish is found by its English', () => {
  assert.deepEqual(
    [wordingOf(SCOPE[0], 'es'), wordingOf(SCOPE[0], 'en'), wordingOf(SCOPE[2], 'es')],
    ['Basura', 'Trash', 'Dust'],
  );
  const spanishFor = glossaryOf([
    ...SCOPE,
    task('trash.', { text_es: 'La basura' }),
    task('Trash'),
  ]);
  assert.deepEqual([spanishFor('TRASH'), spanishFor('Dust')], ['La basura', null]);
});

for (const { id, checklist } of SHIPPED_TEMPLATES) {
  test(`the ${id} template is valid, all in Spanish too, and has every frequency`, () => {
    checklistField.validateSync(checklist, { strict: true });
    assert.deepEqual(
      readLines(textOf(checklist)),
      checklist.map(({ text, is_heading }) => ({ text, is_heading })),
    );
    assert.ok(checklist.every(({ text_es }) => text_es));
    assert.equal(new Set(checklist.map(({ every }) => every)).size, 4);
  });
}

test('a building’s scope is that of its repeating jobs that go on', () => {
  const porter = aSeries({ id: 'porter', title: 'Porter', checklist: [task('Trash')] });
  const others = [aSeries({ site_id: 'annex' }), aSeries({ ends_on: '2027-01-20' })];
  assert.deepEqual(scopeAt('tower', [aSeries(), ...others], '2027-02-01'), SCOPE);
  const both = scopeAt('tower', [aSeries(), porter], '2027-02-01');
  assert.equal(read(both), 'Nightly Trash Extra Dust Vents Windows Porter Trash');
  checklistField.validateSync(both);
});
