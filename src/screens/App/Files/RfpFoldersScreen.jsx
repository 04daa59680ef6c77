import { useTranslation } from 'react-i18next';
import { RecordList } from '#components/organisms/RecordList';
import { useRfpFolders } from '#hooks/files/useFiles';
import { Screen } from '#screens/App/Shared/Screen';
import { FolderCard } from './FolderCard.jsx';

export const RfpFoldersScreen = ({ route, navigation }) => {
  const { t } = useTranslation('files');
  const action = { label: t('openRfps'), onPress: () => navigation.navigate('Rfps') };
  return (
    <Screen title={t('rfps:title')} subtitle={t('title')}>
      <RecordList
        list={useRfpFolders(route.params?.category)}
        Item={FolderCard}
        empty={{ icon: 'folder', title: t('empty.title'), body: t('noRfpFiles'), action }}
      />
    </Screen>
  );
};
