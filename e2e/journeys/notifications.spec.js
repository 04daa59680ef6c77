import { linkOf } from '../../domain/notifications/links.js';
import { expect, test } from '../support/fixtures.js';

const GRANTED = { switches: { pushPermission: 'granted' } };

const holdersOfTokens = async (company) =>
  (await company.all('deviceTokens')).map(({ user_id }) => user_id);
const banner = (phone) => phone.page.getByRole('status');

const assignedTicket = async (company) => {
  const [dana, maria] = [
    await company.person('supervisor', { full_name: 'Dana' }),
    await company.person('field'),
  ];
  const ticket = await company.ticket(dana, { assignee_id: maria.id });
  await expect
    .poll(async () =>
      (await company.db.collectionGroup('deliveries').get()).docs[0]?.get('outcome'),
    )
    .toBe('no_device');
  return { dana, maria, ticket, link: linkOf((await company.notificationsOf(maria))[0]) };
};

test('acceptance 2: assigning a ticket pushes to the employee, and a tap opens it', async ({
  company,
  phoneOf,
}) => {
  const [dana, maria] = [
    await company.person('supervisor', { full_name: 'Dana' }),
    await company.person('field', { full_name: 'María' }),
  ];
  const [office, phone] = await Promise.all([
    phoneOf(dana),
    phoneOf(maria, { switches: { pushPermission: 'unasked' } }),
  ]);
  await phone.sees('Hear about new work at once');
  await phone.tap('Turn on');
  await expect.poll(() => holdersOfTokens(company)).toEqual([maria.id]);

  await office.openTab('Tickets');
  await office.tap('New ticket');
  await office.type('Title', 'Spill in the lobby');
  await office.pick('Assignee', 'María');
  await office.tap('Save');

  await expect(banner(phone)).toContainText('Dana assigned this to you');
  await phone.press(banner(phone));
  await expect(phone.control('heading', 'Spill in the lobby')).toBeVisible();
  await expect
    .poll(() => company.all('notifications'))
    .toMatchObject([{ type: 'assignment', user_id: maria.id, read: true }]);
});

test('acceptance 4: a comment notifies the assignee and not the commenter', async ({
  company,
  phoneOf,
}) => {
  const { dana, maria } = await assignedTicket(company);
  const [office, phone] = await Promise.all([phoneOf(dana, GRANTED), phoneOf(maria, GRANTED)]);
  await expect.poll(() => holdersOfTokens(company)).toHaveLength(2);
  await office.openTab('Tickets');
  await office.tapText('Leaking tap');
  await office.type('Write a comment', 'Any news?');
  await office.tap('Send comment');

  await expect(banner(phone)).toContainText('Dana commented: Any news?');
  await phone.press(banner(phone));
  await expect(phone.all('comment')).toContainText('Any news?');
  expect(await company.all('notifications', ['type', '==', 'ticket_update'])).toMatchObject([
    { user_id: maria.id },
  ]);
  expect(await company.pushes()).toMatchObject([{ link: { user_id: maria.id } }]);
});

test('the list marks all read offline, moves the badges, and explains an item that is gone', async ({
  company,
  phoneOf,
}) => {
  const { dana, maria, ticket } = await assignedTicket(company);
  await company.comment(dana, ticket);
  const phone = await phoneOf(maria);
  const iconBadge = () => phone.page.evaluate(() => globalThis.standIns.pushGateway.state.badge);
  await expect(phone.control('tab', 'More (2)')).toBeVisible();
  await expect.poll(iconBadge).toBe(2);

  await phone.loseSignal();
  await phone.tap('Notifications');
  await expect(phone.rows()).toHaveText([/Unread/, /Unread/]);
  await phone.tap('Mark all read');
  await expect.poll(iconBadge).toBe(0);
  await company.update(ticket, { assignee_id: null });
  await phone.regainSignal();
  await expect
    .poll(() => company.all('notifications', ['read', '==', false]))
    .toMatchObject([{ body: 'Dana took you off this ticket' }]);
  await phone.press(phone.row('took you off'));
  await phone.sees('This is no longer available');
});

test('Settings leads to system settings, stores toggles and quiet hours, and sends a test', async ({
  company,
  phoneOf,
}) => {
  const maria = await company.person('field');
  const phone = await phoneOf(maria);
  await phone.openFromMore('Settings');
  await phone.tap('Send me a test notification');
  await phone.sees('Turn notifications on first');
  expect(await company.all('notifications')).toEqual([]);
  await phone.tap('Open system settings');
  await phone.launch();
  await phone.toggle('Assignments');
  await phone.toggle('Quiet hours');
  await phone.pickTime('Quiet hours: Until', 2, 'PM');
  await expect
    .poll(() => company.read(`notificationSettings/${maria.id}`))
    .toMatchObject({
      muted_types: ['assignment'],
      quiet_hours: { from: '08:00', to: '14:00', zone: 'America/Chicago' },
    });

  await expect.poll(() => holdersOfTokens(company)).toEqual([maria.id]);
  await phone.tap('Send me a test notification');
  await expect(banner(phone)).toContainText('Notifications reach this phone');

  await phone.page.route(/sendTestNotification/, (route) =>
    route.fulfill({
      json: { result: { outcome: 'noRelay' } },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await phone.tap('Send me a test notification');
  await phone.sees(/^Your company has not set up push notifications/);
});

test('while the token cannot be written, Settings says so and promises no test', async ({
  company,
  phoneOf,
}) => {
  const [maria, phone] = [await company.person('field'), await phoneOf(null, GRANTED)];
  await phone.page.route(/documents:commit/, (route) =>
    route.request().postData()?.includes('deviceTokens') ? route.abort() : route.continue(),
  );
  await phone.signIn(maria);
  await phone.openFromMore('Settings');
  await phone.sees('This phone is not getting notifications yet');
  await phone.tap('Send me a test notification');
  await phone.sees(/^No test was sent/);

  await phone.page.unrouteAll();
  await phone.doesNotSee('This phone is not getting notifications yet');
  await expect.poll(() => holdersOfTokens(company)).toEqual([maria.id]);
});

test('after a sign-out with no signal, the token is given up and A’s push opens nothing', async ({
  company,
  phoneOf,
}) => {
  const { dana, maria, link } = await assignedTicket(company);
  const phone = await phoneOf(maria, GRANTED);
  const tapPush = (tapped) =>
    phone.page.evaluate((each) => globalThis.standIns.pushGateway.tap(each), tapped);
  await expect.poll(() => holdersOfTokens(company)).toEqual([maria.id]);
  await phone.loseSignal();
  await phone.signOut();
  await tapPush(link);
  await phone.regainSignal();
  await expect.poll(() => holdersOfTokens(company)).toEqual([]);

  await phone.signIn(dana);
  const own = { ...link, user_id: dana.id };
  for (const wrong of [
    link,
    { ...own, entity_id: '../rfps/x' },
    { ...own, entity_type: 'admin' },
    'text',
  ])
    await tapPush(wrong);
  await phone.openTab('Tasks');
  await phone.sees('No tasks yet');
  await tapPush(own);
  await phone.sees('Leaking tap');
});

test('a push that launches a locked app opens its item once, after unlocking', async ({
  company,
  phoneOf,
}) => {
  const { maria, link } = await assignedTicket(company);
  const phone = await phoneOf(maria);
  let isOwner = true;
  phone.page.on('dialog', (prompt) => (isOwner ? prompt.accept() : prompt.dismiss()));
  await phone.openFromMore('Settings');
  await phone.toggle('Biometric lock');
  await expect(phone.control('switch', /^Biometric lock/)).toBeChecked();

  isOwner = false;
  await phone.setSwitches({ launchedBy: link });
  await phone.launch('/');
  await phone.sees('Locked');
  await phone.doesNotSee(/Leaking tap/);
  isOwner = true;
  await phone.tap('Unlock');
  await expect(phone.control('heading', 'Leaking tap')).toBeVisible();
  await phone.back();
  await phone.sees('My work');
});
