import { GrpcStatus } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { ValidationError } from 'yup';

const { INVALID_ARGUMENT, NOT_FOUND, OUT_OF_RANGE } = GrpcStatus;

// `fetch` also throws a TypeError when the network fails, but gives that one a cause.
const isMistakeInCode = (error) =>
  [TypeError, RangeError, ReferenceError].some((type) => error instanceof type) && !error.cause;

// Firestore's SDK refuses a value that it cannot store with a plain Error.
const isUnstorable = (error) => /is not a valid/.test(error.message);

const isPermanent = (error) =>
  [INVALID_ARGUMENT, NOT_FOUND, OUT_OF_RANGE].includes(error.code) ||
  ValidationError.isError(error) ||
  isMistakeInCode(error) ||
  isUnstorable(error);

/** A trigger that throws is retried for a day. A failure that would only come again is logged instead. */
export const droppingPermanentFailure = async (label, work) => {
  try {
    await work();
  } catch (error) {
    if (!isPermanent(error)) throw error;
    // A document that was removed meanwhile is nobody's fault.
    logger[error.code === NOT_FOUND ? 'info' : 'error'](`Dropped ${label}.`, error);
  }
};

/** Like `Promise.all`, but a failure waits for the rest: a function that has answered loses its CPU. */
export const finishAll = async (promises) => {
  await Promise.allSettled(promises);
  await Promise.all(promises);
};
