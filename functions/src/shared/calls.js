import { HttpsError } from 'firebase-functions/v2/https';
import { ValidationError } from 'yup';
import { Problem } from '../../../domain/shared/Problem.js';

/** Runs a callable's work, and passes on the failures that are the caller's to know. */
export const answer = async (work) => {
  try {
    return (await work()) ?? {};
  } catch (error) {
    if (error instanceof Problem) {
      throw new HttpsError('failed-precondition', error.code, {
        problem: error.code,
        ...error.details,
      });
    }
    if (ValidationError.isError(error)) {
      const message = `Invalid ${error.path || 'request'}.`;
      throw new HttpsError('invalid-argument', message, { problem: 'invalid' });
    }
    throw error;
  }
};
