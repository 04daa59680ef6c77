import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TimePicker } from 'react-native-paper-dates';
import { Button } from '#components/atoms/Button';
import { IconButton } from '#components/atoms/IconButton';
import { Row } from '#components/atoms/Layout';
import { acceptTap } from '../atoms/doubleTap.js';
import { Sheet } from './Sheet.jsx';

const USUAL = { hours: 17, minutes: 0 };

// The library reads a typed "12" as noon even beside AM. Its PM button gives 12 only from midnight.
const meantHours = (hours, before) => (hours === 12 && before > 0 && before < 12 ? 0 : hours % 24);

// Keeps the second half of a double tap from the library's dial, which would set an hour.
const holdsBack = (event) => !acceptTap(event);

/** `value` and the answer are `{ hours, minutes }`. */
export const ClockPicker = ({ label, value, onDone }) => {
  const { t, i18n } = useTranslation();
  const [time, setTime] = useState(value ?? USUAL);
  const [part, setPart] = useState('hours');
  const [isTyping, setTyping] = useState(false);

  const change = ({ hours, minutes, focused }) => {
    setTime({ hours: meantHours(hours, time.hours), minutes });
    if (focused) setPart(focused);
  };

  const picker = (
    <>
      <Row style={{ justifyContent: 'center' }} onStartShouldSetResponderCapture={holdsBack}>
        <TimePicker
          // It works out AM or PM only as it appears, so a typed "17" would stay beside AM.
          key={time.hours >= 12}
          locale={i18n.language}
          use24HourClock={false}
          inputType={isTyping ? 'keyboard' : 'picker'}
          focused={part}
          onFocusInput={setPart}
          onChange={change}
          {...time}
        />
      </Row>
      <Row padded>
        <IconButton
          kind="outline"
          icon={isTyping ? 'clock' : 'keyboard'}
          label={t(isTyping ? 'useClock' : 'typeTime')}
          onPress={() => setTyping(!isTyping)}
        />
        <Button large grow label={t('ok')} onPress={() => onDone(time)} />
      </Row>
    </>
  );
  return <Sheet title={label} list={picker} onDone={onDone} />;
};
