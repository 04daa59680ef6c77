import { randomUUID } from 'node:crypto';
import { SECOND } from '../../domain/time/durations.js';
import { workingSetOf } from '../../src/repositories/workingSet.js';
import { listView } from '../../src/sync/views.js';
import { openWorkspace } from '../../src/sync/workspace.js';
import { createManualClock, createMemoryDisk, createMemoryStorage } from './fakes.js';
import { createMemoryServer } from './memoryServer.js';

const neverChanges = { onChange: () => () => {} };

/** The rows that a screen would show of a list. With no signal, that is all that the phone holds. */
export const shownRows = ({ copy, outbox, link, user }, spec) =>
  listView({
    spec,
    edge: link.get().online ? copy.listOf(spec)?.edge : null,
    held: copy.known(spec.path),
    pending: outbox.ledger.pendingIn(spec.path),
    actor: user,
  });

export const totalsOf = (spec) => ({ ...spec, isTotals: true });

/** A user's whole workspace, signed in to a server in memory that holds `records`. */
export const createCopyRig = async (user, records = [], { capacity } = {}) => {
  const clock = createManualClock();
  const server = createMemoryServer(clock);
  const [storage, disk] = [createMemoryStorage(), createMemoryDisk()];
  const [pictures, reports] = [new Set(), []];
  const services = {
    ...{ clock, storage, disk, newId: randomUUID, network: neverChanges, lifecycle: neverChanges },
    backend: { reader: server.readerFor(user), auth: { ready: () => new Promise(() => {}) } },
    mediaStore: { getUrl: async () => 'data:,12345' },
    imageCache: { remove: async (key) => pictures.delete(key) },
    report: (error) => reports.push(error),
  };

  const rig = {
    ...{ clock, server, storage, disk, pictures, reports, services },
    settle: () => clock.pass(2 * SECOND),
    relaunch: async (as = user) => {
      await rig.close?.();
      const opening = { user: as, services, workingSet: workingSetOf(as), onProfile: () => {} };
      Object.assign(rig, await openWorkspace(opening));
      await rig.settle();
    },
    relaunchOffline: () => {
      server.setReachable(false);
      return rig.relaunch();
    },
    idsIn: (spec) => shownRows(rig, spec).map(({ id }) => id),
    totalsIn: (spec) => rig.copy.listOf(totalsOf(spec))?.tally.totals,
    isStored: (text) => [...storage.values.values()].some((value) => value.includes(text)),

    /** The documents and count queries that some work, and all that follows from it, costs. */
    readsOf: async (work) => {
      const before = server.reads;
      await work();
      await rig.settle();
      return server.reads - before;
    },
  };

  storage.capacity = capacity ?? storage.capacity;
  server.seed([{ full_name: 'Me', ...user }, ...records]);
  await rig.relaunch();
  return rig;
};

export const many = (length, make) => Array.from({ length }, (_, at) => make(at));
