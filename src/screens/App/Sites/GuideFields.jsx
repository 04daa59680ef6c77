import { useTranslation } from 'react-i18next';
import { Callout } from '#components/molecules/Callout';
import { TextField } from '#components/molecules/TextField';
import { BLANK_GUIDE, guidePathOf } from '#domain/kinds/guides';
import { useRecord } from '#hooks/data/useRecord';
import { useFirstSeen } from '#hooks/sync/useDraft';
import { FormGate, UnavailableScreen } from '#screens/App/Shared/RecordGate';

export const GuideFields = () => {
  const { t } = useTranslation('sites');
  return (
    <>
      <TextField optional name="notes" label={t('notes.en')} hint={t('notesHint')} lines={7} />
      <TextField optional name="notes_es" label={t('notes.es')} lines={7} />
      <Callout icon="lock" body={t('whoReads')} />
    </>
  );
};

/**
 * Draws a form's `children(site, guide)` with both as they first appeared. Notes typed over a guide
 * that the phone does not hold come to a conflict, and erase nothing.
 */
export const GuideFormGate = ({ id, children }) => {
  const path = guidePathOf(id);
  const { state, record } = useRecord('guides', id);
  const guide = useFirstSeen(
    path,
    state === 'loading' ? null : (record ?? { ...BLANK_GUIDE, path }),
  );
  return (
    <FormGate collection="sites" id={id}>
      {(site) => (guide ? children(site, guide) : <UnavailableScreen state="loading" />)}
    </FormGate>
  );
};
