import { execFileSync } from 'node:child_process';
import { ROOT } from '../dev/launcher/processes.js';

/** Runs an Expo command on the production project, and returns what it printed. */
export const runExpo = (...args) =>
  execFileSync(`${ROOT}/node_modules/.bin/expo`, args, {
    cwd: ROOT,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
  });
