import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CalendarDateField } from '#components/molecules/CalendarDateField';
import { Callout } from '#components/molecules/Callout';
import { optionsOf } from '#components/molecules/ChoiceField';
import { PickerField } from '#components/molecules/PickerField';
import { PAY_PERIODS, WEEKDAYS, payPeriodOn, settingsSchema } from '#domain/hours/payPeriods';
import { differingFields, pick } from '#domain/shared/values';
import { weekOf } from '#domain/time/periods';
import { useCompanyFormat, useCompanyToday } from '#hooks/app/useCompanyFormat';
import { useHoursSettings, useManageHours } from '#hooks/hours/useHoursSettings';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { UnavailableScreen } from '#screens/App/Shared/RecordGate';

const Fields = () => {
  const { t } = useTranslation('hours');
  const [format, today] = [useCompanyFormat(), useCompanyToday()];
  const { values, initialValues } = useFormikContext();
  const period = settingsSchema.isValidSync(values) && format.period(payPeriodOn(today, values));
  return (
    <>
      <PickerField
        name="week_starts_on"
        icon="calendar"
        label={t('settings.week')}
        hint={t('settings.weekHint', { zone: format.zoneName })}
        options={optionsOf(WEEKDAYS, (weekday) => format.weekday(weekOf(today, weekday).first_day))}
      />
      {values.week_starts_on !== initialValues.week_starts_on && (
        <Callout tone="amber" body={t('settings.weekWarning')} />
      )}
      <PickerField
        name="pay_period"
        icon="money"
        label={t('settings.period')}
        hint={period && t('settings.periodHint', { period })}
        options={optionsOf(PAY_PERIODS, (name) => t(`settings.periods.${name}`))}
      />
      {values.pay_period === 'biweekly' && (
        <CalendarDateField
          required
          name="period_starts_on"
          label={t('settings.start')}
          hint={t('settings.startHint')}
        />
      )}
    </>
  );
};

const SettingsForm = ({ settings }) => {
  const { t } = useTranslation('hours');
  const manage = useManageHours();
  const [seen] = useState(settings);
  const save = async (values) => {
    await manage('configure', pick(values, differingFields(seen, values)));
  };
  return (
    <FormScreen title={t('settings.title')} schema={settingsSchema} values={seen} onSave={save}>
      <Fields />
    </FormScreen>
  );
};

export const HoursSettingsScreen = () => {
  const { state, settings } = useHoursSettings();
  return ['loading', 'offline'].includes(state) ? (
    <UnavailableScreen state={state} />
  ) : (
    <SettingsForm settings={settings} />
  );
};
