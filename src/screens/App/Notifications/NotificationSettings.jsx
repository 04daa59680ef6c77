import { useTranslation } from 'react-i18next';
import { Row } from '#components/atoms/Layout';
import { RowGroup } from '#components/molecules/Section';
import { Selector } from '#components/molecules/Selector';
import { SwitchRow } from '#components/molecules/SwitchRow';
import { ClockPicker } from '#components/organisms/ClockPicker';
import { useApp } from '#context/AppContext';
import { useSheet } from '#context/SheetContext';
import { NOTIFICATION_TYPES } from '#domain/kinds/notifications';
import { atClockTime } from '#domain/jobs/orderTimes';
import { useAttempt } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import {
  useNotificationActions,
  useNotificationSettings,
} from '#hooks/notifications/useNotifications';
import { TYPE_ICONS } from './NotificationCard.jsx';
import { PushTestRow, PushWarning } from './PushHealth.jsx';
import { PushOffer } from './PushOffer.jsx';

// Night crews sleep by day.
const USUAL_QUIET_HOURS = { from: '08:00', to: '15:00' };

const QuietTime = ({ edge, value, onChange }) => {
  const { t } = useTranslation('notifications');
  const ask = useSheet();
  const format = useFormat();
  const [hours, minutes] = value.split(':').map(Number);
  const label = t(`quiet.${edge}`);
  const pick = async () => {
    const picked = await ask(ClockPicker, { label, value: { hours, minutes } });
    if (picked)
      onChange(
        [picked.hours, picked.minutes].map((part) => String(part).padStart(2, '0')).join(':'),
      );
  };
  return (
    <Selector
      grow
      icon="clock"
      label={t('quiet.title')}
      value={`${label} ${format.time(atClockTime(0, { hours, minutes }))}`}
      onPress={pick}
    />
  );
};

export const NotificationSettings = () => {
  const { t } = useTranslation('notifications');
  const { region } = useApp().services;
  const { muted_types, quiet_hours } = useNotificationSettings();
  const { updateSettings } = useNotificationActions();
  const attempt = useAttempt();

  const setType = (type, on) =>
    attempt(() =>
      updateSettings({
        muted_types: on ? muted_types.filter((other) => other !== type) : [...muted_types, type],
      }),
    );
  const setQuiet = (hours) =>
    attempt(() => updateSettings({ quiet_hours: hours && { ...hours, zone: region.zone() } }));

  return (
    <>
      <PushOffer isLasting />
      <PushWarning />
      <RowGroup title={t('pushes')}>
        {NOTIFICATION_TYPES.map((type) => (
          <SwitchRow
            key={type}
            icon={TYPE_ICONS[type]}
            title={t(`type.${type}`)}
            value={!muted_types.includes(type)}
            onChange={(on) => setType(type, on)}
          />
        ))}
        <SwitchRow
          icon="moon"
          title={t('quiet.title')}
          detail={t('quiet.hint')}
          value={Boolean(quiet_hours)}
          onChange={(on) => setQuiet(on ? USUAL_QUIET_HOURS : null)}
        />
        {quiet_hours && (
          <Row padded wrap>
            {['from', 'to'].map((edge) => (
              <QuietTime
                key={edge}
                edge={edge}
                value={quiet_hours[edge]}
                onChange={(time) => setQuiet({ ...quiet_hours, [edge]: time })}
              />
            ))}
          </Row>
        )}
        <PushTestRow />
      </RowGroup>
    </>
  );
};
