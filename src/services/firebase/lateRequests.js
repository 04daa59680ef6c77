import { REQUEST_DEADLINE } from '../deadline.js';

// A function that has to start first takes longer than Firestore.
export const CALL_DEADLINE = 2 * REQUEST_DEADLINE;

// Callables, Firestore's plain requests and Auth's. Listeners' streams are meant to stay open.
const DEADLINES = [
  [/\/app-\w+$/, CALL_DEADLINE],
  [/\/v1\/projects\/.+\/documents.*:\w+(\?|$)/, REQUEST_DEADLINE],
  [/\/(identitytoolkit|securetoken)\.googleapis\.com\//, REQUEST_DEADLINE],
];

const withAborts = (fetch) => (url, options) => {
  const [, deadline] = DEADLINES.find(([address]) => address.test(url)) ?? [];
  if (!deadline || options?.signal) return fetch(url, options);
  // The signal outlives the headers, because the body can stall too.
  return fetch(url, { ...options, signal: AbortSignal.timeout(deadline) });
};

let installed;

/**
 * Ends each request to Firebase at its deadline. One that was only given up on would keep one of
 * Android's five calls to that host, and could land later. The SDKs take no signal and no client,
 * so this goes round the `fetch` that they call.
 */
export const abortLateRequests = () => {
  if (globalThis.fetch !== installed) globalThis.fetch = installed = withAborts(globalThis.fetch);
};
