import { useMemo } from 'react';
import { useWorkspace } from '#context/WorkspaceContext';
import { collectionOf } from '#domain/records/paths';
import { useActions } from '#hooks/data/useActions';
import { useFollowedList } from '#hooks/data/useList';
import { useCopy, useLedger } from '#hooks/data/useSources';
import { activityOn } from '#repositories/activity';
import { commentOperations } from '#repositories/comments';
import { photoOperations } from '#repositories/photos';
import { threadPart } from '#repositories/threads';
import { pendingActivity } from '#sync/outbox/overlay';

// A thread is read from its newest end, and shown from its oldest.
const useThreadPart = (job, name, compare) => {
  const list = useFollowedList(threadPart(job, name));
  const records = useMemo(() => [...list.records].reverse().sort(compare), [list.records, compare]);
  return {
    ...list,
    records,
    readAll: async () => [...(await list.readAll())].reverse().sort(compare),
  };
};

// Those sent together arrive at one time, which a phone's fast clock would leave them all with.
const inOrderMade = (a, b) => madeAt(a) - madeAt(b) || a.tapped_at - b.tapped_at;
const inOrderTaken = (a, b) => a.taken_at - b.taken_at;

export const useComments = (job) => useThreadPart(job, 'comments', inOrderMade);

export const usePhotos = (job) => useThreadPart(job, 'photos', inOrderTaken);

export const useCommentActions = () => useActions(commentOperations);

export const usePhotoActions = () => useActions(photoOperations);

/** When something was tapped, which cannot be later than when it arrived. */
export const madeAt = ({ tapped_at, created_at }) => Math.min(tapped_at ?? created_at, created_at);

/** A job's history from its creation on, unsent changes included. */
export const useActivity = (job) => {
  const { user } = useWorkspace();
  const { records, isPartial } = useFollowedList(activityOn(job.path));
  const held = useCopy((copy) => copy.find(job.path));
  const pending = useLedger((ledger) => ledger.pendingIn(collectionOf(job.path)).get(job.path));
  const unsent = useMemo(() => pendingActivity(held, pending ?? [], user), [held, pending, user]);
  const creation = { id: 'created', type: 'created', actor_id: job.created_by, at: madeAt(job) };
  return {
    entries: [creation, ...records, ...unsent],
    isPartial: isPartial && Boolean(job.updated_by),
  };
};
