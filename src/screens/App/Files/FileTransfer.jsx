import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { Row } from '#components/atoms/Layout';
import { Progress } from '#components/atoms/Progress';
import { Text } from '#components/atoms/Text';
import { SwitchRow } from '#components/molecules/SwitchRow';
import { useAttempt } from '#hooks/app/useFeedback';
import { useUploadState } from '#hooks/media/useMedia';

const KeepOffline = ({ file, bytes: { isKept, setKept, keeping } }) => {
  const { t } = useTranslation('files');
  const attempt = useAttempt();
  const isComing = keeping !== undefined;
  return (
    <Card>
      <SwitchRow
        icon="download"
        title={t('keepOffline')}
        detail={t(isKept ? 'keptHint' : 'keepHint', { size: file.size_bytes })}
        value={isKept || isComing}
        onChange={(kept) => attempt(() => setKept(kept))}
      >
        {isComing && <Progress fraction={keeping} label={t('downloading')} />}
      </SwitchRow>
    </Card>
  );
};

/** A file's upload while that lasts, and after it the switch that keeps the file offline. */
export const FileTransfer = ({ file, bytes, onCancel }) => {
  const { t } = useTranslation('files');
  const { state, progress, reason, retry } = useUploadState(file);
  if (state === 'uploaded') return <KeepOffline file={file} bytes={bytes} />;

  const words = t(reason ? `errors:${reason}` : `transfer.${state}`);
  return (
    <Card padded stripe={state}>
      <Text>{words}</Text>
      {state === 'sending' && <Progress fraction={progress} label={words} />}
      {retry && (
        <Row wrap>
          {(state === 'failed' || reason) && (
            <Button grow icon="retry" label={t('retry')} onPress={retry} />
          )}
          <Button grow kind="outline" label={t('cancelUpload.yes')} onPress={onCancel} />
        </Row>
      )}
    </Card>
  );
};
