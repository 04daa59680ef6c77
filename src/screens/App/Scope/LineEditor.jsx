import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Input } from '#components/atoms/Input';
import { Stack } from '#components/atoms/Layout';
import { ChipChoices } from '#components/molecules/ChipRow';
import { optionsOf } from '#components/molecules/ChoiceField';
import { FieldFrame } from '#components/molecules/FieldFrame';
import { FREQUENCIES } from '#domain/scope/frequency';
import { WeekdayChips } from '#screens/App/Schedule/PatternFields';

const FRIDAY = 5;

const Frequency = ({ label, lines, onChange }) => {
  const { t } = useTranslation('scope');
  const [{ every, weekdays = [FRIDAY] }] = lines;
  const isShared = lines.every((line) => line.every === every);
  return (
    <>
      <FieldFrame label={label} hint={isShared && every && t(`hint.${every}`)}>
        <ChipChoices
          wrap
          label={label}
          options={optionsOf([undefined, ...FREQUENCIES], (value) =>
            t(`every.${value ?? 'visit'}`),
          )}
          value={isShared ? every : null}
          onChange={(chosen) => onChange({ every: chosen, weekdays })}
        />
      </FieldFrame>
      {isShared && every === 'week' && (
        <FieldFrame label={t('workOrders:onDays')}>
          <WeekdayChips
            value={weekdays}
            onChange={(days) => days.length > 0 && onChange({ every, weekdays: days })}
          />
        </FieldFrame>
      )}
    </>
  );
};

/** A line's Spanish, and how often its `tasks` are due: itself, or those under it if it is a heading. */
export const LineEditor = ({ line, tasks, offered, onSpanish, onFrequency }) => {
  const { t } = useTranslation('scope');
  // The list around it is drawn late, which would move the cursor.
  const [spanish, setSpanish] = useState(line.text_es ?? '');
  const type = (text) => {
    setSpanish(text);
    onSpanish(text.trim());
  };
  return (
    <Stack padded gap="md" testID="line-editor" style={{ paddingTop: 0 }}>
      <FieldFrame optional label={t('inSpanish')}>
        <Input label={t('inSpanish')} value={spanish} onChangeText={type} />
      </FieldFrame>
      {offered && !spanish && (
        <Button
          kind="outline"
          label={t('useWording', { words: offered })}
          onPress={() => type(offered)}
        />
      )}
      {tasks.length > 0 && (
        <Frequency
          label={t(line.is_heading ? 'howOftenUnder' : 'howOften')}
          lines={tasks}
          onChange={onFrequency}
        />
      )}
    </Stack>
  );
};
