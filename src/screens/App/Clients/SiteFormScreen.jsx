import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/TextField';
import { notesSchema } from '#domain/guides/writing';
import { sites } from '#domain/kinds/sites';
import { isManager } from '#domain/people/roles';
import { useSiteActions } from '#hooks/directory/useDirectory';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { PersonField } from '#screens/App/Shared/PersonField';
import { GuideFields, GuideFormGate } from '#screens/App/Sites/GuideFields';
import { archivingOf } from './archiving.jsx';

const schema = sites.schema.concat(notesSchema);

export const SiteFormScreen = ({ route: { params = {} } }) => {
  const { t } = useTranslation('directory');
  const { create, edit, archive } = useSiteActions();
  return (
    <GuideFormGate id={params.id}>
      {(site, guide) => (
        <FormScreen
          title={t(site ? 'editSite' : 'addSite')}
          schema={schema}
          values={site ? { ...guide, ...site } : { client_id: params.client }}
          onSave={(values) => (site ? edit(site, guide, values) : create(values))}
          removal={site && archivingOf(t, site, archive)}
        >
          <TextField name="name" label={t('siteName')} keypad="name" />
          <TextField name="address" label={t('address')} keypad="name" />
          <PersonField
            optional
            name="supervisor_id"
            label={t('supervisor')}
            hint={t('supervisorHint')}
            isEligible={isManager}
          />
          {/* A refused site is sent again with the notes that fell with it. */}
          {(site || !params.notice) && <GuideFields />}
          <TextField optional name="lat" label={t('latitude')} keypad="coordinate" />
          <TextField
            optional
            name="lng"
            label={t('longitude')}
            hint={t('coordinatesHint')}
            keypad="coordinate"
          />
        </FormScreen>
      )}
    </GuideFormGate>
  );
};
