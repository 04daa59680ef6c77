import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';

/** Something that the developer has to put right, which needs one line and no stack trace. */
export class SetupError extends Error {}

const onPath = (names) =>
  names
    .flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)))
    .find(existsSync);

export const requireEmulatorTools = () => {
  if (!onPath(['firebase'])) {
    throw new SetupError(
      'The Firebase CLI is missing. Install it with: npm install -g firebase-tools',
    );
  }
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError('Java is missing. The Firestore emulator needs a JDK on PATH.');
  }
};

export const findChromium = () => {
  const path =
    process.env.CHROMIUM_PATH ?? onPath(['chromium', 'chromium-browser', 'google-chrome']);
  if (!path) throw new SetupError('Chromium is missing. Put it on PATH, or set CHROMIUM_PATH.');
  return path;
};

export const requireFreePorts = async (ports, host, setting) => {
  for (const port of ports) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch(() => {
      throw new SetupError(
        `Port ${port} is in use. Stop what is using it, or set ${setting} to another first port.`,
      );
    });
    await once(server.close(), 'close');
  }
};
