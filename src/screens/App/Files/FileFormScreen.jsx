import { useField, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { mixed } from 'yup';
import { Card } from '#components/atoms/Card';
import { Stack } from '#components/atoms/Layout';
import { CalendarDateField } from '#components/molecules/CalendarDateField';
import { Callout } from '#components/molecules/Callout';
import { ChoiceField } from '#components/molecules/ChoiceField';
import { FieldFrame } from '#components/molecules/FieldFrame';
import { PickerField } from '#components/molecules/PickerField';
import { SwitchRow } from '#components/molecules/SwitchRow';
import { TextField } from '#components/molecules/TextField';
import { REQUIRED } from '#domain/input/fields';
import {
  FILE_CATEGORIES,
  fileDetailsSchema,
  forcedVisibilityOf,
  usualVisibilityOf,
} from '#domain/kinds/files';
import { MAX_UPLOAD_BYTES } from '#domain/files/media';
import { isField } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useFileActions } from '#hooks/files/useFiles';
import { useCollectFiles } from '#hooks/media/useAttachments';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { useClientOptions } from '#screens/App/Shared/options';
import { FormGate } from '#screens/App/Shared/RecordGate';
import { FileSources, PickedFile } from './FileSources.jsx';

const uploadSchema = fileDetailsSchema.shape({
  picked: mixed().default(null).required({ key: 'file' }),
});
// A renewal with no date would end the reminders unnoticed.
const datedUploadSchema = uploadSchema.shape({
  expires_on: fileDetailsSchema.fields.expires_on.required(REQUIRED),
});

const PickedField = () => {
  const { t } = useTranslation('files');
  const [{ value }, meta] = useField('picked');
  const collect = useCollectFiles((values, picked) => ({
    ...values,
    picked,
    name: !values.name || values.name === values.picked?.name ? picked.name : values.name,
  }));
  return (
    <FieldFrame label={t('one')} hint={t('limit', { limit: MAX_UPLOAD_BYTES })} meta={meta}>
      <Stack gap="sm">
        {value && <PickedFile file={value} />}
        <FileSources onPick={collect} />
      </Stack>
    </FieldFrame>
  );
};

const DetailFields = ({ origin }) => {
  const { t } = useTranslation('files');
  const { values, setValues, setFieldValue } = useFormikContext();
  const clients = useClientOptions();
  const forced = forcedVisibilityOf(origin);

  // A new category may hide a stored file from field staff, but never shows it to them.
  const chooseCategory = (category) =>
    setValues({
      ...values,
      category,
      field_visible:
        usualVisibilityOf({ ...origin, category }) && (!origin.id || values.field_visible),
    });

  return (
    <>
      <TextField name="name" label={t('name')} />
      <ChoiceField
        name="category"
        label={t('categoryField')}
        values={FILE_CATEGORIES}
        labelOf={(name) => t(`category.${name}`)}
        onChange={chooseCategory}
      />
      {!origin.rfp_id && (
        <PickerField
          optional
          name="client_id"
          icon="client"
          label={t('directory:client')}
          hint={t('clientHint')}
          options={clients}
          emptyText={t('directory:noClientsToPick')}
        />
      )}
      <CalendarDateField
        name="expires_on"
        label={t('expiryDate')}
        hint={t('expiryHint')}
        required={origin.needsDate}
      />
      {forced === null ? (
        <Card>
          <SwitchRow
            icon="visible"
            title={t('fieldVisible')}
            value={values.field_visible}
            onChange={(on) => setFieldValue('field_visible', on)}
          />
        </Card>
      ) : (
        <Callout
          icon={forced ? 'visible' : 'hidden'}
          body={t(forced ? 'alwaysVisible' : 'neverVisible')}
        />
      )}
    </>
  );
};

const EditForm = ({ file }) => {
  const { t } = useTranslation('files');
  const { edit } = useFileActions();
  return (
    <FormScreen
      title={t('edit')}
      schema={fileDetailsSchema}
      values={file}
      onSave={(values) => edit(file, values)}
    >
      <DetailFields origin={file} />
    </FormScreen>
  );
};

const UploadForm = ({ renewing, params: { client, rfp, category, notice } }) => {
  const { t } = useTranslation('files');
  const { create, renew } = useFileActions();
  const needsDate = Boolean(renewing?.expires_on);
  const origin = {
    client_id: client,
    rfp_id: rfp,
    category,
    ...renewing,
    needsDate,
    from_field: isField(useUser()),
  };
  const schema = needsDate ? datedUploadSchema : uploadSchema;

  const save = ({ picked, ...details }) => {
    const values = { ...picked, ...details, rfp_id: origin.rfp_id };
    return renewing ? renew(renewing, values) : create(values);
  };
  return (
    <FormScreen
      title={t(renewing ? 'renew' : 'upload')}
      subtitle={renewing?.name}
      schema={notice ? fileDetailsSchema : schema}
      values={{ field_visible: usualVisibilityOf(origin), ...origin, expires_on: null }}
      onSave={save}
      opens="File"
    >
      {!notice && <PickedField />}
      <DetailFields origin={origin} />
    </FormScreen>
  );
};

export const FileFormScreen = ({ route: { params = {} } }) => (
  <FormGate collection="files" id={params.id ?? params.renews}>
    {(file) =>
      params.id ? <EditForm file={file} /> : <UploadForm renewing={file} params={params} />
    }
  </FormGate>
);
