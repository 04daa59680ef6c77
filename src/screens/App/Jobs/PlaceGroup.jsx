import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '#components/atoms/IconButton';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { useOtherApps } from '#hooks/app/useOtherApps';
import { usePlace } from '#hooks/directory/useDirectory';
import { GuideOffer, GuideRow } from '#screens/App/Sites/GuideLinks';

export const DirectionsButton = ({ site }) => {
  const { t } = useTranslation('directory');
  const { directions } = useOtherApps();
  return (
    <IconButton
      kind="tinted"
      icon="directions"
      label={t('directionsTo', { name: site.name })}
      onPress={() => directions(site)}
    />
  );
};

/** `job` is a ticket or an order, or else a repeating job's rule, which is no record. */
export const PlaceGroup = ({ job }) => {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const { client, site } = usePlace(job);
  return (
    <>
      <RowGroup title={t('where')}>
        {client && (
          <ListRow
            icon="client"
            label={t('client')}
            title={client.name}
            onPress={() => navigation.navigate('Client', { id: client.id })}
          />
        )}
        {site && (
          <ListRow
            icon="site"
            label={t('site')}
            title={site.name}
            detail={site.address}
            aside={<DirectionsButton site={site} />}
            onPress={() => navigation.navigate('Site', { id: job.site_id })}
          />
        )}
        {site && <GuideRow site={site} />}
      </RowGroup>
      {job.path && <GuideOffer job={job} />}
    </>
  );
};
