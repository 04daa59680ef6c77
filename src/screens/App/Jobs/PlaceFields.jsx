import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { PickerField } from '#components/molecules/PickerField';
import { useSites } from '#hooks/directory/useDirectory';
import { useClientOptions } from '#screens/App/Shared/options';

const sitesOf = (clientId, sites) => sites.filter((site) => site.client_id === clientId);

/** One of the sites of the form's client, if it has any. */
export const SiteField = ({ hint }) => {
  const { t } = useTranslation('directory');
  const sites = sitesOf(useFormikContext().values.client_id, useSites().records);
  const options = sites.map(({ id, name, address, archived }) => ({
    value: id,
    label: name,
    detail: address,
    retired: archived,
  }));
  return (
    options.length > 0 && (
      <PickerField optional name="site_id" icon="site" label={t('site')} {...{ hint, options }} />
    )
  );
};

export const PlaceFields = ({ needsClient }) => {
  const { t } = useTranslation('directory');
  const { values, setValues } = useFormikContext();
  const clients = useClientOptions();
  const { records } = useSites();

  // A client with one site needs no second choice.
  const chooseClient = (client_id) => {
    if (client_id === values.client_id) return;
    const [only, another] = sitesOf(client_id, records).filter((site) => !site.archived);
    setValues({ ...values, client_id, site_id: only && !another ? only.id : null });
  };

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
      <SiteField />
    </>
  );
};
