import { QueryCache, QueryClient, QueryObserver } from '@tanstack/react-query';
import { SECOND } from '#domain/time/durations';
import { soon } from '#utils/pacing';

// Changes come in bursts, which are worth one request between them.
const GATHERING = 400;
const RETRY_DELAY = 15 * SECOND;

// A missing index or a malformed query. All else is a bad signal's daily life.
const MISTAKES = ['failed-precondition', 'invalid-argument'];

/** Makes each standing request whenever it is due, one run at a time, and again after a failure. */
export const createRequests = ({ copy, clock, report }) => {
  const runDue = ({ withFailed = false } = {}) =>
    client.refetchQueries({
      type: 'active',
      fetchStatus: 'idle',
      predicate: ({ state, meta }) => (state.status === 'error' ? withFailed : meta.isDue()),
    });
  const retry = () => runDue({ withFailed: true });
  const [runSoon, retrySoon] = [soon(clock, GATHERING, runDue), soon(clock, RETRY_DELAY, retry)];

  const queryCache = new QueryCache({
    onSuccess: runSoon,
    onError: (error) => {
      if (!error.code || MISTAKES.includes(error.code)) report(error);
      retrySoon();
    },
  });
  const client = new QueryClient({
    queryCache,
    defaultOptions: {
      queries: { gcTime: 0, networkMode: 'always', retry: false, queryKeyHashFn: ([name]) => name },
    },
  });
  copy.subscribe(runSoon);

  return {
    runDue,
    runSoon,
    retry,
    subscribe: (listener) => queryCache.subscribe(({ type }) => type === 'updated' && listener()),
    hasFailed: (name) => queryCache.get(name)?.state.status === 'error',

    /** Has `run()` called whenever `isDue()`, until the function that it returns is called. */
    stand: (name, { isDue, run }) => {
      const queryFn = async () => {
        if (isDue()) await run();
        return null;
      };
      const observer = new QueryObserver(client, { queryKey: [name], queryFn, meta: { isDue } });
      return observer.subscribe(() => {});
    },
  };
};
