import assert from 'node:assert/strict';
import { test } from 'node:test';
import { csvOf } from '../../domain/exports/csv.js';
import { sheetFor } from '../../domain/exports/tables.js';
import { outlineOf } from '../../domain/hours/outlines.js';
import { collectionOf } from '../../domain/records/paths.js';
import { pick } from '../../domain/shared/values.js';
import { HOUR } from '../../domain/time/durations.js';
import { monthOf } from '../../domain/time/periods.js';
import { EXPORT_FILES } from '../../src/hooks/hours/exportFiles.js';
import { comparatorOf, rowsAmong } from '../../src/sync/copy/querySpec.js';
import { readWhole } from '../../src/sync/reads/whole.js';
import { aVisit, appWordsIn, at, rowsIn, zone } from '../support/hours.js';
import { aTicket, anOrder } from '../support/records.js';

const period = monthOf('2026-03-01');
const directories = {
  staff: [
    { id: 'ana', full_name: 'Ana Peña' },
    { id: 'bo', full_name: '=Bo' },
  ],
  clients: [{ id: 'harbor', name: '@Harbor' }],
  sites: [{ id: 'tower', name: '-Tower', notes: 'Door 4411' }],
};
const payrollIdOf = (id, payroll_id) => ({ id, path: `personnel/${id}`, payroll_id });

const readerOf = (records, beforePage = () => {}) => {
  const all = (spec) =>
    rowsAmong(
      records.filter(({ path }) => collectionOf(path) === spec.path),
      spec,
    );
  return {
    totals: async (spec) => ({ count: all(spec).length }),
    page: async (spec, { after, limit }) => {
      beforePage(after);
      return all(spec)
        .filter((each) => !after || comparatorOf(spec)(each, after) > 0)
        .slice(0, limit)
        .map((each) => (spec.servedBy ? outlineOf(each, spec.servedBy.values) : each));
    },
  };
};

const exported = async (file, records, scope = { period }, language = 'en') => {
  const sheet = sheetFor(directories, {
    t: appWordsIn(language),
    zone,
    now: at('2026-03-25 12:00'),
  });
  const read = (specs) => readWhole(readerOf([payrollIdOf('ana', 'A-7'), ...records]), specs);
  return csvOf((await EXPORT_FILES[file]({ read, sheet, directories, ...scope })).table);
};
const cellsIn = (text, ...columns) =>
  rowsIn(text).map((row) => Object.values(pick(row, columns)).join(' | '));

const visits = [
  aVisit('ana', '2026-03-07 22:00', '2026-03-08 06:00'),
  aVisit('bo', '2026-03-13 18:00', '2026-03-16 18:05'),
];

test('payroll has a row a person and week, says that it is not approved, and keeps text as text', async () => {
  const columns = ['Payroll id', 'Name', 'Workweek of', 'Total', 'Approval', 'Flagged visits'];
  assert.deepEqual(cellsIn(await exported('payroll', visits), ...columns), [
    " | '=Bo |  | 0 | Not approved | 1",
    'A-7 | Ana Peña | 2026-03-01 | 2 | Not approved | 0',
    'A-7 | Ana Peña | 2026-03-08 | 5 | Not approved | 0',
  ]);
});

test('payroll reads the payroll ids of all whom it names, and no others', async () => {
  const personnel = Array.from({ length: 100 }, (_, at) => payrollIdOf(`p${at}`, `P-${at}`));
  const working = personnel.slice(0, 31);
  const theirs = working.map(({ id }) => aVisit(id, '2026-03-10 18:00', '2026-03-10 20:00'));
  const paths = [];
  const read = async (specs) => {
    const found = await readWhole(readerOf([...personnel, ...theirs]), specs);
    paths.push(...Object.values(found).flatMap((records) => records.map(({ path }) => path)));
    return found;
  };
  assert.deepEqual(
    cellsIn(await exported('payroll', [], { period, read }), 'Payroll id').sort(),
    working.map(({ payroll_id }) => payroll_id).sort(),
  );
  assert.equal(paths.filter((path) => collectionOf(path) === 'personnel').length, 31);
});

test('payroll counts each flagged visit once, in its own week', async () => {
  const tooLong = [
    aVisit('ana', '2026-03-10 18:00', '2026-03-13 18:00'),
    aVisit('ana', '2026-03-17 18:00', '2026-03-20 18:00'),
  ];
  const text = await exported('payroll', [visits[0], ...tooLong]);
  assert.deepEqual(cellsIn(text, 'Workweek of', 'Total', 'Flagged visits'), [
    ' | 0 | 1',
    '2026-03-01 | 2 | 0',
    '2026-03-08 | 5 | 1',
  ]);
});

test('the file of visits names a clock change, and gives no length that is in doubt', async () => {
  assert.deepEqual(cellsIn(await exported('visits', visits), 'Site', 'Left', 'On site', 'Notes'), [
    "'-Tower | 2026-03-16 18:05 | 0 | Much longer than the job should take.",
    "'-Tower | 2026-03-08 06:00 | 7 | The clocks went forward during this visit.",
  ]);
});

test('an accepted visit that began long before the period counts for its part in it', async () => {
  const long = aVisit('ana', '2026-02-26 08:00', '2026-03-01 03:00', { accepted: ['long'] });
  assert.deepEqual(cellsIn(await exported('payroll', [long]), 'Total'), ['3']);
});

test('all of one person’s hours go past a year, with differences, and without anyone else’s', async () => {
  const days = { first_day: '2024-01-07', last_day: '2024-01-13' };
  const line = { ...days, week: days.first_day, on_site: HOUR, between: 0, overtime: 0 };
  const approval = {
    ...{
      ...days,
      id: days.first_day,
      path: `approvals/${days.first_day}`,
      zone,
      week_starts_on: 0,
    },
    lines: ['ana', 'bo'].map((user_id) => ({ ...line, user_id })),
    carried: [],
  };
  const records = [approval, aVisit('ana', '2024-01-09 08:00', '2024-01-09 09:30'), ...visits];
  assert.deepEqual(
    cellsIn(await exported('payroll', records, { personId: 'ana' }), 'Total', 'Entry', 'Approval'),
    [
      '1 | Worked | Approved',
      '0.5 | Difference carried forward | Not approved',
      '2 | Worked | Not approved',
      '5 | Worked | Not approved',
    ],
  );
});

const night = (date, facts) =>
  anOrder({
    ...{ id: `night-${date}`, client_id: 'harbor', site_id: 'tower', assignee_ids: ['ana', 'bo'] },
    scheduled_start: at(`2026-03-${date} 18:00`),
    scheduled_end: at(`2026-03-${date} 20:00`),
    ...facts,
  });

test('a building’s orders are counted by what became of them', async () => {
  const orders = [
    night(10, {
      status: 'completed',
      visits: [aVisit('ana', '2026-03-10 18:00', '2026-03-10 20:30')],
    }),
    night(11),
    ...['missed', 'closed', 'client'].map((cancel_reason, index) =>
      night(12 + index, { status: 'cancelled', cancel_reason }),
    ),
    night(31, { scheduled_start: at('2026-04-01 01:00'), scheduled_end: at('2026-04-01 03:00') }),
  ];
  const columns = ['Scheduled', 'Done', 'Missed', 'Closed', 'Cancelled', 'Still to do'];
  assert.deepEqual(
    cellsIn(await exported('buildings', orders), ...columns, 'Hours planned', 'Hours worked'),
    ['6 | 1 | 2 | 1 | 1 | 1 | 16 | 2.5'],
  );
});

test('every heading has its words in both languages, and no file holds a site’s notes', async () => {
  const records = [
    ...visits,
    night(10),
    aTicket({ site_id: 'tower', created_at: at('2026-03-02 09:00') }),
  ];
  for (const language of ['en', 'es']) {
    for (const file of ['payroll', 'visits', 'buildings', 'tickets', 'orders']) {
      const text = await exported(file, records, { period }, language);
      assert.ok(rowsIn(text).length > 0);
      assert.doesNotMatch(text, /[a-z]\.[a-z]|4411/);
    }
  }
});

test('a month’s tickets are those made in it, whenever they were sent', async () => {
  const tickets = Object.entries({
    February: ['2026-02-28 23:00', '2026-03-01 06:00'],
    March: ['2026-03-31 23:00', '2026-04-01 06:00'],
    April: ['2026-04-01 01:00', '2026-04-01 06:00'],
  }).map(([title, [tapped, sent]]) =>
    aTicket({ id: title, title, tapped_at: at(tapped), sent_at: at(sent), created_at: at(sent) }),
  );
  assert.deepEqual(cellsIn(await exported('tickets', tickets), 'Title'), ['March']);
});

const many = () =>
  Array.from({ length: 1000 }, (_, n) => aVisit('ana', n * HOUR + 1, n * HOUR + 2));
const everyVisit = { visits: { path: 'visits', orderBy: ['dated_at', 'asc'] } };

test('a long list is read whole, with progress', async () => {
  const steps = [];
  const onProgress = ({ read, total }) => steps.push(`${read}/${total}`);
  assert.equal((await readWhole(readerOf(many()), everyVisit, { onProgress })).visits.length, 1000);
  assert.deepEqual(steps, ['400/1000', '800/1000', '1000/1000']);
});

test('a reading fails if a page does, or if a record slips behind it', async () => {
  const cut = readerOf(many(), (after) => assert.ok(!after, 'No signal'));
  await assert.rejects(readWhole(cut, everyVisit), /No signal/);

  const records = many();
  const moving = readerOf(records, (after) => after && (records.at(-1).dated_at = 0));
  await assert.rejects(readWhole(moving, everyVisit), { code: 'readIncomplete' });
});
