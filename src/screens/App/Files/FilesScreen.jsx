import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Medallion } from '#components/atoms/Medallion';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { RecordList } from '#components/organisms/RecordList';
import { isDeskStaff } from '#domain/people/roles';
import { indexById } from '#domain/shared/values';
import { useUser } from '#hooks/account/useAccount';
import { useFilters } from '#hooks/app/useFilters';
import { useToday } from '#hooks/app/useNow';
import { useClients } from '#hooks/directory/useDirectory';
import { useKeptFiles } from '#hooks/files/useFileBytes';
import { useFiles, useTopFolders } from '#hooks/files/useFiles';
import { FEW, ShortList } from '#screens/App/Shared/ShortList';
import { FileBrowser, FileList } from './FileBrowser.jsx';
import { FileCard } from './FileCard.jsx';
import { FolderCard } from './FolderCard.jsx';

const KeptFilesRow = ({ kept }) => {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<Medallion icon="download" />}
        title={t('onThisPhone')}
        detail={t('spaceUsed', kept)}
        onPress={() => navigation.navigate('KeptFiles')}
      />
    </RowGroup>
  );
};

const OtherPlaces = ({ category }) => {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const user = useUser();
  return (
    <RowGroup>
      {isDeskStaff(user) ? (
        <ListRow
          leading={<Medallion icon="people" />}
          title={t('staff.title')}
          detail={t('staff.hint')}
          onPress={() => navigation.navigate('StaffFiles')}
        />
      ) : (
        <ListRow
          leading={<Medallion icon="person" />}
          title={t('mine')}
          detail={t('mineHint')}
          onPress={() => navigation.navigate('FoundFiles', { folder: 'person', owner: user.id })}
        />
      )}
      {isDeskStaff(user) && (
        <ListRow
          leading={<Medallion icon="rfp" />}
          title={t('rfps:title')}
          detail={t('rfpFoldersHint')}
          onPress={() => navigation.navigate('RfpFolders', { category })}
        />
      )}
    </RowGroup>
  );
};

const Folders = ({ filters: { category }, ...list }) => {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const attention = { category, expiringAt: useToday() };
  const expiring = useFiles({ ...attention, ...FEW });
  const kept = useKeptFiles();
  const folders = useTopFolders(category);
  const byId = indexById(folders.records);
  const records = ['company', ...useClients().records.map(({ id }) => id)].flatMap(
    (id) => byId.get(id) ?? [],
  );

  const header = (
    <>
      {kept.count > 0 && <KeptFilesRow kept={kept} />}
      {expiring.records.length > 0 && (
        <ShortList
          title={t('needsAttention')}
          list={expiring}
          Item={FileCard}
          onSeeAll={() => navigation.navigate('FoundFiles', attention)}
        />
      )}
      <OtherPlaces category={category} />
    </>
  );
  return (
    <RecordList
      list={{ ...folders, records, refresh: expiring.refresh }}
      Item={FolderCard}
      headingOf={() => t('folders')}
      header={header}
      {...list}
    />
  );
};

export const FilesScreen = () => {
  const { t } = useTranslation('files');
  const filtering = useFilters();
  return (
    <FileBrowser
      title={t('title')}
      filtering={filtering}
      Contents={filtering.filters.search ? FileList : Folders}
    />
  );
};
