import { expect, test } from '../support/fixtures.js';

test('a resolved ticket is counted on Home, and opening it reads only its own notifications', async ({
  company,
  phoneOf,
}) => {
  const [dana, maria] = [await company.person('supervisor'), await company.person('field')];
  const resolved = { status: 'resolved', resolution_note: 'New washer', resolved_at: Date.now() };
  const [ticket, other] = [await company.ticket(dana, resolved), await company.ticket(dana)];
  await Promise.all([ticket, ticket, other].map((each) => company.comment(maria, each)));
  const phone = await phoneOf(dana);
  await expect(phone.control('tab', 'More (3)')).toBeVisible();

  await phone.tap('Tickets to close: 1');
  await expect(phone.rows()).toHaveCount(1);
  await phone.loseSignal();
  await phone.press(phone.rows());
  await phone.sees('New washer');
  await phone.doesNotSee(/changes? waiting/);
  await phone.regainSignal();
  await expect
    .poll(() => company.all('notifications', ['read', '==', false]))
    .toMatchObject([{ entity_id: other.id }]);
});

test('an admin who demotes an RFP’s owner is asked for a new one', async ({ company, phoneOf }) => {
  const [admin, priya, omar] = await Promise.all([
    company.person('admin'),
    company.person('office', { full_name: 'Priya' }),
    company.person('office', { full_name: 'Omar' }),
  ]);
  await Promise.all(
    ['preparing', 'submitted', 'won'].map((stage) => company.rfp(priya, { stage })),
  );
  const phone = await phoneOf(admin);
  await phone.openFromMore('Employees');
  await phone.tapText('Priya');
  await phone.pick('Change role', 'Field staff');
  await phone.confirm('Change role');

  await phone.sees('2 RFPs need a new owner');
  await phone.pick('Choose a new owner', 'Omar');
  await expect.poll(() => company.all('rfps', ['owner_id', '==', omar.id])).toHaveLength(2);
  await phone.doesNotSee(/a new owner$/);
});
