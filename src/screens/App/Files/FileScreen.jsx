import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { ActionBar } from '#components/molecules/ActionBar';
import { ListRow } from '#components/molecules/ListRow';
import { Page } from '#components/molecules/Page';
import { RowGroup } from '#components/molecules/Section';
import { canManageFile } from '#domain/files/access';
import { folderOf } from '#domain/files/folders';
import { useUser } from '#hooks/account/useAccount';
import { useBusy } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { useRemoval } from '#hooks/app/useRemoval';
import { useNames, usePlace } from '#hooks/directory/useDirectory';
import { useFileBytes } from '#hooks/files/useFileBytes';
import { useFileActions } from '#hooks/files/useFiles';
import { Heading } from '#screens/App/Shared/Heading';
import { PersonRow } from '#screens/App/Shared/PersonRow';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { NoticesAbout } from '#screens/App/Waiting/NoticeCard';
import { FileIcon, FilePills } from './FileMarks.jsx';
import { FileTransfer } from './FileTransfer.jsx';
import { EarlierVersions, NewerVersion } from './FileVersions.jsx';
import { useFolderName } from './FolderCard.jsx';

const OpenAndShare = ({ file, bytes }) => {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const [open, isOpening] = useBusy();
  const [share, isSharing] = useBusy();
  const preview = () =>
    bytes.isShownInApp
      ? navigation.navigate('FilePreview', { id: file.id })
      : open(bytes.openElsewhere);
  return (
    <ActionBar>
      <Button
        large
        grow
        kind="outline"
        icon="visible"
        label={t('preview')}
        busy={isOpening}
        onPress={preview}
      />
      <Button
        large
        grow
        icon="share"
        label={t('share')}
        busy={isSharing}
        onPress={() => share(bytes.share)}
      />
    </ActionBar>
  );
};

const File = ({ file }) => {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const format = useFormat();
  const nameOf = useNames();
  const { remove } = useFileActions();
  const removeAfter = useRemoval(() => remove(file));
  const bytes = useFileBytes(file);
  const canManage = canManageFile(useUser(), file);
  const folder = folderOf(file);
  const folderName = useFolderName(folder.kind, folder.owner_id);
  const { site } = usePlace(file);
  const fewReaders = file.reader_id
    ? t('notFieldBut', { name: nameOf(file.reader_id) })
    : t('notField');
  const edit = {
    icon: 'edit',
    label: t('edit'),
    onPress: () => navigation.navigate('FileForm', { id: file.id }),
  };

  return (
    <Screen
      title={t('one')}
      actions={[canManage && edit]}
      footer={bytes.isAvailable && <OpenAndShare file={file} bytes={bytes} />}
    >
      <Page>
        <NoticesAbout path={file.path} />
        <Heading
          leading={<FileIcon file={file} size={56} />}
          above={`${t(`category.${file.category}`)} · ${format.size(file.size_bytes)}`}
          title={file.name}
        >
          <FilePills file={file} />
        </Heading>
        <NewerVersion file={file} />
        <FileTransfer
          file={file}
          bytes={bytes}
          onCancel={() => removeAfter('files:cancelUpload')}
        />
        <RowGroup>
          {file.expires_on && (
            <ListRow
              icon="calendar"
              label={t('expiryDate')}
              title={format.calendarDate(file.expires_on)}
            />
          )}
          {file.person_id ? (
            <PersonRow id={file.person_id} label={t('about')} />
          ) : (
            <ListRow icon="folder" label={t('folder')} title={folderName} />
          )}
          {site && <ListRow icon="site" label={t('directory:site')} title={site.name} />}
          <ListRow
            icon={file.field_visible ? 'visible' : 'hidden'}
            label={t('whoSees')}
            title={file.field_visible ? t('everyone') : fewReaders}
          />
          <PersonRow
            id={file.uploaded_by}
            label={t('uploadedBy')}
            detail={format.moment(file.created_at)}
          />
        </RowGroup>
        {canManage && (
          <RowGroup>
            {!file.successor_id && file.upload_state === 'uploaded' && (
              <ListRow
                icon="renew"
                color="primary"
                title={t('renew')}
                detail={t('renewHint')}
                onPress={() => navigation.navigate('FileForm', { renews: file.id })}
              />
            )}
            <ListRow
              icon="remove"
              color="danger"
              title={t('removal.yes')}
              onPress={() => removeAfter('files:removal')}
            />
          </RowGroup>
        )}
        <EarlierVersions file={file} />
      </Page>
    </Screen>
  );
};

export const FileScreen = ({ route }) => (
  <RecordGate collection="files" id={route.params.id}>
    {(file) => <File file={file} />}
  </RecordGate>
);
