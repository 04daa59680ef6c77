import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { CheckMark } from '#components/atoms/CheckMark';
import { Row } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { showToast, useAttempt } from '#hooks/app/useFeedback';
import { useKnown } from '#hooks/data/useRecord';
import { useTaskActions } from '#hooks/tasks/useTasks';
import { DueFact, PriorityFact, UnsentMark } from '#screens/App/Shared/Marks';
import { useStyles } from '#themes/useStyles';
import { SwipeToFinish } from './SwipeToFinish.jsx';
import { styles } from './TaskCard.styles.js';

export const TaskCard = ({ record }) => {
  const task = { ...record, ...useKnown('tasks', record.id) };
  const { t } = useTranslation('tasks');
  const { s } = useStyles(styles);
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { finish } = useTaskActions();

  const toggle = () =>
    attempt(async () => {
      await finish(task, !task.done);
      const undo = {
        label: t('undo'),
        onPress: () => attempt(() => finish({ ...task, done: true }, false)),
      };
      if (!task.done) showToast(t('finished'), { action: undo });
    });

  const card = (isSwiping) => (
    <Card style={s.card}>
      <Touchable
        role="checkbox"
        aria-checked={task.done}
        label={task.title}
        onPress={() => isSwiping || toggle()}
        style={s.check}
      >
        <CheckMark round checked={task.done} />
      </Touchable>
      <Touchable
        onPress={() => isSwiping || navigation.navigate('TaskForm', { id: task.id })}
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
  return (
    <SwipeToFinish enabled={!task.done} onSwiped={toggle}>
      {card}
    </SwipeToFinish>
  );
};
