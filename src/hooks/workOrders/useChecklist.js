import { checklistOf } from '#domain/jobs/checklist';
import { useFollowedList, useHeldRecords } from '#hooks/data/useList';
import { threadPart } from '#repositories/threads';

/** An order's checklist with the ticks that the phone holds. Nothing is fetched. */
export const useHeldChecklist = (order) =>
  checklistOf(order, useHeldRecords(threadPart(order, 'ticks')));

/** An order's checklist with its ticks, kept live. `readAll()` gives it only once it is whole. */
export const useChecklist = (order) => {
  const { records, isLoading, isPartial, hasFailed, readAll } = useFollowedList(
    threadPart(order, 'ticks'),
  );
  // Work on a job that has not begun never waits for the network.
  const mayHaveTicks = order.status !== 'scheduled';
  return {
    ...checklistOf(order, records),
    isLoading: mayHaveTicks && isLoading,
    isPartial: mayHaveTicks && (isPartial || hasFailed),
    readAll: async () => checklistOf(order, await readAll()),
  };
};
