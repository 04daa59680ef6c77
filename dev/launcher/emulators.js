import { createWriteStream } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { SetupError } from './prerequisites.js';
import { ROOT, launch, onExit, signalGroup } from './processes.js';

const configFor = async ({ ports }, host) => {
  const config = JSON.parse(await readFile(`${ROOT}/firebase.dev.json`));
  for (const name of ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks']) {
    config.emulators[name] = { host, port: ports[name] };
  }
  config.emulators.firestore.websocketPort = ports.firestoreSocket;
  return config;
};

export const startEmulators = async (addresses, host) => {
  const { ports, projectId } = addresses;
  // The CLI wants its config beside the rules, and writes its logs to the folder it runs in.
  const configPath = `${ROOT}/.emulators-${ports.app}.json`;
  const folder = `${ROOT}/.cache/emulators-${ports.app}`;
  await mkdir(folder, { recursive: true });
  await writeFile(configPath, JSON.stringify(await configFor(addresses, host)));
  onExit(() => rm(configPath, { force: true }));

  const { child, exited } = launch(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      projectId,
      '--config',
      configPath,
    ],
    {
      cwd: folder,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        BRIGHTSHIFT_FIRST_PORT: ports.app,
        // Each request that runs at the same time as another starts a whole new process.
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '90',
        // Or it lists the functions through a random port from 8000 to 9000, which another set may want.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: folder,
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
      },
    },
  );
  const log = createWriteStream(`${folder}/output.log`);
  [child.stdout, child.stderr].forEach((stream) => stream.pipe(log, { end: false }));

  await new Promise((resolve, reject) => {
    let reason = '';
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Error')) reason = line.trim();
      if (line.includes('All emulators ready')) resolve();
      if (line.includes('Failed to load function definition')) fail();
    });
    const fail = () =>
      reject(new SetupError(`The emulators did not start (see ${log.path}). ${reason}`));
    exited.then(fail);
  });

  // The CLI runs Firestore in a process group of its own, and leaves it behind if it is slow to stop.
  const { firestore } = await (await fetch(`${addresses.urlOf('hub')}/emulators`)).json();
  process.on('exit', () => signalGroup(firestore.pid, 'SIGKILL'));
};
