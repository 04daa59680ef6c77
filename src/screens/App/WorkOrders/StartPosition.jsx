import { useTranslation } from 'react-i18next';
import { Fact } from '#components/atoms/Fact';
import { ListRow } from '#components/molecules/ListRow';
import {
  canStandForSite,
  startDistanceOf,
  startPositionOf,
  wasStartedFarAway,
} from '#domain/jobs/startPosition';
import { isManager } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useConfirm } from '#hooks/app/useConfirm';
import { showToast, useAttempt } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { useOtherApps } from '#hooks/app/useOtherApps';
import { usePlace, useSiteActions } from '#hooks/directory/useDirectory';

const AdoptRow = ({ order, site }) => {
  const { t } = useTranslation('board');
  const [confirm, attempt, sites] = [useConfirm(), useAttempt(), useSiteActions()];
  const adopt = async () => {
    if (!(await confirm('board:start.adopt', { building: site.name }))) return;
    await sites.moveTo(site, startPositionOf(order));
    showToast(t('start.adopt.done'));
  };
  return (
    <ListRow
      icon="client"
      color="primary"
      title={t('start.adopt.button')}
      onPress={() => attempt(adopt)}
    />
  );
};

/** Where a job that has a position was started, as its distance from the building. */
export const StartPosition = ({ order }) => {
  const { t } = useTranslation('board');
  const [user, format, { directions }] = [useUser(), useFormat(), useOtherApps()];
  const { site } = usePlace(order);
  const metres = startDistanceOf(order, site);
  const accuracy = order.start_accuracy;
  const details = [
    accuracy > 0 && t('start.accuracy', { distance: format.distance(accuracy) }),
    site?.lat === null && isManager(user) && t('start.siteHasNone'),
  ];
  return (
    <>
      <ListRow
        icon="site"
        label={t('start.label')}
        title={
          metres === null
            ? t('start.onMap')
            : t('start.distance', { distance: format.distance(metres) })
        }
        detail={details.filter(Boolean).join('\n')}
        onPress={() => directions(startPositionOf(order))}
      >
        {isManager(user) && wasStartedFarAway(order, site) && (
          <Fact icon="flag" tone="amber">
            {t('start.far')}
          </Fact>
        )}
      </ListRow>
      {isManager(user) && canStandForSite(order, site) && <AdoptRow order={order} site={site} />}
    </>
  );
};
