import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '#context/WorkspaceContext';
import { isField } from '#domain/people/roles';
import { compareText } from '#domain/shared/compareText';
import { useActions } from '#hooks/data/useActions';
import { useFollowedList, useKeptList } from '#hooks/data/useList';
import { useKnown } from '#hooks/data/useRecord';
import { useCopy } from '#hooks/data/useSources';
import { clientDirectory, clientOperations } from '#repositories/clients';
import { allStaff, staffDirectory } from '#repositories/profiles';
import { siteDirectory, siteOperations } from '#repositories/sites';

const isNotErased = ({ erased }) => !erased;
const isErased = ({ erased }) => erased;

const useAlphabetical = (list, name, isListed = isNotErased) => {
  const records = useMemo(
    () => list.records.filter(isListed).sort((a, b) => compareText(a[name], b[name])),
    [list.records, name, isListed],
  );
  return { ...list, records };
};

export const useClients = () => useAlphabetical(useKeptList(clientDirectory), 'name');
export const useSites = () => useAlphabetical(useKeptList(siteDirectory), 'name');

/** Field staff's directory leaves out those who have left, unless `withFormer` asks for them. */
export const useStaff = ({ withFormer = false } = {}) => {
  const { user } = useWorkspace();
  const isWanted = withFormer && isField(user);
  const list = useFollowedList(isWanted ? allStaff : staffDirectory(user), { isWanted });
  return useAlphabetical(list, 'full_name');
};

export const useErasedStaff = () =>
  useAlphabetical(useKeptList(staffDirectory(useWorkspace().user)), 'full_name', isErased);

export const useClientActions = () => useActions(clientOperations);
export const useSiteActions = () => useActions(siteOperations);

/** Gives `nameOf(id)`. Records name people by id, so a deletion reaches every one of them. */
export const useNames = () => {
  const { t } = useTranslation();
  const { reads } = useWorkspace();
  const people = useCopy((copy) => copy.known('profiles'));
  return (id) => {
    const person = people.get(id);
    if (id && !person) reads.want(`profiles/${id}`);
    if (!person) return t('someone');
    return person.erased ? t('formerEmployee') : person.full_name;
  };
};

export const usePlace = ({ client_id, site_id }) => {
  const client = useKnown('clients', client_id);
  const site = useKnown('sites', site_id);
  const names = [client, site].filter(Boolean).map(({ name }) => name);
  return { client, site, name: names.join(' · ') || null };
};

/** The name that an order goes by, its `building`'s, and its `client`'s if that is another. */
export const useBuilding = (order) => {
  const { client, site } = usePlace(order);
  const building = (site ?? client)?.name ?? order.title;
  return { building, client: client && client.name !== building ? client.name : null };
};
