import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { SwitchRow } from '#components/molecules/SwitchRow';
import { TextField } from '#components/molecules/TextField';
import { HOUR } from '#domain/time/durations';
import { workOrders } from '#domain/kinds/workOrders';
import { isField, isManager } from '#domain/people/roles';
import { lastDayField, patternFields } from '#domain/schedule/ruleSchema';
import { workingDayOf } from '#domain/time/workingDays';
import { useUser } from '#hooks/account/useAccount';
import { useCompanyZone, useWorkingDay } from '#hooks/app/useCompany';
import { showToast } from '#hooks/app/useFeedback';
import { useAsTimePasses } from '#hooks/app/useNow';
import { useKnown } from '#hooks/data/useRecord';
import { useSeriesActions } from '#hooks/schedule/useSchedule';
import { useNoticeDraft } from '#hooks/sync/useNotices';
import { useOrderActions } from '#hooks/workOrders/useOrderActions';
import { PlaceFields } from '#screens/App/Jobs/PlaceFields';
import { CrewField } from '#screens/App/Schedule/CrewField';
import { useSaveOrder } from '#screens/App/Schedule/useOnward';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { FormGate } from '#screens/App/Shared/RecordGate';
import { ChecklistField } from './ChecklistField.jsx';
import { RepeatFields } from './RepeatFields.jsx';
import { ScheduleFields } from './ScheduleFields.jsx';

const schemaOn = (today) =>
  workOrders.schema.shape({
    ...patternFields,
    repeat: patternFields.repeat.notRequired().default(null),
    first_on: patternFields.first_on.notRequired(),
    ends_on: lastDayField(today),
  });

const WhoField = ({ order }) => {
  const { t } = useTranslation('workOrders');
  const user = useUser();
  const [{ value }, , { setValue }] = useField('assignee_ids');
  if (isManager(user)) return <CrewField id={order?.id} />;
  if (order) return null;
  return (
    <Card>
      <SwitchRow
        title={t('doItMyself')}
        value={value.includes(user.id)}
        onChange={(on) => setValue(on ? [user.id] : [])}
      />
    </Card>
  );
};

export const OrderFormScreen = ({ route: { params = {} } }) => {
  const { t } = useTranslation('workOrders');
  const user = useUser();
  const actions = useOrderActions();
  const [series, edit] = [useSeriesActions(), useSaveOrder()];
  const [zone, today] = [useCompanyZone(), useWorkingDay()];
  const nextHour = useAsTimePasses((now) => Math.ceil(now / HOUR) * HOUR);
  const ticket = useKnown('tickets', params.ticket);
  const lostDraft = useNoticeDraft(params.notice).values;
  const canRepeat = lostDraft
    ? Boolean(lostDraft.repeat)
    : isManager(user) && !params.id && !ticket;

  const create = async (values) => {
    if (!values.repeat) return actions.create(values);
    await series.create(values);
    return showToast(t('seriesSaved'));
  };

  const blank = {
    title: ticket?.title,
    ticket_id: ticket?.id,
    client_id: ticket?.client_id ?? params.client,
    site_id: ticket?.site_id ?? params.site,
    weekdays: [1, 2, 3, 4, 5],
    repeat: canRepeat && params.repeats ? 'weekdays' : null,
    first_on: workingDayOf(zone, nextHour),
    scheduled_start: nextHour,
    assignee_ids: isField(user) ? [user.id] : [],
  };

  return (
    <FormGate collection="workOrders" id={params.id}>
      {(order) => (
        <FormScreen
          title={t((order && 'edit') || (params.repeats ? 'schedule:newSeries' : 'new'))}
          schema={schemaOn(today)}
          values={order ? { ...order, repeat: null } : blank}
          onSave={(values) => (order ? edit(order, values) : create(values))}
          opens={!order && !lostDraft?.repeat && 'Order'}
        >
          <TextField name="title" label={t('titleField')} placeholder={t('titleHint')} />
          <PlaceFields needsClient />
          <ScheduleFields />
          {canRepeat && <RepeatFields />}
          <WhoField order={order} />
          <ChecklistField name="checklist" />
        </FormScreen>
      )}
    </FormGate>
  );
};
