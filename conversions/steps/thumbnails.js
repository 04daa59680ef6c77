const withNoThumbnail = (photo) => ({ thumbnail_bytes: null, ...photo });

// A crew's phone checks each of its ticket's photos against its size before keeping it.
const withSizes = async ({ ticket }, { db }) => {
  if (!ticket || ticket.photos.every((photo) => 'size_bytes' in photo)) return null;
  const stored = await db.getAll(...ticket.photos.map(({ path }) => db.doc(path)));
  const photos = ticket.photos
    .map((photo, at) => withNoThumbnail({ ...photo, size_bytes: stored[at].get('size_bytes') }))
    .filter(({ size_bytes }) => size_bytes);
  return { fields: { ticket: { ...ticket, photos } } };
};

/** Thumbnails are made by the phone that takes a photo, so earlier photos have none. */
export const thumbnails = {
  server: { workOrders: withSizes },
  records: { photos: withNoThumbnail },
  operations: {
    photos: (operation) =>
      operation.media ? { ...operation, values: withNoThumbnail(operation.values) } : operation,
  },
};
