import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { array } from 'yup';
import { ChoiceField } from '#components/molecules/ChoiceField';
import { MomentField } from '#components/molecules/MomentField';
import { TextField } from '#components/molecules/TextField';
import { TICKET_PRIORITIES, tickets } from '#domain/kinds/tickets';
import { isManager } from '#domain/people/roles';
import { isSupplyRequest } from '#domain/reporting/supplies';
import { useUser } from '#hooks/account/useAccount';
import { useTicketActions } from '#hooks/tickets/useTickets';
import { PlaceFields } from '#screens/App/Jobs/PlaceFields';
import { VisitField } from '#screens/App/Reporting/TicketVisit';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { PersonField } from '#screens/App/Shared/PersonField';
import { FormGate } from '#screens/App/Shared/RecordGate';
import { SuppliesField } from '#screens/App/Supplies/SuppliesField';
import { PhotosField } from './PhotosField.jsx';

const schema = tickets.schema.shape({ photos: array().default([]) });

const AssigneeField = ({ isNew }) => {
  const { t } = useTranslation('tickets');
  const [{ value }] = useField('assignee_id');
  // A refused draft may name an assignee whom its author, since demoted, has to be able to clear.
  const isShown = isManager(useUser()) || (isNew && value !== null);
  return isShown && <PersonField optional name="assignee_id" label={t('assignee')} />;
};

export const TicketFormScreen = ({ route: { params = {} } }) => {
  const { t } = useTranslation('tickets');
  const { create, edit } = useTicketActions();
  return (
    <FormGate collection="tickets" id={params.id}>
      {(ticket) => (
        <FormScreen
          title={t(ticket ? 'edit' : 'new')}
          schema={schema}
          values={
            ticket ?? { client_id: params.client, site_id: params.site, order_id: params.order }
          }
          onSave={(values) => (ticket ? edit(ticket, values) : create(values))}
          opens={!ticket && 'Ticket'}
        >
          <TextField name="title" label={t('titleField')} placeholder={t('titleHint')} />
          <TextField optional name="description" label={t('description')} lines={3} />
          <PlaceFields />
          {isSupplyRequest(ticket) ? <SuppliesField /> : <VisitField />}
          <ChoiceField
            name="priority"
            label={t('priority')}
            values={TICKET_PRIORITIES}
            labelOf={(value) => t(`priorities.${value}`)}
          />
          <AssigneeField isNew={!ticket} />
          <MomentField optional name="due_at" label={t('dueDate')} />
          {!ticket && !params.notice && <PhotosField />}
        </FormScreen>
      )}
    </FormGate>
  );
};
