import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { MomentField } from '#components/molecules/MomentField';
import { TextField } from '#components/molecules/TextField';
import { REQUIRED } from '#domain/input/fields';
import { correctionSchema } from '#domain/jobs/corrections';
import { atClockTime, clockTimeOf, nearestClockTime } from '#domain/jobs/orderTimes';
import { canCorrectTimeOf } from '#domain/jobs/permissions';
import { TIMES, hasTime, isOpen, lengthOf } from '#domain/jobs/visits';
import { pick } from '#domain/shared/values';
import { HOUR } from '#domain/time/durations';
import { useUser } from '#hooks/account/useAccount';
import { useFormat } from '#hooks/app/useFormat';
import { useNames } from '#hooks/directory/useDirectory';
import { useOrderActions } from '#hooks/workOrders/useOrderActions';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { PersonField } from '#screens/App/Shared/PersonField';
import { FormGate, UnavailableScreen } from '#screens/App/Shared/RecordGate';

const inThePast = (time) => time.test('past', { key: 'future' }, (at) => !(at > Date.now()));

const schemaFor = (visit) => {
  const [arrival, departure] = TIMES.map((name) => inThePast(correctionSchema.fields[name]));
  const isRecorded = Boolean(visit) && hasTime(visit);
  return correctionSchema.shape({
    arrived_at: isRecorded ? arrival : arrival.required(REQUIRED),
    left_at: departure.test('ended', REQUIRED, (at, { parent }) =>
      at === null ? !hasTime(parent) || (isRecorded && isOpen(visit)) : true,
    ),
  });
};

// A picked time lands in the job's own night, on whichever side of midnight that is.
const TimeFields = ({ order, visit }) => {
  const { t } = useTranslation('visits');
  const format = useFormat();
  const { values, setValues } = useFormikContext();
  const jobStart = order.started_at ?? order.scheduled_start;
  const start = values.arrived_at ?? jobStart;
  const length = hasTime(values) ? lengthOf(values) : null;
  const isRecorded = Boolean(visit) && hasTime(visit);
  return (
    <>
      <MomentField
        name="arrived_at"
        label={t('arrived')}
        optional={isRecorded}
        hint={isRecorded && t('clearHint')}
        withDayAlone={(day) => atClockTime(day, clockTimeOf(start))}
        withTime={(time) =>
          Math.abs(start - jobStart) < 12 * HOUR
            ? nearestClockTime(jobStart, time)
            : atClockTime(start, time)
        }
        onChange={(arrived_at) =>
          setValues({ ...values, arrived_at, ...(arrived_at === null && { left_at: null }) })
        }
      />
      {(hasTime(values) || !isRecorded) && (
        <MomentField
          name="left_at"
          label={t('left')}
          optional={isRecorded && isOpen(visit)}
          hint={length !== null && t('workOrders:lasts', { length: format.length(length) })}
          withDayAlone={(day) => atClockTime(day, clockTimeOf(order.completed_at ?? order.due_at))}
          withTime={(time) => nearestClockTime(start + 12 * HOUR, time)}
        />
      )}
    </>
  );
};

/** Corrects the `visit` of the order `id`, or adds one. */
export const VisitFormScreen = ({ route: { params } }) => {
  const { t } = useTranslation('visits');
  const [user, nameOf] = [useUser(), useNames()];
  const { correctVisit } = useOrderActions();

  const formFor = (order) => {
    const visit = order.visits.find(({ id }) => id === params.visit);
    if (params.visit && !(visit && canCorrectTimeOf(user, visit.user_id)))
      return <UnavailableScreen />;
    return (
      <FormScreen
        title={t(visit && hasTime(visit) ? 'correct' : 'add')}
        subtitle={visit ? nameOf(visit.user_id) : order.title}
        schema={schemaFor(visit)}
        values={visit && { visit_id: visit.id, ...pick(visit, ['user_id', ...TIMES]) }}
        onSave={(values) => correctVisit(order, values)}
      >
        {!visit && (
          <PersonField
            name="user_id"
            label={t('person')}
            isEligible={({ id }) => canCorrectTimeOf(user, id)}
          />
        )}
        <TimeFields order={order} visit={visit} />
        <TextField name="reason" label={t('reason')} hint={t('reasonHint')} lines={2} />
      </FormScreen>
    );
  };
  return (
    <FormGate collection="workOrders" id={params.id}>
      {formFor}
    </FormGate>
  );
};
