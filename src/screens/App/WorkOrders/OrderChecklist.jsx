import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { CheckMark } from '#components/atoms/CheckMark';
import { Progress } from '#components/atoms/Progress';
import { Text } from '#components/atoms/Text';
import { EmptyState } from '#components/molecules/EmptyState';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { checklistOf, checklistProgressOf } from '#domain/checklist';
import { useAttempt } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { useNames } from '#hooks/directory/useDirectory';
import { useOrderActions } from '#hooks/workOrders/useWorkOrders';

export const OrderChecklist = ({ order, canTick }) => {
  const { t } = useTranslation('workOrders');
  const format = useFormat();
  const nameOf = useNames();
  const attempt = useAttempt();
  const actions = useOrderActions();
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
          <ListRow
            key={key}
            role="checkbox"
            aria-checked={Boolean(tick)}
            disabled={!canTick}
            leading={<CheckMark checked={Boolean(tick)} />}
            trailing={null}
            onPress={() => attempt(() => actions.tick(order, key, !tick))}
          >
            <Text>{text}</Text>
            {tick && (
              <Text
                variant="caption"
                color="quiet"
              >{`${nameOf(tick.by)} · ${format.moment(tick.at)}`}</Text>
            )}
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
};
