import { useFormikContext } from 'formik';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '#components/molecules/ChoiceField';
import { PickerField } from '#components/molecules/PickerField';
import { TextField } from '#components/molecules/TextField';
import { EXTENTS, closures } from '#domain/kinds/closures';
import { spanFields, spanFrom } from '#domain/schedule/spans';
import { DAYS_TO_CORRECT, correctableFrom } from '#domain/schedule/wanted';
import { useWorkingDay } from '#hooks/app/useCompany';
import { showToast } from '#hooks/app/useFeedback';
import { useStable } from '#hooks/data/useSources';
import { useClosureActions } from '#hooks/schedule/useSchedule';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { useClientOptions } from '#screens/App/Shared/options';
import { Impact } from './Impact.jsx';
import { SpanFields, useFirstDay } from './SpanFields.jsx';
import { useSiteOptions } from './useSiteOptions.js';

const schemaOn = (today) =>
  closures.schema.shape({
    first_day: spanFields.first_day.test(
      'recent',
      { key: 'dayLongPast', max: DAYS_TO_CORRECT },
      (day) => day >= correctableFrom(today),
    ),
  });

const PlacesFields = () => {
  const { t } = useTranslation('schedule');
  const { extent } = useFormikContext().values;
  const [clients, sites] = [useClientOptions(), useSiteOptions()];
  return (
    <>
      <ChoiceField
        name="extent"
        label={t('closure.where')}
        values={EXTENTS}
        labelOf={(each) => t(`closure.extent.${each}`)}
      />
      {extent === 'clients' && (
        <PickerField
          name="client_ids"
          icon="client"
          label={t('directory:clients')}
          options={clients}
        />
      )}
      {extent === 'sites' && (
        <PickerField name="site_ids" icon="site" label={t('buildings')} options={sites} />
      )}
    </>
  );
};

const EnteredImpact = () => {
  // Its name makes no difference, so typing one counts nothing again.
  const entered = useDeferredValue(useStable({ ...useFormikContext().values, name: null }));
  if (!closures.schema.isValidSync(entered)) return null;
  return (
    <Impact record={{ ...entered, path: 'closures/new', created_at: Infinity }} span={entered} />
  );
};

export const ClosureFormScreen = ({ route: { params = {} } }) => {
  const { t } = useTranslation('schedule');
  const actions = useClosureActions();
  const save = async (values) => {
    await actions.create(values);
    showToast(t('closure.saved'));
  };
  return (
    <FormScreen
      title={t('shortcut.closure')}
      schema={schemaOn(useWorkingDay())}
      values={{ ...spanFrom(useFirstDay(params.day), 1), extent: 'clients' }}
      onSave={save}
    >
      <SpanFields />
      <PlacesFields />
      <EnteredImpact />
      <TextField
        optional
        name="name"
        label={t('closure.name')}
        placeholder={t('closure.nameHint')}
      />
    </FormScreen>
  );
};
