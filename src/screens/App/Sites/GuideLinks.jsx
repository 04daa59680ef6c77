import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Callout } from '#components/molecules/Callout';
import { ListRow } from '#components/molecules/ListRow';
import { useOneAtATime } from '#hooks/app/useFeedback';
import { useNames } from '#hooks/directory/useDirectory';
import { useGuideActions, useIsGuideOpen, useShutOut } from '#hooks/sites/useGuide';

/** The header's button to the guide of a job's site, or null if it has no site. */
export const useGuideButton = ({ site_id }) => {
  const { t } = useTranslation('sites');
  const navigation = useNavigation();
  const onPress = () => navigation.navigate('Guide', { id: site_id });
  return site_id && { icon: 'key', label: t('guide'), onPress };
};

export const GuideRow = ({ site }) => {
  const { t } = useTranslation('sites');
  const { label, onPress } = useGuideButton({ site_id: site.id });
  const isOpen = useIsGuideOpen(site);
  return (
    <ListRow
      icon={isOpen ? 'key' : 'lock'}
      title={label}
      detail={t(isOpen ? 'guideHolds' : 'guideIsFor')}
      onPress={onPress}
    />
  );
};

/** Offers a supervisor to open the guide to those on a job whom no supervisor put at its site. */
export const GuideOffer = ({ job }) => {
  const { t } = useTranslation('sites');
  const nameOf = useNames();
  const run = useOneAtATime();
  const { vouch } = useGuideActions();
  const ids = useShutOut(job);
  if (ids.length === 0) return null;
  const facts = { count: ids.length, names: ids.map(nameOf).join(', ') };
  return (
    <Callout
      icon="lock"
      title={t('shutOut.title', facts)}
      body={t('shutOut.body')}
      actions={[
        { kind: 'outline', label: t('shutOut.action'), onPress: () => run(() => vouch(job, ids)) },
      ]}
    />
  );
};
