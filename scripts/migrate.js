import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { migrate } from '../conversions/firestore.js';
import { FORMAT } from '../domain/records/format.js';
import { productionServices } from '../functions/src/productionServices.js';
import { openServer } from '../functions/src/shared/server.js';

const USAGE = 'Usage: npm run migrate -- --project ID';
const MOST_LISTED = 20;

const run = async () => {
  const { project } = parseArgs({ options: { project: { type: 'string' } } }).values;
  if (!project) throw new Error(USAGE);
  process.env.GOOGLE_CLOUD_PROJECT = project;

  const settings = new URL(`../functions/.env.${project}`, import.meta.url);
  if (existsSync(settings)) process.loadEnvFile(settings);
  const server = openServer(productionServices((name) => process.env[name]));

  const failures = await migrate(server, {
    onPage: ({ collection, total, read, converted }) =>
      console.log(`${collection}: ${read} of ${total} read, ${converted} converted`),
  });
  for (const { path, error } of failures.slice(0, MOST_LISTED)) {
    console.error(`${path}: ${error.message}`);
  }
  if (failures.length > 0) {
    throw new Error(
      `Documents left as they were: ${failures.length}. Mend the cause and run this again.`,
    );
  }
  console.log(`${project} is in format ${FORMAT}.`);
};

await run().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
