import { Chip } from '#components/atoms/Chip';
import { usePicker } from '#components/organisms/LivePicker';

/** A filter that opens a picker. Its value is undefined while it filters nothing. */
export const FilterChip = ({ label, anyLabel, options, value, onOpen, onChange }) => {
  const ask = usePicker({ title: label, value, options: [{ label: anyLabel }, ...options] });
  const pick = async () => {
    onOpen?.();
    const picked = await ask();
    if (picked) onChange(picked.value);
  };
  const chosen = options.find((option) => option.value === value);
  return (
    <Chip icon="down" label={chosen?.label ?? label} selected={Boolean(chosen)} onPress={pick} />
  );
};

/** A filter that the list was opened with. A tap takes it off. */
export const GivenFilter = ({ label, onChange }) => (
  <Chip selected icon="close" label={label} onPress={() => onChange(undefined)} />
);
