import { useMemo } from 'react';
import { useWorkspace } from '#context/WorkspaceContext';
import { collectionOf } from '#domain/records/paths';
import { useActions } from '#hooks/data/useActions';
import { useLiveList } from '#hooks/data/useList';
import { useCopy, useLedger } from '#hooks/data/useSources';
import { activityOn } from '#repositories/activity';
import { commentOperations, commentsOn } from '#repositories/comments';
import { photoOperations, photosOf } from '#repositories/photos';
import { pendingActivity } from '#sync/outbox/overlay';

// A job with no `thread_at` has never had a comment or a photo, so nothing is missing or on its way.
const useThreadPart = (job, spec) => {
  const list = useLiveList(spec);
  return job.thread_at ? list : { records: list.records };
};

// Those sent together arrive at one time, which a phone's fast clock would leave them all with.
const inOrderMade = (a, b) => madeAt(a) - madeAt(b) || a.tapped_at - b.tapped_at;

export const useComments = (job) => {
  const list = useThreadPart(job, commentsOn(job.path));
  const records = useMemo(() => [...list.records].sort(inOrderMade), [list.records]);
  return { ...list, records };
};

export const usePhotos = (job) => useThreadPart(job, photosOf(job.path));

export const useCommentActions = () => useActions(commentOperations);

export const usePhotoActions = () => useActions(photoOperations);

/** When something was tapped, which cannot be later than when it arrived. */
export const madeAt = ({ tapped_at, created_at }) => Math.min(tapped_at ?? created_at, created_at);

/** A job's history from its creation on, unsent changes included. */
export const useActivity = (job) => {
  const { user } = useWorkspace();
  const { records, isPartial } = useLiveList(activityOn(job.path));
  const held = useCopy((copy) => copy.find(job.path));
  const pending = useLedger((ledger) => ledger.pendingIn(collectionOf(job.path)).get(job.path));
  const unsent = useMemo(() => pendingActivity(held, pending ?? [], user), [held, pending, user]);
  const creation = { id: 'created', type: 'created', actor_id: job.created_by, at: madeAt(job) };
  return {
    entries: [creation, ...records, ...unsent],
    isPartial: isPartial && Boolean(job.updated_by),
  };
};
