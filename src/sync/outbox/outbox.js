import pLimit from 'p-limit';
import { createStore } from '#utils/observable';
import { createDispatcher } from './dispatcher.js';
import { createLedger } from './ledger.js';
import { noticesOf } from './notices.js';
import { createOutboxStorage } from './outboxStorage.js';
import { createSettlement } from './settlement.js';

// Long enough for the screen to show a change before the work of sending it begins.
const DRAW_FIRST = 100;
const SETBACKS = ['unreachable', 'trouble', 'held'];

/** One user's unsent work: stored before it is shown, and kept until the server has answered. */
export const openOutbox = async ({
  userId,
  send,
  copy,
  storage,
  disk,
  clock,
  newId,
  report,
  widths,
}) => {
  const stored = createOutboxStorage({ storage, userId, makeRoom: copy.makeRoom });
  const ledger = createLedger();
  const inTurn = pLimit(1);
  const { operations, unreadableIds } = await stored.load();
  let lastOrder = operations.at(-1)?.order ?? 0;
  let lost = operations.filter(({ loss }) => loss);
  let isClosed = false;

  const notices = createStore({ list: noticesOf(lost), unreadable: unreadableIds.length });
  const setLost = (next) => {
    lost = next;
    notices.set({ list: noticesOf(lost) });
  };
  const closeNotice = (notice) => setLost(lost.filter(({ loss }) => loss.id !== notice.id));

  const onLost = (more) => setLost([...lost, ...more]);
  const { settle, forget, followersOf } = createSettlement({
    ledger,
    stored,
    copy,
    disk,
    clock,
    onLost,
  });

  const attempt = async (operation, controls) => {
    const result = await send(operation, controls);
    if (isClosed || SETBACKS.includes(result.outcome)) return result;
    try {
      await settle(operation, result);
      return { outcome: 'settled' };
    } catch (error) {
      report(error);
      return { outcome: 'trouble' };
    }
  };
  const dispatcher = createDispatcher({ ledger, attempt, clock, widths });

  /**
   * Stores all of the drafts or none, and resolves once they are safe on the phone. It still stores
   * after closing, for a photo that was being taken as the session ended.
   */
  const add = (drafts) =>
    inTurn(async () => {
      const added = drafts.map((draft) => ({
        fields: [],
        refs: [],
        tapped_at: clock.now(),
        ...draft,
        id: newId(),
        user_id: userId,
        order: (lastOrder += 1),
      }));
      if (added.length === 0) return added;
      await stored.save(added).catch(async (error) => {
        await stored.remove(added.map(({ id }) => id)).catch(report);
        throw error;
      });
      added.forEach(ledger.put);
      clock.after(DRAW_FIRST, () => added.forEach(dispatcher.send));
      return added;
    });

  operations.filter(({ loss }) => !loss).forEach(ledger.put);
  if (unreadableIds.length > 0) report(new Error('The outbox holds an entry that cannot be read.'));
  dispatcher.wake();

  return {
    ledger,
    notices,
    add,
    wake: dispatcher.wake,

    retry: (id) => {
      if (ledger.statusOf(id).state === 'failed')
        ledger.setStatus(id, { state: 'waiting', tries: 0 });
      dispatcher.wake();
    },

    holdsFile: (name) =>
      [...ledger.items().map(({ operation }) => operation), ...lost].some(
        ({ media }) => media === name,
      ),

    /** What else would go if this operation were discarded. */
    followersOf,

    discard: async (id) => {
      const operation = ledger.get(id);
      if (!operation) return;
      dispatcher.abort(operation);
      await forget([...followersOf(operation), operation]);
      dispatcher.wake();
    },

    /** As new operations, because the server would answer the old ones from their receipts. */
    sendAgain: async (notice, replacements = notice.operations) => {
      await add(replacements.map(({ loss, ...draft }) => draft));
      await stored.remove(notice.operations.map(({ id }) => id));
      closeNotice(notice);
    },

    dismiss: async (notice) => {
      await forget(notice.operations);
      closeNotice(notice);
    },

    dismissUnreadable: async () => {
      await stored.remove(unreadableIds);
      notices.set({ unreadable: 0 });
    },

    close: () => {
      dispatcher.close();
      return inTurn(() => (isClosed = true));
    },
  };
};
