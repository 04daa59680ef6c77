import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow';
import { nameFrom, usePerson } from '#hooks/directory/useDirectory';
import { AvatarOf } from './Avatar.jsx';

export const KnownPersonRow = ({ id, person, ...row }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<AvatarOf person={person} size={row.label ? 24 : 40} />}
      title={nameFrom(t, person)}
      detail={person?.active === false ? t('inactive') : !row.label && person?.position}
      onPress={() => navigation.navigate('Employee', { id })}
      {...row}
    />
  );
};

export const PersonRow = (row) => <KnownPersonRow person={usePerson(row.id)} {...row} />;
