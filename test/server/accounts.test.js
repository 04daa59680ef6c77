import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { DEMO_COMPANY } from '../../dev/company.js';
import { administer } from '../../functions/src/accounts/administer.js';
import { backendOf, staffOf } from '../support/calls.js';
import { openCompany } from '../support/company.js';

const company = openCompany();
await company.reset();
const { admin, ...others } = await staffOf(company);

const STAFF_CALLABLES = ['change', 'signMedia', 'administer', 'importRows', 'sendTestNotification'];
const act = (action, person, values = {}) =>
  admin.api.call('administer', { action, user_id: person?.id, values });
const inviteOf = (email) => ({ full_name: 'Ana Ruiz', email, role: 'field' });

test('every staff callable refuses someone signed out, and an account with no profile', async () => {
  await company.auth.createUser({ email: 'self-made@test.example', password: 'brightshift' });
  const [stranger, selfMade] = [
    await backendOf(),
    await backendOf({ email: 'self-made@test.example' }),
  ];
  for (const name of STAFF_CALLABLES) {
    await assert.rejects(stranger.call(name, {}), { code: 'unauthenticated' });
    await assert.rejects(selfMade.call(name, {}), { code: 'permission-denied' });
  }
});

test('the callables that need no session refuse malformed input', async () => {
  const stranger = await backendOf();
  for (const name of ['requestCode', 'redeemCode', 'releaseToken']) {
    for (const data of [null, { email: {}, secret: 'short' }])
      await assert.rejects(stranger.call(name, data), { code: 'invalid' });
  }
});

test('every admin action is refused to each other role', async () => {
  for (const user of Object.values(others)) {
    for (const action of [
      'invite',
      'sendInvite',
      'editDetails',
      'setRole',
      'deactivate',
      'reactivate',
      'completeDeletion',
      'rejectDeletion',
    ]) {
      await assert.rejects(
        user.api.call('administer', { action, user_id: user.id, values: { role: 'admin' } }),
        { code: 'forbidden' },
      );
    }
  }
});

test('deactivation makes rules and every callable refuse the old token, and can be undone', async () => {
  const person = await company.person('admin');
  const api = await backendOf(person);
  await company.set(`deviceTokens/${person.id}_a`, { user_id: person.id, token: 'a' });
  await act('deactivate', person);

  for (const name of STAFF_CALLABLES)
    await assert.rejects(api.call(name, {}), { code: 'permission-denied' });
  await assert.rejects(api.writer.read(admin.path), { code: 'permission-denied' });
  await assert.rejects(backendOf(person), { code: 'inactive' });
  assert.deepEqual(await company.all('deviceTokens'), []);

  await act('reactivate', person);
  assert.equal((await (await backendOf(person)).writer.read(admin.path)).role, 'admin');
  const log = (await company.all('adminLog', ['user_id', '==', person.id])).sort(
    (a, b) => a.created_at - b.created_at,
  );
  assert.deepEqual(
    log.map(({ action, actor_id }) => [action, actor_id]),
    [
      ['deactivate', admin.id],
      ['reactivate', admin.id],
    ],
  );
  await act('setRole', person, { role: 'field' });
});

test('the last active admin cannot be demoted, deactivated or deleted', async () => {
  await company.set(`deletionRequests/${admin.id}`, { status: 'pending' });
  for (const action of ['setRole', 'deactivate', 'completeDeletion']) {
    await assert.rejects(act(action, admin, { role: 'office' }), { code: 'lastAdmin' });
  }
  assert.equal((await company.read(admin.path)).email, admin.email);
});

test('inviting an address that exists, in any letter case, says so', async () => {
  await assert.rejects(act('invite', null, inviteOf(others.field.email.toUpperCase())), {
    code: 'emailTaken',
  });
});

test('an invitation never hands the profile to an account that someone made for that address', async () => {
  const squatter = await company.auth.createUser({
    email: 'ana@test.example',
    password: 'brightshift',
  });
  const api = await backendOf(squatter);
  const { user_id } = await act('invite', null, {
    ...inviteOf('Ana@test.example'),
    language: 'es',
    active: false,
  });

  assert.notEqual(user_id, squatter.uid);
  await assert.rejects(backendOf(squatter));
  await assert.rejects(api.writer.read(`profiles/${user_id}`), { code: 'permission-denied' });
  assert.equal((await company.read(`profiles/${user_id}`)).active, true);
  assert.match((await company.mails()).at(-1).text, /Recibir un código/);
});

test('a failed e-mail leaves an invitation that can be sent again', async () => {
  const broken = {
    ...company,
    company: DEMO_COMPANY,
    mailer: { send: () => Promise.reject(new Error('Down.')) },
  };
  const { user_id, mailProblem } = await administer(
    broken,
    { action: 'invite', values: inviteOf('later@test.example') },
    admin,
  );
  assert.deepEqual(
    [mailProblem, (await company.read(`profiles/${user_id}`)).invitation],
    ['mailFailed', 'unsent'],
  );
  await act('sendInvite', { id: user_id });
  assert.equal((await company.mails()).at(-1).to, 'later@test.example');
  assert.equal((await company.read(`profiles/${user_id}`)).invitation, 'sent');
});

test('the operator’s script makes the first admin, and no second one', async () => {
  const fresh = openCompany('demo-first-admin');
  await fresh.reset();
  const run = (email) =>
    spawnSync(
      process.execPath,
      [
        'scripts/create-first-admin.js',
        '--project',
        'demo-first-admin',
        '--name',
        'Alex',
        '--email',
        email,
      ],
      { encoding: 'utf8' },
    );
  assert.equal(run('Alex@test.example').status, 0);
  const [profile] = await fresh.all('profiles');
  assert.deepEqual(
    [profile.role, (await fresh.auth.getUser(profile.id)).email],
    ['admin', 'alex@test.example'],
  );
  assert.match(run('other@test.example').stderr, /already has an admin/);
});
