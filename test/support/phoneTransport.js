/*
 * Module hooks that give Node the build of Firestore that listens over HTTP, as a phone does. Node's
 * own build uses gRPC, where the emulator garbles a stream that gains a listener during a write, and
 * fails a write during which a stream closes. Register them before anything imports Firestore.
 */
export const resolve = (specifier, context, next) =>
  next(
    specifier,
    specifier === '@firebase/firestore'
      ? { ...context, conditions: ['browser', 'import'] }
      : context,
  );
