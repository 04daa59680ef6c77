import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useWorkspace } from '#context/WorkspaceContext';
import { MINUTE } from '#domain/time/durations';
import { rootOf } from '#domain/records/paths';
import { queryKeyOf } from '#sync/copy/copy';
import { listView, totalsView } from '#sync/views';
import { useIsPendingCreate } from './useRecord.js';
import { useCopy, useIsOnline, useSources, useStable } from './useSources.js';

const FRESH_FOR = 2 * MINUTE;

const useRecords = (spec, answer) => {
  const sources = useSources(spec.path);
  return useMemo(() => listView({ spec, answer, ...sources }), [spec, answer, sources]);
};

const useServerQuery = (spec, load, isWanted) => {
  const { copy } = useWorkspace();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const enabled = isWanted && isOnline && isFocused;
  return useQuery(
    { queryKey: queryKeyOf(spec), queryFn: () => load(spec), staleTime: FRESH_FOR, enabled },
    copy.client,
  );
};

/** A list from the working set or a directory, which the phone keeps live unasked. */
export const useKeptList = (input) => {
  const spec = useStable(input);
  const answer = useCopy((copy) => copy.get(spec));
  const isOnline = useIsOnline();
  const { reads } = useWorkspace();
  const retry = useSyncExternalStore(reads.onFailure, () => reads.retryOf(spec));
  return {
    records: useRecords(spec, answer),
    hasFailed: Boolean(retry),
    refresh: retry,
    isLoading: !answer && isOnline && !retry,
    isPartial: !answer && !isOnline,
  };
};

/** A short list, whole and live for as long as it is on screen. */
export const useLiveList = (input) => {
  const { reads } = useWorkspace();
  const spec = useStable(input);
  const isPendingCreate = useIsPendingCreate(rootOf(spec.path));
  useEffect(
    () => (isPendingCreate ? undefined : reads.watch(spec)),
    [reads, spec, isPendingCreate],
  );
  const list = useKeptList(spec);
  return isPendingCreate ? { records: list.records } : list;
};

/** A list that the server answers a page at a time. Offline, it is run over the copy. */
export const usePagedList = (input, { isWanted = true } = {}) => {
  const { reads, copy, link } = useWorkspace();
  const spec = useStable(input);
  const isOnline = useIsOnline();
  const { isError, refetch } = useServerQuery(spec, reads.loadList, isWanted);
  const answer = useCopy((held) => (isOnline ? held.get(spec) : undefined));
  const paging = useMutation(
    { mutationKey: [spec], mutationFn: () => reads.loadMore(spec) },
    copy.client,
  );
  const reloading = useMutation(
    { mutationFn: async () => (isOnline ? refetch() : link.retry()), onMutate: paging.reset },
    copy.client,
  );

  return {
    records: useRecords(spec, answer),
    more: Boolean(answer?.more),
    isLoading: isOnline && !answer && !isError,
    isPartial: !isOnline,
    hasFailed: isOnline && (isError || paging.isError),
    isRefreshing: reloading.isPending,
    refresh: useLatestCallback(() => reloading.mutate()),
    loadMore: useLatestCallback(() => paging.isPending || paging.mutate()),
  };
};

/** A list's `{ count, sum }` without reading its rows, or undefined until that is known. */
export const useTotals = (input) => {
  const { reads } = useWorkspace();
  const spec = useStable({ ...input, isTotals: true });
  const sources = useSources(spec.path);
  const totals = useServerQuery(spec, reads.loadTotals, true).data?.totals;
  return useMemo(() => totals && totalsView({ spec, totals, ...sources }), [spec, totals, sources]);
};

/** The length of a paged list. Offline, that is the length of what the phone holds. */
export const useCount = (input) => {
  const totals = useTotals(input);
  const held = useRecords(useStable(input));
  return useIsOnline() ? totals?.count : held.length;
};

/** Keeps a collection's paged lists and totals live while the screen is in front. */
export const useChanges = (input) => {
  const { reads } = useWorkspace();
  const feed = useStable(input);
  const isFocused = useIsFocused();
  useEffect(
    () => (feed && isFocused ? reads.watchChanges(feed) : undefined),
    [reads, feed, isFocused],
  );
};
