const MARGIN = { top: 22, right: 24, bottom: 24, left: 36 };
const INSET = 20;
const ROOM = { score: 36, date: 64 };

const labelFormatOf = (when, locale) =>
  new Intl.DateTimeFormat(locale, {
    ...{ timeZone: 'UTC', month: 'short' },
    ...(when.length > 'yyyy-mm'.length && { day: 'numeric' }),
  });

/**
 * Where to draw a trend, on a screen or on paper: its `rules`, its `path` and its `dots`. A dot has
 * a `value` and a `date` only where there is room for them, counting back from the latest.
 */
export const plotTrend = (points, { width, height, locale }) => {
  const floor = Math.min(60, ...points.map(({ score }) => Math.floor(score / 20) * 20));
  const [left, right] = [MARGIN.left + INSET, width - MARGIN.right];
  const step = (right - left) / Math.max(points.length - 1, 1);
  const yOf = (score) =>
    MARGIN.top + ((100 - score) / (100 - floor)) * (height - MARGIN.top - MARGIN.bottom);
  const hasRoom = (index, room) => (points.length - 1 - index) % Math.ceil(room / step) === 0;
  const dates = labelFormatOf(points[0].when, locale);

  const dots = points.map(({ when, score }, index) => ({
    x: left + index * step,
    y: yOf(score),
    score,
    value: hasRoom(index, ROOM.score) && `${score}%`,
    date: hasRoom(index, ROOM.date) && dates.format(new Date(when)),
  }));
  return {
    dots,
    path: dots.map(({ x, y }, index) => `${index ? 'L' : 'M'}${x} ${y}`).join(''),
    rules: [100, (100 + floor) / 2, floor].map((score) => ({
      score,
      x: MARGIN.left,
      y: yOf(score),
    })),
  };
};
