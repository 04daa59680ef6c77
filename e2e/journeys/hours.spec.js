import { readFile } from 'node:fs/promises';
import { DAY } from '../../domain/time/durations.js';
import { backendOf } from '../../test/support/calls.js';
import { aVisit, at, rowsIn } from '../../test/support/hours.js';
import { expect, inDays, test } from '../support/fixtures.js';

const ago = (days, time) => at(`${inDays(-days)} ${time}`);

const exportOf = async (phone, title) => {
  const shared = phone.page.waitForEvent('download');
  await phone.tapText(title);
  const file = await shared;
  const buffer = await readFile(await file.path());
  return { name: file.suggestedFilename(), buffer, rows: rowsIn(buffer.toString()) };
};

/** Stops a phone's clock at a time, or with none lets it run true again. */
const setClock = ({ page }, time) =>
  page.evaluate((stopped) => void (Date.now = () => stopped ?? new Date().getTime()), time);

test('hours: two cleaners’ week, with a forgotten Leave and late work, becomes a payroll file', async ({
  company,
  phoneOf,
}) => {
  const [dana, priya, maria, jose] = await Promise.all(
    Object.entries({ Dana: 'supervisor', Priya: 'office', María: 'field', José: 'field' }).map(
      ([full_name, role]) => company.person(role, { full_name }),
    ),
  );
  const client = await company.client(dana);
  const [tower, annex] = await Promise.all(
    ['North Tower', 'Annex'].map((name) => company.site(dana, client, { name })),
  );
  // The workweek ended last night.
  await company.set('companySettings/hours', {
    week_starts_on: new Date().getDay(),
    pay_period: 'weekly',
  });
  await company.set(`personnel/${maria.id}`, { payroll_id: 'M-1' });
  await company.set(`personnel/${jose.id}`, { payroll_id: 'J-2' });

  const job = (site, days, from, to, crew) =>
    company.order(dana, {
      ...{ client_id: client.id, site_id: site.id, assignee_ids: crew.map(({ id }) => id) },
      ...{ scheduled_start: ago(days, from), scheduled_end: ago(days, to) },
      created_at: Date.now() - 10 * DAY,
    });
  const [her, him] = await Promise.all([maria, jose].map(backendOf));
  const visit = async (api, order, days, from, to) => {
    await api.change(order, 'move', { status: 'in_progress' }, { tapped_at: ago(days, from) });
    if (to) await api.change(order, 'leave', {}, { tapped_at: ago(days, to) });
  };
  const shared = await job(tower, 7, '08:00', '18:00', [maria, jose]);
  await visit(her, shared, 7, '08:00', '17:00');
  await visit(him, shared, 7, '08:30', '12:30');
  await visit(her, await job(annex, 7, '17:30', '18:30', [maria]), 7, '17:30', '18:30');
  for (const days of [6, 5, 4])
    await visit(her, await job(tower, days, '07:00', '18:00', [maria]), days, '07:00', '18:00');
  await visit(him, await job(annex, 3, '18:00', '21:00', [jose]), 3, '18:00');
  const late = await job(tower, 2, '10:00', '12:00', [jose]);

  const cleaner = await phoneOf(jose);
  await cleaner.launch(`/work-orders/${late.id}`);
  await expect(cleaner.button('Start job')).toBeVisible();
  await cleaner.loseSignal();
  await setClock(cleaner, ago(2, '10:00'));
  await cleaner.tap('Start job');
  await expect(cleaner.button('I’m leaving')).toBeVisible();
  await setClock(cleaner, ago(2, '12:15'));
  await cleaner.tap('I’m leaving');
  await expect(cleaner.button('I’m here')).toBeVisible();
  await setClock(cleaner);
  await cleaner.back();
  await cleaner.openFromMore('My hours');
  await cleaner.tap('Earlier');
  await cleaner.sees('2 h 15 min');
  await cleaner.sees('Not counted until it is checked.');
  await cleaner.tap('Something is wrong');
  await cleaner.type('What is wrong?', 'I left the Annex at nine');
  await cleaner.tap('Send');
  await cleaner.regainSignal();
  await expect(cleaner.all('week')).toContainText('6 h 15 min');

  const supervisor = await phoneOf(dana);
  await supervisor.openFromMore('Hours');
  await supervisor.tap('Earlier');
  await supervisor.sees('I left the Annex at nine');
  await expect(supervisor.rows().first()).toContainText(/José.*Much longer/s);
  await expect(supervisor.button('Approve period')).toBeDisabled();
  await supervisor.tap('Correct time');
  await supervisor.pickTime('Left, time', 9, 'PM');
  await supervisor.type('Reason', 'Forgot to tap Leave');
  await supervisor.tap('Save');
  await expect(cleaner.all('week')).toContainText('9 h 15 min');
  await supervisor.tap('Approve period');
  await supervisor.sees('Approve 52.75 hours?');
  await supervisor.confirm('Approve');
  await supervisor.sees('Approved');

  const office = await phoneOf(priya);
  office.taps = 0;
  await office.openFromMore('Hours');
  await office.sees('I left the Annex at nine');
  await office.tap('Earlier');
  await office.tap('Export');
  const { name, rows } = await exportOf(office, 'Payroll');
  expect(office.taps).toBeLessThanOrEqual(5);
  expect(name).toBe(`Payroll-${inDays(-7)}-${inDays(-1)}.csv`);
  const columns = [
    'Payroll id',
    'Name',
    'On site',
    'Travel and breaks',
    'Regular',
    'Overtime',
    'Approval',
  ];
  // José: 4 + 3 + 2¼. María: 9 + 1 + 3 × 11, and half an hour between buildings.
  expect(rows.map((row) => columns.map((column) => row[column]))).toEqual([
    ['J-2', 'José', '9.25', '0', '9.25', '0', 'Approved'],
    ['M-1', 'María', '43', '0.5', '40', '3.5', 'Approved'],
  ]);
});

test('hours: work that comes after approval shows as a difference, until approval is taken back', async ({
  company,
  phoneOf,
}) => {
  const [alex, maria] = await Promise.all(['admin', 'field'].map((role) => company.person(role)));
  const work = (from, to) => {
    const { id, path, ...visit } = aVisit(maria.id, ago(7, from), ago(7, to));
    return company.set(path, visit);
  };
  await work('08:00', '12:00');
  const admin = await phoneOf(alex);
  await admin.openFromMore('Hours');
  await admin.tap('Earlier');
  await admin.tap('Approve period');
  await admin.confirm('Approve');
  await admin.sees('Approved');
  await admin.tap('Later');
  await admin.sees('No hours in this period');
  await work('15:00', '16:30');
  await expect(admin.all('difference')).toContainText(/Included in this period.*\+1\.50 h/);

  const cleaner = await phoneOf(maria);
  await cleaner.openFromMore('My hours');
  await cleaner.tap('Earlier');
  await cleaner.sees('Approved for payroll');
  await cleaner.sees('+1 h 30 min');

  await admin.tap('Earlier');
  await expect(admin.all('summary')).toContainText(/^4\.00 hApproved/);
  await admin.tap('Take back approval');
  await admin.confirm('Take back approval');
  await expect(admin.all('summary')).toContainText(/^5\.50 hNot approved/);
});

test('export: every file comes out whole and as text, and the directories import again unchanged', async ({
  company,
  phoneOf,
}) => {
  const alex = await company.person('admin', { full_name: 'Alex Peña' });
  const client = await company.client(alex, { name: '=Harbor' });
  const site = await company.site(alex, client, { name: '+Tower' });
  const place = { client_id: client.id, site_id: site.id, created_at: ago(0, '00:00') };
  await company.ticket(alex, { ...place, title: '@Leak' });
  const order = await company.order(alex, {
    ...place,
    title: '-Floors',
    scheduled_start: ago(0, '12:00'),
    assignee_ids: [alex.id],
  });
  await (await backendOf(alex)).change(order, 'move', { status: 'in_progress' });

  const phone = await phoneOf(alex);
  await phone.openFromMore('Exports');
  const where = { Client: "'=Harbor", Site: "'+Tower" };
  for (const [title, row] of Object.entries({
    'Every visit': { Name: 'Alex Peña', Approval: 'Not approved' },
    'Visits by site': { Scheduled: '1', Done: '0', Approval: 'Not approved' },
    Tickets: { Title: "'@Leak", 'Reported by': 'Alex Peña' },
    'Work orders': { Title: "'-Floors", Status: 'In progress' },
  })) {
    const { name, rows } = await exportOf(phone, title);
    expect(rows).toMatchObject([{ ...where, ...row }]);
    expect(name.includes('Not-approved')).toBe('Approval' in row);
  }

  await phone.context.route(/:runQuery/, (route) => route.abort(), { times: 1 });
  await phone.tapText('Staff');
  await phone.sees(/The server could not be reached/);

  const files = {
    clients: await exportOf(phone, 'Clients and sites'),
    staff: await exportOf(phone, 'Staff'),
  };
  for (const [directory, { name, buffer }] of Object.entries(files)) {
    await phone.launch(`/import/${directory}`);
    await phone.giveFiles('Choose file', { name, buffer, mimeType: 'text/csv' });
    await phone.sees('Already there: 1');
  }
});
