import { useField } from 'formik';
import { PickerField } from '#components/molecules/PickerField';
import { usePeopleOptions } from './options.jsx';

/** A PickerField of the active staff, or of those whom `isEligible` accepts. */
export const PersonField = ({ isEligible, ...field }) => {
  const [{ value }] = useField(field.name);
  const options = usePeopleOptions({ isEligible, chosen: value });
  return <PickerField icon="person" options={options} {...field} />;
};
