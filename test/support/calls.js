import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import { PASSWORD } from '../../dev/demo/seeder.js';
import { connectEmulators } from '../../dev/standIns/emulators.js';
import { describeChange } from '../../domain/changes/judging.js';
import { createBackend } from '../../src/services/firebase/backend.js';
import { addresses } from './addresses.js';

/** The app's own backend adapter on the emulators, signed in if there is a person. */
export const backendOf = async (person) => {
  const backend = createBackend(
    connectEmulators(addresses, { persistence: inMemoryPersistence, name: randomUUID() }),
  );
  if (person) await backend.auth.signInWithPassword(person.email, PASSWORD);

  const send = (change) =>
    backend.call('change', {
      id: randomUUID(),
      user_id: person.id,
      tapped_at: Date.now(),
      ...change,
    });
  return {
    ...backend,
    send,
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
