import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Callout } from '#components/molecules/Callout';
import { PickerField } from '#components/molecules/PickerField';
import { SwitchRow } from '#components/molecules/SwitchRow';
import { nextDaysOf, ruleOn } from '#domain/schedule/rules';
import { copySchema } from '#domain/schedule/seriesActions';
import { useWorkingDay } from '#hooks/app/useCompany';
import { showToast } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { useNames, usePlace } from '#hooks/directory/useDirectory';
import { useSeriesActions } from '#hooks/schedule/useSchedule';
import { describePattern } from '#i18n/describeSchedule';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { FormGate } from '#screens/App/Shared/RecordGate';
import { useSiteOptions } from './useSiteOptions.js';

const CopyFields = ({ rule }) => {
  const { t } = useTranslation('schedule');
  const [format, nameOf] = [useFormat(), useNames()];
  const { values, setFieldValue } = useFormikContext();
  const options = useSiteOptions().filter(({ value }) => value !== rule.site_id);
  return (
    <>
      <PickerField name="site_ids" icon="site" label={t('buildings')} options={options} />
      {rule.assignee_ids.length > 0 && (
        <Card>
          <SwitchRow
            title={t('copy.keepCrew')}
            detail={rule.assignee_ids.map(nameOf).join(', ')}
            value={values.keeps_crew}
            onChange={(on) => setFieldValue('keeps_crew', on)}
          />
        </Card>
      )}
      {values.site_ids.length > 0 && (
        <Callout
          icon="renew"
          title={t('copy.makes', { count: values.site_ids.length })}
          body={[rule.title, describePattern(t, rule), format.hours(rule)].join(' · ')}
        />
      )}
    </>
  );
};

const CopyForm = ({ series }) => {
  const { t } = useTranslation('schedule');
  const [today, actions] = [useWorkingDay(), useSeriesActions()];
  const day = nextDaysOf(series, today)[0] ?? today;
  const rule = ruleOn(series, day);
  const save = async (values) => {
    await actions.copy(series, values);
    showToast(t('copy.done', { count: values.site_ids.length }));
  };
  return (
    <FormScreen
      title={t('copy.title')}
      subtitle={usePlace(rule).name}
      saveLabel={t('copy.yes')}
      schema={copySchema}
      values={{ day }}
      onSave={save}
    >
      <CopyFields rule={rule} />
    </FormScreen>
  );
};

export const SeriesCopyScreen = ({ route }) => (
  <FormGate collection="series" id={route.params.id}>
    {(series) => <CopyForm series={series} />}
  </FormGate>
);
