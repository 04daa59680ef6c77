import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow';
import { PickerSheet } from '#components/organisms/PickerSheet';
import { useSheet } from '#context/SheetContext';
import { indexById } from '#domain/shared/values';
import { useAttempt } from '#hooks/app/useFeedback';
import { useNames, useSiteActions, useSites } from '#hooks/directory/useDirectory';
import { useSiteOptions } from '../Schedule/useSiteOptions.js';

/** Counts a supervisor's sites, and lets desk staff choose them all at once. */
export const SupervisedSites = ({ person }) => {
  const { t } = useTranslation('sites');
  const [ask, attempt, nameOf] = [useSheet(), useAttempt(), useNames()];
  const [{ records: sites, isLoading }, siteOptions] = [useSites(), useSiteOptions()];
  const { supervise } = useSiteActions();
  const value = sites.filter((site) => site.supervisor_id === person.id).map(({ id }) => id);

  const choose = async () => {
    const byId = indexById(sites);
    const options = siteOptions.map((option) => {
      const { supervisor_id } = byId.get(option.value);
      const details = [option.detail, supervisor_id && nameOf(supervisor_id)];
      return { ...option, detail: details.filter(Boolean).join(' · ') };
    });
    const picked = await ask(PickerSheet, { title: t('supervised.title'), options, value });
    if (picked) await supervise(person, sites, picked.value);
  };

  return (
    <ListRow
      icon="site"
      label={t('supervised.title')}
      title={isLoading ? '–' : t('supervised.count', { count: value.length })}
      onPress={isLoading ? undefined : () => attempt(choose)}
    />
  );
};
