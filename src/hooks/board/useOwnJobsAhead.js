import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from '#context/WorkspaceContext';
import { useOnlineCall } from '#hooks/account/useAccount';

/** A week of one's own `orders` that are yet to be made. They are missing if the server cannot be asked. */
export const useOwnJobsAhead = ({ first_day }, isWanted) => {
  const call = useOnlineCall();
  const query = {
    queryKey: ['jobsAhead', first_day],
    queryFn: () => call((backend) => backend.call('foreseeOwnJobs', { first_day })),
    enabled: isWanted,
    gcTime: 0,
    retry: false,
  };
  const { data, isLoading, refetch } = useQuery(query, useWorkspace().uris);
  return { orders: data?.orders, isLoading, retry: () => refetch() };
};
