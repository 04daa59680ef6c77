import { register } from 'node:module';

/** The module hook that `listenOverHttp` registers. */
export const resolve = (specifier, context, next) =>
  next(
    specifier,
    specifier === '@firebase/firestore'
      ? { ...context, conditions: ['browser', 'import'] }
      : context,
  );

/**
 * Gives Node the build of Firestore that listens over HTTP, as a phone does. Node's own uses gRPC,
 * where the emulator garbles a stream that gains a listener during a write, and fails a write on a
 * listener whose stream has closed. Call it before anything imports Firestore.
 */
export const listenOverHttp = () => {
  register(import.meta.url);
  const { fetch } = globalThis;
  globalThis.fetch = (request, options) => {
    // The emulator ends such a connection when it likes, even if another request has it by then.
    if (request.url?.includes('/Listen/channel')) request.headers.set('Connection', 'close');
    return fetch(request, options);
  };
};
