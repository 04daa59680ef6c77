import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { PickerField } from '#components/molecules/PickerField';
import { SwitchRow } from '#components/molecules/SwitchRow';
import { TextField } from '#components/molecules/TextField';
import { HOUR } from '#domain/durations';
import { workOrders } from '#domain/kinds/workOrders';
import { isField, isManager } from '#domain/roles';
import { useUser } from '#hooks/account/useAccount';
import { useAsTimePasses } from '#hooks/app/useNow';
import { useOrderActions } from '#hooks/workOrders/useWorkOrders';
import { PlaceFields } from '#screens/App/Jobs/PlaceFields';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { usePeopleOptions } from '#screens/App/Shared/options';
import { FormGate } from '#screens/App/Shared/RecordGate';
import { ScheduleFields } from './ScheduleFields.jsx';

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
  const { create, edit } = useOrderActions();
  const blank = {
    client_id: params.client,
    site_id: params.site,
    scheduled_start: useAsTimePasses((now) => Math.ceil(now / HOUR) * HOUR),
    assignee_ids: isField(user) ? [user.id] : [],
  };

  return (
    <FormGate collection="workOrders" id={params.id}>
      {(order) => (
        <FormScreen
          title={t(order ? 'edit' : 'new')}
          schema={workOrders.schema}
          values={order ?? blank}
          onSave={(values) => (order ? edit(order, values) : create(values))}
          opens={!order && 'Order'}
        >
          <TextField name="title" label={t('titleField')} placeholder={t('titleHint')} />
          <PlaceFields needsClient />
          <ScheduleFields />
          <CrewField isNew={!order} />
          <TextField
            optional
            name="checklist"
            label={t('checklist')}
            hint={t('checklistHint')}
            lines={5}
          />
        </FormScreen>
      )}
    </FormGate>
  );
};
