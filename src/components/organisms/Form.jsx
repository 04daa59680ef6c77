import { Formik, useFormikContext } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Callout } from '#components/molecules/Callout';
import { useErrorText } from '#hooks/app/useFeedback';

/**
 * A form that saves once however fast it is tapped, and keeps its contents when saving fails.
 * `onSubmit` resolves with false if the user backed out of saving.
 */
export const Form = ({ schema, initialValues, onSubmit, children }) => {
  const isSaving = useRef(false);
  const explain = useErrorText();

  const submit = async (values, { setStatus }) => {
    if (isSaving.current) return;
    isSaving.current = true;
    setStatus(undefined);
    try {
      isSaving.current = (await onSubmit(values)) !== false;
    } catch (error) {
      setStatus({ failure: explain(error) });
      isSaving.current = false;
    }
  };

  return (
    <Formik initialValues={initialValues} validationSchema={schema} onSubmit={submit}>
      {(form) => (typeof children === 'function' ? children(form) : children)}
    </Formik>
  );
};

export const FormFailure = () => {
  const { status } = useFormikContext();
  return status?.failure ? <Callout tone="red" body={status.failure} /> : null;
};

export const SubmitButton = ({ label, offersRetry = true, ...button }) => {
  const { t } = useTranslation();
  const { status, isSubmitting, submitForm } = useFormikContext();
  return (
    <Button
      large
      label={offersRetry && status?.failure ? t('retry') : label}
      busy={isSubmitting}
      onPress={submitForm}
      {...button}
    />
  );
};
