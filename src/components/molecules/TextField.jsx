import { useField } from 'formik';
import { Input } from '#components/atoms/Input';
import { FieldFrame } from './FieldFrame.jsx';

const KEYPADS = {
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  name: { autoCapitalize: 'words' },
  amount: { inputMode: 'decimal' },
  // The decimal pad has no minus sign on iOS.
  coordinate: { keyboardType: 'numbers-and-punctuation' },
};

export const TextField = ({ name, label, optional, hint, keypad, ...input }) => {
  const [{ value }, meta, { setValue, setTouched }] = useField(name);
  return (
    <FieldFrame label={label} optional={optional} hint={hint} meta={meta}>
      <Input
        label={label}
        value={String(value ?? '')}
        error={meta.touched && Boolean(meta.error)}
        onChangeText={(text) => setValue(text)}
        // An empty field is not an error until the form is saved.
        onBlur={() => value && setTouched(true)}
        {...KEYPADS[keypad]}
        {...input}
      />
    </FieldFrame>
  );
};
