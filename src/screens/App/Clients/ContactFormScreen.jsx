import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/TextField';
import { contactSchema } from '#domain/directory/contacts';
import { useClientActions } from '#hooks/directory/useDirectory';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { FormGate } from '#screens/App/Shared/RecordGate';

const ContactForm = ({ client, former }) => {
  const { t } = useTranslation('directory');
  const { changeContact } = useClientActions();
  return (
    <FormScreen
      title={t(former ? 'editContact' : 'addContact')}
      subtitle={client.name}
      schema={contactSchema}
      values={former}
      onSave={(contact) => changeContact(client, { former, contact })}
      removal={
        former && {
          label: t('removeContact.yes'),
          question: 'directory:removeContact',
          run: () => changeContact(client, { former }),
        }
      }
    >
      <TextField name="name" label={t('name')} keypad="name" />
      <TextField optional name="position" label={t('position')} />
      <TextField optional name="phone" label={t('phone')} keypad="phone" />
      <TextField optional name="email" label={t('email')} keypad="email" />
    </FormScreen>
  );
};

export const ContactFormScreen = ({ route: { params } }) => (
  <FormGate collection="clients" id={params.id}>
    {(client) => <ContactForm client={client} former={client.contacts[params.index]} />}
  </FormGate>
);
