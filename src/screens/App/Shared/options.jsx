import { useTranslation } from 'react-i18next';
import { STILL_LOADING } from '#components/organisms/PickerSheet';
import { useWorkspace } from '#context/WorkspaceContext';
import { nameFrom, useClients, usePeople } from '#hooks/directory/useDirectory';
import { AvatarOf } from './Avatar.jsx';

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

/** Those who have left are there to be taken off their work, so any who are `chosen` are read. */
export const usePeopleOptions = ({
  isEligible = () => true,
  chosen,
  withAllFormer = false,
} = {}) => {
  const { t } = useTranslation();
  const { reads } = useWorkspace();
  for (const id of [chosen].flat().filter(Boolean)) reads.want(`profiles/${id}`);
  return optionsFrom(usePeople({ withAllFormer }), (person) => ({
    value: person.id,
    label: nameFrom(t, person),
    detail: person.active ? (person.position ?? t(`role.${person.role}`)) : t('inactive'),
    leading: <AvatarOf person={person} />,
    retired: !person.active || !isEligible(person),
  }));
};
