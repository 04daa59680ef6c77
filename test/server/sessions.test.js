import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { updating } from '../../domain/changes/writes.js';
import { loginAddressOf } from '../../domain/people/usernames.js';
import { SECOND } from '../../domain/time/durations.js';
import { followPasswordResets } from '../../functions/src/accounts/sessions.js';
import { systemClock } from '../../src/services/clock.js';
import { updateOperation } from '../../src/sync/outbox/operations.js';
import { UNREACHABLE } from '../../src/sync/outbox/retryPolicy.js';
import { createSender } from '../../src/sync/outbox/sender.js';
import { backendOf } from '../support/calls.js';
import { openCompany } from '../support/company.js';

const company = openCompany();
await company.reset();

const signedIn = async (role, facts) => {
  const person = await company.person(role, facts);
  await company.set(`deviceTokens/${person.id}_a`, { user_id: person.id, token: person.id });
  const login = { email: loginAddressOf(person) };
  return { ...person, login, api: await backendOf(login) };
};
const [admin, caller, writer, mover, sleeper, mistyped, rosa] = await Promise.all([
  signedIn('admin'),
  ...Array.from({ length: 5 }, () => signedIn('field')),
  signedIn('field', { email: null, username: 'rosa' }),
]);
// Auth counts in whole seconds.
await pause(SECOND);

const resetPassword = ({ id }) => company.auth.updateUser(id, { password: 'a new password' });
const act = (action, { id }, values = {}) =>
  admin.api.call('administer', { action, user_id: id, values });

const assertShutOut = async ({ id, path, api }) => {
  const DENIED = { code: 'permission-denied' };
  await assert.rejects(api.writer.commit([updating(path, { language: 'es' })]), DENIED);
  await assert.rejects(api.writer.read(path), DENIED);
  await assert.rejects(api.call('noteSignIn'), { code: 'unauthenticated' });
  assert.equal(await company.read(`deviceTokens/${id}_a`), null);
};

test('after a password reset, the old session’s first call is refused and shuts it out', async () => {
  await resetPassword(caller);
  await assert.rejects(caller.api.call('change', {}), { code: 'unauthenticated' });
  await assertShutOut(caller);
});

test('the old session’s first direct write does not land, and waits for its author', async () => {
  await resetPassword(writer);
  const send = createSender({ userId: writer.id, backend: writer.api, clock: systemClock });
  const { verdicts } = await send([updateOperation(writer, { language: 'es' })]);
  assert.deepEqual(verdicts, [UNREACHABLE]);
  assert.equal((await company.read(writer.path)).language, writer.language);
  await assertShutOut(writer);
});

test('signing in with the new password shuts out the old session, and not the new one', async () => {
  await resetPassword(mover);
  const newPhone = await backendOf();
  await newPhone.auth.signInWithPassword(mover.email, 'a new password');
  await newPhone.call('noteSignIn');
  await assertShutOut(mover);
  await newPhone.writer.commit([updating(mover.path, { language: 'es' })]);
});

test('a reset that nothing follows is found by the sweep', async () => {
  await resetPassword(sleeper);
  await followPasswordResets(company, Date.now());
  await assertShutOut(sleeper);
});

test('correcting an address is logged, invites the new one, and ends all access of the old one', async () => {
  const stranger = await backendOf();
  await stranger.call('requestCode', mistyped.login);
  const [code] = /\d{6}/.exec((await company.mails()).at(-1).text);
  await assert.rejects(act('changeSignInName', mistyped, admin.login), { code: 'emailTaken' });
  await act('changeSignInName', mistyped, { email: 'Right@test.example' });

  assert.equal((await company.mails()).at(-1).to, 'right@test.example');
  await assertShutOut(mistyped);
  for (const email of [mistyped.email, 'right@test.example']) {
    await assert.rejects(backendOf({ email }));
    await assert.rejects(stranger.call('redeemCode', { email, code }), { code: 'wrongCode' });
  }
  const log = await company.all('adminLog', ['user_id', '==', mistyped.id]);
  assert.deepEqual(
    log.map(({ action }) => action),
    ['changeSignInName'],
  );
});

test('a new joining code ends the account’s sessions and its password', async () => {
  await act('issueJoiningCode', rosa);
  await assertShutOut(rosa);
  await assert.rejects(backendOf(rosa.login), { code: 'password' });
});
