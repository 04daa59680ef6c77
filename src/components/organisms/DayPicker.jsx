import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar } from 'react-native-paper-dates';
import { Button } from '#components/atoms/Button';
import { Input } from '#components/atoms/Input';
import { Stack } from '#components/atoms/Layout';
import { FieldFrame } from '#components/molecules/FieldFrame';
import { readTypedDate, withSlashes } from '#domain/input/typedDate';
import { localMidnightOf } from '#domain/time/calendar';
import { useFormat } from '#hooks/app/useFormat';
import { acceptTap } from '../atoms/doubleTap.js';
import { Sheet } from './Sheet.jsx';

const [FIRST_YEAR, LAST_YEAR] = [2000, 2099];
const SIX_WEEKS_HIGH = { height: 436, flexShrink: 1 };

const Month = ({ value, onDone }) => {
  const { i18n } = useTranslation();
  const isIgnored = useRef(false);

  // The library's days do not pass their touch on, so it is judged on its way down to them.
  const judgeTouch = (event) => {
    isIgnored.current = !acceptTap(event);
    return false;
  };
  const choose = ({ date }) => {
    if (!isIgnored.current) onDone(date);
    isIgnored.current = false;
  };

  return (
    <Stack style={SIX_WEEKS_HIGH} onStartShouldSetResponderCapture={judgeTouch}>
      <Calendar
        mode="single"
        dateMode="start"
        locale={i18n.language}
        startYear={FIRST_YEAR}
        endYear={LAST_YEAR}
        date={value ? new Date(value) : undefined}
        onChange={choose}
      />
    </Stack>
  );
};

// The library's own input reads 02/30 as the 2nd of March.
const TypedDay = ({ onDone }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [text, setText] = useState('');
  const [wasSubmitted, setSubmitted] = useState(false);
  const pattern = t('datePattern');
  const typed = readTypedDate(text, pattern);
  const day = typed && localMidnightOf(typed).getFullYear() >= FIRST_YEAR ? typed : null;
  const isWrong = !day && (wasSubmitted || text.length === pattern.length);
  const submit = () => (day ? onDone(localMidnightOf(day)) : setSubmitted(true));

  return (
    <>
      <FieldFrame
        label={t('date')}
        hint={day ? format.calendarDate(day) : pattern}
        meta={{ touched: isWrong, error: { key: 'typedDate', pattern } }}
      >
        <Input
          autoFocus
          label={t('date')}
          inputMode="numeric"
          maxLength={pattern.length}
          value={text}
          error={isWrong}
          onChangeText={(entered) => setText(withSlashes(entered))}
          onSubmitEditing={submit}
        />
      </FieldFrame>
      <Button large label={t('ok')} onPress={submit} />
    </>
  );
};

/** Answers with the start of the day that was tapped or typed. */
export const DayPicker = ({ label, value, onDone }) => {
  const { t } = useTranslation();
  const [isTyping, setTyping] = useState(false);
  const action = {
    icon: isTyping ? 'calendar' : 'keyboard',
    label: t(isTyping ? 'useCalendar' : 'typeDate'),
    onPress: () => setTyping(!isTyping),
  };
  return (
    <Sheet
      title={label}
      action={action}
      list={isTyping ? null : <Month value={value} onDone={onDone} />}
      onDone={onDone}
    >
      <TypedDay onDone={onDone} />
    </Sheet>
  );
};
