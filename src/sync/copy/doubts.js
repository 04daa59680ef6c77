/**
 * The paths at which the phone may be wrong. A doubt ends with an answer that was asked for after
 * it was raised, and costs a read only while something is held there. A record that is wanted is
 * read although nothing is.
 */
export const createDoubts = ({ records, mark }) => {
  const raisedAt = new Map();
  const wanted = new Set();
  return {
    raise: (path) => raisedAt.set(path, mark()),
    want: (path) => wanted.add(path),
    clear: (path, askedAt) => {
      wanted.delete(path);
      if (askedAt > raisedAt.get(path)) raisedAt.delete(path);
    },
    open: () => [...raisedAt.keys()].filter((path) => records.within(path).length > 0),
    wanted: () => [...wanted].filter((path) => !records.find(path)),
  };
};
