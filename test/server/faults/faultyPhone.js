import { setTimeout as pause } from 'node:timers/promises';
import { PASSWORD } from '../../../dev/demo/seeder.js';
import { mapValues } from '../../../domain/shared/values.js';
import { systemClock } from '../../../src/services/clock.js';
import { backendOf } from '../../support/calls.js';
import { createMemoryDisk, createMemoryStorage, failure } from '../../support/fakes.js';
import { openSync } from '../../support/outboxRig.js';

const never = () => new Promise(() => {});

// A request is a call with changes, a list of writes, or a read or upload of one path.
const pathsIn = (first, second) =>
  [second?.changes ?? first].flat().map((each) => each.path ?? each);

/**
 * A phone that runs the real outbox and senders. `world.nextFault()` spoils its requests, and it
 * can be killed at any await: from then on, nothing that the dead app had begun goes any further.
 */
export const createFaultyPhone = async (world) => {
  const [storage, disk, backend] = [createMemoryStorage(), createMemoryDisk(), await backendOf()];
  const phone = { disk, isCut: false, clockError: 0, user: null, sync: null, life: null };

  const spoiled =
    (request) =>
    async (...inputs) => {
      const paths = pathsIn(...inputs);
      const fault = phone.isCut ? 'cut' : world.nextFault();
      if (fault === 'cut') throw failure('unavailable');
      if (fault === 'late') {
        world.holdBack(paths, () => request(...inputs));
        throw failure('deadline-exceeded');
      }
      await world.deliverStrays(paths);
      if (fault === 'slow') await pause(120);
      const reply = request(...inputs);
      if (fault !== 'lost') return reply;
      await reply.catch(() => {});
      throw failure('internal');
    };

  const launch = async () => {
    const life = { awaitsLeft: Infinity, isOver: false };
    life.ended = new Promise((resolve) => (life.end = () => resolve((life.isOver = true))));
    const survive = () => {
      if ((life.awaitsLeft -= 1) <= 0) life.end();
      return life.isOver ? never() : null;
    };
    const mortal =
      (run) =>
      async (...inputs) => {
        await survive();
        return run(...inputs).finally(survive);
      };
    const allMortal = (service) =>
      mapValues(service, (member) => (typeof member === 'function' ? mortal(member) : member));
    const request = (run) => mortal(spoiled(run));

    phone.life = life;
    phone.sync = await openSync(phone.user, {
      storage: allMortal(storage),
      disk: allMortal(disk),
      backend: {
        auth: backend.auth,
        writer: mapValues(backend.writer, request),
        call: request(backend.call),
      },
      mediaStore: {
        upload: request(async (uri, key) => disk.files.has(uri) && world.bytes.add(key)),
      },
      clock: {
        now: () => Date.now() + phone.clockError,
        after: (delay, run) => systemClock.after(delay / 50, run),
      },
      report: (error) => world.errors.push(error),
    });
  };

  return Object.assign(phone, {
    signIn: async (user) => {
      // The old app lives on for a moment, with requests still in the air.
      await Promise.race([phone.sync?.close(), phone.life?.ended]);
      await backend.auth.signInWithPassword(user.email, PASSWORD);
      phone.life?.end();
      phone.user = user;
      await launch();
    },
    killAfter: (awaits) => (phone.life.awaitsLeft = awaits),
    revive: async () => {
      if (!phone.life.isOver) return;
      world.tally.restarts += 1;
      await launch();
    },
  });
};
