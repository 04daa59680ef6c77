import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Swipeable } from 'react-native-gesture-handler';
import { Card } from '#components/atoms/Card';
import { CheckMark } from '#components/atoms/CheckMark';
import { Icon } from '#components/atoms/Icon';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { showToast, useAttempt } from '#hooks/app/useFeedback';
import { useTaskActions } from '#hooks/tasks/useTasks';
import { DueFact, PriorityFact, UnsentMark } from '#screens/App/Shared/Marks';
import { useStyles } from '#themes/useStyles';
import { styles } from './TaskCard.styles.js';

const Task = ({ record: task }) => {
  const { t } = useTranslation('tasks');
  const { s, theme } = useStyles(styles);
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { finish } = useTaskActions();
  // A pointer that swipes the row also presses it when it lifts.
  const isSwiping = useRef(false);

  const toggle = () =>
    attempt(async () => {
      await finish(task, !task.done);
      const undo = {
        label: t('undo'),
        onPress: () => attempt(() => finish({ ...task, done: true }, false)),
      };
      if (!task.done) showToast(t('finished'), { action: undo });
    });

  const card = (
    <Card style={s.card}>
      <Touchable
        role="checkbox"
        aria-checked={task.done}
        label={task.title}
        onPress={() => isSwiping.current || toggle()}
        style={s.check}
      >
        <CheckMark round checked={task.done} />
      </Touchable>
      <Touchable
        onPress={() => isSwiping.current || navigation.navigate('TaskForm', { id: task.id })}
        style={s.words}
      >
        <Text
          strong={!task.done}
          color={task.done ? 'quiet' : 'text'}
          style={task.done && s.struck}
        >
          {task.title}
        </Text>
        {!task.done && task.notes && (
          <Text variant="small" color="quiet" numberOfLines={1}>
            {task.notes}
          </Text>
        )}
        {!task.done && (
          <Row wrap gap="md" style={s.facts}>
            <DueFact record={task} />
            {task.priority !== 'normal' && <PriorityFact priority={task.priority} />}
          </Row>
        )}
      </Touchable>
      <UnsentMark path={task.path} />
    </Card>
  );
  if (task.done) return card;

  const underlay = (side) => (
    <Stack style={[s.underlay, { alignItems: side }]}>
      <Icon name="check" size={22} color={theme.tones.green.text} />
    </Stack>
  );
  return (
    <Swipeable
      leftThreshold={90}
      rightThreshold={90}
      renderLeftActions={() => underlay('flex-start')}
      renderRightActions={() => underlay('flex-end')}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={(direction, row) =>
        toggle().then(() => {
          row.reset();
          isSwiping.current = false;
        })
      }
    >
      {card}
    </Swipeable>
  );
};

export const TaskCard = memo(Task);
