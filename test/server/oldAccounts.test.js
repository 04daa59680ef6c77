import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from '../../domain/shared/values.js';
import {
  loadOldCompany,
  migrateCompany,
  oldRecord,
  openUpgradedPhone,
} from '../support/format1.js';
import { openRules } from '../support/rules.js';

const SETTINGS = ['muted_types', 'quiet_hours', 'notifications_read_at'];

const { company, as } = await openRules('demo-old-accounts');
await loadOldCompany(company);
await company.update({ path: 'profiles/jose' }, { invite_failed: true });
await company.update({ path: 'profiles/tasha' }, { invite_failed: false });
await migrateCompany(company);

test('an invitation that had failed shows as unsent', async () => {
  const invitationOf = async (id) => (await company.read(`profiles/${id}`)).invitation;
  assert.deepEqual([await invitationOf('jose'), await invitationOf('tasha')], ['unsent', 'sent']);
});

test('those who had left are listed as former staff', async () => {
  const { people } = await company.read('formerStaff/0');
  assert.ok(people.some(({ full_name }) => full_name === oldRecord('profiles/carl').full_name));
  assert.equal(people.length, (await company.all('profiles', ['active', '==', false])).length);
});

test('stored settings leave the profile whole, and those queued on a phone follow them', async () => {
  const settings = async () => pick(await company.read('notificationSettings/maria'), SETTINGS);
  assert.deepEqual(await settings(), pick(oldRecord('profiles/maria'), SETTINGS));

  const updates = (await openUpgradedPhone())
    .valuesUnder('outbox/maria/')
    .filter(({ type, path }) => type === 'update' && path.endsWith('/maria'));
  for (const { path, values } of updates) assert.ok(await as('maria').update(path, values), path);

  const queued = Object.assign({}, ...updates.map(({ values }) => values));
  assert.deepEqual(await settings(), pick(queued, SETTINGS));
  const profile = await company.read('profiles/maria');
  assert.deepEqual(
    [profile.phone, SETTINGS.filter((field) => field in profile)],
    [queued.phone, []],
  );
});
