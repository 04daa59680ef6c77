import { spawn } from 'node:child_process';
import { resolve } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { SetupError } from './prerequisites.js';

export const ROOT = resolve(import.meta.dirname, '../..');

const cleanups = [];

export const onExit = (cleanup) => cleanups.unshift(cleanup);

export const signalGroup = (pid, name) => {
  try {
    process.kill(-pid, name);
  } catch {
    // It has already gone.
  }
};

/** Starts a program in a process group of its own, which is stopped when this process ends. */
export const launch = (command, args, { env, ...options } = {}) => {
  const child = spawn(command, args, {
    cwd: ROOT,
    detached: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      METADATA_SERVER_DETECTION: 'none',
      ...env,
    },
    ...options,
  });
  const exited = new Promise((done) =>
    child.on('exit', (code) => done(code ?? 1)).on('error', () => done(1)),
  );

  const signal = (name) => signalGroup(child.pid, name);
  process.on('exit', () => signal('SIGINT'));
  onExit(async () => {
    signal('SIGINT');
    await Promise.race([exited, pause(20_000)]);
    signal('SIGKILL');
  });
  return { child, exited };
};

export const launchTool = (name, args, options) =>
  launch(`${ROOT}/node_modules/.bin/${name}`, args, options);

/** Runs a script's work, and stops everything that it started however it ends. */
export const runMain = async (work) => {
  let ending;
  const end = (code) =>
    (ending ??= (async () => {
      for (const cleanup of cleanups) await cleanup();
      process.exit(code);
    })());
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((name) => process.on(name, () => end(130)));

  try {
    await end((await work()) ?? 0);
  } catch (error) {
    if (!ending) console.error(error instanceof SetupError ? error.message : error);
    await end(1);
  }
};
