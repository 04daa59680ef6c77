import { useTranslation } from 'react-i18next';
import { useClients, useStaff } from '#hooks/directory/useDirectory';
import { Avatar } from './Avatar.jsx';

export const useClientOptions = () =>
  useClients().records.map(({ id, name, archived }) => ({
    value: id,
    label: name,
    retired: archived,
  }));

export const usePeopleOptions = (isEligible = () => true) => {
  const { t } = useTranslation();
  return useStaff().records.map((person) => ({
    value: person.id,
    label: person.full_name,
    detail: person.active ? (person.position ?? t(`role.${person.role}`)) : t('inactive'),
    leading: <Avatar id={person.id} />,
    retired: !person.active || !isEligible(person),
  }));
};
