import { indexById } from '#domain/shared/values';
import { useClients, useSites } from '#hooks/directory/useDirectory';

/** Every client's buildings, for a picker. */
export const useSiteOptions = () => {
  const clients = indexById(useClients().records);
  return useSites().records.map(({ id, name, client_id, archived }) => ({
    value: id,
    label: name,
    detail: clients.get(client_id)?.name,
    retired: archived || clients.get(client_id)?.archived,
  }));
};
