import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/TextField';
import { ConfirmSheet } from './ConfirmSheet.jsx';
import { Form, FormFailure, SubmitButton } from './Form.jsx';
import { Sheet } from './Sheet.jsx';

/** Asks for the one text in `schema`, and stays open until `onSubmit` has succeeded. */
export const PromptSheet = ({
  title,
  label,
  hint,
  yes,
  schema,
  initial = '',
  onSubmit,
  onDone,
}) => {
  const { t } = useTranslation();
  const [isLeaving, setLeaving] = useState(false);
  const [name] = Object.keys(schema.fields);

  const submit = async (values) => {
    await onSubmit(values);
    onDone(true);
  };

  return (
    <Form schema={schema} initialValues={{ [name]: initial }} onSubmit={submit}>
      {({ dirty }) =>
        isLeaving ? (
          <ConfirmSheet
            danger
            {...t('discardEdits', { returnObjects: true })}
            onDone={(sure) => (sure ? onDone() : setLeaving(false))}
          />
        ) : (
          <Sheet title={title} onDone={() => (dirty ? setLeaving(true) : onDone())}>
            <TextField autoFocus name={name} label={label} hint={hint} lines={3} />
            <FormFailure />
            <SubmitButton label={yes} />
          </Sheet>
        )
      }
    </Form>
  );
};
