import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { usePicker } from '#components/organisms/LivePicker';
import { FieldFrame } from './FieldFrame.jsx';
import { Selector } from './Selector.jsx';

/** Picks one option, or several when the field holds an array. */
export const PickerField = ({
  name,
  label,
  icon,
  optional,
  hint,
  options,
  emptyText,
  onChange,
}) => {
  const { t } = useTranslation();
  const [{ value }, meta, { setValue }] = useField(name);
  const change = onChange ?? setValue;
  const chosen = options.filter((option) => [value].flat().includes(option.value));

  const ask = usePicker({ title: label, options, value, emptyText });
  const pick = async () => {
    const picked = await ask();
    if (picked) change(picked.value);
  };

  return (
    <FieldFrame label={label} optional={optional} hint={hint} meta={meta}>
      <Selector
        label={label}
        icon={icon}
        value={chosen.map((option) => option.label).join(', ')}
        placeholder={t('choose')}
        invalid={meta.touched && meta.error}
        onPress={pick}
        onClear={optional && (() => change(Array.isArray(value) ? [] : null))}
      />
    </FieldFrame>
  );
};
