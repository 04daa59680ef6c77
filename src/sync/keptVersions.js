import { Problem } from '#domain/shared/Problem';

/**
 * Keeps a file, rather than one version of it: when a kept version is renewed or deleted, the
 * current one is fetched in its place. One that fails to come waits for `retry`.
 */
export const followKeptVersions = ({ state, keep, remove, copy, reads, report }) => {
  const tried = new Set();
  const heirs = new Set();

  const look = (id) => {
    reads.want(`files/${id}`);
    return copy.find(`files/${id}`);
  };
  const currentOf = (file) => (file?.superseded ? currentOf(look(file.successor_id)) : file);

  const fetchOnce = async (file, inPlaceOf) => {
    if (!file || file.deleted || tried.has(file.id)) return;
    tried.add(file.id);
    try {
      if (!state.get().kept[file.id]) await keep(file, inPlaceOf);
      if (inPlaceOf && state.get().kept[file.id]) await remove(inPlaceOf);
      heirs.delete(file.id);
      if (state.get().kept[file.id]) tried.delete(file.id);
    } catch (error) {
      if (!(error instanceof Problem)) report(error);
    }
  };

  const check = () => {
    heirs.forEach((id) => fetchOnce(look(id)));
    for (const { file } of Object.values(state.get().kept)) {
      const latest = copy.find(file.path);
      if (latest?.superseded) fetchOnce(currentOf(latest), file.id);
    }
  };

  check();
  return {
    /** Is told of a kept version's tombstone. */
    inheritFrom: ({ successor_id, replaces_id }) => {
      const heir = successor_id ?? replaces_id;
      if (heir) heirs.add(heir);
    },
    retry: () => {
      tried.clear();
      check();
    },
    close: copy.subscribe(check),
  };
};
