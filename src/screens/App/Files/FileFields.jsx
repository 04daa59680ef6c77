import { useField, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Stack } from '#components/atoms/Layout';
import { CalendarDateField } from '#components/molecules/CalendarDateField';
import { Callout } from '#components/molecules/Callout';
import { ChoiceField } from '#components/molecules/ChoiceField';
import { FieldFrame } from '#components/molecules/FieldFrame';
import { PickerField } from '#components/molecules/PickerField';
import { SwitchRow } from '#components/molecules/SwitchRow';
import { TextField } from '#components/molecules/TextField';
import { canFileAbout, isAlwaysHidden, usualVisibilityOf } from '#domain/files/access';
import { MAX_UPLOAD_BYTES, stemOf } from '#domain/files/media';
import { FILE_CATEGORIES } from '#domain/kinds/files';
import { isField } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useCollectFiles } from '#hooks/media/useAttachments';
import { SiteField } from '#screens/App/Jobs/PlaceFields';
import { useClientOptions } from '#screens/App/Shared/options';
import { PersonField } from '#screens/App/Shared/PersonField';
import { FileSources, PickedFile } from './FileSources.jsx';

export const PickedField = () => {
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

/** A renewal keeps its name, by which people search for it, unless its user takes the new one. */
const NameOffer = ({ renewing }) => {
  const { t } = useTranslation('files');
  const { values, setFieldValue } = useFormikContext();
  const name = values.picked?.taken_at ? null : values.picked?.name;
  if (!name || values.name !== renewing.name || stemOf(name) === stemOf(renewing.name)) return null;
  return (
    <Callout
      body={t('newName.body', { name })}
      actions={[{ label: t('newName.yes'), onPress: () => setFieldValue('name', name) }]}
    />
  );
};

const Visibility = ({ rfpId }) => {
  const { t } = useTranslation('files');
  const user = useUser();
  const { values, setFieldValue } = useFormikContext();
  if (isAlwaysHidden({ ...values, rfp_id: rfpId })) {
    return <Callout icon="hidden" body={t(rfpId ? 'neverVisible' : 'personOnly')} />;
  }
  return (
    <Card>
      <SwitchRow
        icon="visible"
        title={t('fieldVisible')}
        detail={isField(user) && !values.field_visible && t('youStillSee')}
        value={values.field_visible}
        onChange={(on) => setFieldValue('field_visible', on)}
      />
    </Card>
  );
};

/** An earlier version has a name and a date of its own. The rest it takes from the latest. */
export const DetailFields = ({ rfpId, renewing, isEarlierVersion }) => {
  const { t } = useTranslation('files');
  const user = useUser();
  const { values, setValues } = useFormikContext();
  const clients = useClientOptions();

  // A choice may hide a file from field staff. Only the switch shows it to them.
  const refile = (patch) =>
    setValues({
      ...values,
      ...patch,
      field_visible: values.field_visible && usualVisibilityOf(patch),
    });

  const chooseClient = (client_id) =>
    client_id !== values.client_id && setValues({ ...values, client_id, site_id: null });

  const name = <TextField name="name" label={t('name')} />;
  const expiry = (
    <CalendarDateField
      name="expires_on"
      label={t('expiryDate')}
      hint={!isEarlierVersion && t('expiryHint')}
      required={Boolean(renewing?.expires_on)}
    />
  );
  if (isEarlierVersion) {
    return (
      <>
        {name}
        {expiry}
        <Callout icon="history" body={t('filedWithLatest')} />
      </>
    );
  }
  return (
    <>
      {name}
      {renewing && <NameOffer renewing={renewing} />}
      <ChoiceField
        name="category"
        label={t('categoryField')}
        values={FILE_CATEGORIES}
        labelOf={(category) => t(`category.${category}`)}
        onChange={(category) => refile({ category })}
      />
      {expiry}
      {!rfpId && !values.person_id && (
        <PickerField
          optional
          name="client_id"
          icon="client"
          label={t('directory:client')}
          hint={t('clientHint')}
          options={clients}
          emptyText={t('directory:noClientsToPick')}
          onChange={chooseClient}
        />
      )}
      {!rfpId && <SiteField hint={t('siteHint')} />}
      {!rfpId && (
        <PersonField
          optional
          name="person_id"
          label={t('about')}
          hint={t('aboutHint')}
          isEligible={({ id }) => canFileAbout(user, id)}
          onChange={(person_id) => refile({ person_id, client_id: null, site_id: null })}
        />
      )}
      <Visibility rfpId={rfpId} />
    </>
  );
};
