import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createMigrationCheck } from './migration.js';

/**
 * What every handler is given: Firestore, Auth and the outside services. Each is made on first
 * use, because settings and secrets can be read only inside a running function that is bound to them.
 */
export const openServer = (services) => {
  const server = {};
  const makers = {
    db: () => getFirestore(initializeApp()),
    auth: () => getAuth(initializeApp()),
    requireMigrated: createMigrationCheck,
    ...services,
  };
  for (const [name, make] of Object.entries(makers)) {
    let made;
    Object.defineProperty(server, name, { get: () => (made ??= { value: make(server) }).value });
  }
  return server;
};
