import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { Row } from '#components/atoms/Layout';
import { ListRow } from '#components/molecules/ListRow';
import { useBusy } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { FileIcon } from './FileMarks.jsx';

export const PickedFile = ({ file, aside }) => (
  <Card>
    <ListRow
      leading={<FileIcon file={file} />}
      title={file.name}
      detail={useFormat().size(file.size_bytes)}
      aside={aside}
    />
  </Card>
);

export const FileSources = ({ onPick }) => {
  const { t } = useTranslation('files');
  const [run, isBusy] = useBusy();
  return (
    <Row wrap>
      <Button
        grow
        kind="outline"
        icon="upload"
        label={t('chooseFile')}
        busy={isBusy}
        onPress={() => run(() => onPick('documents'))}
      />
      <Button
        grow
        kind="outline"
        icon="camera"
        label={t('takePhoto')}
        disabled={isBusy}
        onPress={() => run(() => onPick('camera'))}
      />
    </Row>
  );
};
