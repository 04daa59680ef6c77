import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { DEMO_COMPANY } from '../../dev/company.js';
import { staffFormEdit } from '../../domain/kinds/profiles.js';
import { SECOND } from '../../domain/time/durations.js';
import { ADMIN_ACTIONS, administer } from '../../functions/src/accounts/administer.js';
import { backendOf, staffOf } from '../support/calls.js';
import { openCompany } from '../support/company.js';

const company = openCompany();
await company.reset();
const { admin, ...others } = await staffOf(company);

const STAFF_CALLABLES = [
  'change',
  'signMedia',
  'administer',
  'importRows',
  'readWorkbook',
  'foreseeOwnJobs',
  'sendTestNotification',
  'noteSignIn',
];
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
  for (const name of ['requestCode', 'redeemCode', 'join', 'releaseToken']) {
    for (const data of [null, { email: {}, secret: 'short' }])
      await assert.rejects(stranger.call(name, data), { code: 'invalid' });
  }
});

test('every admin action is refused to each other role', async () => {
  for (const user of Object.values(others)) {
    for (const action of ADMIN_ACTIONS) {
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
  await assert.rejects(backendOf(person), { code: 'inactive', details: { isDeactivated: true } });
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

test('a mail server that hangs is given up on in seconds, and the person shows as having no invitation', async () => {
  // Timers fire in the order that they are due, however slow the machine is.
  const mailer = { send: () => pause(20 * SECOND) };
  const request = {
    action: 'invite',
    user_id: randomUUID(),
    values: inviteOf('hung@test.example'),
  };
  const answer = await administer({ ...company, company: DEMO_COMPANY, mailer }, request, admin);
  assert.equal(answer.mailProblem, 'mailFailed');
  assert.equal((await company.read(`profiles/${request.user_id}`)).invitation, 'unsent');
});

test('an invitation repeated after a lost reply makes one person, one e-mail and one log entry', async () => {
  const [person, values] = [{ id: randomUUID() }, inviteOf('twice@test.example')];
  await act('invite', person, values);
  assert.equal((await act('invite', person, values)).user_id, person.id);
  assert.equal((await company.mails()).filter(({ to }) => to === values.email).length, 1);
  assert.equal((await company.all('adminLog', ['user_id', '==', person.id])).length, 1);
  await assert.rejects(act('invite', others.field, values), { code: 'alreadyAdded' });
});

test('a person’s edit and an admin’s both stand, and on one field the first does', async () => {
  const { api, ...seen } = others.field;
  const adminEdits = (values) => act('editDetails', seen, staffFormEdit.describe(seen, values));
  await adminEdits({ ...seen, full_name: 'Tasha Greene' });
  await api.change(seen, 'edit', { ...seen, phone: '312 555 0100' });
  const late = await adminEdits({ ...seen, position: 'Crew lead', phone: '312 555 0199' });
  const own = await api.change(seen, 'edit', { ...seen, full_name: 'Tash' });

  const { full_name, phone, position } = await company.read(seen.path);
  assert.deepEqual([full_name, phone, position], ['Tasha Greene', '312 555 0100', 'Crew lead']);
  assert.deepEqual([late.lostFields, own.outcome, own.by], [['phone'], 'conflict', admin.id]);
  const meddling = await others.supervisor.api.change(seen, 'edit', { phone: '312 555 0111' });
  assert.equal(meddling.reason, 'forbidden');
});

test('a payroll id belongs to one person, and only desk staff can read it', async () => {
  const { user_id } = await act('invite', null, {
    ...inviteOf('paid@test.example'),
    payroll_id: 'E-0417',
  });
  assert.ok(!JSON.stringify(await company.read(`profiles/${user_id}`)).includes('E-0417'));
  assert.equal((await others.office.api.writer.read(`personnel/${user_id}`)).payroll_id, 'E-0417');
  await assert.rejects(others.field.api.writer.read(`personnel/${user_id}`), {
    code: 'permission-denied',
  });

  const give = (payroll_id) =>
    act('editDetails', others.office, { values: { payroll_id }, seen: {} });
  await assert.rejects(give('E-0417'), { code: 'payrollIdTaken' });
  await give('E-0418');
  assert.equal((await company.read(`personnel/${others.office.id}`)).payroll_id, 'E-0418');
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
