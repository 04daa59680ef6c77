import { useTranslation } from 'react-i18next';
import { ChoiceField } from '#components/molecules/ChoiceField';
import { MomentField } from '#components/molecules/MomentField';
import { TextField } from '#components/molecules/TextField';
import { TASK_PRIORITIES, tasks } from '#domain/kinds/tasks';
import { useTaskActions } from '#hooks/tasks/useTasks';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { FormGate } from '#screens/App/Shared/RecordGate';

export const TaskFormScreen = ({ route }) => {
  const { t } = useTranslation('tasks');
  const { create, edit, remove } = useTaskActions();
  return (
    <FormGate collection="tasks" id={route.params?.id}>
      {(task) => (
        <FormScreen
          title={t(task ? 'edit' : 'new')}
          schema={tasks.schema}
          values={task}
          onSave={(values) => (task ? edit(task, values) : create(values))}
          removal={
            task && { label: t('removal.yes'), question: 'tasks:removal', run: () => remove(task) }
          }
        >
          <TextField name="title" label={t('titleField')} />
          <TextField optional name="notes" label={t('notes')} lines={3} />
          <MomentField optional name="due_at" label={t('dueDate')} />
          <ChoiceField
            name="priority"
            label={t('priority')}
            values={TASK_PRIORITIES}
            labelOf={(value) => t(`priorities.${value}`)}
          />
        </FormScreen>
      )}
    </FormGate>
  );
};
