import { useMemo } from 'react';
import { useWorkspace } from '#context/WorkspaceContext';
import { useActions } from '#hooks/data/useActions';
import { usePagedList } from '#hooks/data/useList';
import { useOwnWork } from '#hooks/data/useOwnWork';
import { doneTasks, openTasks, taskOperations } from '#repositories/tasks';

export const useOpenTasks = (due) => useOwnWork(openTasks(useWorkspace().user), due);

/** Open tasks by due date, then the finished ones. Home's counts ask for the "unfinished" alone. */
export const useTasks = ({ due, status }) => {
  const hasDone = status !== 'unfinished';
  const open = useOpenTasks(due);
  const done = usePagedList(doneTasks(useWorkspace().user), { isWanted: hasDone });
  const records = useMemo(
    () => [
      ...open.records.filter((task) => task.due_at !== null),
      ...open.records.filter((task) => task.due_at === null),
      ...(hasDone ? done.records : []),
    ],
    [open.records, done.records, hasDone],
  );
  return !hasDone
    ? { ...open, records }
    : { ...done, isLoading: open.isLoading || done.isLoading, isPartial: open.isPartial, records };
};

export const useTaskActions = () => useActions(taskOperations);
