import { setTimeout as pause } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { MINUTE, SECOND } from '../domain/time/durations.js';
import { openServer } from '../functions/src/shared/server.js';
import { checkIndexes } from './indexes/checkIndexes.js';

const USAGE = 'Usage: npm run check-deployment -- --project ID';
const VERDICTS = { works: 'ok', absent: 'not set up', fails: 'FAILED' };
const NO_ANSWER = {
  name: 'Functions',
  state: 'fails',
  fault: 'They did not answer within three minutes.',
  remedy:
    'Run `firebase deploy --only functions`, read `firebase functions:log`, and compare their roles with docs/deploying.md.',
};

// Through a document, which only the project's operators can write, so no endpoint has to be open.
const askFunctions = async (db) => {
  const question = await db.collection('deploymentChecks').add({});
  const deadline = Date.now() + 3 * MINUTE;
  try {
    while (Date.now() < deadline) {
      const findings = (await question.get()).get('findings');
      if (findings) return [{ name: 'Functions', state: 'works' }, ...findings];
      await pause(SECOND / 2);
    }
    return [NO_ANSWER];
  } finally {
    await question.delete();
  }
};

const print = ({ name, state, fault, remedy }) => {
  console.log(`${name}: ${VERDICTS[state]}`);
  if (fault) console.log(`${fault}\n${remedy}`.replace(/^/gm, '  '));
};

const run = async () => {
  const { project } = parseArgs({ options: { project: { type: 'string' } } }).values;
  if (!project) throw new Error(USAGE);
  process.env.GOOGLE_CLOUD_PROJECT = project;

  const { db } = openServer({});
  const findings = [await checkIndexes(db), ...(await askFunctions(db))];
  findings.forEach(print);
  if (findings.some(({ state }) => state === 'fails')) process.exitCode = 1;
};

await run().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
