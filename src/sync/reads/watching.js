import { edgeOf, keyOf } from '../copy/querySpec.js';

/** Gives `watch(spec)`, which keeps one record or a short list true by a listener of its own. */
export const createWatching = ({ copy, listeners }) => {
  // The rules end a listener on a record that goes out of sight, and the record may come back.
  const ended = new Map();
  copy.onChange(({ after }) => {
    const spec = ended.get(after?.path);
    if (ended.delete(after?.path)) listeners.restart(keyOf(spec));
  });

  return (spec, { onAnswer, onLive } = {}) => {
    const { path, id, limit } = spec;
    const onRecords = (rows, askedAt) => {
      const edge = edgeOf(spec, rows, limit);
      copy.answer(spec, { rows, edge }, askedAt);
      if (id && rows.length === 0) ended.set(`${path}/${id}`, spec);
      onAnswer?.(rows);
    };
    return listeners.listen(keyOf(spec), () => ({ spec, range: { limit }, onRecords }), onLive);
  };
};
