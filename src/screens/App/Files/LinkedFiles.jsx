import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFiles } from '#hooks/files/useFiles';
import { FEW, ShortList } from '#screens/App/Shared/ShortList';
import { FileCard } from './FileCard.jsx';

/** Where a file that is uploaded from a list with these filters belongs. */
export const homeFor = ({ folder, owner, client, category }) => ({
  client,
  ...(owner && { [folder]: owner }),
  category: category ?? (folder === 'person' ? 'certificate' : undefined),
});

export const LinkedFiles = ({ filters, title }) => {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  return (
    <ShortList
      title={title ?? t('title')}
      list={useFiles({ ...filters, ...FEW })}
      Item={FileCard}
      emptyText={t('empty.title')}
      onSeeAll={() => navigation.navigate('FoundFiles', filters)}
      add={{ label: t('upload'), onPress: () => navigation.navigate('FileForm', homeFor(filters)) }}
    />
  );
};
