import { useTranslation } from 'react-i18next';
import { useFilters } from '#hooks/app/useFilters';
import { FileBrowser, FileList } from './FileBrowser.jsx';
import { useFolderName } from './FolderCard.jsx';

const ExpiringFiles = (list) => {
  const { t } = useTranslation('files');
  return (
    <FileList {...list} empty={{ icon: 'done', tone: 'green', title: t('nothingExpiring') }} />
  );
};

export const FileListScreen = ({ route }) => {
  const { t } = useTranslation('files');
  const { category, ...place } = route.params ?? {};
  const filtering = useFilters(place);
  const folderName = useFolderName(place.folder ?? 'client', place.owner ?? place.client);
  return place.expiringAt ? (
    <FileBrowser title={t('needsAttention')} filtering={filtering} Contents={ExpiringFiles} />
  ) : (
    <FileBrowser title={folderName} filtering={filtering} Contents={FileList} />
  );
};
