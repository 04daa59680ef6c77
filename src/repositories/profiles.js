import { ownProfileSchema } from '#domain/kinds/profiles';
import { changeOperation, updateOperation } from '#sync/outbox/operations';
import { photoOperations } from './photos.js';

export const staffDirectory = {
  path: 'profiles',
  keep: 'directory',
  orderBy: ['full_name', 'asc'],
};

const update = ({ user }, values) =>
  updateOperation(user, ownProfileSchema.pick(Object.keys(values)).validateSync(values));

export const profileOperations = {
  update,
  // An admin can change these too, so the server judges each field.
  edit: (context, profile, values) => changeOperation(profile, 'edit', values),
  setAvatar: (context, photo) => {
    const avatar = photoOperations.add(context, context.user, photo);
    return [avatar, { ...update(context, { avatar_path: avatar.path }), refs: [avatar.path] }];
  },
};
