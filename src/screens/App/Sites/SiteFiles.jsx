import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useClientWideFiles, useSiteFiles } from '#hooks/files/useFiles';
import { FileCard } from '#screens/App/Files/FileCard';
import { FEW, ShortList } from '#screens/App/Shared/ShortList';

export const SiteFiles = ({ site: { id, client_id: client } }) => {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const [own, clientWide] = [useSiteFiles(id), useClientWideFiles(client, FEW.limit)];
  const upload = () => navigation.navigate('FileForm', { client, site: id });
  return (
    <>
      <ShortList
        title={t('sites:ownFiles')}
        list={own}
        Item={FileCard}
        emptyText={t('empty.title')}
        add={{ label: t('upload'), onPress: upload }}
      />
      {clientWide.records.length > 0 && (
        <ShortList
          title={t('sites:files')}
          list={clientWide}
          Item={FileCard}
          onSeeAll={() => navigation.navigate('FoundFiles', { client })}
        />
      )}
    </>
  );
};
