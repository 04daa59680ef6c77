import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../../domain/time/durations.js';
import { redeemCode, requestCode } from '../../functions/src/accounts/signInCodes.js';
import { derivedId } from '../../functions/src/shared/firestore.js';
import { openDirectServer } from '../support/directServer.js';

// Called directly, because the emulator runs only a few requests at once.
const { company, server } = openDirectServer('demo-codes');
await company.reset();

const mails = [];
server.mailer = { send: async (mail) => mails.push(mail) };
const codesOf = ({ email }) =>
  mails.filter(({ to }) => to === email).map(({ text }) => /\d{6}/.exec(text)[0]);
const secretOf = ({ path }) => company.read(`${path}/secrets/signInCode`);

const withCode = async () => {
  const person = await company.person('field');
  await requestCode(server, { email: ` ${person.email.toUpperCase()}` });
  return { person, email: person.email, code: codesOf(person)[0] };
};
const began = Date.now();
const [once, guessed, expired] = await Promise.all([withCode(), withCode(), withCode()]);

test('a code is stored only as a hash, lasts ten minutes, and signs in once when sent twice at once', async () => {
  const secret = await secretOf(once.person);
  assert.ok(!Object.values(secret).includes(once.code));
  const issued = secret.expires_at - 10 * MINUTE;
  assert.ok(began <= issued && issued <= Date.now());
  const results = await Promise.allSettled([redeemCode(server, once), redeemCode(server, once)]);
  assert.deepEqual(results.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
});

test('twenty guesses sent at once get five tries, after which the right code is refused too', async () => {
  const { email, code } = guessed;
  const wrong = (index) => String((Number(code) + 1 + index) % 1e6).padStart(6, '0');
  await Promise.allSettled(
    Array.from({ length: 20 }, (_, index) => redeemCode(server, { email, code: wrong(index) })),
  );
  assert.equal((await secretOf(guessed.person)).tries, 5);
  await assert.rejects(redeemCode(server, guessed), { code: 'wrongCode' });
});

test('an expired code is refused', async () => {
  await company.update(await secretOf(expired.person), { expires_at: Date.now() - 1 });
  await assert.rejects(redeemCode(server, expired), { code: 'wrongCode' });
});

test('at most five codes an hour and ten a day go to an address, and any address is told so', async () => {
  const [hourly, daily] = [await company.person('field'), await company.person('field')];
  await company.set(`codeRequests/${derivedId(daily.email)}`, {
    times: Array(8).fill(Date.now() - 2 * HOUR),
  });
  const refusalsOfSix = async (person) =>
    (
      await Promise.allSettled(Array.from({ length: 6 }, () => requestCode(server, person)))
    ).flatMap(({ reason }) => reason?.code ?? []);
  assert.deepEqual(
    await Promise.all([hourly, { email: 'unknown@test.example' }, daily].map(refusalsOfSix)),
    [['tooManyCodesThisHour'], ['tooManyCodesThisHour'], Array(4).fill('tooManyCodesToday')],
  );
  assert.deepEqual([codesOf(hourly).length, codesOf(daily).length], [5, 2]);
});

test('unknown and deactivated addresses get the same answer as a known one, and no code', async () => {
  const people = [
    await company.person('field'),
    await company.person('field', { active: false }),
    { email: 'nobody@test.example' },
  ];
  const [known, ...others] = await Promise.all(people.map((person) => requestCode(server, person)));
  assert.deepEqual(others, [known, known]);
  assert.deepEqual(
    people.map((person) => codesOf(person).length),
    [1, 0, 0],
  );
});

test('with no mail server, asking for a code says so', async () => {
  await assert.rejects(requestCode({ ...server, mailer: null }, once), { code: 'noMailServer' });
});
