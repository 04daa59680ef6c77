import { useTranslation } from 'react-i18next';
import { mixed } from 'yup';
import { usualVisibilityOf } from '#domain/files/access';
import { expiryOf } from '#domain/files/expiry';
import { REQUIRED } from '#domain/input/fields';
import { fileDetailsSchema } from '#domain/kinds/files';
import { useConfirm } from '#hooks/app/useConfirm';
import { useFormat } from '#hooks/app/useFormat';
import { useToday } from '#hooks/app/useNow';
import { useKnown } from '#hooks/data/useRecord';
import { useFileActions } from '#hooks/files/useFiles';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { FormGate } from '#screens/App/Shared/RecordGate';
import { DetailFields, PickedField } from './FileFields.jsx';

const uploadSchema = fileDetailsSchema.shape({
  picked: mixed().default(null).required({ key: 'file' }),
});
// A renewal with no date would end the reminders unnoticed.
const datedUploadSchema = uploadSchema.shape({
  expires_on: fileDetailsSchema.fields.expires_on.required(REQUIRED),
});

/** Wraps a form's save in a question about an expiry date that has passed, unless `file` had it. */
const useExpiryQuestion = (file) => {
  const confirm = useConfirm();
  const format = useFormat();
  const today = useToday();
  return (save) => async (values) => {
    const { expires_on } = values;
    const isDoubtful =
      expires_on !== file?.expires_on && expiryOf(values, today)?.state === 'expired';
    const isMeant =
      !isDoubtful || (await confirm('files:pastExpiry', { day: format.calendarDate(expires_on) }));
    return isMeant ? save(values) : false;
  };
};

const EditForm = ({ file }) => {
  const { t } = useTranslation('files');
  const { edit } = useFileActions();
  const asking = useExpiryQuestion(file);
  return (
    <FormScreen
      title={t('edit')}
      schema={fileDetailsSchema}
      values={file}
      onSave={asking((values) => edit(file, values))}
    >
      <DetailFields rfpId={file.rfp_id} isEarlierVersion={file.superseded} />
    </FormScreen>
  );
};

const UploadForm = ({
  renewing,
  params: { client, site, rfp, person, name, category, notice },
}) => {
  const { t } = useTranslation('files');
  const { create, renew } = useFileActions();
  const asking = useExpiryQuestion();
  const client_id = useKnown('rfps', rfp)?.client_id ?? client;
  const origin = renewing ?? {
    client_id,
    site_id: site,
    rfp_id: rfp,
    person_id: person,
    name,
    category,
  };
  const schema = renewing?.expires_on ? datedUploadSchema : uploadSchema;

  const save = ({ picked, ...details }) =>
    renewing ? renew(renewing, picked, details) : create(picked, { ...details, rfp_id: rfp });
  return (
    <FormScreen
      title={t(renewing ? 'renew' : 'upload')}
      subtitle={renewing?.name}
      schema={notice ? fileDetailsSchema : schema}
      values={{ field_visible: usualVisibilityOf(origin), ...origin, expires_on: null }}
      onSave={asking(save)}
      opens="File"
    >
      {!notice && <PickedField />}
      <DetailFields rfpId={origin.rfp_id} renewing={renewing} />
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
