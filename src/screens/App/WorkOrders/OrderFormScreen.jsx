import { isSameDay } from 'date-fns/isSameDay';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { PickerField } from '#components/molecules/PickerField';
import { SwitchRow } from '#components/molecules/SwitchRow';
import { TextField } from '#components/molecules/TextField';
import { HOUR } from '#domain/time/durations';
import { endsAfterStart, repeatFields } from '#domain/kinds/series';
import { workOrders } from '#domain/kinds/workOrders';
import { isField, isManager } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { showToast } from '#hooks/app/useFeedback';
import { useAsTimePasses } from '#hooks/app/useNow';
import { useKnown } from '#hooks/data/useRecord';
import { useNoticeDraft } from '#hooks/sync/useNotices';
import { useOrderActions } from '#hooks/workOrders/useOrderActions';
import { PlaceFields } from '#screens/App/Jobs/PlaceFields';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { usePeopleOptions } from '#screens/App/Shared/options';
import { FormGate } from '#screens/App/Shared/RecordGate';
import { ChecklistField } from './ChecklistField.jsx';
import { RepeatFields } from './RepeatFields.jsx';
import { ScheduleFields } from './ScheduleFields.jsx';
import { useScope } from './useScope.js';

const schema = workOrders.schema.shape({
  repeat: repeatFields.repeat.notRequired().default(null),
  weekdays: repeatFields.weekdays,
  ends_on: repeatFields.ends_on.test(endsAfterStart),
});

const CrewField = ({ isNew }) => {
  const { t } = useTranslation('workOrders');
  const user = useUser();
  const people = usePeopleOptions();
  const [{ value }, , { setValue }] = useField('assignee_ids');
  if (isManager(user))
    return (
      <PickerField optional name="assignee_ids" icon="people" label={t('crew')} options={people} />
    );
  if (!isNew) return null;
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
  const scopeOf = useScope();
  const ticket = useKnown('tickets', params.ticket);
  const lostDraft = useNoticeDraft(params.notice).values;
  const canRepeat = lostDraft
    ? Boolean(lostDraft.repeat)
    : isManager(user) && !params.id && !ticket;

  const create = async (values) => {
    if (!values.repeat) return actions.create(values);
    await actions.createSeries(values);
    return showToast(t('seriesSaved'));
  };

  // Moving a job to another day says nothing about the days of the others.
  const edit = async (order, values) => {
    const scope = isSameDay(order.scheduled_start, values.scheduled_start)
      ? await scopeOf(order)
      : 'one';
    if (!scope) return false;
    return (scope === 'onward' ? actions.editOnward : actions.edit)(order, values);
  };

  const blank = {
    title: ticket?.title,
    ticket_id: ticket?.id,
    client_id: ticket?.client_id ?? params.client,
    site_id: ticket?.site_id ?? params.site,
    weekdays: [1, 2, 3, 4, 5],
    scheduled_start: useAsTimePasses((now) => Math.ceil(now / HOUR) * HOUR),
    assignee_ids: isField(user) ? [user.id] : [],
  };

  return (
    <FormGate collection="workOrders" id={params.id}>
      {(order) => (
        <FormScreen
          title={t(order ? 'edit' : 'new')}
          schema={schema}
          values={order ? { ...order, repeat: null } : blank}
          onSave={(values) => (order ? edit(order, values) : create(values))}
          opens={!order && !lostDraft?.repeat && 'Order'}
        >
          <TextField name="title" label={t('titleField')} placeholder={t('titleHint')} />
          <PlaceFields needsClient />
          <ScheduleFields />
          {canRepeat && <RepeatFields />}
          <CrewField isNew={!order} />
          <ChecklistField name="checklist" />
        </FormScreen>
      )}
    </FormGate>
  );
};
