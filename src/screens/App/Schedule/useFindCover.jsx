import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSheet } from '#context/SheetContext';
import { absenceOn } from '#domain/schedule/cover';
import { missingFrom } from '#domain/schedule/jobs';
import { useAttempt } from '#hooks/app/useFeedback';
import { useSchedule } from '#hooks/schedule/useSchedule';
import { useOrderActions } from '#hooks/workOrders/useOrderActions';
import { CrewPicker } from './CrewPicker.jsx';

/** Gives `find(job)`, which asks who is to take the place of the first person missing from it. */
export const useFindCover = () => {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const [ask, attempt, orders] = [useSheet(), useAttempt(), useOrderActions()];
  const { schedule } = useSchedule();

  const assign = async (job, missing) => {
    const except = [...job.assignee_ids, ...missing];
    const picked = await ask(CrewPicker, { title: t('findCover'), jobs: [job], except });
    if (picked) await orders.cover(job, missing, picked.value);
  };

  return (job) => {
    const missing = missingFrom(job).slice(0, 1);
    if (job.isMade) return attempt(() => assign(job, missing));
    const absence = absenceOn(schedule, missing[0], job.day);
    return absence
      ? navigation.navigate('AbsenceForm', { id: absence.id })
      : navigation.navigate('Series', { id: job.series_id });
  };
};
