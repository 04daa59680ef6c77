import './noMetadataServer.js';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onRequest } from 'firebase-functions/v2/https';
import { createMailer } from '../../functions/src/accounts/mailer.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { createBucket } from '../../functions/src/media/bucket.js';
import { markMigrated } from '../../functions/src/shared/migration.js';
import { openServer } from '../../functions/src/shared/server.js';
import { addressesFrom } from '../addresses.js';
import { DEMO_COMPANY } from '../company.js';

const { env } = process;
const addresses = () => addressesFrom(env.BRIGHTSHIFT_FIRST_PORT);

const askStandIns = async (method, path, body) => {
  const response = await fetch(addresses().urlOf('standIns') + path, {
    method,
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`The stand-ins answered ${response.status}.`);
};

const functions = createFunctions({
  services: {
    company: () => DEMO_COMPANY,
    // The emulators start empty.
    requireMigrated: () => async () => {},
    mailer: () =>
      createMailer({
        url: `smtp://127.0.0.1:${addresses().ports.smtp}`,
        from: 'Brightshift <no-reply@lakeshore.example>',
      }),
    // The app's fake MediaStore needs no signer. Tests give a real store by address.
    bucket: () =>
      env.TEST_MEDIA_BUCKET_URL &&
      createBucket({
        url: env.TEST_MEDIA_BUCKET_URL,
        region: 'us-east-1',
        accessKeyId: env.TEST_MEDIA_ACCESS_KEY,
        secretAccessKey: env.TEST_MEDIA_SECRET_KEY,
      }),
    mediaRemover: (server) => (key) =>
      Promise.all([askStandIns('DELETE', `/media/${key}`), server.bucket?.remove(key)]),
    pushSender: () => ({
      send: (push) => askStandIns('POST', '/pushes', push).then(() => 'sent'),
      verify: () => askStandIns('GET', '/pushes'),
    }),
  },
});

const isEmptied = async ({ ref }) =>
  (await ref.firestore.collection('profiles').limit(1).get()).empty;

let lastEventId = null;

// The emulator delivers one event at a time, in order. A test's marker goes back to the end of that
// queue until nothing has come before it, so once it is gone, what triggers set off is done too.
const passMarker = (marker) =>
  marker.get('behind') === lastEventId
    ? marker.ref.delete()
    : marker.ref.set({ behind: lastEventId });

export const app = {
  ...functions,
  afterRecord: onDocumentWritten('{collection}/{id}', async (event) => {
    const { before, after } = event.data;
    // Only the emulator tells of deleting what was never there.
    if (!before.exists && !after.exists) return null;
    if (event.params.collection === 'queueMarkers') return after.exists && passMarker(after);
    lastEventId = event.id;
    // Emptying the emulator deletes every record, and each would leave a hint in the next test.
    if (!after.exists && (await isEmptied(after))) return null;
    return functions.afterRecord.run(event);
  }),
};

// The emulator has no scheduler, so the launcher calls this instead. It holds no old records.
export const runSweep = onRequest(async (request, response) => {
  await markMigrated(openServer({}).db);
  await app.sweep.run({});
  response.end();
});
