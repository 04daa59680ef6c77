import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow';
import { useKnown } from '#hooks/data/useRecord';
import { useNames } from '#hooks/directory/useDirectory';
import { Avatar } from './Avatar.jsx';

export const PersonRow = ({ id, ...row }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nameOf = useNames();
  const person = useKnown('profiles', id);
  return (
    <ListRow
      leading={<Avatar id={id} size={row.label ? 24 : 40} />}
      title={nameOf(id)}
      detail={person?.active === false ? t('inactive') : !row.label && person?.position}
      onPress={() => navigation.navigate('Employee', { id })}
      {...row}
    />
  );
};
