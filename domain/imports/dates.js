const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const THREE_PARTS = /^([a-z]+|\d+)\W+([a-z]+|\d+)\W+(\d+)/i;

const monthOf = (part) => Number(part) || MONTHS.indexOf(part.slice(0, 3).toLowerCase()) + 1;
const yearOf = (part) => (part.length === 2 ? `${part < 50 ? 20 : 19}${part}` : part);
const padded = (number) => String(number).padStart(2, '0');

/** The calendar dates that a cell may mean, with its month before its day first. */
const readingsOf = (cell) => {
  const [, a, b, c] = THREE_PARTS.exec(cell) ?? [];
  if (!a) return [];
  const reading = (year, month, day) => `${yearOf(year)}-${padded(monthOf(month))}-${padded(day)}`;
  return (/^\d{4}$/.test(a) ? [reading(a, b, c)] : [reading(c, a, b), reading(c, b, a)]).filter(
    (date) => /^\d{4}-(0[1-9]|1[0-2])-[0-3]\d$/.test(date),
  );
};

/** Whether a cell holds a date after `today`. Under a Spanish heading, its day may come first. */
export const isStillToCome = (cell, heading, today) => {
  const readings = readingsOf(cell).slice(0, /fecha|baja/i.test(heading) ? 2 : 1);
  return readings.length > 0 && readings.every((date) => date > today);
};
