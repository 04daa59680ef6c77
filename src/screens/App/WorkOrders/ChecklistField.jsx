import { useField } from 'formik';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { Stack } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { Text } from '#components/atoms/Text';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup, Section } from '#components/molecules/Section';
import { TextField } from '#components/molecules/TextField';
import { MOST_LINES, typedChecklistOf } from '#domain/jobs/checklist';
import { readLines, textOf } from '#domain/jobs/checklistText';

const ReadLine = memo(function ReadLine({ index, text, is_heading, onSwitch }) {
  const { t } = useTranslation('workOrders');
  const kind = t(is_heading ? 'read.heading' : 'read.task');
  return (
    <ListRow
      aria-label={`${text}, ${kind}`}
      trailing={
        <Stack>
          <Pill state={is_heading && 'open'} label={kind} />
        </Stack>
      }
      onPress={() => onSwitch(index)}
    >
      <Text strong={is_heading}>{text}</Text>
    </ListRow>
  );
});

const Reading = ({ text, onChange }) => {
  const { t } = useTranslation('workOrders');
  const lines = readLines(text);
  const onSwitch = useLatestCallback((index) =>
    onChange(
      textOf(
        lines.map((line, at) => (at === index ? { ...line, is_heading: !line.is_heading } : line)),
      ),
    ),
  );
  if (lines.length === 0 || lines.length > MOST_LINES) return null;
  return (
    <Section title={t('read.title')}>
      <Text variant="small" color="quiet">
        {t('read.hint')}
      </Text>
      <RowGroup>
        {lines.map((line, index) => (
          <ReadLine key={index} index={index} {...line} onSwitch={onSwitch} />
        ))}
      </RowGroup>
    </Section>
  );
};

/** A checklist to type or paste, with how each line was read below it. */
export const ChecklistField = ({ name }) => {
  const { t } = useTranslation('workOrders');
  const [{ value }, , { setValue }] = useField(name);
  const text = typedChecklistOf(value);
  return (
    <>
      <TextField
        optional
        name={name}
        value={text}
        label={t('checklist')}
        hint={t('checklistHint')}
        lines={5}
      />
      <Reading text={useDeferredValue(text)} onChange={setValue} />
    </>
  );
};
