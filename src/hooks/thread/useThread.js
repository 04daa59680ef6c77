import { useMemo } from 'react';
import { useWorkspace } from '#context/WorkspaceContext';
import { madeAt } from '#domain/changes/tapTimes';
import { inOrderWritten, logOf } from '#domain/jobs/log';
import { byTimeTaken } from '#domain/kinds/photos';
import { collectionOf } from '#domain/records/paths';
import { useActions } from '#hooks/data/useActions';
import { useFollowedList, useHeldRecords } from '#hooks/data/useList';
import { useCopy, useLedger } from '#hooks/data/useSources';
import { activityOn } from '#repositories/activity';
import { commentOperations } from '#repositories/comments';
import { photoOperations } from '#repositories/photos';
import { threadPart } from '#repositories/threads';
import { pendingActivity } from '#sync/outbox/overlay';

// A thread is read from its newest end, and `arrange` shows it from its oldest.
const useThreadPart = (job, name, arrange) => {
  const list = useFollowedList(threadPart(job, name));
  const since = madeAt(job);
  const records = useMemo(() => arrange(list.records, since), [list.records, arrange, since]);
  return { ...list, records, readAll: async () => arrange(await list.readAll(), since) };
};

const inOrderTaken = (photos) => [...photos].reverse().sort(byTimeTaken);

export const useComments = (job) => useThreadPart(job, 'comments', inOrderWritten);

export const usePhotos = (job) => useThreadPart(job, 'photos', inOrderTaken);

export const useCommentActions = () => useActions(commentOperations);

export const usePhotoActions = () => useActions(photoOperations);

// Only the server's own version says when a record arrived.
const useArrived = (job, name) =>
  useHeldRecords(threadPart(job, name)).filter(({ updated_at }) => updated_at > 0);

/** A job's history from its creation on, unsent changes included. */
export const useActivity = (job) => {
  const { user } = useWorkspace();
  const { records, isPartial } = useFollowedList(activityOn(job.path));
  const held = useCopy((copy) => copy.find(job.path));
  const pending = useLedger((ledger) => ledger.pendingIn(collectionOf(job.path)).get(job.path));
  const unsent = useMemo(() => pendingActivity(held, pending ?? [], user), [held, pending, user]);
  const facts = {
    ticks: useArrived(job, 'ticks'),
    photos: useArrived(job, 'photos'),
    comments: useArrived(job, 'comments'),
  };
  return {
    entries: logOf(job, { entries: records, unsent, ...facts }),
    isPartial: isPartial && Boolean(job.updated_by),
  };
};
