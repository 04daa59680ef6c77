import { useTranslation } from 'react-i18next';
import { DatePickerModal } from 'react-native-paper-dates';

export const DayPicker = ({ label, value, onDone }) => {
  const { t, i18n } = useTranslation();
  return (
    <DatePickerModal
      visible
      mode="single"
      locale={i18n.language}
      label={label}
      saveLabel={t('ok')}
      startYear={2000}
      endYear={2099}
      date={value ? new Date(value) : undefined}
      onConfirm={({ date }) => onDone(date)}
      onDismiss={() => onDone()}
    />
  );
};
