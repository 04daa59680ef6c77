import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FORMAT } from '../../domain/records/format.js';
import { createFunctions } from '../../functions/src/createFunctions.js';

const snapshotOf = (path, fields) => ({
  ...{ id: path.split('/').at(-1), ref: { path } },
  ...{ data: () => fields, get: (name) => fields?.[name] },
});

const deploy = () => {
  const documents = { 'profiles/maria': { active: true, invitation: 'accepted' } };
  const login = { metadata: {} };
  const services = {
    db: () => ({ doc: (path) => ({ get: async () => snapshotOf(path, documents[path]) }) }),
    auth: () => ({ getUser: async () => login, getUsers: async () => ({ users: [login] }) }),
  };
  const migrate = () => (documents['system/data/versions/format'] = { format: FORMAT });
  return { ...createFunctions({ services }), migrate };
};

test('until the migration has run, a change gets an error that leaves it queued', async () => {
  const { change, migrate } = deploy();
  const request = {
    auth: { uid: 'maria', token: { auth_time: 1 } },
    data: { app_format: FORMAT, user_id: 'maria', changes: [] },
  };
  await assert.rejects(change.run(request), { code: 'unavailable' });
  migrate();
  assert.deepEqual(await change.run(request), { verdicts: [], records: {} });
});

test('and a trigger fails, so that its event comes again', async () => {
  const { afterRecord, migrate } = deploy();
  const data = { before: snapshotOf('hints/one'), after: snapshotOf('hints/one', {}) };
  await assert.rejects(afterRecord.run({ data }), { code: 'unavailable' });
  migrate();
  await afterRecord.run({ data });
});
