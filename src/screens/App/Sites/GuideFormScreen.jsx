import { useTranslation } from 'react-i18next';
import { notesSchema } from '#domain/guides/writing';
import { useGuideActions } from '#hooks/sites/useGuide';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { GuideFields, GuideFormGate } from './GuideFields.jsx';

export const GuideFormScreen = ({ route: { params } }) => {
  const { t } = useTranslation('sites');
  const { edit } = useGuideActions();
  return (
    <GuideFormGate id={params.id}>
      {(site, guide) => (
        <FormScreen
          title={t('editNotes')}
          subtitle={site.name}
          schema={notesSchema}
          values={guide}
          onSave={(values) => edit(site, guide, values)}
        >
          <GuideFields />
        </FormScreen>
      )}
    </GuideFormGate>
  );
};
