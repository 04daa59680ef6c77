import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { AmountField } from '#components/molecules/AmountField';
import { CalendarDateField } from '#components/molecules/CalendarDateField';
import { ChoiceField } from '#components/molecules/ChoiceField';
import { MomentField } from '#components/molecules/MomentField';
import { PickerField } from '#components/molecules/PickerField';
import { TextField } from '#components/molecules/TextField';
import { RFP_STAGES, rfpFormSchema } from '#domain/kinds/rfps';
import { isDeskStaff } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useRfpActions } from '#hooks/rfps/useRfps';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { useClientOptions } from '#screens/App/Shared/options';
import { PersonField } from '#screens/App/Shared/PersonField';
import { FormGate } from '#screens/App/Shared/RecordGate';

const Fields = () => {
  const { t } = useTranslation('rfps');
  const { values, setValues } = useFormikContext();
  return (
    <>
      <TextField name="title" label={t('titleField')} />
      <PickerField
        optional
        name="client_id"
        icon="client"
        label={t('directory:client')}
        options={useClientOptions()}
        emptyText={t('directory:noClientsToPick')}
        onChange={(client_id) => setValues({ ...values, client_id, prospect_name: null })}
      />
      {!values.client_id && (
        <TextField
          name="prospect_name"
          label={t('prospect')}
          hint={t('prospectHint')}
          keypad="name"
        />
      )}
      <MomentField name="due_at" label={t('dueDate')} />
      <MomentField
        optional
        name="walkthrough_at"
        label={t('walkthrough')}
        hint={t('walkthroughHint')}
      />
      <CalendarDateField name="issued_on" label={t('issued')} />
      <AmountField optional name="est_value" label={t('value')} />
      <PersonField name="owner_id" label={t('owner')} isEligible={isDeskStaff} />
      <ChoiceField
        name="stage"
        label={t('stage')}
        values={RFP_STAGES}
        labelOf={(stage) => t(`status.${stage}`)}
      />
      <TextField
        optional
        name="contact_name"
        label={t('contact')}
        hint={t('contactHint')}
        keypad="name"
      />
      <TextField optional name="phone" label={t('phone')} keypad="phone" />
      <TextField optional name="email" label={t('email')} keypad="email" />
      <TextField optional name="notes" label={t('notes')} lines={4} />
    </>
  );
};

export const RfpFormScreen = ({ route }) => {
  const { t } = useTranslation('rfps');
  const user = useUser();
  const { create, edit } = useRfpActions();
  return (
    <FormGate collection="rfps" id={route.params?.id}>
      {(rfp) => (
        <FormScreen
          title={t(rfp ? 'edit' : 'new')}
          schema={rfpFormSchema}
          values={rfp ?? { owner_id: user.id, client_id: route.params?.client }}
          onSave={(values) => (rfp ? edit(rfp, values) : create(values))}
          opens={!rfp && 'Rfp'}
        >
          <Fields />
        </FormScreen>
      )}
    </FormGate>
  );
};
