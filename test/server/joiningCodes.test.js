import assert from 'node:assert/strict';
import { test } from 'node:test';
import { JOINING_CODE_LETTERS, groupedCode, joiningStateOf } from '../../domain/people/joining.js';
import { DAY, MINUTE } from '../../domain/time/durations.js';
import { administer } from '../../functions/src/accounts/administer.js';
import { join } from '../../functions/src/accounts/joiningCodes.js';
import { MOST_TRIES } from '../../functions/src/accounts/oneTimeCodes.js';
import { openDirectServer } from '../support/directServer.js';

// Called directly, because the emulator runs only a few requests at once.
const { company, server } = openDirectServer('demo-joining');
await company.reset();
const [admin, supervisor, office, cleaner] = await Promise.all(
  ['admin', 'supervisor', 'office', 'field'].map((role) => company.person(role)),
);
const [mails, pushes] = [[], []];
server.mailer = { send: async (mail) => mails.push(mail) };
server.pushSender = { send: async (push) => pushes.push(push) && 'sent' };

const WRONG = { code: 'wrongJoiningCode' };
const act = (actor, action, person, values = {}) =>
  administer(server, { action, user_id: person?.id, values }, actor);
const issue = async (person) => ({
  ...(await act(supervisor, 'issueJoiningCode', person)),
  password: 'my own words',
});
const secretOf = ({ path }) => company.read(`${path}/secrets/joiningCode`);
const stateOf = async ({ path }) => joiningStateOf(await company.read(path), Date.now());

let added = 0;
const add = async (facts) => {
  const values = { full_name: 'Rosa Delgado', username: `Rosa${(added += 1)}`, ...facts };
  return company.read(`profiles/${(await act(admin, 'invite', null, values)).user_id}`);
};

test('a code is stored only as a hash, lasts three days, and works once when sent twice at once', async () => {
  const rosa = await add();
  assert.equal(await stateOf(rosa), 'noCode');
  const joining = await issue(rosa);
  assert.equal(await stateOf(rosa), 'codeGiven');
  const stored = [
    await secretOf(rosa),
    await company.read(rosa.path),
    await company.all('adminLog'),
  ];
  assert.ok(!JSON.stringify(stored).includes(joining.code));
  assert.ok(Math.abs(stored[0].expires_at - Date.now() - 3 * DAY) < MINUTE);

  const typed = { ...joining, code: groupedCode(joining.code).toLowerCase() };
  const results = await Promise.allSettled([join(server, typed), join(server, typed)]);
  assert.deepEqual(results.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
  await assert.rejects(join(server, joining), WRONG);
  assert.equal(await stateOf(rosa), null);
});

test('a username’s login has an address that can get no mail, and that no invitation can take', async () => {
  const rosa = await add();
  await issue(rosa);
  const { email } = await company.auth.getUser(rosa.id);
  assert.match(email, /\.invalid$/);
  assert.deepEqual([rosa.email, mails], [null, []]);
  await assert.rejects(add({ email }), { path: 'email' });
  await assert.rejects(add({ username: rosa.username.toUpperCase() }), { code: 'usernameTaken' });
});

test('twenty guesses at once get five tries, and the supervisor then sees that a new code is needed', async () => {
  const rosa = await add();
  const joining = await issue(rosa);
  const guesses = [...JOINING_CODE_LETTERS].slice(0, 20).map((letter) => letter.repeat(12));
  await Promise.all(
    guesses.map((code) => assert.rejects(join(server, { ...joining, code }), WRONG)),
  );
  assert.equal((await secretOf(rosa)).tries, MOST_TRIES);
  await assert.rejects(join(server, joining), WRONG);
  assert.equal(await stateOf(rosa), 'codeExpired');
});

test('a code dies when it expires, is replaced, or its person leaves or gets an e-mail', async () => {
  const endings = [
    async (rosa) => company.update(await secretOf(rosa), { expires_at: Date.now() - 1 }),
    issue,
    (rosa) => act(admin, 'deactivate', rosa),
    (rosa) => act(admin, 'changeSignInName', rosa, { email: 'rosa@test.example' }),
  ];
  for (const end of endings) {
    const rosa = await add();
    const joining = await issue(rosa);
    await end(rosa);
    await assert.rejects(join(server, joining), WRONG);
  }
});

test('a code opens no other account, and a short password does not spend it', async () => {
  const [hers, another] = [await issue(await add()), await issue(await add())];
  await assert.rejects(join(server, { ...hers, username: another.username }), WRONG);
  await assert.rejects(join(server, { ...hers, username: 'nobody' }), WRONG);
  await assert.rejects(join(server, { ...hers, password: 'short' }), { path: 'password' });
  await join(server, hers);
});

test('nobody gets a code for a desk account or one with an e-mail, and only managers get any', async () => {
  const FORBIDDEN = { code: 'forbidden' };
  for (const actor of [supervisor, admin]) {
    for (const person of [admin, supervisor, office, cleaner])
      await assert.rejects(act(actor, 'issueJoiningCode', person), FORBIDDEN);
  }
  const rosa = await add();
  for (const actor of [office, cleaner, rosa])
    await assert.rejects(act(actor, 'issueJoiningCode', rosa), FORBIDDEN);
});

test('a new code is logged, and is the last thing pushed to the person’s phones', async () => {
  const rosa = await add();
  await join(server, await issue(rosa));
  await company.set(`deviceTokens/${rosa.id}_a`, { user_id: rosa.id, token: 'a', platform: 'ios' });
  await issue(rosa);

  assert.match(pushes[0].body, /^Test supervisor made a new joining code for you/);
  assert.equal((await company.notificationsOf(rosa)).length, 1);
  assert.deepEqual(await company.all('deviceTokens'), []);
  const log = await company.all('adminLog', ['user_id', '==', rosa.id]);
  assert.deepEqual(
    log.filter(({ action }) => action === 'issueJoiningCode').map(({ actor_id }) => actor_id),
    [supervisor.id, supervisor.id],
  );
});

test('a username account needs an e-mail before it can have another role', async () => {
  await assert.rejects(add({ role: 'supervisor' }), { path: 'email' });
  const rosa = await add();
  await assert.rejects(act(admin, 'setRole', rosa, { role: 'supervisor' }), { code: 'needsEmail' });
  await act(admin, 'changeSignInName', rosa, { email: 'promoted@test.example' });
  await act(admin, 'setRole', rosa, { role: 'supervisor' });
  await assert.rejects(act(admin, 'changeSignInName', rosa, { username: 'rosa' }), {
    path: 'email',
  });
  const { role, username } = await company.read(rosa.path);
  assert.deepEqual([role, username], ['supervisor', null]);
});
