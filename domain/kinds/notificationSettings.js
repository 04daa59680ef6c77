import { array, object, string } from 'yup';
import * as field from '../input/fields.js';
import { personIn } from '../records/readers.js';
import { NOTIFICATION_TYPES } from './notifications.js';

const clockTime = () =>
  string()
    .required()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/);

/** One for each person, under their id. It lies apart from the profile, which every phone follows. */
export const notificationSettings = {
  owner: 'user_id',
  schema: object({
    muted_types: array(field.choice(NOTIFICATION_TYPES)).required().default([]),
    quiet_hours: object({ from: clockTime(), to: clockTime(), zone: field.requiredText(64) })
      .nullable()
      .default(null),
    notifications_read_at: field.time(),
  }),
  readers: [personIn('user_id')],
};

export const settingsPathOf = ({ id }) => `notificationSettings/${id}`;

export const usualSettingsOf = ({ id }) => ({
  ...notificationSettings.schema.getDefault(),
  user_id: id,
});
