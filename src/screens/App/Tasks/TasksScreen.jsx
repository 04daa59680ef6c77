import { useCallback, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordList, invitationTo } from '#components/organisms/RecordList';
import { taskGroupOf } from '#domain/due';
import { useFilters } from '#hooks/app/useFilters';
import { useNow } from '#hooks/app/useNow';
import { useTasks } from '#hooks/tasks/useTasks';
import { Screen } from '#screens/App/Shared/Screen';
import { TaskCard } from './TaskCard.jsx';

export const TasksScreen = ({ navigation }) => {
  const { t } = useTranslation('tasks');
  const { filters, onClearFilters } = useFilters();
  // A card shows its own tick at once. Moving it to its new group is slower, and can follow.
  const list = useDeferredValue(useTasks(filters));
  const now = useNow();
  const groupOf = useCallback((task) => t(`group.${taskGroupOf(task, now)}`), [t, now]);
  const create = () => navigation.navigate('TaskForm');

  return (
    <Screen title={t('title')} add={{ label: t('new'), onPress: create }}>
      <RecordList
        list={list}
        Item={TaskCard}
        headingOf={groupOf}
        onClearFilters={onClearFilters}
        empty={invitationTo(t, 'task', create)}
      />
    </Screen>
  );
};
