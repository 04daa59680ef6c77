import { useTranslation } from 'react-i18next';
import { Progress } from '#components/atoms/Progress';
import { EmptyState } from '#components/molecules/EmptyState';
import { Page } from '#components/molecules/Page';
import { PictureViewer } from '#components/organisms/PictureViewer';
import { isPicture } from '#domain/files/media';
import { useOneAtATime } from '#hooks/app/useFeedback';
import { useFileBytes, useLocalFile } from '#hooks/files/useFileBytes';
import { describeError } from '#i18n/describeError';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';

const Contents = ({ file, bytes }) => {
  const { t } = useTranslation('files');
  const { uri, error, retry } = useLocalFile(file, bytes);
  if (uri)
    return isPicture(file) ? (
      <PictureViewer source={{ uri }} label={file.name} />
    ) : (
      <bytes.PdfView uri={uri} title={file.name} />
    );
  if (error)
    return (
      <EmptyState
        icon="warning"
        tone="red"
        title={describeError(t, error)}
        action={{ label: t('retry'), onPress: retry }}
      />
    );
  return (
    <Page>
      <EmptyState icon="download" title={t('downloading')} />
      <Progress fraction={bytes.previewing} label={t('downloading')} />
    </Page>
  );
};

const Preview = ({ file }) => {
  const { t } = useTranslation('files');
  const bytes = useFileBytes(file);
  const run = useOneAtATime();
  const share = { icon: 'share', label: t('share'), onPress: () => run(bytes.share) };
  return (
    <Screen title={t('preview')} subtitle={file.name} actions={[share]}>
      {bytes.isShownInApp ? (
        <Contents file={file} bytes={bytes} />
      ) : (
        <EmptyState icon="file" title={t('noPreview')} action={share} />
      )}
    </Screen>
  );
};

export const FilePreviewScreen = ({ route }) => (
  <RecordGate collection="files" id={route.params.id}>
    {(file) => <Preview file={file} />}
  </RecordGate>
);
