import pLimit from 'p-limit';

const PREFIX = 'push/';

/**
 * The server's half of a PushGateway. Each registration has a secret, stored on the phone first,
 * with which it can be given up when its user is no longer signed in.
 */
export const createTokenRegistry = ({ backend: { auth, writer, call }, storage, newId }) => {
  const inTurn = pLimit(1);
  const withOwnKey = (job) =>
    inTurn(async () => {
      await auth.ready();
      return job(PREFIX + auth.userId(), auth.userId());
    });

  return {
    register: (token, platform) =>
      withOwnKey(async (key, user_id) => {
        const { id, secret } = JSON.parse(await storage.getItem(key)) ?? {
          id: newId(),
          secret: newId(),
        };
        await storage.setItem(key, JSON.stringify({ id, secret }));
        await writer.set(`deviceTokens/${user_id}_${id}`, { user_id, token, platform, secret });
      }),

    /** Gives up the registrations of everyone but the signed-in user. */
    unregister: () =>
      withOwnKey(async (ownKey) => {
        const keys = (await storage.getAllKeys()).filter(
          (key) => key.startsWith(PREFIX) && key !== ownKey,
        );
        for (const key of keys) {
          await call('releaseToken', { secret: JSON.parse(await storage.getItem(key)).secret });
          await storage.removeItem(key);
        }
      }),
  };
};
