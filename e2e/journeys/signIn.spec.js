import { addresses } from '../../test/support/addresses.js';
import { expect, test } from '../support/fixtures.js';

const NOT_ACTIVE = 'Account not active, contact your administrator.';
const authEmulator = `${addresses.urlOf('auth')}/emulator/v1/projects/${addresses.projectId}`;

const hideUnknownAddresses = (enableImprovedEmailPrivacy) =>
  fetch(`${authEmulator}/config`, {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy } }),
  });

test.afterEach(() => hideUnknownAddresses(false));

test('sign-in explains each failure inline, and Forgot password sends a link', async ({
  company,
  phoneOf,
}) => {
  const cleaner = await company.person('field');
  const selfMade = await company.auth.createUser({
    email: 'self-made@test.example',
    password: 'brightshift',
  });
  const phone = await phoneOf(null);

  await phone.submitSignIn({ email: 'not an@address' });
  await phone.sees('Enter an e-mail like name@example.com.');
  await phone.submitSignIn(selfMade);
  await phone.sees(NOT_ACTIVE);
  await phone.submitSignIn(cleaner, 'wrong');
  await phone.sees(/That password is not right/);
  await phone.submitSignIn({ email: 'nobody@test.example' });
  await phone.sees(NOT_ACTIVE);
  await hideUnknownAddresses(true);
  await phone.submitSignIn(cleaner, 'wrong');
  await phone.sees(
    `Check your e-mail or username, and your password. If they are right: ${NOT_ACTIVE}`,
  );

  await phone.tap('Forgot password');
  await phone.tap('Send reset link');
  await phone.sees(/a reset link is on its way/);
  const { oobCodes } = await (await fetch(`${authEmulator}/oobCodes`)).json();
  expect(oobCodes.at(-1)).toMatchObject({ email: cleaner.email, requestType: 'PASSWORD_RESET' });

  await phone.tap('Back to sign-in');
  await phone.signIn({ email: ` ${cleaner.email.toUpperCase()} ` });
});

test('a language chosen before sign-in is kept on the profile', async ({ company, phoneOf }) => {
  const cleaner = await company.person('field');
  const phone = await phoneOf(null);
  await phone.choose('Español');
  await phone.signIn(cleaner);
  await phone.sees('Mi trabajo');
  await expect.poll(async () => (await company.read(cleaner.path)).language).toBe('es');
  await (await phoneOf(cleaner)).sees('Mi trabajo');
});

test('an invited person gets a real e-mail and signs in with a code, after a restart', async ({
  company,
  phoneOf,
}) => {
  const admin = await phoneOf(await company.person('admin', { full_name: 'Alex' }));
  await admin.openFromMore('Admin');
  await admin.tap('Invite someone');
  await admin.type('Full name', 'Ana Ruiz');
  await admin.type('E-mail', 'Ana@Test.example');
  await admin.tap('Invite');
  await admin.sees('ana@test.example');
  expect(await company.mails()).toMatchObject([
    { to: 'ana@test.example', text: expect.stringContaining('E-mail me a code') },
  ]);
  await admin.back();
  await admin.choose('Log');
  await admin.sees('Alex invited Ana Ruiz as Field staff');

  const ana = await phoneOf(null);
  await ana.tap('E-mail me a code');
  await ana.type('E-mail', 'ana@test.example');
  await ana.tap('Send code');
  await ana.sees(/a code is on its way/);
  await ana.launch('/');
  await ana.type('E-mail or username', 'ana@test.example');
  await ana.tap('E-mail me a code');
  await ana.tap('I already have a code');
  await ana.type('Six-digit code', /\d{6}/.exec((await company.mails())[1].text)[0]);
  await ana.tap('Sign in');
  await ana.sees(/^Good \w+, Ana$/);
});

test('acceptance 12: a deactivated user is signed out at once and cannot sign in', async ({
  company,
  phoneOf,
}) => {
  const [boss, cleaner] = [
    await company.person('admin'),
    await company.person('field', { full_name: 'Carl Jensen' }),
  ];
  await company.ticket(boss, { assignee_id: cleaner.id });
  const [admin, carl] = await Promise.all([phoneOf(boss), phoneOf(cleaner)]);
  await carl.hasStored('Leaking tap');

  await admin.openFromMore('Admin');
  await admin.tapText('Carl Jensen');
  await admin.tap('Deactivate');
  await admin.confirm('Deactivate');
  await admin.sees('Open work to reassign');
  await admin.sees('Leaking tap');

  await carl.sees(NOT_ACTIVE);
  expect(await carl.stored()).not.toContain('Leaking tap');
  await carl.launch('/');
  await carl.submitSignIn(cleaner);
  await carl.sees(NOT_ACTIVE);
});

test('an expired session returns to Sign-in and keeps unsent work', async ({
  company,
  phoneOf,
}) => {
  const cleaner = await company.person('field');
  const order = await company.order(cleaner, { assignee_ids: [cleaner.id] });
  const phone = await phoneOf(cleaner);
  const refuse = (status, error) => (route) =>
    route.fulfill({ status, json: { error }, headers: { 'Access-Control-Allow-Origin': '*' } });
  await phone.context.route(/app-change/, refuse(401, { status: 'UNAUTHENTICATED' }));
  await phone.context.route(/securetoken/, refuse(400, { message: 'TOKEN_EXPIRED' }));

  await phone.tap('Start job');
  await phone.sees(/Your session has ended/);
  await phone.context.unrouteAll();
  await phone.signIn(cleaner);
  await expect.poll(async () => (await company.read(order.path)).status).toBe('in_progress');
});
