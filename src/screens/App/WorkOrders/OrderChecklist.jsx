import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { Card } from '#components/atoms/Card';
import { CheckMark } from '#components/atoms/CheckMark';
import { Row, Stack } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { Progress } from '#components/atoms/Progress';
import { Text } from '#components/atoms/Text';
import { Callout } from '#components/molecules/Callout';
import { EmptyState } from '#components/molecules/EmptyState';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { Skeleton } from '#components/molecules/Skeleton';
import { useAttempt } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { useNames } from '#hooks/directory/useDirectory';
import { useWording } from '#hooks/scope/useScope';
import { useHeldChecklist } from '#hooks/workOrders/useChecklist';
import { useOrderActions } from '#hooks/workOrders/useOrderActions';
import { describeDay } from '#i18n/describeSchedule';

const TickNote = ({ by, at, words }) => {
  const { t } = useTranslation('workOrders');
  const [format, nameOf] = [useFormat(), useNames()];
  return (
    <Text variant="caption" color="quiet">
      {[nameOf(by), format.moment(at), words && t('tickedAs', { words })]
        .filter(Boolean)
        .join(' · ')}
    </Text>
  );
};

// With plain values and one lasting function, a tick draws its own line and no other.
const Line = memo(function Line({ id, text, note, disabled, onToggle, ...tick }) {
  const isTicked = Boolean(tick.by);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isTicked}
      disabled={disabled}
      leading={<CheckMark checked={isTicked} />}
      trailing={null}
      onPress={() => onToggle(id)}
    >
      <Text>{text}</Text>
      {isTicked && <TickNote {...tick} />}
      {note && (
        <Text variant="caption" color="amber">
          {note}
        </Text>
      )}
    </ListRow>
  );
});

const Heading = ({ text, done, total }) => (
  <Row>
    <Stack grow>
      <Text role="heading" aria-level={2} strong>
        {text}
      </Text>
    </Stack>
    {total > 0 && (
      <Pill
        state={done === total && 'completed'}
        icon={done === total && 'check'}
        label={`${done}/${total}`}
      />
    )}
  </Row>
);

/** `isLoading` and `isPartial` are those of `useChecklist`. */
export const OrderChecklist = ({ order, isLoading, isPartial, canTick }) => {
  const { t } = useTranslation('workOrders');
  const [attempt, format, wording] = [useAttempt(), useFormat(), useWording()];
  const { tick, untick } = useOrderActions();
  const { tasks, sections, removed, done, total } = useHeldChecklist(order);
  const onToggle = useLatestCallback((id) => {
    const line = [...tasks, ...removed].find((each) => each.id === id);
    return attempt(() => (line.ticks.length > 0 ? untick : tick)(order, line));
  });

  // On a bad link the ticks may be long in coming, and its crew cannot wait for them.
  if (isLoading && !canTick) return <Skeleton />;
  if (sections.length + removed.length === 0)
    return <EmptyState icon="task" title={t('noChecklist.title')} body={t('noChecklist.body')} />;

  const noteOn = ({ id, owed_since }) =>
    order.unseen_line_ids?.includes(id)
      ? t('unseenLine')
      : order.series_id && owed_since && t('scope:owed', { day: describeDay(format, owed_since) });
  const rowOf = ({ ticks: [first], ...line }) => (
    <Line
      key={line.id}
      id={line.id}
      text={wording(line)}
      by={first?.by}
      at={first?.at}
      words={first?.text !== line.text && first?.text}
      note={!first && noteOn(line)}
      disabled={!canTick}
      onToggle={onToggle}
    />
  );
  return (
    <>
      {isPartial && <Callout icon="offline" body={t('ticksNotOnPhone')} />}
      <Card padded>
        <Text strong>{t('progress', { done, total })}</Text>
        <Progress tone="green" label={t('checklist')} fraction={done / total} />
      </Card>
      {sections.map(({ heading, tasks: lines, ...progress }) => (
        <Stack key={heading?.id ?? ''} gap="sm" testID="checklist-section">
          {heading && <Heading text={wording(heading)} {...progress} />}
          <RowGroup>{lines.map(rowOf)}</RowGroup>
        </Stack>
      ))}
      <RowGroup title={t('removedLines')}>{removed.map(rowOf)}</RowGroup>
    </>
  );
};
