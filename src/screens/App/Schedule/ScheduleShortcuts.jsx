import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Row } from '#components/atoms/Layout';

const SHORTCUTS = [
  ['AbsenceForm', 'away', 'shortcut.absence'],
  ['ClosureForm', 'closed', 'shortcut.closure'],
  ['RepeatingJobs', 'renew', 'repeatingJobs'],
];

/** A manager's ways into the schedule. The forms open on the working day `day`, or else today. */
export const ScheduleShortcuts = ({ day }) => {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  return (
    <Row wrap>
      {SHORTCUTS.map(([screen, icon, label]) => (
        <Button
          key={screen}
          grow
          kind="outline"
          icon={icon}
          label={t(label)}
          onPress={() => navigation.navigate(screen, day && { day })}
        />
      ))}
    </Row>
  );
};
