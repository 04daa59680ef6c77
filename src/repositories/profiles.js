import { thumbnailKeyOf } from '#domain/files/thumbnails';
import { ownProfileSchema } from '#domain/kinds/profiles';
import { DIRECTORY } from '#sync/copy/querySpec';
import { changeOperation, updateOperation } from '#sync/outbox/operations';
import { equalTo } from './filters.js';
import { photoOperations } from './photos.js';

export const allProfiles = { path: 'profiles', orderBy: ['full_name', 'asc'] };

export const staffDirectory = { ...allProfiles, keep: DIRECTORY, where: equalTo({ active: true }) };

export const formerStaffPages = { path: 'formerStaff', orderBy: ['number', 'asc'] };

const update = ({ user }, values) =>
  updateOperation(user, ownProfileSchema.pick(Object.keys(values)).validateSync(values));

// An avatar is never shown larger than a thumbnail, so that is all that is stored of it.
const smallestOf = ({ thumbnail_bytes, ...photo }) =>
  thumbnail_bytes
    ? { ...photo, media: thumbnailKeyOf(photo.media), size_bytes: thumbnail_bytes }
    : photo;

export const profileOperations = {
  update,
  // An admin can change these too, so the server judges each field.
  edit: (context, profile, values) => changeOperation(profile, 'edit', values),
  setAvatar: (context, photo) => {
    const avatar = photoOperations.add(context, context.user, smallestOf(photo));
    return [avatar, { ...update(context, { avatar_path: avatar.path }), refs: [avatar.path] }];
  },
};
