import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/TextField';
import { clients } from '#domain/kinds/clients';
import { useClientActions } from '#hooks/directory/useDirectory';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { FormGate } from '#screens/App/Shared/RecordGate';
import { archivingOf } from './archiving.jsx';

export const ClientFormScreen = ({ route }) => {
  const { t } = useTranslation('directory');
  const { create, edit, archive } = useClientActions();
  return (
    <FormGate collection="clients" id={route.params?.id}>
      {(client) => (
        <FormScreen
          title={t(client ? 'editClient' : 'newClient')}
          schema={clients.schema}
          values={client}
          onSave={(values) => (client ? edit(client, values) : create(values))}
          opens={!client && 'Client'}
          removal={client && archivingOf(t, client, archive)}
        >
          <TextField name="name" label={t('companyName')} keypad="name" />
          <TextField optional name="contact_name" label={t('mainContact')} keypad="name" />
          <TextField optional name="phone" label={t('phone')} keypad="phone" />
          <TextField optional name="email" label={t('email')} keypad="email" />
          <TextField optional name="notes" label={t('notes')} hint={t('everyoneReads')} lines={3} />
        </FormScreen>
      )}
    </FormGate>
  );
};
