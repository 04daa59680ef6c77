import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { inMemoryPersistence } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { PASSWORD } from '../../../../dev/demo/seeder.js';
import { connectEmulators } from '../../../../dev/standIns/emulators.js';
import { mapValues } from '../../../../domain/shared/values.js';
import { MINUTE } from '../../../../domain/time/durations.js';
import { systemClock } from '../../../../src/services/clock.js';
import { createBackend } from '../../../../src/services/firebase/backend.js';
import { createSession } from '../../../../src/session/session.js';
import { createSignal } from '../../../../src/utils/observable.js';
import { addresses } from '../../../support/addresses.js';
import { createMemoryDisk, createMemoryStorage, failure } from '../../../support/fakes.js';
import { openScreen, screensOf } from './screens.js';

const SPEED = 5;

// Timers run fast, but the minute that is allowed for a slow commit passes only when it is told to.
const createClock = () => {
  const minutePassed = createSignal();
  return {
    now: Date.now,
    passMinute: minutePassed.emit,
    after: (delay, run) => {
      if (delay !== MINUTE) return systemClock.after(delay / SPEED, run);
      const cancel = minutePassed.subscribe(() => {
        cancel();
        run();
      });
      return cancel;
    },
  };
};

/** A phone that runs the real session, with its listeners, copy and outbox, on a bad link. */
export const createLivePhone = async (person, world) => {
  const firebase = connectEmulators(addresses, {
    persistence: inMemoryPersistence,
    name: randomUUID(),
  });
  const { auth, reader, writer, call } = createBackend(firebase);
  const [storage, clock, signal] = [createMemoryStorage(), createClock(), createSignal()];
  const [wantedScreens, openScreens] = [new Set(), new Map()];
  let isCut = false;
  let session;
  let endLife;

  const spoiled =
    (request) =>
    async (...inputs) => {
      if (isCut) throw failure('unavailable');
      const fault = world.nextFault();
      const reply = await request(...inputs);
      if (fault === 'slow') await pause(400);
      if (fault === 'lost') throw failure('internal');
      return reply;
    };

  const services = {
    ...{ storage, clock, disk: createMemoryDisk(), newId: randomUUID },
    backend: {
      auth,
      call: spoiled(call),
      writer: mapValues(writer, spoiled),
      reader: {
        ...reader,
        page: spoiled(reader.page),
        totals: spoiled(reader.totals),
        reconnect: () => isCut || reader.reconnect(),
      },
    },
    network: { onChange: signal.subscribe },
    lifecycle: { onChange: createSignal().subscribe },
    imageCache: { remove: async () => {}, clear: async () => {} },
    crashReports: { identify: () => {} },
    report: (error) => world.errors.push(error),
  };

  const closeScreens = (isKept = () => false) => {
    for (const [name, close] of [...openScreens].filter(([each]) => !isKept(each))) {
      close();
      openScreens.delete(name);
    }
  };

  // As the hooks do, a screen asks the server for nothing while the phone is offline.
  const drawScreens = () => {
    const { workspace } = session.get();
    const isShown = (name) => wantedScreens.has(name) && workspace.link.get().online;
    closeScreens(isShown);
    for (const [name, screen] of Object.entries(screensOf(workspace.user))) {
      if (isShown(name) && !openScreens.has(name))
        openScreens.set(name, openScreen(workspace, screen));
    }
  };

  const launch = async () => {
    endLife?.();
    let isOver = false;
    const mortal =
      (run) =>
      (...inputs) =>
        isOver ? new Promise(() => {}) : run(...inputs);
    session = createSession({ ...services, storage: mapValues(storage, mortal) });
    const unsubscribe = session.subscribe(({ workspace }) => {
      closeScreens();
      if (!workspace) return;
      workspace.link.subscribe(drawScreens);
      drawScreens();
    });
    endLife = () => {
      isOver = true;
      unsubscribe();
      closeScreens();
      session.get().workspace.close();
    };
    await session.start();
  };

  await launch();
  await auth.signOut();
  await session.signInWithPassword({ login: person.email, password: PASSWORD });

  return {
    person,
    storage,
    /** Asks the server as this phone's user, on a good link. */
    oracle: reader,
    workspace: () => session.get().workspace,
    passMinute: clock.passMinute,
    /** Whatever was not saved yet is lost. */
    restart: launch,
    close: () => endLife(),

    show: (names) => {
      wantedScreens.clear();
      names.forEach((name) => wantedScreens.add(name));
      drawScreens();
    },

    setCut: (cut) => {
      isCut = cut;
      if (cut) disableNetwork(firebase.db);
      signal.emit(!cut);
    },
  };
};
