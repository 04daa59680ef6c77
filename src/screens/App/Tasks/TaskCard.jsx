import { useNavigation } from '@react-navigation/native';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { Card } from '#components/atoms/Card';
import { CheckMark } from '#components/atoms/CheckMark';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { showToast, useAttempt } from '#hooks/app/useFeedback';
import { useKnown } from '#hooks/data/useRecord';
import { useTaskActions } from '#hooks/tasks/useTasks';
import { DueFact, PriorityFact, UnsentMark } from '#screens/App/Shared/Marks';
import { useStyles } from '#themes/useStyles';
import { SwipeToFinish } from './SwipeToFinish.jsx';
import { stylesFor } from './TaskCard.styles.js';
import { FreezeRowsContext } from './useFrozenRows.js';

// A finished task can leave the open list before the server's reply puts it among the done.
const useLastKnown = (id) => {
  const known = useKnown('tasks', id);
  const [last, setLast] = useState(known);
  if (known && known !== last) setLast(known);
  return last;
};

export const TaskCard = ({ record }) => {
  const task = { ...record, ...useLastKnown(record.id) };
  const { t } = useTranslation('tasks');
  const { styles } = useStyles(stylesFor);
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { finish } = useTaskActions();
  const freezeRows = use(FreezeRowsContext);

  // By the time the rows move, the task may have been unticked again.
  const offerUndo = useLatestCallback(() => {
    const action = { label: t('undo'), onPress: () => attempt(() => finish(task, false)) };
    if (task.done) showToast(t('finished'), { action });
  });
  const toggle = () =>
    attempt(async () => {
      await Promise.all([freezeRows(), finish(task, !task.done)]);
      offerUndo();
    });

  const onSwiped = useLatestCallback(() => task.done || toggle());

  // `record` is the task as the held list has it, so a ticked card keeps its height until it moves.
  const card = (isSwiping) => (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={task.done}
        label={task.title}
        onPress={() => isSwiping || toggle()}
        style={styles.check}
      >
        <CheckMark round checked={task.done} />
      </Touchable>
      <Touchable
        onPress={() => isSwiping || navigation.navigate('TaskForm', { id: task.id })}
        style={styles.words}
      >
        <Text
          strong={!record.done}
          color={task.done ? 'quiet' : 'text'}
          style={task.done && styles.struck}
        >
          {task.title}
        </Text>
        {!record.done && task.notes && (
          <Text variant="small" color="quiet" numberOfLines={1}>
            {task.notes}
          </Text>
        )}
        {!record.done && (
          <Row wrap gap="md" style={styles.facts}>
            <DueFact record={record} />
            {task.priority !== 'normal' && <PriorityFact priority={task.priority} />}
          </Row>
        )}
      </Touchable>
      <Stack style={styles.mark}>
        <UnsentMark path={task.path} />
      </Stack>
    </Card>
  );
  if (record.done) return card(false);
  return <SwipeToFinish onSwiped={onSwiped}>{card}</SwipeToFinish>;
};
