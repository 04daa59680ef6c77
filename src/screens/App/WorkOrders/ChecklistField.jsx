import { useField, useFormikContext } from 'formik';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/TextField';
import { linesOf, typingOf } from '#domain/jobs/checklist';
import { readLines, textOf } from '#domain/jobs/checklistText';
import { linesTyped } from '#domain/jobs/enteredLines';
import { isDeskStaff } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useGlossary } from '#hooks/scope/useScope';
import { ReadLines } from '#screens/App/Scope/ReadLines';
import { PickTemplateButton, SaveTemplateButton } from '#screens/App/Scope/TemplateButtons';

/** A checklist to type, paste or take from a template, with how each line was read below it. */
export const ChecklistField = ({ name, isTemplate }) => {
  const { t } = useTranslation('workOrders');
  const [{ value }, { error }, { setValue }] = useField(name);
  const [spanishFor, isDesk] = [useGlossary(), isDeskStaff(useUser())];
  const [typing, settled] = [typingOf(value), typingOf(useDeferredValue(value))];
  const repeats = Boolean(useFormikContext().values.repeat || isTemplate);
  const isEmpty = typing.text.trim() === '';

  const type = (text) =>
    setValue({
      ...typing,
      text,
      repeats,
      spanish: readLines(text).map((line) => spanishFor(line.text)),
    });
  const add = (template) => {
    const lines = [...linesTyped(typing), ...linesOf(template)];
    setValue({ text: textOf(lines), lines });
  };

  return (
    <>
      <TextField
        optional={!isTemplate}
        name={name}
        value={typing.text}
        label={t('checklist')}
        hint={t('checklistHint')}
        lines={5}
        onChangeText={type}
      />
      {isDesk && (
        <PickTemplateButton
          label={t(isEmpty ? 'scope:useTemplate' : 'scope:addTemplate')}
          onPick={add}
        />
      )}
      <ReadLines typing={settled} repeats={repeats} spanishFor={spanishFor} onChange={setValue} />
      {isDesk && !isTemplate && !isEmpty && !error && <SaveTemplateButton checklist={typing} />}
    </>
  );
};
