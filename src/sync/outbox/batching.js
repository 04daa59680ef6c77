import { MOST_CHANGES } from '#domain/changes/judging';
import { readyIn } from './dependencies.js';

/**
 * For each way of sending: how many `requests` are in the air at once, and how many `operations`
 * from how many `lanes` one may carry. The rules may look up 20 documents for a batch of direct
 * writes, and Android's client makes five calls to a host at a time.
 */
export const LIMITS = {
  direct: { requests: 4, operations: 50, lanes: 12 },
  change: { requests: 4, operations: MOST_CHANGES, lanes: 25 },
  upload: { requests: 2, operations: 1, lanes: 1 },
};

export const channelOf = ({ type }) => (type in LIMITS ? type : 'direct');

/** The next request that the idle `lanes` can fill, as `{ channel, lanes, operations }`, or null. */
export const nextBatch = (ledger, lanes, { limits, hasRoom, isPaused }) => {
  let batch = null;
  let size = Infinity;
  for (const lane of lanes) {
    const ready = readyIn(ledger, lane, { isPaused, most: MOST_CHANGES });
    const channel = ready.length > 0 && channelOf(ready[0]);
    if (!channel || (batch ? channel !== batch.channel : !hasRoom(channel))) continue;

    batch ??= { channel, lanes: new Set(), operations: [] };
    for (const operation of ready) {
      const { largestBatch = limits[channel].operations } = ledger.statusOf(operation.id);
      if (batch.operations.length >= Math.min(size, largestBatch)) break;
      size = Math.min(size, largestBatch);
      batch.operations.push(operation);
      batch.lanes.add(lane);
    }
    if (batch.operations.length === size || batch.lanes.size === limits[channel].lanes) break;
  }
  return batch;
};
