import '../functions/noMetadataServer.js';
import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { thumbnailKeyOf } from '../../domain/files/thumbnails.js';
import { settingsPathOf, usualSettingsOf } from '../../domain/kinds/notificationSettings.js';
import { loginAddressOf } from '../../domain/people/usernames.js';
import { idOf } from '../../domain/records/paths.js';
import { newRecordFields } from '../../domain/records/registry.js';
import { toStored } from '../../domain/records/stored.js';
import { workingDayOf } from '../../domain/time/workingDays.js';
import { keepFormerStaff } from '../../functions/src/accounts/formerStaff.js';
import { created, stamped } from '../../functions/src/shared/firestore.js';
import accounts from '../accounts.json' with { type: 'json' };
import { DEMO_COMPANY } from '../company.js';

export const PASSWORD = accounts[0].password;

/** A record as `actor`'s phone would have made it, with `facts` that only time or the server give. */
export const buildRecord = (collection, actor, { id = randomUUID(), ...facts }) => {
  const path = `${collection}/${id}`;
  const created_at = facts.created_at ?? Date.now();
  const fields = newRecordFields(path, facts, actor);
  return {
    ...fields,
    tapped_at: created_at,
    created_at,
    ...facts,
    ...(fields.checklist && { checklist: fields.checklist }),
    id,
    path,
  };
};

/** Writes straight into a project of the emulators, past the rules. */
export const openSeeder = (addresses, projectId = addresses.projectId) => {
  const { host, ports, urlOf } = addresses;
  process.env.FIRESTORE_EMULATOR_HOST = `${host}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${ports.auth}`;
  const app = initializeApp({ projectId }, projectId);
  const [db, auth] = [getFirestore(app), getAuth(app)];

  const add = async (collection, actor, facts) => {
    const { id, path, ...fields } = buildRecord(collection, actor, facts);
    await db.doc(path).set(stamped(fields));
    return { id, path, ...fields };
  };

  return {
    db,
    auth,
    add,

    set: async (path, fields) => {
      await db.doc(path).set(toStored({ updated_at: Date.now(), ...fields }));
      return { ...fields, id: idOf(path), path };
    },

    /** A repeating job whose first day is that of its `scheduled_start`. */
    addSeries: (actor, facts) =>
      add('series', actor, {
        first_on: workingDayOf(DEMO_COMPANY.zone, facts.scheduled_start),
        ...facts,
      }),

    addPerson: async (facts) => {
      const person = await add('profiles', null, { invitation: 'accepted', ...facts });
      await db.doc(settingsPathOf(person)).set(created(usualSettingsOf(person)));
      await keepFormerStaff({ db }, { after: person });
      await auth.createUser({
        uid: person.id,
        email: loginAddressOf(person),
        password: PASSWORD,
        disabled: !person.active,
      });
      return person;
    },

    /** A photo or file record, with its bytes and any `thumbnail` in the fake media store. */
    addMedia: async (collection, actor, { bytes, thumbnail, id = randomUUID(), ...facts }) => {
      const headers = { 'Content-Type': facts.mime };
      const put = (key, body) =>
        body && fetch(`${urlOf('standIns')}/media/${key}`, { method: 'PUT', headers, body });
      const key = `${collection}/${id}`;
      await Promise.all([put(key, bytes), put(thumbnailKeyOf(key), thumbnail)]);
      return add(collection, actor, {
        id,
        size_bytes: bytes.length,
        ...(thumbnail && { thumbnail_bytes: thumbnail.length }),
        upload_state: 'uploaded',
        ...facts,
      });
    },
  };
};
