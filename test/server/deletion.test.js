import assert from 'node:assert/strict';
import { test } from 'node:test';
import { administer } from '../../functions/src/accounts/administer.js';
import { backendOf, changeOn } from '../support/calls.js';
import { eventually, openCompany } from '../support/company.js';

const company = openCompany();
await company.reset();

const everythingUnder = async (parent) => {
  const refs = (
    await Promise.all(
      (await parent.listCollections()).map((collection) => collection.listDocuments()),
    )
  ).flat();
  return Promise.all(
    refs.map(async (ref) => [ref.path, (await ref.get()).data(), await everythingUnder(ref)]),
  );
};
const everything = async () =>
  JSON.stringify([
    await everythingUnder(company.db),
    (await company.auth.listUsers()).users,
    await company.mediaKeys(),
  ]);

test('a deletion that failed halfway is run again, and leaves no trace of the person', async () => {
  const admin = await company.person('admin');
  const api = await backendOf(admin);
  const details = {
    full_name: 'Zelda Quintanilla',
    email: 'zq.leaver@test.example',
    phone: '312-555-0199',
    role: 'field',
    payroll_id: 'PAY-7781',
  };
  const { user_id } = await api.call('administer', { action: 'invite', values: details });
  const person = await company.read(`profiles/${user_id}`);

  const avatar = await company.photo(person, person);
  await company.update(person, { avatar_path: avatar.path });
  const ticket = await company.ticket(admin, { assignee_id: user_id });
  const comment = await company.comment(person, ticket);
  const order = await company.order(admin, {
    assignee_ids: [user_id],
    start_lat: 41.878113,
    start_lng: -87.629799,
    start_accuracy: 12.3456,
    located_by: user_id,
  });
  const photo = await company.photo(person, order);
  await changeOn(company, person, order, 'move', { status: 'in_progress' });
  await company.task(person, { title: 'Private errand', due_at: Date.now() });
  await company.set(`deviceTokens/${user_id}_a`, { user_id, token: 'their-push-token' });
  await company.set(`deletionRequests/${user_id}`, { user_id, status: 'pending' });
  await company.caughtUp();
  assert.equal((await company.db.collectionGroup('deliveries').get()).size, 4);
  const heard = (await company.notificationsOf(admin)).map(({ body }) => body);
  assert.ok(heard.includes('Zelda Quintanilla asked for their data to be deleted'));

  const traces = [
    'Zelda',
    'Quintanilla',
    details.email,
    details.phone,
    details.payroll_id,
    avatar.id,
    '41.878113',
    '12.3456',
    'Private errand',
    'their-push-token',
  ];
  const tracesLeft = async () => {
    const dump = await everything();
    return traces.filter((trace) => dump.includes(trace));
  };
  assert.deepEqual(await tracesLeft(), traces);

  const request = { action: 'completeDeletion', user_id };
  await assert.rejects(
    administer(
      { ...company, mediaRemover: () => Promise.reject(new Error('Store down.')) },
      request,
      admin,
    ),
    /Store down/,
  );
  assert.equal((await company.read(`deletionRequests/${user_id}`)).status, 'pending');
  await api.call('administer', request);
  await company.caughtUp();

  // Phones are told the avatar's path, so that they drop the picture.
  const [{ path: hint }] = await company.all('hints', ['about', '==', avatar.path]);
  await company.db.doc(hint).delete();
  assert.deepEqual(await tracesLeft(), []);
  assert.deepEqual(await company.all('notifications'), []);
  assert.equal((await company.read(`deletionRequests/${user_id}`)).status, 'completed');
  assert.equal((await company.read(comment.path)).body, comment.body);
  assert.deepEqual(await company.mediaKeys(), [photo.path]);
  assert.equal((await company.all('visits', ['user_id', '==', user_id])).length, 1);
});

test('an admin starts a deletion only for someone who has left, and it frees their username', async () => {
  const api = await backendOf(await company.person('admin'));
  const leaver = await company.person('field', { email: null, username: 'wilmer.pena' });
  const act = (action) => api.call('administer', { action, user_id: leaver.id });
  await assert.rejects(act('startDeletion'), { code: 'personActive' });
  for (const action of ['deactivate', 'startDeletion', 'completeDeletion']) await act(action);
  await company.caughtUp();
  assert.ok(!(await everything()).includes('wilmer.pena'));
});

test('former staff are listed while they are away, and phones are told once one is erased', async () => {
  const api = await backendOf(await company.person('admin'));
  const leaver = await company.person('field', { full_name: 'Yusuf Demir' });
  const act = (action) => api.call('administer', { action, user_id: leaver.id });
  const listedName = async () =>
    (await company.read('formerStaff/0'))?.people.find(({ id }) => id === leaver.id)?.full_name;
  for (const [action, name] of [
    ['deactivate', 'Yusuf Demir'],
    ['reactivate', undefined],
    ['deactivate', 'Yusuf Demir'],
  ]) {
    await act(action);
    await eventually(async () => assert.equal(await listedName(), name));
  }

  await company.db.recursiveDelete(company.db.collection('hints'));
  for (const action of ['startDeletion', 'completeDeletion']) await act(action);
  await company.caughtUp();
  assert.equal(await listedName(), 'Former employee');
  for (const path of ['formerStaff/0', leaver.path])
    assert.equal((await company.all('hints', ['about', '==', path])).length, 1, path);
});
