import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordList, invitationTo } from '#components/organisms/RecordList';
import { taskGroupOf } from '#domain/time/due';
import { useFilters } from '#hooks/app/useFilters';
import { useNow } from '#hooks/app/useNow';
import { useTasks } from '#hooks/tasks/useTasks';
import { Screen } from '#screens/App/Shared/Screen';
import { TaskCard } from './TaskCard.jsx';
import { FreezeRowsContext, useFrozenRows } from './useFrozenRows.js';

export const TasksScreen = ({ navigation }) => {
  const { t } = useTranslation('tasks');
  const { filters, onClearFilters } = useFilters();
  const [list, freezeRows] = useFrozenRows(useTasks(filters));
  const now = useNow();
  const groupOf = useCallback((task) => t(`group.${taskGroupOf(task, now)}`), [t, now]);
  const create = () => navigation.navigate('TaskForm');

  return (
    <Screen title={t('title')} add={{ label: t('new'), onPress: create }}>
      <FreezeRowsContext value={freezeRows}>
        <RecordList
          list={list}
          Item={TaskCard}
          headingOf={groupOf}
          onClearFilters={onClearFilters}
          empty={invitationTo(t, 'task', create)}
        />
      </FreezeRowsContext>
    </Screen>
  );
};
