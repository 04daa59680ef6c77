const SERVERS = [
  'app',
  'auth',
  'firestore',
  'functions',
  'standIns',
  'smtp',
  'hub',
  'logging',
  'firestoreSocket',
  'eventarc',
  'tasks',
];

/** Every local server's port follows the app's, so the app finds them all from its own address. */
export const addressesFrom = (firstPort, host = '127.0.0.1') => {
  const ports = Object.fromEntries(
    SERVERS.map((name, offset) => [name, Number(firstPort) + offset]),
  );
  return {
    host,
    ports,
    projectId: `demo-brightshift-${firstPort}`,
    urlOf: (name) => `http://${host}:${ports[name]}`,
  };
};
