import { readFileSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { startBackend } from '../dev/launcher/backend.js';
import { SetupError, findChromium } from '../dev/launcher/prerequisites.js';
import { ROOT, launch, launchTool, runMain } from '../dev/launcher/processes.js';
import { addresses } from '../test/support/addresses.js';
import { unlistedQueriesIn } from './indexes/unlistedQueries.js';
import { exportWebApp, serveWebApp } from './webApp.js';

// Tests on the emulators spend much of their time waiting, so even two cores keep two sets busy.
const SHARDS = availableParallelism() > 2 ? 3 : 2;
const shardFlag = (name) => (process.env.TEST_SHARD ? [`${name}=${process.env.TEST_SHARD}`] : []);

// A test's emulator ends before Java's optimising compiler has paid for itself.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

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
  return nodeTests('test/server', filters, [
    '--test-concurrency=1',
    '--test-force-exit',
    ...shardFlag('--test-shard'),
  ]);
};

const browserTests = async (projects, args) => {
  findChromium();
  await Promise.all([needBackend(), exportWebApp(addresses)]);
  await serveWebApp(addresses);
  return launchTool('playwright', [
    'test',
    ...projects.map((project) => `--project=${project}`),
    ...shardFlag('--shard'),
    ...args,
  ]).exited;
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
  e2e: (args) => browserTests(['journeys', 'accessibility'], args),
  screenshots: (args) => browserTests(['screenshots'], args),
  release: (filters) => nodeTests('test/release', filters),
};

/** Runs parts one after another, and gives the names of those that failed. */
const failuresOf = async (names, args = []) => {
  const failed = [];
  for (const name of names) {
    if ((await PARTS[name](args)) !== 0) failed.push(name);
  }
  if (backend && !(await areAllQueriesListed())) failed.push('indexes');
  return failed;
};

/**
 * Runs one share of the server tests, then of the browser tests, each on emulators of its own: a
 * write can fail on a listener that a finished server test has left in the emulator.
 */
const failuresOfShard = async (index) => {
  const { ports } = addresses;
  const failed = [];
  for (const [round, part] of ['server', 'e2e'].entries()) {
    const env = {
      TEST_SHARD: `${index + 1}/${SHARDS}`,
      TEST_PORT: ports.app + (round * SHARDS + index) * Object.keys(ports).length,
    };
    const { exited } = launch(process.execPath, [import.meta.filename, part], { env });
    if ((await exited) !== 0) failed.push(`${part} ${env.TEST_SHARD}`);
  }
  return failed;
};

const failuresOfAll = async () => [
  ...(await failuresOf(['unit', 'release'])),
  ...(await Promise.all([...Array(SHARDS).keys()].map(failuresOfShard))).flat(),
];

await runMain(async () => {
  const [part, ...args] = process.argv.slice(2);
  if (part && !PARTS[part])
    throw new SetupError(`The parts are: ${Object.keys(PARTS).join(', ')}.`);
  const failed = await (part ? failuresOf([part], args) : failuresOfAll());
  if (failed.length > 0) console.error(`\nFailed: ${failed.join(', ')}`);
  return Math.min(failed.length, 1);
});
