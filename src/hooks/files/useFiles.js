import { useEffect } from 'react';
import { useStore } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { folderOf } from '#domain/files/folders';
import { FILE_CATEGORIES } from '#domain/kinds/files';
import { isField } from '#domain/people/roles';
import { groupBy, unique } from '#domain/shared/values';
import { useActions } from '#hooks/data/useActions';
import { useCount, useHeldRecords, useLiveList, usePagedList } from '#hooks/data/useList';
import { useCopy } from '#hooks/data/useSources';
import {
  fileList,
  fileOperations,
  filesAtSite,
  folderList,
  ownHiddenFiles,
} from '#repositories/files';
import { matcherOf } from '#sync/copy/querySpec';

/** A kept version that has been renewed is still listed, until the new one is kept in its place. */
export const useFiles = (filters) => {
  const { user, downloads } = useWorkspace();
  const spec = { ...fileList(user, filters), limit: filters.limit };
  const list = usePagedList(spec);
  const { kept } = useStore(downloads);
  const held = useCopy((copy) => copy.known('files'));
  const standIns = Object.keys(filters.expiringAt ? {} : kept)
    .map((id) => held.get(id))
    .filter((file) => file?.superseded && matcherOf(spec)({ ...file, superseded: false }));
  return standIns.length > 0 ? { ...list, records: [...standIns, ...list.records] } : list;
};

/** All of a site's own files, the newest first. */
export const useSiteFiles = (siteId) => {
  const list = useLiveList(filesAtSite(useWorkspace().user, siteId));
  return { ...list, records: [...list.records].sort((a, b) => b.created_at - a.created_at) };
};

const SIFTED_AT_ONCE = 12;

/** A client's newest files that name no site. It reads on until it has found the `wanted` number. */
export const useClientWideFiles = (client, wanted) => {
  const list = useFiles({ client, limit: SIFTED_AT_ONCE });
  const { records: read, more, loadMore } = list;
  const records = read.filter(({ site_id }) => !site_id);
  const isShort = more && records.length < wanted;
  useEffect(() => void (isShort && loadMore()), [isShort, loadMore, read.length]);
  return { ...list, records };
};

export const useFileCount = (filters) => useCount(fileList(useWorkspace().user, filters));

export const useFileActions = () => useActions(fileOperations);

const byFolder = (files, kinds) =>
  groupBy(
    files.map(folderOf).filter(({ kind }) => kinds.includes(kind)),
    ({ owner_id }) => owner_id,
  );

// The server's counts lag behind unsent files, so a folder holds at least what the phone knows of.
const useCounted = (list, kinds, category) => {
  const { user } = useWorkspace();
  const held = useHeldRecords(fileList(user, { category }));
  const local = byFolder(held, kinds);
  const uncounted = byFolder(
    held.filter(({ field_visible }) => isField(user) && !field_visible),
    kinds,
  );
  const counted = new Map(list.records.map((folder) => [folder.owner_id, folder]));
  const folderFor = (owner_id) => {
    const { kind, counts } = counted.get(owner_id) ?? local.get(owner_id)[0];
    const onServer = (category ? [category] : FILE_CATEGORIES).reduce(
      (sum, name) => sum + (counts?.[name] ?? 0),
      uncounted.get(owner_id)?.length ?? 0,
    );
    const count = Math.max(onServer, local.get(owner_id)?.length ?? 0);
    return { id: owner_id ?? kind, kind, owner_id, category, count, isCounting: list.isLoading };
  };
  const folders = unique([...counted.keys(), ...local.keys()]).map(folderFor);
  return { ...list, records: folders.filter(({ count }) => count > 0) };
};

const TOP_KINDS = ['company', 'client'];
const RFP_KINDS = ['rfp'];

/** The company's folder and the clients', each `{ kind, owner_id, count }`. */
export const useTopFolders = (category) => {
  const { user, reads } = useWorkspace();
  useEffect(() => (isField(user) ? reads.watch(ownHiddenFiles(user)) : undefined), [reads, user]);
  return useCounted(useLiveList(folderList(user, TOP_KINDS)), TOP_KINDS, category);
};

export const useRfpFolders = (category) =>
  useCounted(usePagedList(folderList(useWorkspace().user, RFP_KINDS)), RFP_KINDS, category);
