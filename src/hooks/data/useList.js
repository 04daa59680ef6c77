import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useWorkspace } from '#context/WorkspaceContext';
import { rootOf } from '#domain/records/paths';
import { Problem } from '#domain/shared/Problem';
import { isRead } from '#sync/copy/lists';
import { PAGE_SIZE } from '#sync/reads/pages';
import { listView, totalsView } from '#sync/views';
import { useIsPendingCreate } from './useRecord.js';
import { useCopy, useInUse, useIsOnline, useSources, useStable } from './useSources.js';

const useRecords = (spec, edge) => {
  const sources = useSources(spec.path);
  useInUse(spec);
  return useMemo(() => listView({ spec, edge, ...sources }), [spec, edge, sources]);
};

const useEdge = (spec) => useCopy((copy) => copy.listOf(spec)?.edge);

const useHasFailed = (spec) => {
  const { reads } = useWorkspace();
  return useSyncExternalStore(reads.subscribe, () => reads.hasFailed(spec));
};

const useIsOnlineInFront = () => [useIsOnline(), useIsFocused()].every(Boolean);

/** `wanted()` is how many rows the user has asked to see, and `loadMore()` asks for another page. */
const usePaging = (spec, shown) => {
  const { reads } = useWorkspace();
  const [asked, ask] = useState(null);
  const size = spec.limit ?? PAGE_SIZE;
  const rows = asked?.spec === spec ? asked.rows : size;
  useEffect(() => void (asked && reads.retry()), [reads, asked]);
  return {
    isShort: shown < rows,
    wanted: useLatestCallback(() => rows),
    loadMore: useLatestCallback(() => ask({ spec, rows: shown + size })),
  };
};

/** Those of the phone's records that a spec describes. Nothing is fetched. */
export const useHeldRecords = (input) => useRecords(useStable(input));

const useListenerState = (isAnswered, hasFailed) => {
  const { reads } = useWorkspace();
  const isOnline = useIsOnline();
  return {
    hasFailed,
    refresh: hasFailed ? reads.retry : undefined,
    isLoading: !isAnswered && isOnline && !hasFailed,
    isPartial: !isAnswered && !isOnline,
  };
};

/** A list from the working set or a directory, which the phone keeps live unasked. */
export const useKeptList = (input) => {
  const spec = useStable(input);
  const isAnswered = useCopy((copy) => isRead(copy.listOf(spec)));
  const edge = useEdge(spec);
  return {
    records: useRecords(spec, isAnswered ? edge : null),
    ...useListenerState(isAnswered, useHasFailed(spec)),
  };
};

/** A short list, whole and live for as long as it is on screen. */
export const useLiveList = (input, { isWanted = true } = {}) => {
  const { reads } = useWorkspace();
  const spec = useStable(input);
  useEffect(() => (isWanted ? reads.watch(spec) : undefined), [reads, spec, isWanted]);
  return useKeptList(spec);
};

/** Keeps several short lists live, and gives their state as one. `useHeldRecords` has their rows. */
export const useLiveLists = (inputs) => {
  const { reads, copy } = useWorkspace();
  const specs = useStable(inputs);
  const isAnswered = useCopy(() => specs.every((spec) => isRead(copy.listOf(spec))));
  const hasFailed = useSyncExternalStore(reads.subscribe, () => specs.some(reads.hasFailed));
  useEffect(() => {
    const stops = specs.flatMap((spec) => [reads.watch(spec), copy.use(spec)]);
    return () => stops.forEach((stop) => stop());
  }, [reads, copy, specs]);
  return useListenerState(isAnswered, hasFailed);
};

/**
 * A small collection, such as a job's comments: read once, whole or a `limit` at a time, and after
 * that only its changes. `readAll()` resolves with every record, for what must not be cut short.
 */
export const useFollowedList = (input, { isWanted = true } = {}) => {
  const { reads, copy, outbox, user } = useWorkspace();
  const spec = useStable(input);
  const list = useKeptList(spec);
  const [edge, isOnline] = [useEdge(spec), useIsOnline()];
  const { wanted, loadMore, isShort } = usePaging(spec, list.records.length);
  // The server has nothing under a record that it has not been sent.
  const isPendingCreate = useIsPendingCreate(rootOf(spec.path));
  const isFollowed = isWanted && !isPendingCreate;
  const more = Boolean(spec.limit && edge && isOnline);

  useEffect(() => (isFollowed ? reads.follow(spec) : undefined), [reads, spec, isFollowed]);
  useEffect(() => (more ? reads.keepFilled(spec, wanted) : undefined), [reads, spec, wanted, more]);

  const readAll = async () => {
    if (!isOnline && (edge || !copy.listOf(spec))) throw new Problem('needsConnection');
    await reads.readRest(spec);
    const [held, pending] = [copy.known(spec.path), outbox.ledger.pendingIn(spec.path)];
    return listView({ spec, held, pending, actor: user });
  };

  if (isPendingCreate) return { records: list.records, readAll: async () => list.records };
  return {
    ...list,
    more,
    loadMore,
    readAll,
    isLoading: list.isLoading || (more && isShort && !list.hasFailed),
    isPartial: list.isPartial || Boolean(edge && !isOnline),
  };
};

/** A list that the server answers a page at a time. Offline, it is run over the copy. */
export const usePagedList = (input, { isWanted = true } = {}) => {
  const { reads, link } = useWorkspace();
  const spec = useStable(input);
  const [edge, isOnline, hasFailed] = [useEdge(spec), useIsOnline(), useHasFailed(spec)];
  const isAnswered = useCopy((copy) => Boolean(copy.listOf(spec)));
  const records = useRecords(spec, isOnline ? edge : null);
  const { wanted, loadMore } = usePaging(spec, records.length);
  const [isRefreshing, setRefreshing] = useState(false);
  const isBrowsed = useIsOnlineInFront() && isWanted;
  const more = Boolean(edge && isOnline);

  useEffect(
    () => (isBrowsed ? reads.browse(spec, wanted) : undefined),
    [reads, spec, wanted, isBrowsed],
  );

  const refresh = useLatestCallback(async () => {
    setRefreshing(true);
    await (isOnline ? reads.refresh(spec) : link.retry());
    setRefreshing(false);
  });

  return {
    records,
    more,
    isLoading: isWanted && isOnline && !hasFailed && (!isAnswered || (more && !records.length)),
    isPartial: !isOnline,
    hasFailed: isOnline && hasFailed,
    isRefreshing,
    refresh,
    loadMore,
  };
};

/** A list's `{ count, sum }` without its rows: the last known, or undefined until there is one. */
export const useTotals = (input) => {
  const { reads } = useWorkspace();
  const spec = useStable({ ...input, isTotals: true });
  const sources = useSources(spec.path);
  const totals = useCopy((copy) => copy.listOf(spec)?.tally?.totals);
  const isCounted = useIsOnlineInFront();
  useInUse(spec);
  useEffect(() => (isCounted ? reads.count(spec) : undefined), [reads, spec, isCounted]);
  return useMemo(() => totals && totalsView({ spec, totals, ...sources }), [spec, totals, sources]);
};

export const useCount = (input) => useTotals(input)?.count;
