import * as field from '#domain/input/fields';
import { endSchema, pauseSchema } from '#domain/schedule/seriesActions';
import { dayAfter, earliestOf } from '#domain/schedule/spans';
import { seriesAfter } from '#domain/schedule/impact';
import { useUser } from '#hooks/account/useAccount';
import { Impact, onwardFrom } from './Impact.jsx';

export const STOPS = {
  pause: {
    schema: pauseSchema,
    spanOf: (series, pause) => (pause.last_day ? pause : onwardFrom(pause.first_day, [series])),
  },
  end: {
    schema: endSchema.shape({ ends_on: field.calendarDate().required(field.REQUIRED) }),
    spanOf: (series, { ends_on }) =>
      onwardFrom(dayAfter(earliestOf([ends_on, series.ends_on])), [series]),
  },
};

/** How many jobs a pause or an end would cancel. */
export const StopImpact = ({ series, action, values }) => {
  const user = useUser();
  const { schema, spanOf } = STOPS[action];
  if (!schema.isValidSync(values)) return null;
  return (
    <Impact record={seriesAfter(user, series, action, values)} span={spanOf(series, values)} />
  );
};
