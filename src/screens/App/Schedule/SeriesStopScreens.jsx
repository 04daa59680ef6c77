import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { CalendarDateField } from '#components/molecules/CalendarDateField';
import { ChoiceField } from '#components/molecules/ChoiceField';
import { ruleOn } from '#domain/schedule/rules';
import { ENDING_REASONS } from '#domain/schedule/seriesActions';
import { useWorkingDay } from '#hooks/app/useCompany';
import { usePlace } from '#hooks/directory/useDirectory';
import { useSeriesActions } from '#hooks/schedule/useSchedule';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { FormGate } from '#screens/App/Shared/RecordGate';
import { SpanFields } from './SpanFields.jsx';
import { STOPS, StopImpact } from './StopImpact.jsx';

const EnteredImpact = (props) => <StopImpact {...props} values={useFormikContext().values} />;

const StopForm = ({ series, action, children }) => {
  const { t } = useTranslation('schedule');
  const [today, actions] = [useWorkingDay(), useSeriesActions()];
  return (
    <FormScreen
      title={t(`${action}.title`)}
      subtitle={usePlace(ruleOn(series, today)).name}
      saveLabel={t(`${action}.yes`)}
      schema={STOPS[action].schema}
      values={{ first_day: today, ends_on: series.ends_on ?? today, reason: 'client' }}
      onSave={(values) => actions[action](series, values)}
    >
      {children}
      <EnteredImpact series={series} action={action} />
    </FormScreen>
  );
};

export const SeriesPauseScreen = ({ route }) => (
  <FormGate collection="series" id={route.params.id}>
    {(series) => (
      <StopForm series={series} action="pause">
        <SpanFields last="optional" />
      </StopForm>
    )}
  </FormGate>
);

export const SeriesEndScreen = ({ route }) => {
  const { t } = useTranslation('schedule');
  return (
    <FormGate collection="series" id={route.params.id}>
      {(series) => (
        <StopForm series={series} action="end">
          <CalendarDateField required name="ends_on" label={t('lastDay')} hint={t('end.hint')} />
          <ChoiceField
            name="reason"
            label={t('workOrders:cancelQuestion.why')}
            values={ENDING_REASONS}
            labelOf={(reason) => t(`workOrders:cancelReason.${reason}`)}
          />
        </StopForm>
      )}
    </FormGate>
  );
};
