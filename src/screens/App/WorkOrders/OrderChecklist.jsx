import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { Card } from '#components/atoms/Card';
import { CheckMark } from '#components/atoms/CheckMark';
import { Progress } from '#components/atoms/Progress';
import { Text } from '#components/atoms/Text';
import { EmptyState } from '#components/molecules/EmptyState';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { checklistOf, checklistProgressOf } from '#domain/jobs/checklist';
import { useAttempt } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { useNames } from '#hooks/directory/useDirectory';
import { useOrderActions } from '#hooks/workOrders/useWorkOrders';

const Line = ({ lineKey, text, tickedBy, tickedAt, disabled, onTick }) => {
  const format = useFormat();
  const nameOf = useNames();
  const isTicked = Boolean(tickedBy);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isTicked}
      disabled={disabled}
      leading={<CheckMark checked={isTicked} />}
      trailing={null}
      onPress={() => onTick(lineKey, !isTicked)}
    >
      <Text>{text}</Text>
      {isTicked && (
        <Text variant="caption" color="quiet">
          {`${nameOf(tickedBy)} · ${format.moment(tickedAt)}`}
        </Text>
      )}
    </ListRow>
  );
};

export const OrderChecklist = ({ order, canTick }) => {
  const { t } = useTranslation('workOrders');
  const attempt = useAttempt();
  const actions = useOrderActions();
  // With plain values and one lasting function, a tick draws its own line and no other.
  const onTick = useLatestCallback((key, done) => attempt(() => actions.tick(order, key, done)));
  const { done, total } = checklistProgressOf(order);
  if (total === 0)
    return <EmptyState icon="task" title={t('noChecklist.title')} body={t('noChecklist.body')} />;

  return (
    <>
      <Card padded>
        <Text strong>{t('progress', { done, total })}</Text>
        <Progress tone="green" label={t('checklist')} fraction={done / total} />
      </Card>
      <RowGroup>
        {checklistOf(order).map(({ key, text, tick }) => (
          <Line
            key={key}
            lineKey={key}
            text={text}
            tickedBy={tick?.by}
            tickedAt={tick?.at}
            disabled={!canTick}
            onTick={onTick}
          />
        ))}
      </RowGroup>
    </>
  );
};
