import { settingsPathOf } from '../../domain/kinds/notificationSettings.js';
import { idOf } from '../../domain/records/paths.js';
import { differingFields, pick } from '../../domain/shared/values.js';

const SETTINGS = ['muted_types', 'quiet_hours', 'notifications_read_at'];

const settingsIn = (profile) => {
  if (profile.erased || !('muted_types' in profile)) return [];
  const settings = pick(profile, [...SETTINGS, 'created_at']);
  return [{ ...settings, path: settingsPathOf(profile), user_id: profile.id }];
};

const invitationOf = async ({ id, invite_failed }, auth) => {
  const [login] = (await auth.getUsers([{ uid: id }])).users;
  if (login?.metadata.lastSignInTime) return 'accepted';
  // An invitation that hung left no mark at all.
  return invite_failed === false ? 'sent' : 'unsent';
};

// The old form queued name and phone together, so the untouched one would undo an admin's edit.
const withOnlyWhatChanged = (operation, { session, outbox }) => {
  const { path, order, values, loss } = operation;
  if (loss || !('full_name' in values) || session?.path !== path) return operation;
  const earlier = outbox.filter((each) => each.path === path && each.order < order && !each.loss);
  const shown = Object.assign({}, session, ...earlier.map((each) => each.values));
  const fields = differingFields(shown, values);
  return fields.length > 0 ? { ...operation, fields, values: pick(values, fields) } : [];
};

/** Notification settings leave the profile, which gains `username` and `invitation`. */
export const accounts = {
  server: {
    profiles: async (profile, { auth }) => {
      if (!('muted_types' in profile)) return null;
      return {
        fields: { invitation: profile.invitation ?? (await invitationOf(profile, auth)) },
        additions: settingsIn(profile),
      };
    },
  },
  copy: { profiles: settingsIn },
  records: {
    profiles: ({ muted_types, quiet_hours, notifications_read_at, invite_failed, ...profile }) => ({
      username: null,
      invitation: 'accepted',
      ...profile,
    }),
  },
  operations: {
    // Each setting was queued by itself, never with a name or a phone.
    profiles: (operation, phone) =>
      SETTINGS.some((field) => field in operation.values)
        ? { ...operation, path: settingsPathOf({ id: idOf(operation.path) }) }
        : withOnlyWhatChanged(operation, phone),
  },
};
