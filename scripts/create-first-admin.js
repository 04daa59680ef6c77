import { parseArgs } from 'node:util';
import { ValidationError } from 'yup';
import { createProfile } from '../functions/src/accounts/invites.js';
import { ensureLogin } from '../functions/src/accounts/logins.js';
import { markMigrated } from '../functions/src/shared/migration.js';
import { openServer } from '../functions/src/shared/server.js';
import { readAll } from '../functions/src/shared/firestore.js';

const USAGE =
  'Usage: node scripts/create-first-admin.js --project ID --name "Full Name" --email ADDRESS';

const run = async () => {
  const text = { type: 'string' };
  const { project, name, email } = parseArgs({
    options: { project: text, name: text, email: text },
  }).values;
  if (!project || !name || !email) throw new Error(USAGE);
  process.env.GOOGLE_CLOUD_PROJECT = project;

  const server = openServer({});
  const admins = server.db
    .collection('profiles')
    .where('role', '==', 'admin')
    .where('active', '==', true);
  const [existing] = await readAll(admins.limit(1));
  if (existing && existing.email !== email.trim().toLowerCase()) {
    throw new Error('This project already has an admin. Invite others from the app.');
  }
  // A project with nobody in it has nothing to migrate.
  if ((await server.db.collection('profiles').limit(1).get()).empty) await markMigrated(server.db);
  const admin =
    existing ?? (await createProfile(server, { full_name: name, email, role: 'admin' }));
  await ensureLogin(server, admin);
  console.log(`${admin.email} is the admin. Set their password here, or sign in by e-mailed code:`);
  console.log(await server.auth.generatePasswordResetLink(admin.email));
};

await run().catch((error) => {
  console.error(ValidationError.isError(error) ? `The ${error.path} is not valid.` : error.message);
  process.exitCode = 1;
});
