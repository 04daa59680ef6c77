import pLimit from 'p-limit';
import { recordSpec } from '../copy/querySpec.js';

const CHECKS_AT_ONCE = 6;

export const readRecord = async ({ reader, copy }, path) => {
  const askedAt = copy.mark();
  const [record] = await reader.page(recordSpec(path));
  copy.answerRecord(path, record, askedAt);
};

/** Reads each record that the copy has a doubt about, until it has none. */
export const keepChecking = ({ reader, copy, requests }) => {
  const limit = pLimit(CHECKS_AT_ONCE);
  const check = (path) => readRecord({ reader, copy }, path);

  return requests.stand('checks', {
    isDue: () => copy.pathsToCheck().length > 0,
    run: () => limit.map(copy.pathsToCheck(), check).finally(limit.clearQueue),
  });
};
