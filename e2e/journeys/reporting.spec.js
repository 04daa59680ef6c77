import { requestFor } from '../../dev/demo/supplies.js';
import { DAY } from '../../domain/time/durations.js';
import { expect, photoFile, test } from '../support/fixtures.js';

const aBuilding = async (company) => {
  const [cleaner, supervisor] = await Promise.all(
    ['field', 'supervisor'].map((role) => company.person(role)),
  );
  const client = await company.client(supervisor);
  const site = await company.site(supervisor, client);
  const place = { client_id: client.id, site_id: site.id };
  const addOrder = (facts) =>
    company.order(supervisor, { ...place, assignee_ids: [cleaner.id], checklist: 'Mop', ...facts });
  return { cleaner, supervisor, place, addOrder };
};

const startWithNoSignal = async (phone) => {
  await phone.hasStored('North Tower');
  await expect(phone.button('Start job')).toBeVisible();
  await phone.loseSignal();
  await phone.tap('Start job');
  await phone.sees('Mop');
  phone.taps = 0;
};

test('problem: a broken dispenser is reported from the job in 3 taps, with no signal', async ({
  company,
  phoneOf,
}) => {
  const { cleaner, supervisor, place, addOrder } = await aBuilding(company);
  const order = await addOrder();
  const phone = await phoneOf(cleaner);
  await startWithNoSignal(phone);
  await phone.tap('Report a problem');
  await phone.choose('Broken dispenser');
  await phone.tap('Send');
  await phone.sees('Saved. It will go when you have signal.');
  expect(phone.taps).toBeLessThanOrEqual(3);

  await phone.tap('Report a problem');
  await phone.tap('Send');
  await phone.sees('Tap the picture that fits best.');
  await phone.choose('Water leak');
  await phone.giveFiles(/^Add photo/, await photoFile());
  await phone.sees('Remove');
  await phone.type('Note', 'Under the sink');
  await phone.tap('Send');
  await phone.openTab('Details');
  await phone.sees('Broken dispenser');

  await phone.regainSignal();
  await expect.poll(async () => (await company.read(order.path)).ticket_ids ?? []).toHaveLength(2);
  const [leak] = await company.all('tickets', ['category', '==', 'leak']);
  expect(leak).toMatchObject({ ...place, order_id: order.id, description: 'Under the sink' });
  await expect
    .poll(() => company.all(`${leak.path}/photos`))
    .toMatchObject([{ upload_state: 'uploaded' }]);

  const office = await phoneOf(supervisor);
  await office.launch(`/tickets/${leak.id}`);
  await office.tapText(`#${order.number}`);
  await office.sees('Broken dispenser');
});

test('supplies: liners and towels are asked for in 4 taps, with no signal, and the office sees the sums', async ({
  company,
  phoneOf,
}) => {
  const { cleaner, place, addOrder } = await aBuilding(company);
  await company.ticket(await company.person('field'), { ...place, ...requestFor({ liners: 2 }) });
  await addOrder();
  const phone = await phoneOf(cleaner);
  await phone.hasStored('supplies_asked');
  await startWithNoSignal(phone);
  await phone.tap('Need supplies');
  await phone.tick('Trash liners.*Already asked for');
  await phone.tick('Paper towels$');
  await phone.tap('Send');
  expect(phone.taps).toBeLessThanOrEqual(4);
  await phone.tap('Need supplies');
  await expect(phone.control('checkbox', /^Paper towels.*Already asked for/)).toBeVisible();
  await phone.regainSignal();

  const office = await phoneOf(await company.person('office'));
  await office.openFromMore('Supply requests');
  await expect(office.rows()).toHaveText([/^Trash liners× 3North Tower/, /^Paper towels× 1/]);
  await office.choose('By site');
  await expect(office.rows()).toHaveText([/^North Tower.*Trash liners× 3Paper towels× 1/]);

  await office.tap('Edit the supply list');
  await office.tapText('Hand soap');
  await office.toggle('Can be asked for');
  await office.tap('Save');
  await office.tap('New item');
  await office.type('Name', 'Ice melt');
  await office.tap('Save');
  await phone.sees('Ice melt');
  await phone.doesNotSee('Hand soap');
});

test('a client’s complaint is linked to a past visit', async ({ company, phoneOf }) => {
  const { addOrder } = await aBuilding(company);
  const order = await addOrder({ scheduled_start: Date.now() - 3 * DAY, status: 'cancelled' });
  const office = await phoneOf(await company.person('office'));
  await office.openTab('Tickets');
  await office.tap('New ticket');
  await office.type('Title', 'Bins were full');
  await office.pick('Client', 'Harbor Point');
  await office.pick('Related visit', '.*Nightly clean');
  await office.tap('Save');
  await office.tapText(`#${order.number}`);
  await office.sees('Tickets about this visit');
  await office.tap('Log a complaint');
  await office.type('Title', 'The lobby was not mopped');
  await office.tap('Save');
  await expect.poll(async () => (await company.read(order.path)).ticket_ids ?? []).toHaveLength(2);
});
