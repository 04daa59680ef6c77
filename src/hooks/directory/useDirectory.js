import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '#context/WorkspaceContext';
import { withFormerStaff } from '#domain/kinds/formerStaff';
import { compareText } from '#domain/shared/compareText';
import { useActions } from '#hooks/data/useActions';
import { stateOfAll } from '#hooks/data/listState';
import { useFollowedList, useHeldRecords, useKeptList } from '#hooks/data/useList';
import { useKnown } from '#hooks/data/useRecord';
import { useCopy } from '#hooks/data/useSources';
import { clientDirectory, clientOperations } from '#repositories/clients';
import { allProfiles, formerStaffPages, staffDirectory } from '#repositories/profiles';
import { siteDirectory, siteOperations } from '#repositories/sites';
import { withPeople } from './withPeople.js';

const useAlphabetical = (list, name) => {
  const records = useMemo(
    () => [...list.records].sort((a, b) => compareText(a[name], b[name])),
    [list.records, name],
  );
  return { ...list, records };
};

export const useClients = () => useAlphabetical(useKeptList(clientDirectory), 'name');
export const useSites = () => useAlphabetical(useKeptList(siteDirectory), 'name');
export const useStaff = () => useAlphabetical(useKeptList(staffDirectory), 'full_name');

/** The staff and some who have left: those that the phone has met or, `withAllFormer`, every one. */
export const usePeople = ({ withAllFormer }) => {
  const staff = useKeptList(staffDirectory);
  const pages = useFollowedList(formerStaffPages, { isWanted: withAllFormer });
  const held = useHeldRecords(allProfiles);
  const records = useMemo(
    () => withFormerStaff(held, withAllFormer ? pages.records : []),
    [held, pages.records, withAllFormer],
  );
  return { ...stateOfAll(withAllFormer ? [staff, pages] : [staff]), records };
};

/** Someone's profile, which for a former employee is read when it is first shown. */
export const usePerson = (id) => {
  const { reads } = useWorkspace();
  const person = useKnown('profiles', id);
  if (id && !person) reads.want(`profiles/${id}`);
  return person;
};

export const useClientActions = () => useActions(clientOperations);
export const useSiteActions = () => useActions(siteOperations);

export const nameFrom = (t, person) => {
  if (!person) return t('someone');
  return person.erased ? t('formerEmployee') : person.full_name;
};

/** Gives `nameOf(id)`. Records name people by id, so a deletion reaches every one of them. */
export const useNames = () => {
  const { t } = useTranslation();
  const { reads } = useWorkspace();
  const people = useCopy((copy) => copy.known('profiles'));
  return (id) => {
    const person = people.get(id);
    if (id && !person) reads.want(`profiles/${id}`);
    return nameFrom(t, person);
  };
};

/** Gives `withNames(write)`, which resolves with `write(nameOf)` once all whom it names are read. */
export const useWithNames = () => {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  return (write) => withPeople((personOf) => write((id) => nameFrom(t, personOf(id))), workspace);
};

export const usePlace = ({ client_id, site_id }) => {
  const client = useKnown('clients', client_id);
  const site = useKnown('sites', site_id);
  // The site leads, because the end is what a narrow screen cuts off.
  const names = [site, client].filter(Boolean).map(({ name }) => name);
  return { client, site, name: names.join(' · ') || null };
};

/** The name that an order goes by, its `building`'s, and its `client`'s if that is another. */
export const useBuilding = (order) => {
  const { client, site } = usePlace(order);
  const building = (site ?? client)?.name ?? order.title;
  return { building, client: client && client.name !== building ? client.name : null };
};
