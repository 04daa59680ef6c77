import pLimit from 'p-limit';
import { FORMAT } from '#domain/records/format';
import { collectionOf, kindNameOf } from '#domain/records/paths';
import { createStore } from '#utils/observable';

const BLANK = { values: null, texts: null, seen: {}, files: [], arrivals: [] };

// Navigation's own params, which only say which of a screen's tabs is in front.
const TAB_PARAMS = ['screen', 'params', 'path', 'initial', 'pop'];

const nameOf = ({ name, params = {} }) => {
  const given = Object.entries(params).filter(
    ([key, value]) => value != null && !TAB_PARAMS.includes(key),
  );
  return [name, ...given.sort()].join();
};

const prefixOf = (userId) => `draft/${FORMAT}/${userId}/`;

export const draftKeyOf = (userId, route) => prefixOf(userId) + nameOf(route);

const holdsWork = (draft) => Boolean(draft?.values || draft?.texts || draft?.files.length);

const holdsGuide = ({ seen = {} }) =>
  Object.keys(seen).some((path) => kindNameOf(path) === 'guides');

/**
 * Discards the drafts that show a building's codes, of an author who is not signed in. A refused
 * sign-in tells only their e-mail, and not their id.
 */
export const discardGuidesOf = async (storage, { id, email }) => {
  for (const key of (await storage.getAllKeys()).filter((each) => each.startsWith('draft/'))) {
    const draft = await storage
      .getItem(key)
      .then(JSON.parse)
      .catch(() => null);
    const isTheirs = id ? key.startsWith(prefixOf(id)) : draft?.email === email;
    if (draft && isTheirs && holdsGuide(draft)) await storage.removeItem(key);
  }
};

/**
 * What a user has typed or photographed on an open screen and not yet saved, kept in case the system
 * ends the app. A draft belongs to a route, and holds:
 *   values     what has been entered in its form
 *   texts      what has been typed outside a form, by name: a comment, a dialog's note
 *   seen       the records being edited, by path, as they were when the user began
 *   files      the names of what has been collected on the disk
 *   arrivals   those files, for as long as the form has not taken them into its values
 *   isLasting  leaving its screen does not discard it: it `isSetAside` until that is opened again
 */
export const openDrafts = async ({ user, outbox, storage, disk, clock, report }) => {
  const prefix = prefixOf(user.id);
  const keyOf = (route) => draftKeyOf(user.id, route);
  const inTurn = pLimit(1);
  const [stored, drafts] = [new Map(), new Map()];
  const setAside = createStore({ list: [] });
  const barred = new Set();
  let isClosed = false;

  for (const key of (await storage.getAllKeys()).filter((each) => each.startsWith(prefix))) {
    const draft = await storage.getItem(key).then(JSON.parse).catch(report);
    if (draft) stored.set(key, draft);
  }

  // On a full disk the form still works, and says so when it is saved.
  const store = (key) =>
    inTurn(async () => {
      const draft = holdsWork(drafts.get(key)) && !barred.has(key) ? drafts.get(key) : undefined;
      if (draft === stored.get(key)) return;
      await (draft ? storage.setItem(key, JSON.stringify(draft)) : storage.removeItem(key));
      stored.set(key, draft);
    }).catch(() => {});

  // What was read in one role is not kept in another.
  for (const [key, draft] of stored) {
    drafts.set(key, draft.role === user.role ? draft : { ...draft, seen: {}, role: user.role });
    await store(key);
  }

  const inOrderOpened = () =>
    [...drafts.values()].filter(holdsWork).sort((a, b) => a.openedAt - b.openedAt);
  const listSetAside = () =>
    setAside.set({ list: inOrderOpened().filter(({ isSetAside }) => isSetAside) });
  listSetAside();

  const discard = async ([key, { files, isSetAside }]) => {
    drafts.delete(key);
    if (isSetAside) listSetAside();
    await store(key);
    const unqueued = files.filter((name) => !outbox.holdsFile(name));
    await Promise.all(unqueued.map((name) => disk.removeFolder(collectionOf(name))));
  };

  const of = (route) => ({ ...BLANK, ...drafts.get(keyOf(route)) });

  /** Resolves once the change would survive a restart. */
  const keep = ({ name, params }, patch) => {
    const route = { name, params };
    const key = keyOf(route);
    const { role, email } = user;
    drafts.set(key, { openedAt: clock.now(), ...of(route), ...patch, route, role, email });
    return store(key);
  };

  const followScreen = async ([key, draft], isLeft) => {
    if (isLeft && !draft.isLasting) return discard([key, draft]);
    if (isLeft === Boolean(draft.isSetAside)) return undefined;
    const storing = keep(draft.route, { isSetAside: isLeft });
    listSetAside();
    return storing;
  };

  return {
    /** The routes that were open with unsaved work, in the order in which they were opened. */
    routes: () =>
      inOrderOpened()
        .filter(({ isSetAside }) => !isSetAside)
        .map(({ route }) => route),

    /** A store of the `list` of drafts that are set aside. */
    setAside,

    of,
    keep,

    addFile: (route, file) => {
      const { files, arrivals } = of(route);
      return keep(route, { files: [...files, file.media], arrivals: [...arrivals, file] });
    },

    takeArrivals: (route) => {
      const { arrivals } = of(route);
      keep(route, { arrivals: [] });
      return arrivals;
    },

    discard: (route) => discard([keyOf(route), of(route)]),

    /** Discards those that show a building's codes. A form that is still open cannot store them again. */
    discardGuides: () => {
      const secret = [...drafts].filter(([, draft]) => holdsGuide(draft));
      for (const [key] of secret) barred.add(key);
      return Promise.all(secret.map(discard));
    },

    /** Sets aside the drafts of screens that were left, or discards them with their unqueued files. */
    keepOnly: async (openRoutes) => {
      const open = openRoutes.map(keyOf);
      if (!isClosed)
        await Promise.all(
          [...drafts].map((entry) => followScreen(entry, !open.includes(entry[0]))),
        );
    },

    close: () => {
      isClosed = true;
      return inTurn(() => {});
    },
  };
};
