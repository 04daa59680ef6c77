import { readFileSync, readdirSync } from 'node:fs';
import { startBackend } from '../dev/launcher/backend.js';
import { SetupError, findChromium } from '../dev/launcher/prerequisites.js';
import { ROOT, launch, launchTool, runMain } from '../dev/launcher/processes.js';
import { addresses } from '../test/support/addresses.js';
import { unlistedQueriesIn } from './indexes/unlistedQueries.js';
import { exportWebApp, serveWebApp } from './webApp.js';

let backend;
const needBackend = () => (backend ??= startBackend(addresses, { portSetting: 'TEST_PORT' }));

const testFilesIn = (folder) =>
  readdirSync(`${ROOT}/${folder}`, { recursive: true }).filter((name) => name.endsWith('.test.js'));

/** Runs a folder's test files, or only those whose names hold one of `filters`. */
const nodeTests = (folder, filters, flags = []) => {
  const files = testFilesIn(folder)
    .filter((name) => filters.length === 0 || filters.some((filter) => name.includes(filter)))
    .map((name) => `${folder}/${name}`);
  if (files.length === 0)
    throw new SetupError(`No test file in ${folder} matches ${filters.join(', ')}.`);
  return launch(process.execPath, ['--test', '--test-reporter=spec', ...flags, ...files], {
    env: { TZ: 'America/Chicago' },
  }).exited;
};

const serverTests = async (filters) => {
  await needBackend();
  // The Firebase SDKs keep their connections open, so a finished file has to be told to exit.
  return nodeTests('test/server', filters, ['--test-concurrency=1', '--test-force-exit']);
};

const browserTests = async (project, args) => {
  findChromium();
  await Promise.all([needBackend(), exportWebApp(addresses)]);
  await serveWebApp(addresses);
  return launchTool('playwright', ['test', `--project=${project}`, ...args]).exited;
};

/** The emulator runs any query, so it is asked afterwards which of them would need an index. */
const areAllQueriesListed = async () => {
  const ownProjects = testFilesIn('test/server').flatMap(
    (name) => readFileSync(`${ROOT}/test/server/${name}`, 'utf8').match(/\bdemo-[\w-]+/g) ?? [],
  );
  const projectIds = [addresses.projectId, ...ownProjects];
  const unlisted = await unlistedQueriesIn(addresses.urlOf('firestore'), projectIds);
  if (unlisted.length > 0) {
    console.error('\nList these queries in scripts/indexes/queries/, then `npm run indexes`:');
    unlisted.forEach((query) => console.error(`  ${query}`));
  }
  return unlisted.length === 0;
};

const PARTS = {
  unit: async (filters) =>
    (await nodeTests('test/unit', filters)) ||
    (filters.length > 0 ? 0 : launchTool('jest', []).exited),
  server: serverTests,
  faults: () => serverTests(['faults']),
  e2e: (args) => browserTests('journeys', args),
  screenshots: (args) => browserTests('screenshots', args),
  release: (filters) => nodeTests('test/release', filters),
};

await runMain(async () => {
  const [part, ...args] = process.argv.slice(2);
  if (part && !PARTS[part])
    throw new SetupError(`The parts are: ${Object.keys(PARTS).join(', ')}.`);
  const failed = [];
  for (const name of part ? [part] : ['unit', 'release', 'server', 'e2e']) {
    if ((await PARTS[name](args)) !== 0) failed.push(name);
  }
  if (backend && !(await areAllQueriesListed())) failed.push('indexes');
  if (failed.length > 0) console.error(`\nFailed: ${failed.join(', ')}`);
  return Math.min(failed.length, 1);
});
