import { useField } from 'formik';
import { ChipChoices } from './ChipRow.jsx';
import { FieldFrame } from './FieldFrame.jsx';

export const optionsOf = (values, labelOf) =>
  values.map((value) => ({ value, label: labelOf(value) }));

export const ChoiceField = ({ name, label, hint, values, labelOf, onChange }) => {
  const [{ value }, meta, { setValue }] = useField(name);
  return (
    <FieldFrame label={label} hint={hint} meta={meta}>
      <ChipChoices
        wrap
        label={label}
        options={optionsOf(values, labelOf)}
        value={value}
        onChange={onChange ?? setValue}
      />
    </FieldFrame>
  );
};
