import { useQuery } from '@tanstack/react-query';
import { useApp } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { useIsOnline } from '#hooks/data/useSources';

const NOTHING = { approved: [], differences: [] };

/** A person's `approved` Lines in a week, and the `differences` since. None until the server answers. */
export const useStatement = (user_id, week) => {
  const { backend } = useApp().services;
  const values = { ...week, user_id };
  const query = {
    queryKey: ['statement', values],
    queryFn: () => backend.call('manageHours', { action: 'statement', values }),
    enabled: useIsOnline(),
    staleTime: 0,
  };
  return useQuery(query, useWorkspace().uris).data ?? NOTHING;
};
