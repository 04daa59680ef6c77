import { MISSING_IN_HERMES } from '../support/missingInHermes.js';

// Removed before anything loads, so that a library which needs one fails here as on a phone.
MISSING_IN_HERMES.arrayMethods.forEach((name) => delete Array.prototype[name]);
for (const [owner, names] of Object.entries(MISSING_IN_HERMES.statics)) {
  names.forEach((name) => delete globalThis[owner][name]);
}
