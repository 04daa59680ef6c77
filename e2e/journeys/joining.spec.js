import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures.js';

const codeShownOn = async (phone) => {
  await expect(phone.control('img', 'QR code for joining')).toBeVisible();
  const code = await phone.all('joining-code').textContent();
  await phone.tap('Done');
  return code;
};

test('no e-mail: a cleaner joins by code, signs in by username, and is let back in by a supervisor', async ({
  company,
  phoneOf,
}) => {
  const [admin, rosa] = await Promise.all([phoneOf(await company.person('admin')), phoneOf(null)]);
  await admin.openFromMore('Admin');
  await admin.tap('Invite someone');
  await admin.type('Full name', 'Rosa Peña');
  await admin.toggle('They have no e-mail');
  await expect(admin.field('Username')).toHaveValue('rosa.pena');
  await admin.type('Payroll id', '00417');
  await admin.tap('Invite');
  await admin.sees('00417');
  await admin.tap('Give a joining code');

  // Where the QR leads.
  await rosa.launch(`/join?username=rosa.pena&code=${await codeShownOn(admin)}`);
  await rosa.type('New password', 'blue bucket');
  await rosa.tap('Join');
  await rosa.sees(/^Good \w+, Rosa$/);
  await rosa.signOut();
  await rosa.submitSignIn({ username: 'Rosa.Pena' }, 'blue bucket');
  await rosa.sees(/^Good \w+, Rosa$/);

  const dana = await phoneOf(await company.person('supervisor', { full_name: 'Dana' }));
  await dana.openFromMore('Employees');
  await dana.tapText('Rosa Peña');
  await dana.tap('Give a new joining code');
  await dana.confirm('Make a new code');
  await rosa.sees(/^Your session has ended/);
  await rosa.tap('I have a joining code');
  await rosa.type('Username', 'rosa.pena');
  await rosa.type('Joining code', '2222 2222 2222');
  await rosa.type('New password', 'green bucket');
  await rosa.tap('Join');
  await rosa.sees(/^That username or code is wrong/);
  await rosa.type('Joining code', (await codeShownOn(dana)).toLowerCase());
  await rosa.tap('Join');
  await rosa.sees(/^Dana made a new joining code for you/);
  expect(await company.mails()).toEqual([]);
});

test('an admin sees who has not joined, and prints codes for all who need one', async ({
  company,
  phoneOf,
}) => {
  const newcomer = (full_name, facts) =>
    company.person('field', { full_name, invitation: 'unsent', ...facts });
  await newcomer('Nadia');
  for (const name of ['Rosa', 'Wilmer'])
    await newcomer(name, { email: null, username: name.toLowerCase() });
  const admin = await phoneOf(await company.person('admin'));
  await admin.openFromMore('Admin');
  await expect(admin.row('Nadia')).toContainText('No invitation yet');
  await admin.tapText('3 people have not joined yet');

  const download = admin.page.waitForEvent('download');
  await admin.tap('Print 2 codes');
  await admin.confirm('Make codes');
  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF/);
  await admin.tap('Send the invitation, Nadia');
  await expect(admin.rows()).toHaveText([/Invitation sent/, /Has a code/, /Has a code/]);
});

test('a link opened while signed out leads to its item after sign-in, once', async ({
  company,
  phoneOf,
}) => {
  const cleaner = await company.person('field');
  const ticket = await company.ticket(cleaner, { description: 'Under the second sink' });
  const phone = await phoneOf(null);
  await phone.launch(`/tickets/${ticket.id}`);
  await phone.submitSignIn(cleaner);
  await phone.sees('Under the second sink');
  await phone.back();
  await phone.signOut();
  await phone.signIn(cleaner);
  await phone.sees('My work');

  await phone.launch('/join?username=rosa&code=2345-6789-ABCD');
  await phone.sees(/^Someone is signed in on this phone/);
  await phone.openFromMore('Profile');
  await phone.tap('Sign out');
  await phone.confirm('Sign out');
  await expect(phone.field('Joining code')).toHaveValue('2345-6789-ABCD');
});
