import { captionSchema, isOwnUnsent } from '#domain/kinds/photos';
import {
  changeOperation,
  createOperation,
  subjectOf,
  updateOperation,
} from '#sync/outbox/operations';

export const photoOperations = {
  /** `photo` is one that the media intake has put on the disk. */
  add: ({ user, newId }, parent, { media, ...photo }) =>
    createOperation(user, `${parent.path}/photos/${newId()}`, photo, {
      media,
      subject: subjectOf(parent),
    }),
  caption: (context, parent, photo, values) =>
    updateOperation(photo, captionSchema.validateSync(values), { subject: subjectOf(parent) }),
  remove: ({ user }, parent, photo) => {
    const extras = { subject: subjectOf(parent), withdraws: isOwnUnsent(user, photo) };
    return changeOperation(photo, 'delete', {}, extras);
  },
};
