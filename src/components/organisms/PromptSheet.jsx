import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/TextField';
import { ConfirmSheet } from './ConfirmSheet.jsx';
import { Form, FormFailure, SubmitButton } from './Form.jsx';
import { Sheet } from './Sheet.jsx';

const Dialog = ({ name, title, label, hint, yes, initial, onType, onCancel }) => {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext();
  const [isLeaving, setLeaving] = useState(false);

  const change = (text) => {
    setFieldValue(name, text);
    onType?.(text === initial ? '' : text);
  };

  return isLeaving ? (
    <ConfirmSheet
      danger
      {...t('discardEdits', { returnObjects: true })}
      onDone={(sure) => (sure ? onCancel() : setLeaving(false))}
    />
  ) : (
    <Sheet title={title} onDone={() => (values[name] === initial ? onCancel() : setLeaving(true))}>
      <TextField autoFocus name={name} label={label} hint={hint} lines={3} onChangeText={change} />
      <FormFailure />
      <SubmitButton label={yes} />
    </Sheet>
  );
};

/**
 * Asks for the one text in `schema`, and stays open until `onSubmit` has succeeded. Open it with
 * `usePrompt`, which keeps what `onType` is told and hands it back as `earlier`.
 */
export const PromptSheet = ({ schema, initial = '', earlier, onSubmit, onDone, ...dialog }) => {
  const [name] = Object.keys(schema.fields);

  const close = (answer) => {
    dialog.onType?.('');
    onDone(answer);
  };
  const submit = async (values) => {
    await onSubmit(values);
    close(true);
  };

  return (
    <Form schema={schema} initialValues={{ [name]: earlier || initial }} onSubmit={submit}>
      <Dialog name={name} initial={initial} onCancel={close} {...dialog} />
    </Form>
  );
};
