import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Row, Stack } from '#components/atoms/Layout';
import { Medallion } from '#components/atoms/Medallion';
import { Text } from '#components/atoms/Text';
import { isUnread } from '#domain/kinds/notifications';
import { useFormat } from '#hooks/app/useFormat';
import {
  useNotificationSettings,
  useOpenNotification,
} from '#hooks/notifications/useNotifications';
import { toneOf } from '#themes/tones';

export const TYPE_ICONS = {
  assignment: 'invite',
  ticket_update: 'comment',
  due_soon: 'clock',
  overdue: 'warning',
};

export const NotificationCard = ({ record }) => {
  const { t } = useTranslation('notifications');
  const format = useFormat();
  const open = useOpenNotification();
  const isNew = isUnread(record, useNotificationSettings());
  return (
    <Card padded stripe={isNew && 'open'} onPress={() => open(record)}>
      <Row top gap="md">
        <Medallion icon={TYPE_ICONS[record.type]} tone={toneOf(record.type)} size={36} />
        <Stack grow>
          <Text strong={isNew} numberOfLines={2}>
            {record.title}
          </Text>
          <Text variant="small" color="quiet" numberOfLines={4}>
            {record.body}
          </Text>
          <Text variant="caption" color="quiet" style={{ marginTop: 4 }}>
            {isNew && <Text strong variant="caption" color="primary">{`${t('unread')} · `}</Text>}
            {format.moment(record.created_at)}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
};
