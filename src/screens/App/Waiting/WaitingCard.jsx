import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { IconButton } from '#components/atoms/IconButton';
import { Row, Stack } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { Progress } from '#components/atoms/Progress';
import { Text } from '#components/atoms/Text';
import { useConfirm } from '#hooks/app/useConfirm';
import { useAttempt } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { useOutboxActions } from '#hooks/sync/useOutbox';
import { describeOperation, describeSubject } from '#i18n/describeChanges';

const PILL_STATES = { waiting: 'pending', sending: 'open', failed: 'failed' };

export const WaitingCard = ({ record: { operation, state, progress, reason } }) => {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const actions = useOutboxActions();
  const words = operation.values.body ?? operation.values.resolution_note;
  // An app that is too old says so once, above the list.
  const deferral = reason && reason !== 'outdated' && t(`errors:${reason}`);
  const trouble = state === 'failed' && !reason ? t('keepsFailing') : deferral;

  const discard = async () => {
    const count = actions.followersOf(operation).length;
    const question = count > 0 ? 'sync:discardSeveral' : 'sync:discardOne';
    if (await confirm(question, { count, danger: true })) await actions.discard(operation);
  };

  return (
    <Card padded>
      <Row top>
        <Stack grow>
          <Text strong>{describeOperation(t, operation)}</Text>
          <Text variant="small" color="quiet">
            {describeSubject(t, operation)}
          </Text>
          {words && <Text variant="small" numberOfLines={3}>{`“${words}”`}</Text>}
        </Stack>
        {!operation.withdraws && (
          <IconButton icon="remove" label={t('discardOne.yes')} onPress={() => attempt(discard)} />
        )}
      </Row>
      <Row wrap>
        <Pill state={PILL_STATES[state]} label={t(`state.${state}`)} />
        <Text variant="caption" color="quiet">
          {format.moment(operation.tapped_at)}
        </Text>
      </Row>
      {state === 'sending' && operation.type === 'upload' && (
        <Progress fraction={progress} label={t('state.sending')} />
      )}
      {trouble && (
        <>
          <Text variant="small" color="quiet">
            {trouble}
          </Text>
          <Button kind="outline" icon="retry" label={t('retry')} onPress={actions.sendNow} />
        </>
      )}
    </Card>
  );
};
