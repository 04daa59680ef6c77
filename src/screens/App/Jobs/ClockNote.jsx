import { useTranslation } from 'react-i18next';
import { Text } from '#components/atoms/Text';
import { isFromWrongClock } from '#domain/changes/tapTimes';

/** Goes beside a record's time, to say when that had to be corrected. */
export const ClockNote = ({ record, centered }) => {
  const { t } = useTranslation('thread');
  if (!isFromWrongClock(record)) return null;
  return (
    <Text centered={centered} variant="caption" color="quiet">
      {t('clockWrong')}
    </Text>
  );
};
