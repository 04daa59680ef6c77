import { randomUUID } from 'node:crypto';
import { mapValues } from '../../domain/shared/values.js';
import { bindActions } from '../../src/repositories/actions.js';
import { commentOperations } from '../../src/repositories/comments.js';
import { photoOperations } from '../../src/repositories/photos.js';
import { taskOperations } from '../../src/repositories/tasks.js';
import { ticketOperations } from '../../src/repositories/tickets.js';
import { orderOperations } from '../../src/repositories/workOrders.js';
import { openCopy } from '../../src/sync/copy/copy.js';
import { openOutbox } from '../../src/sync/outbox/outbox.js';
import { overlay } from '../../src/sync/outbox/overlay.js';
import { listView } from '../../src/sync/views.js';
import { createManualClock, createMemoryDisk, createMemoryStorage, failure } from './fakes.js';
import { cleaner } from './records.js';
import { createScriptedServer } from './scriptedServer.js';

const REPOSITORIES = {
  tickets: ticketOperations,
  orders: orderOperations,
  comments: commentOperations,
  photos: photoOperations,
  tasks: taskOperations,
};

/** The real copy, sender and outbox of one user, on whatever `services` a test hands in. */
export const openSync = async (user, services) => {
  const parts = { user, userId: user.id, newId: randomUUID, ...services };
  const copy = await openCopy(parts);
  const outbox = await openOutbox({ ...parts, copy });
  return {
    copy,
    outbox,
    ...mapValues(REPOSITORIES, (builders) =>
      bindActions(builders, { ...parts, add: (drafts) => outbox.add(drafts) }),
    ),
    view: (path) => overlay(copy.find(path), outbox.ledger.at(path), user),
    viewAll: (path) =>
      listView({
        spec: { path, orderBy: ['created_at', 'asc'] },
        held: copy.known(path),
        pending: outbox.ledger.pendingIn(path),
        actor: user,
      }),
    close: () => Promise.all([outbox.close(), copy.close()]),
  };
};

export const photoOn = (disk, facts) => {
  const media = `outbox/${randomUUID()}/photo.jpg`;
  disk.files.set(`documents/${media}`, Buffer.from('photo'));
  return { media, mime: 'image/jpeg', size_bytes: 5, taken_at: 1, ...facts };
};

/** A cleaner's phone that holds `records`, with a scripted server and a clock moved by hand. */
export const createRig = async (...records) => {
  const server = createScriptedServer();
  const rig = {
    server,
    storage: createMemoryStorage(),
    disk: createMemoryDisk(),
    clock: createManualClock(),
    reports: [],
    answers: [],
  };
  rig.restart = async () => {
    await rig.close?.();
    const { storage, disk, clock } = rig;
    const { backend, mediaStore } = server;
    return Object.assign(
      rig,
      await openSync(cleaner, {
        storage,
        disk,
        clock,
        backend,
        mediaStore,
        onRequest: () => (wasAnswered) => rig.answers.push(wasAnswered),
        report: (error) => rig.reports.push(error),
      }),
    );
  };
  rig.failWhen = (code, applies = () => true) => {
    server.obstacle = (name, path) => {
      if (applies(name, path)) throw failure(code);
    };
  };
  rig.reconnect = () => {
    server.obstacle = () => {};
    rig.outbox.wake();
    return rig.clock.pass();
  };

  await rig.restart();
  for (const record of records) {
    server.records.set(record.path, record);
    await rig.copy.confirm(record);
  }
  return rig;
};
