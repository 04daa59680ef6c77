import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { PickerField } from '#components/molecules/PickerField';
import { useSites } from '#hooks/directory/useDirectory';
import { useClientOptions } from '#screens/App/Shared/options';

export const PlaceFields = ({ needsClient }) => {
  const { t } = useTranslation('directory');
  const { values, setValues } = useFormikContext();
  const clients = useClientOptions();
  const { records } = useSites();
  const sitesOf = (clientId) => records.filter((site) => site.client_id === clientId);

  // A client with one site needs no second choice.
  const chooseClient = (client_id) => {
    if (client_id === values.client_id) return;
    const [only, another] = sitesOf(client_id).filter((site) => !site.archived);
    setValues({ ...values, client_id, site_id: only && !another ? only.id : null });
  };

  const sites = sitesOf(values.client_id).map(({ id, name, address, archived }) => ({
    value: id,
    label: name,
    detail: address,
    retired: archived,
  }));
  return (
    <>
      <PickerField
        name="client_id"
        icon="client"
        label={t('client')}
        optional={!needsClient}
        options={clients}
        emptyText={t('noClientsToPick')}
        onChange={chooseClient}
      />
      {sites.length > 0 && (
        <PickerField optional name="site_id" icon="site" label={t('site')} options={sites} />
      )}
    </>
  );
};
