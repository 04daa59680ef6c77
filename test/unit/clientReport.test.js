import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requestFor } from '../../dev/demo/supplies.js';
import { reviewOf } from '../../domain/reports/clientReview.js';
import { pick } from '../../domain/shared/values.js';
import { DAY, HOUR } from '../../domain/time/durations.js';
import { boundsOf, quarterOf } from '../../domain/time/periods.js';
import { clientReport } from '../../src/reports/clientReport.js';
import { reviewSources } from '../../src/repositories/inspections.js';
import { rowsAmong } from '../../src/sync/copy/querySpec.js';
import { readWhole } from '../../src/sync/reads/whole.js';
import { anInspection } from '../support/inspections.js';
import { aTicket, anOrder } from '../support/records.js';
import { FINISH as now, reportContextIn, visitOf } from '../support/reports.js';

const sites = [
  { id: 's', name: 'Tower', lat: 41.8812, lng: -87.6298 },
  { id: 'idle', name: 'Annex' },
  { id: 'gone', name: 'Old depot', archived: true },
];
const ticket = (id, hours, facts) =>
  aTicket({
    id,
    title: `Title ${id}`,
    site_id: 's',
    created_at: now,
    resolved_at: hours && now + hours * HOUR,
    ...facts,
  });
const records = {
  orders: [
    { status: 'completed', visits: [visitOf('Ana', 3 * HOUR)], start_lat: 41.8812 },
    { status: 'scheduled' },
    { status: 'cancelled', cancel_reason: 'closed' },
  ].map((facts) => anOrder({ site_id: 's', scheduled_start: now - 3 * DAY, ...facts })),
  tickets: [
    ticket('a', 1, { description: 'Rude tenant', resolution_note: 'Code 4412' }),
    ticket('b', 5),
    ticket('c', 900),
    ticket('not counted', 2, requestFor({ soap: 1 })),
    ticket('d', null, { site_id: null }),
  ],
  inspections: [['pass', 'fail'], ['pass'], ['na']].map((ratings) => anInspection(ratings)),
};
const review = reviewOf(records, { sites, namedIds: ['a'], now });

test('a review counts visits, tickets and scores, and its buildings add up', () => {
  const { visits, tickets, score } = review.overall;
  assert.deepEqual(visits, { scheduled: 3, done: 1, missed: 1, closed: 1, cancelled: 0, open: 0 });
  assert.deepEqual(tickets, { reported: 4, resolved: 3, usualTime: 5 * HOUR });
  assert.equal(score, 75);
  assert.deepEqual(
    review.buildings.map((each) => [each.site?.name, each.tickets.reported]),
    [
      ['Tower', 3],
      ['Annex', 0],
      [undefined, 1],
    ],
  );
});

test('visits that are still to come, and an inspection’s follow-ups, are not scheduled visits', () => {
  const orders = [
    { scheduled_start: now + DAY },
    { scheduled_start: now + DAY, status: 'cancelled', cancel_reason: 'closed' },
    { scheduled_start: now + HOUR, status: 'completed' },
    { scheduled_start: now - 3 * DAY, inspection_id: 'one' },
  ].map((facts) => anOrder(facts));
  const { visits } = reviewOf({ ...records, orders }, { sites, now }).overall;
  assert.deepEqual(visits, { scheduled: 1, done: 1, missed: 0, closed: 0, cancelled: 0, open: 0 });
});

test('a void inspection is left out', () => {
  const { only } = reviewSources('UTC', quarterOf('2027-01-11'), 'c').inspections;
  const inspections = [
    anInspection(['pass']),
    anInspection(['fail'], { voided: { by: 'dana' } }),
  ].map((each) => pick(each, ['id', ...only]));
  const { score, results } = reviewOf({ ...records, inspections }, { sites, now }).overall;
  assert.deepEqual([score, results.length], [100, 1]);
});

const QUARTER = quarterOf('2026-11-30');
const { from: START, to: END } = boundsOf('UTC', QUARTER);

/** The quarter's figures, from what the report reads of some stored records. */
const figuresFrom = async (stored) => {
  const reader = { page: async (spec) => rowsAmong(stored[spec.path] ?? [], spec) };
  const read = await readWhole(reader, reviewSources('UTC', QUARTER, 'c'));
  return reviewOf(read, { sites, namedIds: read.tickets.map(({ id }) => id), now }).overall;
};

test('a ticket or inspection belongs to the period in which it was made, whatever its phone’s clock read', async () => {
  const made = Object.entries({
    'made before': [START - HOUR, START + HOUR, START + HOUR],
    'sent late': [END - HOUR, END + DAY, END + DAY],
    'fast clock': [END + 9 * DAY, END + 9 * DAY, END - DAY],
    'slow clock': [END - DAY, END - DAY, END + DAY],
  }).map(([id, [tapped_at, sent_at, created_at]]) => ({ id, tapped_at, sent_at, created_at }));
  const copiesOf = (record) => made.map((facts) => ({ ...record, ...facts, client_id: 'c' }));
  const { results, named } = await figuresFrom({
    inspections: copiesOf(anInspection(['pass'])),
    tickets: copiesOf(aTicket()),
  });
  for (const counted of [results, named]) {
    assert.deepEqual(
      counted.map(({ id }) => id),
      ['fast clock', 'sent late'],
    );
  }
});

test('the time to resolve runs from the tap, also for a follow-up, which no phone sent', async () => {
  const times = { tapped_at: START, created_at: START + 5 * HOUR, resolved_at: START + 6 * HOUR };
  for (const sending of [{ sent_at: times.created_at }, {}]) {
    const tickets = [aTicket({ client_id: 'c', ...times, ...sending })];
    assert.equal((await figuresFrom({ tickets })).tickets.usualTime, 6 * HOUR);
  }
});

test('the PDF names only the chosen tickets, and holds nothing meant for staff', () => {
  for (const language of ['en', 'es']) {
    const page = clientReport({
      ...reportContextIn(language),
      ...review,
      client: { name: 'A & B' },
      now,
    });
    assert.deepEqual(page.match(/Title \w/g), ['Title a']);
    assert.match(page, /A &amp; B/);
    assert.doesNotMatch(page, /Rude|4412|41\.88|Ana|3 h|undefined|NaN|null|column\./);
  }
});

test('every page’s foot names the client, as text', () => {
  const client = { name: 'Café "A" \\</style>' };
  const page = clientReport({ ...reportContextIn('en'), ...review, client, now });
  assert.ok(
    page.includes(String.raw`content: "Café \22 A\22  \5c \3c \2f style\3e  \b7  Service review`),
  );
});

test('a quarter runs over three whole months', () => {
  assert.deepEqual(quarterOf('2026-11-30'), { first_day: '2026-10-01', last_day: '2026-12-31' });
  assert.deepEqual(quarterOf('2027-01-01'), { first_day: '2027-01-01', last_day: '2027-03-31' });
});
