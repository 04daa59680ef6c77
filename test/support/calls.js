import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import { PASSWORD } from '../../dev/demo/seeder.js';
import { connectEmulators } from '../../dev/standIns/emulators.js';
import { describeChange } from '../../domain/changes/judging.js';
import { applyChanges } from '../../functions/src/changes/applyChanges.js';
import { createBackend } from '../../src/services/firebase/backend.js';
import { addresses } from './addresses.js';

export const batchOf = (person, changes) => ({
  user_id: person.id,
  sent_at: Date.now(),
  changes: changes.map((each) => ({
    id: randomUUID(),
    fields: [],
    tapped_at: Date.now(),
    ...each,
  })),
});

const answerTo = ({ path }, { verdicts, records }) => ({
  ...verdicts[0],
  record: records[path],
  records,
});

/** Makes one change by calling the server's handler directly. */
export const changeOn = async (server, actor, record, action, input, extras) => {
  const change = { ...describeChange(record, action, input), ...extras };
  return answerTo(change, await applyChanges(server, batchOf(actor, [change]), actor));
};

/** The app's own backend adapter on the emulators, signed in if there is a person. */
export const backendOf = async (person) => {
  const backend = createBackend(
    connectEmulators(addresses, { persistence: inMemoryPersistence, name: randomUUID() }),
  );
  if (person) await backend.auth.signInWithPassword(person.email, PASSWORD);

  const sendAll = (changes) => backend.call('change', batchOf(person, changes));
  const send = async (change) => answerTo(change, await sendAll([change]));
  return {
    ...backend,
    send,
    sendAll,
    change: (record, action, input, extras) =>
      send({ ...describeChange(record, action, input), ...extras }),
  };
};

/** One signed-in person of each role, each with their backend under `api`. */
export const staffOf = async (company) => {
  const entries = ['field', 'supervisor', 'office', 'admin'].map(async (role) => {
    const person = await company.person(role);
    return [role, { ...person, api: await backendOf(person) }];
  });
  return Object.fromEntries(await Promise.all(entries));
};
