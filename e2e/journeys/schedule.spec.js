import { DEMO_COMPANY } from '../../dev/company.js';
import { shiftCalendarDate } from '../../domain/time/calendar.js';
import { momentIn } from '../../domain/time/zones.js';
import { seedNightlyCompany } from '../../test/support/nightlyCompany.js';
import { expect, test } from '../support/fixtures.js';

/** Signs in as the supervisor of a company with 60 nightly jobs, and counts taps from Home. */
const openNightly = async (company, phoneOf, options) => {
  const seeded = await seedNightlyCompany(company, options);
  const phone = await phoneOf(seeded.supervisor);
  phone.taps = 0;
  return { ...seeded, phone, day: (ahead) => shiftCalendarDate(seeded.today, ahead) };
};

const heardBy = (company, person) => async () =>
  (await company.notificationsOf(person)).map(({ body }) => body);

test('cover: a sick cleaner’s three buildings go to a stand-in in 8 taps, with no signal', async ({
  company,
  phoneOf,
}) => {
  const { phone, spare, cleaners, orders } = await openNightly(company, phoneOf);
  await phone.tap('Someone is away');
  await phone.pick('Who', 'Cleaner 01');
  await phone.sees('3 jobs · 3 need cover');
  await phone.loseSignal();
  await phone.tap(/^Give all to/);
  await expect(phone.sheet().getByRole('radio').first()).toHaveText(/Sam Spare.*Free/);
  await phone.sees('Busy at Building 04, Building 05 and 1 more');
  await phone.choose(/^Sam Spare/);
  await phone.sees('3 jobs · all covered');
  await phone.tap('Save');
  expect(phone.taps).toBeLessThanOrEqual(8);

  await phone.sees(/1 change waiting/);
  await phone.tap('Repeating jobs');
  await phone.tapText('Building 01');
  await phone.tapText(/PM · Sam Spare$/);
  await phone.sees('Sam Spare stands in for Cleaner 01.');
  await phone.regainSignal();
  const covered = () => company.all('workOrders', ['assignee_ids', 'array-contains', spare.id]);
  await expect.poll(covered).toMatchObject(orders.slice(0, 3).map(({ id }) => ({ id })));
  await expect
    .poll(heardBy(company, spare))
    .toEqual([expect.stringMatching(/^You have 3 more jobs/)]);
  await expect.poll(heardBy(company, cleaners[0])).toHaveLength(1);
});

test('holiday: ten nights next month are covered in 12 taps', async ({ company, phoneOf }) => {
  const { phone, spare, day } = await openNightly(company, phoneOf);
  await phone.tap('Someone is away');
  await phone.pick('Who', 'Cleaner 01');
  await phone.pickDay('First day', day(35));
  await phone.pickDay('Last day', day(44));
  await phone.pick('Give all to', 'Sam Spare');
  await phone.sees('30 jobs · all covered');
  await phone.tap('Save');
  expect(phone.taps).toBeLessThanOrEqual(12);
  await expect
    .poll(heardBy(company, spare))
    .toEqual([expect.stringMatching(/^You have 30 more jobs/)]);

  const sam = await phoneOf(spare);
  await sam.tapText(/^You have 30 more jobs/);
  await expect(sam.all('week-job').filter({ hasText: 'In place of Cleaner 01' })).toHaveCount(21);
});

test('closure: three clients’ 40 buildings close for a day in 12 taps', async ({
  company,
  phoneOf,
}) => {
  const { phone, cleaners, clients, day } = await openNightly(company, phoneOf, { nights: 2 });
  const closed = () => company.all('workOrders', ['cancel_reason', '==', 'closed']);
  await phone.tap('Close sites');
  await phone.pickDay('First day', day(1));
  await phone.tap(/^Clients/);
  for (const { name } of clients.slice(0, 3)) await phone.tick(name);
  await phone.tap('Done');
  await phone.sees('Cancels 40 jobs');
  await phone.tap('Save');
  expect(phone.taps).toBeLessThanOrEqual(12);
  await expect.poll(closed).toHaveLength(40);
  await expect
    .poll(heardBy(company, cleaners[0]))
    .toEqual([expect.stringMatching(/^3 of your jobs are cancelled/)]);

  await phone.openFromMore('Closures');
  await phone.tap('Remove closure');
  await phone.sees('Adds 40 jobs');
});

test('schedule: a cleaner cannot come, a stand-in is found, and then takes the job for good', async ({
  company,
  phoneOf,
}) => {
  const { phone, spare, cleaners, orders, supervisor, day } = await openNightly(company, phoneOf, {
    jobs: 1,
    nights: 2,
  });
  const link = `/work-orders/${orders[1].id}/details`;
  const cleaner = await phoneOf(cleaners[0]);
  await cleaner.launch(link);
  await cleaner.tap('I can’t come');
  await cleaner.confirm('Tell my supervisor');
  await expect.poll(heardBy(company, supervisor)).toEqual([expect.stringMatching(/can’t come/)]);

  await phone.launch(link);
  await phone.sees('Cleaner 01 can’t come.');
  await phone.pick('Find cover', 'Sam Spare');
  await phone.doesNotSee('Needs cover');
  await phone.tapText('Daily');
  await phone.tap('Change this job');
  await phone.tap(/^Crew/);
  await phone.tick('Cleaner 01');
  await phone.tick('Sam Spare');
  await phone.tap('Done');
  await phone.tap('Save');
  await phone.sees('Changes 13 jobs');
  await phone.confirm('Change them');
  await phone.sees('Changes the crew');
  const last = () => company.read(`workOrders/nightly-01-${day(14)}`);
  await expect.poll(last).toMatchObject({ assignee_ids: [spare.id] });
});

test('finding cover knows who is still on last night’s job, and a second stand-in is refused', async ({
  company,
  phoneOf,
}) => {
  const { phone, spare, cleaners, sites, orders, supervisor, day } = await openNightly(
    company,
    phoneOf,
    { jobs: 4 },
  );
  const [order] = orders;
  const timeOn = (ahead, time) => momentIn(DEMO_COMPANY.zone, day(ahead), time);
  await company.order(supervisor, {
    client_id: sites[2].client_id,
    site_id: sites[2].id,
    scheduled_start: timeOn(-1, '23:00'),
    scheduled_end: timeOn(0, '19:00'),
    assignee_ids: [spare.id],
  });
  await company.update(order, { declined_ids: [cleaners[0].id] });
  const other = await phoneOf(await company.person('supervisor', { full_name: 'Omar Diaz' }));
  for (const each of [phone, other]) await each.launch(`/work-orders/${order.id}/details`);

  await phone.tap('Find cover');
  await phone.sees(/Busy at Building 03/);
  await other.pick('Find cover', 'Cleaner 02');
  const covered = { assignee_ids: [cleaners[1].id] };
  await expect.poll(() => company.read(order.path)).toMatchObject(covered);
  await phone.choose(/^Sam Spare/);
  await phone.sees('Omar Diaz changed the crew first, so their version stands.');
  expect(await company.read(order.path)).toMatchObject(covered);
});
