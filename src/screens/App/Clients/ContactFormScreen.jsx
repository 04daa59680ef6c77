import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/TextField';
import { contactSchema } from '#domain/kinds/clients';
import { useClientActions } from '#hooks/directory/useDirectory';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { FormGate } from '#screens/App/Shared/RecordGate';

const ContactForm = ({ client, index }) => {
  const { t } = useTranslation('directory');
  const { setContacts } = useClientActions();
  const { contacts } = client;
  const replaceWith = (...replacement) =>
    setContacts(client, [
      ...contacts.slice(0, index),
      ...replacement,
      ...contacts.slice(index + 1),
    ]);
  return (
    <FormScreen
      title={t(contacts[index] ? 'editContact' : 'addContact')}
      subtitle={client.name}
      schema={contactSchema}
      values={contacts[index]}
      onSave={replaceWith}
      removal={
        contacts[index] && {
          label: t('removeContact.yes'),
          question: 'directory:removeContact',
          run: replaceWith,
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
    {(client) => (
      <ContactForm client={client} index={Number(params.index ?? client.contacts.length)} />
    )}
  </FormGate>
);
