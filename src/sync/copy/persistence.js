import pLimit from 'p-limit';
import { oncePerObject } from '#domain/shared/remembering';
import { uniqueBy } from '#domain/shared/values';
import { MINUTE } from '#domain/time/durations';
import { createStore } from '#utils/observable';
import { soon } from '#utils/pacing';
import { openCopyStorage } from './copyStorage.js';
import { isRead } from './lists.js';
import { DIRECTORY, keyOf } from './querySpec.js';
import { firstWithin } from './retention.js';

const SAVE_DELAY = 200;

// No phone says how much room it has, so the copy learns that from a write that fails. It then
// leaves this much for the outbox and drafts, and tries for more after a while.
const ROOM_TO_LEAVE = 1_000_000;
const SHORTAGE_SPAN = 30 * MINUTE;

// Every save goes over every record, and few of them have changed.
const entryOn = (shelf) => oncePerObject((record) => [`${shelf}/${record.path}`, record]);
const SHELVES = { first: entryOn('first'), later: entryOn('later') };
const shelved = (shelf, records) => records.map(SHELVES[shelf]);

/** Restores the copy and keeps it saved. It resolves with all but the directories in memory. */
export const persistCopy = async ({ records, lists, doubts, retention, emit, ...services }) => {
  const { clock } = services;
  const saved = await openCopyStorage(services);
  const room = createStore({ isShort: false });
  const inTurn = pLimit(1);
  let shortage = null;
  // The specs of the directories that are not wholly in storage for want of room.
  let cut = [];
  let nextFlush = null;
  let isClosed = false;

  // iOS writes keys one by one, so a list is believed only if it has as many rows as when saved.
  const restore = async (shelf, notes) => {
    const restored = (await saved.readRecords(shelf)).sort((a, b) => a.updated_at - b.updated_at);
    for (const record of restored.filter(({ path }) => !records.find(path)))
      records.put({ record, askedAt: 0, arrivedAt: 0 });
    for (const { list, size, doubted } of notes) {
      if (list && !lists.get(list.spec) && lists.rowsOf(list).length === size)
        lists.note(list.spec, list);
      doubted?.forEach((path) => doubts.raise(path));
    }
    emit();
  };

  const noteOf = ({ askedAt, expiredAt, tally, ...list }) => [
    `notes/${keyOf(list.spec)}`,
    JSON.stringify({
      list: { ...list, tally: tally && { ...tally, isExact: undefined } },
      size: lists.rowsOf(list).length,
    }),
  ];

  const planSave = ({ own, directories, browsed }, bytes) => {
    const fitting = firstWithin([...directories, ...browsed], bytes);
    const staying = new Set([...own, ...fitting]);
    const asStored = (list) => lists.shortened(list, (row) => staying.has(row));
    const isCut = (list) => list.spec.keep === DIRECTORY && asStored(list) !== list;
    const stillCut = cut.filter((spec) => !isRead(lists.get(spec)));
    const specs = [
      ...stillCut,
      ...lists
        .all()
        .filter(isCut)
        .map(({ spec }) => spec),
    ];
    cut = uniqueBy(specs, keyOf);
    const doubted = doubts.open();
    return [
      ...shelved('first', own),
      ...shelved('later', fitting.slice(0, directories.length)),
      ...shelved('first', fitting.slice(directories.length)),
      ...(doubted.length > 0 ? [['notes/doubts', JSON.stringify({ doubted })]] : []),
      ...(cut.length > 0 ? [['notes/cut', JSON.stringify({ cut })]] : []),
      ...lists
        .all()
        .flatMap((list) => asStored(list) ?? [])
        .map(noteOf),
    ];
  };

  const roomLeft = () => (clock.now() < shortage?.until ? shortage.bytes : Infinity);

  // Own work never gives way.
  const giveWay = ({ directories, browsed }) => {
    const taken = saved.bytesOf([...shelved('later', directories), ...shelved('first', browsed)]);
    const bytes = Math.max(0, Math.min(taken, roomLeft()) - ROOM_TO_LEAVE);
    shortage = { bytes, until: clock.now() + SHORTAGE_SPAN };
  };

  const save = async ({ mustGiveWay = false } = {}) => {
    if (isClosed) return;
    const ranks = retention.tidy();
    if (mustGiveWay) giveWay(ranks);
    const bytes = roomLeft();
    const entries = planSave(ranks, bytes);
    if (ranks.hasEvicted) emit();
    const isSaved = await saved.save(entries).then(
      () => true,
      () => false,
    );
    if (!isSaved && bytes > 0) return save({ mustGiveWay: true });
    const isShort = !isSaved || cut.length > 0;
    if (isShort !== room.get().isShort) room.set({ isShort });
  };

  const flush = () =>
    (nextFlush ??= inTurn(() => {
      nextFlush = null;
      return save();
    }));

  const notes = await saved.readNotes();
  cut = notes.flatMap((note) => note.cut ?? []);
  room.set({ isShort: cut.length > 0 });
  await restore('first', notes);
  const loaded = inTurn(() => restore('later', notes));

  return {
    /** Resolves once the directories are in memory too. */
    loaded,
    isNew: saved.wasEmpty,
    /** `isShort` while something that should work with no signal could not be stored. */
    room,
    flush,
    saveSoon: soon(clock, SAVE_DELAY, flush),
    makeRoom: () => inTurn(() => save({ mustGiveWay: true })),
    close: () => {
      isClosed = true;
      return inTurn(() => {});
    },
  };
};
