// A record is known by its Firestore path: `tickets/<id>` or `tickets/<id>/comments/<id>`.

export const ID_PATTERN = /^[A-Za-z0-9-]{1,64}$/;

export const idOf = (path) => path.slice(path.lastIndexOf('/') + 1);

/** `tickets/<id>/comments` for a comment. */
export const collectionOf = (path) => path.slice(0, path.lastIndexOf('/'));

/** `comments` for a comment. */
export const kindNameOf = (path) => idOf(collectionOf(path));

/** The top-level record that a path belongs to, which may be itself. */
export const rootOf = (path) => {
  const end = path.indexOf('/', path.indexOf('/') + 1);
  return end === -1 ? path : path.slice(0, end);
};

export const isWithin = (path, ancestor) => path === ancestor || path.startsWith(`${ancestor}/`);
