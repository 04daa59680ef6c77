import { useTranslation } from 'react-i18next';
import { useClients, useErasedStaff, useStaff } from '#hooks/directory/useDirectory';
import { Avatar } from './Avatar.jsx';

export const useClientOptions = () =>
  useClients().records.map(({ id, name, archived }) => ({
    value: id,
    label: name,
    retired: archived,
  }));

export const usePeopleOptions = (isEligible = () => true) => {
  const { t } = useTranslation();
  // The erased are there only to be taken off the work that they left.
  const people = [...useStaff().records, ...useErasedStaff().records];
  return people.map((person) => ({
    value: person.id,
    label: person.erased ? t('formerEmployee') : person.full_name,
    detail: person.active ? (person.position ?? t(`role.${person.role}`)) : t('inactive'),
    leading: <Avatar id={person.id} />,
    retired: !person.active || !isEligible(person),
  }));
};
