import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRfps } from '#hooks/rfps/useRfps';
import { ShortList } from '#screens/App/Shared/ShortList';
import { RfpCard } from './RfpCard.jsx';

export const ClientRfps = ({ client }) => {
  const { t } = useTranslation('rfps');
  const navigation = useNavigation();
  const add = {
    label: t('new'),
    onPress: () => navigation.navigate('RfpForm', { client: client.id }),
  };
  return (
    <ShortList
      title={t('title')}
      list={useRfps({ client: client.id })}
      Item={RfpCard}
      emptyText={t('directory:noneYet')}
      add={!client.archived && add}
    />
  );
};
