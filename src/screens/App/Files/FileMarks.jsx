import { useTranslation } from 'react-i18next';
import { Medallion } from '#components/atoms/Medallion';
import { Pill } from '#components/atoms/Pill';
import { expiryOf } from '#domain/files/expiry';
import { PDF_TYPE, isPicture } from '#domain/files/media';
import { useFormat } from '#hooks/app/useFormat';
import { useToday } from '#hooks/app/useNow';
import { useIsKept } from '#hooks/files/useFileBytes';
import { useUploadState } from '#hooks/media/useMedia';

const lookOf = (file) => {
  if (file.mime === PDF_TYPE) return { icon: 'pdf', tone: 'red' };
  if (isPicture(file)) return { icon: 'picture', tone: 'blue' };
  return /sheet|excel|csv/.test(file.mime)
    ? { icon: 'sheet', tone: 'green' }
    : { icon: 'file', tone: 'grey' };
};

export const FileIcon = ({ file, size }) => <Medallion size={size} {...lookOf(file)} />;

export const FilePills = ({ file }) => {
  const { t } = useTranslation('files');
  const format = useFormat();
  const expiry = expiryOf(file, useToday());
  const { state } = useUploadState(file);
  const isKept = useIsKept(file);
  return (
    <>
      {file.superseded && <Pill icon="history" state={isKept && 'pending'} label={t('outdated')} />}
      {expiry && !file.superseded && (
        <Pill
          state={expiry.state}
          label={t(`expiry.${expiry.state}`, {
            count: expiry.days,
            day: format.calendarDate(file.expires_on),
          })}
        />
      )}
      {state !== 'uploaded' && (
        <Pill icon="unsent" state={state} label={t(`thread:upload.${state}`)} />
      )}
      {isKept && <Pill icon="download" state="open" label={t('onThisPhone')} />}
    </>
  );
};
