import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { usualVisibilityOf } from '../../domain/files/access.js';
import { newRecordFields } from '../../domain/records/registry.js';
import { calendarDateOf, shiftCalendarDate } from '../../domain/time/calendar.js';
import { DAY } from '../../domain/time/durations.js';
import { completeDeletion } from '../../functions/src/accounts/deletion.js';
import { signMedia } from '../../functions/src/media/signMedia.js';
import { sweep } from '../../functions/src/sweeps/sweep.js';
import { fileList } from '../../src/repositories/files.js';
import { openOffice } from '../support/office.js';
import { LEAST_INPUT } from '../support/records.js';
import { openRules } from '../support/rules.js';
import { shapeFaultsOf } from '../support/storedShapes.js';

const PROJECT = 'demo-files';
const { as } = await openRules(PROJECT);
const { company, server, staff, trigger, change, act, sendRenewal, renew, upload } =
  openOffice(PROJECT);
const DESK = ['dana', 'priya'];

const signs = (person, { path }) =>
  signMedia(
    { ...server, bucket: { signDownload: () => 'url' } },
    { key: path, intent: 'read' },
    person,
  ).then(
    () => true,
    (error) => error.code !== 'forbidden' && Promise.reject(error),
  );

/** Who can get at a file. The rules and the URL signer must agree. */
const readersOf = async (file) => {
  const readers = [];
  for (const person of Object.values(staff)) {
    const reads = await as(person.id).get(file.path);
    assert.equal(await signs(person, file), reads, person.id);
    if (reads) readers.push(person.id);
  }
  return readers;
};

const createAs = async (person, input, forged) => {
  const path = `files/${randomUUID()}`;
  const fields = newRecordFields(path, { ...LEAST_INPUT.files, ...input }, person);
  return (await as(person.id).create(path, { ...fields, ...forged })) && trigger({ path });
};

const idsOf = (records) => records.map(({ id }) => id);
const currentIds = async () => idsOf(await company.all('files', ['superseded', '==', false]));
const fieldFolders = async () =>
  (await company.all('folders', ['audience', '==', 'field'])).filter(({ empty }) => !empty);

test('hiding a renewed file hides all its versions, and tells the phones that keep them', async () => {
  const first = await upload(staff.priya);
  const second = await renew(staff.priya, first);
  const third = await renew(staff.priya, second);
  await act(staff.priya, third, 'edit', { field_visible: false });
  const hinted = (await company.all('hints')).filter(({ roles }) => roles.includes('field'));
  for (const version of [first, second, third]) {
    assert.deepEqual(await readersOf(version), DESK);
    assert.ok(hinted.some(({ about }) => about === version.path));
  }
});

test('a renewal can hide a file, and one made before it was hidden does not show it again', async () => {
  const [sheet, contract] = [await upload(staff.priya), await upload(staff.priya)];
  await renew(staff.priya, sheet, { field_visible: false });
  await act(staff.priya, contract, 'edit', { field_visible: false });
  const late = await renew(staff.priya, contract, { field_visible: true });
  assert.deepEqual([await readersOf(sheet), await readersOf(late)], [DESK, DESK]);
});

test('a cleaner’s contract is kept from other cleaners, and the office can hide their other files', async () => {
  const contract = { category: 'contract' };
  const signed = await createAs(staff.maria, {
    ...contract,
    field_visible: usualVisibilityOf(contract),
  });
  const other = await createAs(staff.maria);
  assert.deepEqual(await readersOf(other), ['maria', 'jose', ...DESK]);
  await act(staff.priya, other, 'edit', { field_visible: false });
  for (const file of [signed, other]) assert.deepEqual(await readersOf(file), ['maria', ...DESK]);
  assert.deepEqual(await fieldFolders(), []);
});

test('a cleaner reaches no hidden file through a version of their own', async () => {
  const own = await upload(staff.maria);
  const hidden = await renew(staff.priya, own, { field_visible: false });
  const seen = await company.read(own.path);
  const answers = [
    await act(staff.maria, seen, 'edit', { field_visible: true }),
    await act(staff.maria, seen, 'edit', { person_id: 'maria' }),
    await sendRenewal(staff.maria, await upload(staff.maria), { successor_id: hidden.id }),
  ];
  assert.deepEqual(
    answers.map(({ reason }) => reason),
    ['forbidden', 'forbidden', 'invalid'],
  );
  assert.equal(await createAs(staff.maria, {}, { original_id: own.id }), false);
  assert.deepEqual(await readersOf(hidden), DESK);
});

const placeOf = async ({ path }) => {
  const { client_id, site_id } = await company.read(path);
  return [client_id, site_id];
};
const aSiteOf = async (client_id) => ({
  client_id,
  site_id: (await company.site(staff.priya, { id: client_id })).id,
});

test('a file may name only one of its own client’s sites, and none if it is on an RFP', async () => {
  const [tower, school] = [await aSiteOf('harbor'), await aSiteOf('elmwood')];
  const plan = await createAs(staff.maria, tower);
  assert.deepEqual(await placeOf(plan), ['harbor', tower.site_id]);
  for (const wrong of [{ client_id: 'elmwood' }, { client_id: null }, { rfp_id: 'r' }])
    assert.equal(await createAs(staff.priya, { ...tower, ...wrong }), false);

  const rfp = await company.rfp(staff.priya, { client_id: 'harbor' });
  const terms = await upload(staff.priya, { client_id: 'harbor', rfp_id: rfp.id });
  const answers = [
    await act(staff.priya, plan, 'edit', { site_id: school.site_id }),
    await act(staff.priya, terms, 'edit', tower),
    await sendRenewal(staff.priya, await upload(staff.priya, tower), { site_id: school.site_id }),
  ];
  assert.deepEqual(
    answers.map(({ reason }) => reason),
    ['invalid', 'invalid', 'invalid'],
  );
  await act(staff.priya, plan, 'edit', { client_id: 'elmwood' });
  assert.deepEqual(await placeOf(plan), ['elmwood', null]);
});

test('a file’s versions share its site, and leave it when they go to another client', async () => {
  const tower = await aSiteOf('harbor');
  const first = await upload(staff.priya, tower);
  const second = await renew(staff.priya, first);
  assert.deepEqual(await placeOf(second), ['harbor', tower.site_id]);

  // From a phone that has not heard of the site.
  const [stale, moved] = [{ ...second, site_id: null }, { client_id: 'elmwood' }];
  assert.equal((await act(staff.priya, stale, 'edit', moved)).outcome, 'conflict');
  const third = await renew(staff.priya, stale, moved);
  for (const version of [first, second, third])
    assert.deepEqual(await placeOf(version), ['elmwood', null]);
});

test('when two people renew one file at once, there is one current version', async () => {
  const old = await upload(staff.dana);
  const answers = await Promise.all(
    [staff.dana, staff.priya].map((person) => sendRenewal(person, old)),
  );
  assert.deepEqual(answers.map(({ outcome }) => outcome).sort(), ['applied', 'conflict']);
  const [winner, ...others] = await company.all('files', ['replaces_id', '==', old.id]);
  assert.ok(await as(winner.uploaded_by).update(winner.path, { upload_state: 'uploaded' }));
  await trigger(winner, winner);
  assert.deepEqual([others, await currentIds(), shapeFaultsOf(winner)], [[], [winner.id], []]);
});

test('deleting a middle version links its neighbours, and deleting the latest brings one back', async () => {
  const first = await upload(staff.priya);
  const second = await renew(staff.priya, first);
  const third = await renew(staff.priya, second);
  await act(staff.priya, second, 'delete');
  assert.equal((await company.read(first.path)).successor_id, third.id);
  assert.equal((await company.read(third.path)).replaces_id, first.id);
  assert.deepEqual(await currentIds(), [third.id]);
  await act(staff.priya, third, 'delete');
  assert.deepEqual(await currentIds(), [first.id]);
  assert.equal((await sendRenewal(staff.priya, first)).outcome, 'applied');
});

const aboutMaria = {
  name: 'Background check.pdf',
  person_id: 'maria',
  expires_on: shiftCalendarDate(calendarDateOf(Date.now()), 20),
};

test('a file about a person reaches them and desk staff only: to read, search, count or hear of', async () => {
  await upload(staff.priya);
  const file = await createAs(staff.dana, aboutMaria);
  assert.deepEqual(await readersOf(file), ['maria', ...DESK]);
  const found = (person) => as(person.id).page(fileList(person, { search: 'backg' }));
  assert.deepEqual([await found(staff.maria), await found(staff.jose)], [[file.id], []]);
  await upload(staff.priya);
  assert.deepEqual(
    (await company.all('folders')).map(({ counts }) => counts.document),
    [2, 2],
  );

  const told = await company.all('notifications');
  assert.deepEqual(told.map(({ user_id }) => user_id).sort(), ['dana', 'maria', 'priya']);
  assert.ok(told.every(({ body }) => body.includes(staff.maria.full_name)));
  await company.update(file, { upload_state: 'uploaded' });
  assert.deepEqual(await readersOf(await renew(staff.dana, file)), ['maria', ...DESK]);

  await company.update(staff.dana, { role: 'field' });
  staff.dana.role = 'field';
  assert.deepEqual(await readersOf(file), ['maria', 'priya']);
});

test('a file about a person cannot be shown to all, nor filed by another cleaner', async () => {
  for (const forged of [{ field_visible: true }, { reader_id: 'priya' }, { client_id: 'c' }]) {
    assert.equal(await createAs(staff.priya, aboutMaria, forged), false);
  }
  assert.equal(await createAs(staff.jose, aboutMaria), false);
  const own = await createAs(staff.maria, aboutMaria);
  assert.equal((await act(staff.priya, own, 'edit', { field_visible: true })).reason, 'invalid');
  assert.equal((await act(staff.maria, own, 'edit', { person_id: 'jose' })).reason, 'forbidden');
});

test('a file put under the wrong person leaves them with all its versions', async () => {
  const first = await upload(staff.priya, aboutMaria);
  await act(staff.priya, await renew(staff.priya, first), 'edit', { person_id: 'jose' });
  assert.deepEqual(await readersOf(first), ['jose', ...DESK]);
});

test('a file put under the wrong person leaves their reminders too, and the right one hears', async () => {
  const file = await upload(staff.priya, aboutMaria);
  await act(staff.priya, file, 'edit', { person_id: 'jose' });
  const told = await company.all('notifications');
  assert.deepEqual(told.map(({ user_id }) => user_id).sort(), ['jose', 'priya']);
});

test('a deactivated person’s certificate neither reminds nor needs attention, until they return', async () => {
  const expires_on = shiftCalendarDate(aboutMaria.expires_on, 20);
  const file = await upload(staff.priya, { ...aboutMaria, expires_on });
  const misfiled = await upload(staff.priya, { ...aboutMaria, expires_on });
  const setActive = async (active) => {
    const before = await company.all('files');
    await change(staff.maria, { active });
    for (const each of before) await trigger(each, each);
  };
  const raised = async () => {
    const later = Date.now() + 15 * DAY;
    await sweep(server, later);
    const listed = await as('priya').page(
      fileList(staff.priya, { expiringAt: calendarDateOf(later) }),
    );
    const told = (await company.notificationsOf(staff.priya)).map(({ entity_id }) => entity_id);
    assert.deepEqual(told.sort(), listed.sort());
    return listed;
  };

  await setActive(false);
  assert.deepEqual(await raised(), []);
  await act(staff.priya, misfiled, 'edit', { person_id: 'jose' });
  const moved = await company.read(misfiled.path);
  await trigger(moved, { ...moved, person_left: true });
  assert.deepEqual(await raised(), [misfiled.id]);
  await setActive(true);
  assert.deepEqual(await raised(), [file.id, misfiled.id].sort());
});

test('an RFP’s file cannot be shown to field staff', async () => {
  const file = await upload(staff.priya, { rfp_id: (await company.rfp(staff.priya)).id });
  assert.equal((await act(staff.priya, file, 'edit', { field_visible: true })).reason, 'invalid');
  assert.equal((await act(staff.priya, file, 'edit', { person_id: 'maria' })).reason, 'invalid');
});

test('deleting a person deletes the files about them, and the reminders that name them', async () => {
  const other = await upload(staff.maria);
  await renew(staff.priya, await upload(staff.priya, aboutMaria));
  await company.set('deletionRequests/maria', { user_id: 'maria', status: 'pending' });
  await company.person('admin');
  await completeDeletion(server, staff.maria);
  const left = (await company.all('files')).filter(({ deleted }) => !deleted);
  assert.deepEqual([idsOf(left), await company.all('notifications')], [[other.id], []]);
});
