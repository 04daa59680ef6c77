import { useTranslation } from 'react-i18next';
import { STILL_LOADING } from '#components/organisms/PickerSheet';
import { useClients, useErasedStaff, useStaff } from '#hooks/directory/useDirectory';
import { Avatar } from './Avatar.jsx';

const optionsFrom = ({ records, isLoading }, optionOf) => [
  ...records.map(optionOf),
  ...(isLoading ? [STILL_LOADING] : []),
];

export const useClientOptions = () =>
  optionsFrom(useClients(), ({ id, name, archived }) => ({
    value: id,
    label: name,
    retired: archived,
  }));

export const usePeopleOptions = (isEligible = () => true) => {
  const { t } = useTranslation();
  const staff = useStaff();
  // The erased are there only to be taken off the work that they left.
  const records = [...staff.records, ...useErasedStaff().records];
  return optionsFrom({ ...staff, records }, (person) => ({
    value: person.id,
    label: person.erased ? t('formerEmployee') : person.full_name,
    detail: person.active ? (person.position ?? t(`role.${person.role}`)) : t('inactive'),
    leading: <Avatar id={person.id} />,
    retired: !person.active || !isEligible(person),
  }));
};
