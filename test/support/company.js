import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { buildRecord, openSeeder } from '../../dev/demo/seeder.js';
import { HOUR, MINUTE } from '../../domain/time/durations.js';
import { PDF_TYPE, PHOTO_TYPE } from '../../domain/files/media.js';
import { readAll, readRecord, stamped } from '../../functions/src/shared/firestore.js';
import { asConversion } from '../../functions/src/shared/migration.js';
import { addresses } from './addresses.js';

const fromStandIns = (name) => async () =>
  (await fetch(`${addresses.urlOf('standIns')}/${name}`)).json();

/** Repeats a check until it passes, for what triggers do in their own time. */
export const eventually = async (check, deadline = Date.now() + 60_000) => {
  try {
    return await check();
  } catch (error) {
    if (Date.now() > deadline) throw error;
    await pause(150);
    return eventually(check, deadline);
  }
};

/** A company in the emulators. Only the default project runs functions and triggers. */
export const openCompany = (projectId = addresses.projectId) => {
  const seeder = openSeeder(addresses, projectId);
  const { db, add, addMedia } = seeder;
  const { urlOf } = addresses;
  const bytes = Buffer.from('bytes');
  let lastNumber = 500;

  const empty = () =>
    Promise.all(
      [
        `${urlOf('firestore')}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
        `${urlOf('auth')}/emulator/v1/projects/${projectId}/accounts`,
        `${urlOf('standIns')}/everything`,
      ].map((url) =>
        // Firestore refuses while a trigger from the test before is still in a transaction.
        eventually(async () => {
          const { ok, status } = await fetch(url, { method: 'DELETE' });
          if (!ok) throw new Error(`${url} answered ${status}.`);
        }),
      ),
    );

  /** Waits until the triggers have worked through all that has been written, by them too. */
  const caughtUp = async () => {
    if (projectId !== addresses.projectId) return;
    const marker = await db.collection('queueMarkers').add({});
    await eventually(
      async () => {
        if ((await marker.get()).exists) throw new Error('The triggers are still behind.');
      },
      Date.now() + 5 * MINUTE,
    );
  };

  return {
    ...seeder,
    read: (path) => readRecord(db, path),
    all: (path, ...filters) =>
      readAll(filters.reduce((query, filter) => query.where(...filter), db.collection(path))),
    update: ({ path }, fields) => db.doc(path).update(stamped(fields)),
    notificationsOf: ({ id }) => readAll(db.collection('notifications').where('user_id', '==', id)),
    pushes: fromStandIns('pushes'),
    mails: fromStandIns('mails'),
    mediaKeys: fromStandIns('media'),

    caughtUp,

    reset: async () => {
      // Twice, because the triggers of the test before go on writing after the first time.
      for (const step of [empty, caughtUp, empty, caughtUp]) await step();
    },

    /** Many records in one write, which sets off no reaction. */
    addUnannounced: async (collection, actor, allFacts) => {
      const records = allFacts.map((facts) => buildRecord(collection, actor, facts));
      const batch = db.batch();
      for (const { id, path, ...fields } of records) batch.set(db.doc(path), asConversion(fields));
      await batch.commit();
      return records;
    },

    person: (role, facts) =>
      seeder.addPerson({
        role,
        full_name: `Test ${role}`,
        email: `${randomUUID()}@test.example`,
        language: 'en',
        ...facts,
      }),
    client: (actor, facts) => add('clients', actor, { name: 'Harbor Point', ...facts }),
    site: (actor, client, facts) =>
      add('sites', actor, {
        client_id: client.id,
        name: 'North Tower',
        address: '410 Harbor Dr',
        ...facts,
      }),
    ticket: (actor, facts) =>
      add('tickets', actor, { title: 'Leaking tap', number: (lastNumber += 1), ...facts }),
    order: (actor, facts) =>
      add('workOrders', actor, {
        title: 'Nightly clean',
        client_id: 'client',
        scheduled_start: Date.now(),
        number: (lastNumber += 1),
        ...facts,
      }),
    series: (actor, facts) =>
      seeder.addSeries(actor, {
        title: 'Nightly',
        client_id: 'client',
        scheduled_start: Date.now() + 24 * HOUR,
        repeat: 'daily',
        ...facts,
      }),
    task: (actor, facts) => add('tasks', actor, { title: 'Buy mops', ...facts }),
    rfp: (actor, facts) =>
      add('rfps', actor, {
        title: 'Library branches',
        prospect_name: 'Westbrook Library',
        due_at: Date.now() + 96 * HOUR,
        owner_id: actor.id,
        ...facts,
      }),
    comment: (actor, job, body = 'On my way') => add(`${job.path}/comments`, actor, { body }),
    file: (actor, facts) =>
      addMedia('files', actor, { name: 'Insurance.pdf', mime: PDF_TYPE, bytes, ...facts }),
    photo: (actor, job, facts) =>
      addMedia(`${job.path}/photos`, actor, {
        taken_at: Date.now(),
        mime: PHOTO_TYPE,
        bytes,
        ...facts,
      }),
  };
};
