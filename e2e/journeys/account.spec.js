import { expect, photoFile, test } from '../support/fixtures.js';

const requestDeletion = async (phone) => {
  await phone.tap(/^Request data deletion/);
  await phone.confirm('Send request');
};

test('acceptance 11: a deletion request shows as pending, and a second is blocked', async ({
  company,
  phoneOf,
}) => {
  const phone = await phoneOf(await company.person('field'));
  await phone.openFromMore('Profile');
  await phone.loseSignal();
  await phone.sees('Offline');
  await requestDeletion(phone);
  await phone.sees(/^This needs a connection/);
  await phone.regainSignal();
  await phone.doesNotSee('Offline');

  await requestDeletion(phone);
  await phone.sees('Pending');
  await expect(phone.button(/^Request data deletion/)).toBeDisabled();
  expect(await company.all('deletionRequests')).toMatchObject([{ status: 'pending' }]);
});

test('an admin rejects one request and completes the next, leaving "Former employee" and work to reassign', async ({
  company,
  phoneOf,
}) => {
  const [boss, carl] = [
    await company.person('admin'),
    await company.person('field', { full_name: 'Carl Jensen' }),
  ];
  await company.comment(carl, await company.ticket(carl), 'I mopped it');
  const order = await company.order(boss, { assignee_ids: [carl.id] });
  const [admin, phone] = await Promise.all([phoneOf(boss), phoneOf(carl)]);
  await phone.openFromMore('Profile');
  await requestDeletion(phone);
  await admin.openFromMore('Admin');
  await admin.choose('Requests (1)');
  await admin.tap('Reject');
  await admin.type('Reason', 'Return your keys first');
  await admin.tap('Reject request');
  await phone.sees('Your last request was rejected: Return your keys first');

  await requestDeletion(phone);
  await phone.sees('Pending');
  await phone.tapText('Not given');
  await phone.type('Phone', '312 555 0177');
  await phone.hasStored('312 555 0177');
  await admin.tap('Complete deletion');
  await admin.confirm('Delete for good');
  await phone.sees('Account not active, contact your administrator.');
  await expect.poll(phone.stored).not.toMatch(/Carl|312 555 0177/);

  await admin.sees('Open work to reassign');
  await admin.sees('1 of their jobs has not been handed over');
  await admin.tap('Hand over their jobs');
  await admin.pick('Give all to', boss.full_name);
  await admin.tap('Save');
  await expect.poll(async () => (await company.read(order.path)).assignee_ids).toEqual([boss.id]);
  await admin.doesNotSee('1 of their jobs has not been handed over');
  await admin.launch('/tickets');
  await admin.tapText('Leaking tap');
  await expect(admin.all('comment')).toHaveText(/^Former employee.*I mopped it$/);
  await admin.sees('Former employee created this');
});

test('people change their own name and photo, and the old photo’s bytes go', async ({
  company,
  phoneOf,
}) => {
  const maria = await company.person('field');
  const phone = await phoneOf(maria);
  await phone.openFromMore('Profile');
  await phone.tapText('Not given');
  await phone.type('Full name', 'María Santos');
  await phone.type('Phone', '312 555 0100');
  await phone.tap('Save');

  const changePhoto = async (previous) => {
    await phone.tap('Change photo');
    await phone.giveFiles('Choose from library', await photoFile());
    await expect.poll(async () => (await company.read(maria.path)).avatar_path).not.toBe(previous);
    const { avatar_path } = await company.read(maria.path);
    await expect.poll(company.mediaKeys).toEqual([avatar_path]);
    return avatar_path;
  };
  await changePhoto(await changePhoto(null));
  expect(await company.read(maria.path)).toMatchObject({
    full_name: 'María Santos',
    phone: '312 555 0100',
  });
});

test('an admin edits details and changes a role, but not the last admin’s', async ({
  company,
  phoneOf,
}) => {
  const [boss, tasha] = [await company.person('admin'), await company.person('field')];
  const admin = await phoneOf(boss);
  await admin.openFromMore('Admin');
  await admin.tapText(tasha.full_name);
  await admin.tap('Edit details');
  await admin.type('Position', 'Night supervisor');
  await admin.tap('Save');
  await admin.pick('Change role', 'Supervisor');
  await admin.sees('Change the role of Test field to Supervisor?');
  expect((await company.read(tasha.path)).role).toBe('field');
  await admin.confirm('Change role');
  await expect
    .poll(() => company.read(tasha.path))
    .toMatchObject({ role: 'supervisor', position: 'Night supervisor' });
  await admin.back();
  await admin.tapText(boss.full_name);
  await admin.pick('Change role', 'Office');
  await admin.confirm('Change my role');
  await admin.sees(/^The company needs one active admin/);
});

test('the lock closes though the clock was set back, and covers an open date picker', async ({
  company,
  phoneOf,
}) => {
  const phone = await phoneOf(await company.person('field'));
  phone.page.once('dialog', (prompt) => prompt.accept());
  await phone.openFromMore('Settings');
  await phone.toggle('Biometric lock');
  await phone.back();
  await phone.openTab('Tasks');
  await phone.tap('Add a task');
  await phone.tap(/^Due, date/);
  await expect(phone.sheet()).toBeVisible();

  await phone.page.evaluate(() => {
    const become = (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    };
    const { now } = Date;
    become('hidden');
    Date.now = () => now() - 60_000;
    become('visible');
  });
  await phone.sees('Locked');
  await expect(phone.sheet()).toHaveCount(0);
  phone.page.once('dialog', (prompt) => prompt.accept());
  await phone.tap('Unlock');
  await expect(phone.sheet()).toBeVisible();
});
