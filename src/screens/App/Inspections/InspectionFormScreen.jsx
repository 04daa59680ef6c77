import { useTranslation } from 'react-i18next';
import { array, boolean, string } from 'yup';
import { TextField } from '#components/molecules/TextField';
import { percent, tallyOf } from '#domain/inspections/scores';
import { inspections } from '#domain/kinds/inspections';
import { useConfirm } from '#hooks/app/useConfirm';
import { showToast } from '#hooks/app/useFeedback';
import { useBlankInspection } from '#hooks/inspections/useBlankInspection';
import { useInspectionActions } from '#hooks/inspections/useInspections';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { PersonField } from '#screens/App/Shared/PersonField';
import { FormGate, UnavailableScreen } from '#screens/App/Shared/RecordGate';
import { AreaFields } from './AreaFields.jsx';
import { SigningFields } from './SigningFields.jsx';

const schema = inspections.schema.shape({
  // Checked once, when it is finished: hundreds of lines would slow every tap.
  areas: array(),
  photos: array().default([]),
  photographed_line_id: string().nullable().default(null),
  is_signing: boolean().default(false),
});

const InspectionForm = ({ site, visit, ticketId }) => {
  const { t } = useTranslation('inspections');
  const confirm = useConfirm();
  const { finish } = useInspectionActions();
  const blank = useBlankInspection(site, visit);
  if (!blank) return <UnavailableScreen state="loading" />;

  const finishIfSure = async (values) => {
    const { pass, fail, na, unrated, score } = tallyOf(values.areas);
    if (pass + fail + na === 0) {
      showToast(t('rateSomething'), { icon: 'warning' });
      return false;
    }
    const isSure = await confirm('inspections:finishQuestion', {
      note: score === null ? t('noScore') : `${t('score')}: ${percent(score)}`,
      warning: unrated > 0 ? t('leftUnrated', { count: unrated }) : undefined,
    });
    return Boolean(isSure) && finish(site, values);
  };
  const origin = { order_id: visit?.id, ticket_id: ticketId };

  return (
    <FormScreen
      isLasting
      title={t('one')}
      subtitle={site.name}
      schema={schema}
      values={{ ...blank, ...origin, client_id: site.client_id, site_id: site.id }}
      saveLabel={t('finish')}
      onSave={finishIfSure}
      opens="Inspection"
      removal={{ label: t('discard'), question: 'inspections:discardQuestion' }}
    >
      <AreaFields />
      <PersonField
        optional
        name="crew_ids"
        icon="people"
        label={t('workOrders:crew')}
        hint={t('crewHint')}
      />
      <TextField optional name="notes" label={t('notes')} hint={t('notesHint')} lines={3} />
      <SigningFields />
    </FormScreen>
  );
};

export const InspectionFormScreen = ({ route: { params } }) => (
  <FormGate collection="sites" id={params.site}>
    {(site) => (
      <FormGate collection="workOrders" id={params.order}>
        {(visit) => <InspectionForm site={site} visit={visit} ticketId={params.ticket} />}
      </FormGate>
    )}
  </FormGate>
);
