import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inOrderWritten, logOf } from '../../domain/jobs/log.js';
import { takenAt } from '../../domain/kinds/photos.js';
import { MINUTE } from '../../domain/time/durations.js';
import { describeActivity } from '../../src/i18n/describeChanges.js';
import { anOrder } from '../support/records.js';
import { reportContextIn } from '../support/reports.js';

const at = (minute) => 1e12 + minute * MINUTE;
const made = (tapped, arrived = tapped) => ({
  at: at(tapped),
  tapped_at: at(tapped),
  created_at: at(arrived),
});
const order = anOrder(made(0));

test('comments are in the order written, and one with an impossible time is placed by its arrival', () => {
  const comments = [
    { body: 'second', ...made(49) },
    { body: 'first', ...made(48, 55) },
    { body: 'third', ...made(-600, 56) },
    { body: 'fourth', ...made(9000, 57) },
  ];
  assert.deepEqual(
    inOrderWritten(comments, at(0)).map(({ body }) => body),
    ['first', 'second', 'third', 'fourth'],
  );
});

test('a comment’s or a photo’s time is corrected by as much as its phone’s clock was wrong', () => {
  for (const error of [-20, 3e7, -1.6e7]) {
    const sent = { ...made(48 + error, 55), sent_at: at(55 + error) };
    assert.equal(inOrderWritten([sent], at(0))[0].at, at(48));
    assert.equal(takenAt({ ...sent, taken_at: at(47 + error) }), at(47));
  }
  assert.equal(inOrderWritten([{ ...made(48, 55), sent_at: at(54) }], at(0))[0].at, at(48));
});

test('“did not work” names earlier times only if there were some', () => {
  const { t } = reportContextIn('en');
  const none = { arrived_at: null, left_at: null };
  const said = (was) =>
    describeActivity(
      t,
      { type: 'time', how: 'removed', actor_id: 'Dana', user_id: 'Ana', was, now: none },
      { nameOf: String, format: { time: String } },
    );
  assert.equal(said(none), 'Dana confirmed that Ana did not work this job');
  assert.equal(said({ arrived_at: 6, left_at: 9 }), 'Dana removed the time of Ana: 6 – 9');
});

test('the log is in the order of its times, and shows what came late', () => {
  const log = logOf(order, {
    entries: [
      { type: 'assigned', added: ['ben'], removed: ['ana'], actor_id: 'dana', ...made(30) },
      { type: 'status', to: 'in_progress', actor_id: 'ana', ...made(10, 40) },
      { type: 'status', to: 'completed', actor_id: 'ben', ...made(60) },
    ],
    ticks: [made(11, 40), made(12, 40)]
      .map((tick) => ({ ...tick, by: 'ana' }))
      .concat({ by: 'ben', ...made(50, 60) }),
    photos: [{ uploaded_by: 'ben', ...made(55, 70) }],
    comments: [
      { author_id: 'ben', ...made(56, 70) },
      { author_id: 'dana', ...made(90) },
    ],
  });
  assert.deepEqual(
    log.map(({ actor_id, type, count, isLate }) =>
      [actor_id, count, type, isLate && 'late'].filter(Boolean).join(' '),
    ),
    [
      'supervisor created',
      'ana status late',
      'ana 2 ticks late',
      'dana assigned',
      'ben 1 photos late',
      'ben 1 comments late',
      'ben status',
    ],
  );
});
