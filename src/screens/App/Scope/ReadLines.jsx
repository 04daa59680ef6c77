import { Fragment, memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { Fact } from '#components/atoms/Fact';
import { IconButton } from '#components/atoms/IconButton';
import { Row, Stack } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { Text } from '#components/atoms/Text';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup, Section } from '#components/molecules/Section';
import { MOST_LINES } from '#domain/jobs/checklist';
import { textOf } from '#domain/jobs/checklistText';
import { bareLine, linesTyped } from '#domain/jobs/enteredLines';
import { tasksUnder } from '#domain/scope/visitScope';
import { describeFrequency } from '#i18n/describeScope';
import { LineEditor } from './LineEditor.jsx';

const ReadLine = memo(function ReadLine({
  index,
  text,
  spanish,
  isHeading,
  frequency,
  isOpen,
  onSwitch,
  onOpen,
}) {
  const { t } = useTranslation('workOrders');
  const kind = t(isHeading ? 'read.heading' : 'read.task');
  return (
    <ListRow
      aria-label={[text, kind, frequency].filter(Boolean).join(', ')}
      onPress={() => onSwitch(index)}
      aside={
        <IconButton
          kind={isOpen ? 'tinted' : 'plain'}
          icon={isOpen ? 'check' : 'edit'}
          label={t(isOpen ? 'scope:closeLine' : 'scope:openLine', { line: text })}
          onPress={() => onOpen(isOpen ? null : { index, text })}
        />
      }
    >
      <Row>
        <Stack grow>
          <Text strong={isHeading}>{text}</Text>
          {spanish && (
            <Text variant="small" color="quiet">
              {spanish}
            </Text>
          )}
          {frequency && (
            <Fact icon="renew" tone="blue">
              {frequency}
            </Fact>
          )}
        </Stack>
        {isHeading && (
          <Stack>
            <Pill state="open" label={kind} />
          </Stack>
        )}
      </Row>
    </ListRow>
  );
});

/** How each line of a Typing was read, with its Spanish and, in a job that `repeats`, how often it is due. */
export const ReadLines = ({ typing, repeats, spanishFor, onChange }) => {
  const { t } = useTranslation('workOrders');
  const [opened, setOpened] = useState(null);
  const lines = linesTyped(typing);

  const withDetails = (chosen, details) =>
    lines.map((line) => (chosen.includes(line) ? bareLine({ ...line, ...details }) : line));
  const set = (chosen, details) =>
    onChange({ text: typing.text, lines: withDetails(chosen, details) });
  const onSwitch = useLatestCallback((index) => {
    const switched = withDetails([lines[index]], { is_heading: !lines[index].is_heading });
    onChange({ text: textOf(switched), lines: switched });
  });
  if (lines.length === 0 || lines.length > MOST_LINES) return null;

  const rowOf = (line, index) => {
    const isOpen = opened?.index === index && opened?.text === line.text;
    const tasks = line.is_heading && isOpen ? tasksUnder(lines, index) : [line];
    return (
      <Fragment key={index}>
        <ReadLine
          index={index}
          text={line.text}
          spanish={line.text_es}
          isHeading={line.is_heading}
          frequency={repeats && describeFrequency(t, line)}
          isOpen={isOpen}
          onSwitch={onSwitch}
          onOpen={setOpened}
        />
        {isOpen && (
          <LineEditor
            line={line}
            tasks={repeats ? tasks : []}
            offered={spanishFor(line.text)}
            onSpanish={(text_es) => set([line], { text_es })}
            onFrequency={(frequency) => set(tasks, frequency)}
          />
        )}
      </Fragment>
    );
  };
  return (
    <Section title={t('read.title')}>
      <Text variant="small" color="quiet">
        {`${t('read.hint')} ${t(repeats ? 'scope:pencilRepeating' : 'scope:pencil')}`}
      </Text>
      <RowGroup>{lines.map(rowOf)}</RowGroup>
    </Section>
  );
};
