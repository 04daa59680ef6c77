import { useTranslation } from 'react-i18next';
import { DatePickerModal, TimePickerModal } from 'react-native-paper-dates';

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

/** `value` and the answer are `{ hours, minutes }`. */
export const ClockPicker = ({ label, value, onDone }) => {
  const { t } = useTranslation();
  return (
    <TimePickerModal
      visible
      locale={t('locale')}
      label={label}
      confirmLabel={t('ok')}
      cancelLabel={t('cancel')}
      hours={value?.hours ?? 17}
      minutes={value?.minutes ?? 0}
      onConfirm={({ hours, minutes }) => onDone({ hours: hours % 24, minutes })}
      onDismiss={() => onDone()}
    />
  );
};
