import { DayPicker } from '#components/organisms/DayPicker';
import { useSheet } from '#context/SheetContext';
import { calendarDateOf, localMidnightOf } from '#domain/time/calendar';

/** Gives `askForDay(label, day)`, which opens on a calendar date and resolves with one, or nothing. */
export const useDayPicker = () => {
  const ask = useSheet();
  return async (label, day) => {
    const picked = await ask(DayPicker, { label, value: localMidnightOf(day) });
    return picked && calendarDateOf(picked);
  };
};
