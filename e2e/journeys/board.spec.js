import { DEMO_COMPANY } from '../../dev/company.js';
import { shiftCalendarDate } from '../../domain/time/calendar.js';
import { momentIn } from '../../domain/time/zones.js';
import { asConversion } from '../../functions/src/shared/migration.js';
import { seedNightlyCompany } from '../../test/support/nightlyCompany.js';
import { expect, test } from '../support/fixtures.js';

const updateAll = (company, records, fieldsOf) => {
  const batch = company.db.batch();
  records.forEach((each) => batch.update(company.db.doc(each.path), asConversion(fieldsOf(each))));
  return batch.commit();
};

const asPlanned = ({ scheduled_start, scheduled_end }) => ({
  status: 'completed',
  started_at: scheduled_start,
  completed_at: scheduled_end,
  lines_done: 3,
});

test('board: with 60 jobs tonight, a supervisor sees who is late and phones them in 2 taps', async ({
  company,
  phoneOf,
}) => {
  const { supervisor, orders, sites } = await seedNightlyCompany(company);
  const late = orders[43];
  await updateAll(company, orders, (order) =>
    order === late ? { start_missed: true } : asPlanned(order),
  );
  const phone = await phoneOf(supervisor);
  const dialling = phone.page.waitForRequest(/^tel:/);
  const rows = phone.all('board-row');
  phone.taps = 0;

  await phone.sees('59 of 60 done');
  await expect(rows.first()).toHaveText(/Building 44.*Cleaner 15.*No start/);
  await expect(rows.first()).toBeInViewport({ ratio: 1 });
  await phone.tap('Call Cleaner 15');
  expect((await dialling).url()).toBe('tel:3125550115');
  expect(phone.taps).toBeLessThanOrEqual(2);

  const other = await phoneOf(supervisor);
  await other.tap('Close Building 44 as missed');
  await other.confirm('Close as missed');
  await expect.poll(() => company.read(late.path)).toMatchObject({ cancel_reason: 'missed' });
  await expect(rows.first()).toHaveText(/Done/);

  const colleague = await company.person('supervisor');
  await updateAll(company, sites, (site) => ({
    supervisor_id: sites.indexOf(site) < 40 ? supervisor.id : colleague.id,
  }));
  await other.sees('40 of 40 done');
  await other.pick('My sites', 'All sites');
  await other.tap('Show all 60 jobs');
  await other.choose('Cancelled 1');
  await expect(other.rows()).toHaveText([/Building 44.*Missed/]);
});

test('the days ahead show a gap and a clash, and so does each person’s week', async ({
  company,
  phoneOf,
}) => {
  const { supervisor, spare, cleaners, sites, today } = await seedNightlyCompany(company, {
    jobs: 2,
    nights: 7,
  });
  const callOut = (days, assignee_ids) =>
    company.order(supervisor, {
      title: 'Carpets',
      client_id: sites[1].client_id,
      site_id: sites[1].id,
      scheduled_start: momentIn(DEMO_COMPANY.zone, shiftCalendarDate(today, days), '18:00'),
      assignee_ids,
    });
  await Promise.all([callOut(1, []), callOut(2, [cleaners[0].id])]);

  const phone = await phoneOf(supervisor);
  await phone.tapText('1 needs cover · 2 double-booked');
  await phone.tapText('1 needs cover');
  await phone.tap('Find cover for Building 02');
  await phone.choose(/^Sam Spare/);
  await phone.doesNotSee('Needs cover');
  await phone.tap('Next day');
  await expect(phone.all('board-row').filter({ hasText: 'Double-booked: Cleaner 01' })).toHaveCount(
    2,
  );

  await phone.launch(`/employees/${cleaners[0].id}`);
  await phone.tapText('Their week');
  await expect(phone.all('week-job')).toHaveCount(15);
  await phone.sees('At the same time as another job');

  const sam = await phoneOf(spare);
  await sam.doesNotSee('The Board');
  await sam.hasStored('Carpets');
  await sam.loseSignal();
  await sam.openFromMore('My week');
  await expect(sam.all('week-job')).toHaveText([/Building 02.*Carpets/]);
  await sam.sees('No jobs');
  for (let weeks = 0; weeks < 3; weeks += 1) await sam.tap('Next week');
  await sam.sees('Connect to see all your jobs more than two weeks ahead.');
  await sam.doesNotSee('No jobs');
  await sam.regainSignal();
  await sam.sees('No jobs');
});
