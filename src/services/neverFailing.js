import { mapValues } from '#domain/shared/values';

/**
 * A storage whose failures are reported, and read as nothing stored. If its storage fails while
 * Firebase Auth starts, Auth before 12.19 is never ready.
 */
export const neverFailing = (storage, report) =>
  mapValues(
    storage,
    (method) =>
      (...args) =>
        method(...args).catch((error) => {
          report(error);
          return null;
        }),
  );
