import { useMemo } from 'react';
import { useWorkspace } from '#context/WorkspaceContext';
import { FILE_CATEGORIES, folderOf } from '#domain/kinds/files';
import { groupBy, unique } from '#domain/shared/values';
import { useActions } from '#hooks/data/useActions';
import { useCount, useHeldRecords, useLiveList, usePagedList } from '#hooks/data/useList';
import { fileList, fileOperations, folderList } from '#repositories/files';

export const useFiles = (filters) =>
  usePagedList({ ...fileList(useWorkspace().user, filters), limit: filters.limit });

export const useFileCount = (filters) => useCount(fileList(useWorkspace().user, filters));

export const useFileActions = () => useActions(fileOperations);

// The server's counts lag behind unsent files, so a folder holds at least what the phone knows of.
const useCounted = (list, kinds, category) => {
  const held = useHeldRecords(fileList(useWorkspace().user, { category }));
  const records = useMemo(() => {
    const local = groupBy(
      held.map(folderOf).filter(({ kind }) => kinds.includes(kind)),
      ({ owner_id }) => owner_id,
    );
    const counted = new Map(list.records.map((folder) => [folder.owner_id, folder]));
    return unique([...counted.keys(), ...local.keys()])
      .map((owner_id) => {
        const { kind, counts } = counted.get(owner_id) ?? local.get(owner_id)[0];
        const onServer = (category ? [category] : FILE_CATEGORIES).reduce(
          (sum, name) => sum + (counts?.[name] ?? 0),
          0,
        );
        return {
          id: owner_id ?? kind,
          kind,
          owner_id,
          category,
          count: Math.max(onServer, local.get(owner_id)?.length ?? 0),
        };
      })
      .filter(({ count }) => count > 0);
  }, [held, list.records, kinds, category]);
  return { ...list, records };
};

const TOP_KINDS = ['company', 'client'];
const RFP_KINDS = ['rfp'];

/** The company's folder and the clients', each `{ kind, owner_id, count }`. */
export const useTopFolders = (category) =>
  useCounted(useLiveList(folderList(useWorkspace().user, TOP_KINDS)), TOP_KINDS, category);

export const useRfpFolders = (category) =>
  useCounted(usePagedList(folderList(useWorkspace().user, RFP_KINDS)), RFP_KINDS, category);
