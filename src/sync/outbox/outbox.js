import pLimit from 'p-limit';
import { FAILURE } from '#domain/changes/outcomes';
import { createStore } from '#utils/observable';
import { followersOf } from './dependencies.js';
import { createDispatcher } from './dispatcher.js';
import { createLedger } from './ledger.js';
import { noticesOf } from './notices.js';
import { isDeletion } from './operations.js';
import { createOutboxStorage } from './outboxStorage.js';
import { foresee } from './overlay.js';
import { UNREACHABLE, isSetback } from './retryPolicy.js';
import { createSender } from './sender.js';
import { createSettlement } from './settlement.js';

// Long enough for the screen to show a change before the work of sending it begins.
const DRAW_FIRST = 100;

/**
 * One user's unsent work: stored before it is shown, and kept until the server has answered.
 * `onRequest` is called as each request sets out, and what it returns hears whether it was answered.
 */
export const openOutbox = async ({ user, copy, onRequest, limits, ...services }) => {
  const { storage, disk, clock, newId, report } = services;
  const userId = user.id;
  const send = createSender({ ...services, userId });
  const stored = createOutboxStorage({ storage, userId, makeRoom: copy.makeRoom });
  const ledger = createLedger();
  const inTurn = pLimit(1);
  const { operations, unreadableIds } = await stored.load();
  let lastOrder = operations.at(-1)?.order ?? 0;
  let lost = operations.filter(({ loss }) => loss);
  let isClosed = false;

  const notices = createStore({
    list: noticesOf(lost),
    unreadable: unreadableIds.length,
    isOutdated: false,
  });
  const setLost = (next) => {
    lost = next;
    notices.set({ list: noticesOf(lost) });
  };
  const closeNotice = (notice) =>
    setLost(lost.filter(({ id }) => !notice.operations.some((closed) => closed.id === id)));

  const onLost = (more) => setLost([...lost, ...more]);
  const { settle, forget } = createSettlement({ ledger, stored, copy, disk, clock, onLost });

  const noteWhetherServed = ([{ type }], { verdicts: [verdict] }) => {
    const isOutdated = verdict.reason === 'outdated';
    const isKnown = isOutdated || (type === 'change' && !isSetback(verdict));
    if (isKnown && isOutdated !== notices.get().isOutdated) notices.set({ isOutdated });
  };

  const attempt = async (batch, controls) => {
    const onAnswered = onRequest?.();
    const answer = await send(batch, controls);
    if (isClosed) return answer.verdicts;
    onAnswered?.(!answer.verdicts.includes(UNREACHABLE));
    noteWhetherServed(batch, answer);
    try {
      await settle(batch, answer);
      return answer.verdicts;
    } catch (error) {
      report(error);
      return batch.map(() => FAILURE);
    }
  };
  const dispatcher = createDispatcher({ ledger, attempt, clock, limits });

  // A withdrawal goes where its photo stood in the queue, so that no later Complete counts that photo.
  const placeTakenBy = ({ withdraws, order, path }) =>
    withdraws && (order ?? ledger.at(path)[0]?.order);

  const dropWithdrawnBy = async (candidates) => {
    const withdrawn = candidates
      .filter(({ withdraws }) => withdraws)
      .flatMap(({ path }) => ledger.at(path).filter((operation) => !isDeletion(operation)));
    if (withdrawn.length > 0) await forget(withdrawn).catch(report);
  };

  /**
   * Stores all of the drafts or none, and resolves once they are safe on the phone. It still stores
   * after closing, for a photo that was being taken as the session ended.
   */
  const add = (drafts) =>
    inTurn(async () => {
      const numbered = drafts.map((draft) => ({
        fields: [],
        refs: [],
        tapped_at: clock.now(),
        ...draft,
        id: newId(),
        user_id: userId,
        order: placeTakenBy(draft) || (lastOrder += 1),
      }));
      const added = foresee(numbered, { copy, ledger, actor: user });
      if (added.length === 0) return added;
      await stored.save(added).catch(async (error) => {
        await stored.remove(added.map(({ id }) => id)).catch(report);
        throw error;
      });
      ledger.put(added);
      added.filter(isDeletion).forEach(({ path }) => dispatcher.abortUpload(path));
      await dropWithdrawnBy(added);
      clock.after(DRAW_FIRST, dispatcher.sendReady);
      return added;
    });

  const queued = operations.filter(({ loss }) => !loss);
  ledger.put(queued);
  await dropWithdrawnBy(queued);
  if (unreadableIds.length > 0) report(new Error('The outbox holds an entry that cannot be read.'));
  dispatcher.wake();

  return {
    ledger,
    notices,
    add,

    /** Tries everything now: on a reconnect, on coming to the front, and for Retry. */
    wake: dispatcher.wake,

    /** Tries everything now, and resolves once all that can go has gone. */
    drain: dispatcher.drain,

    holdsFile: (name) => ledger.needsFile(name) || lost.some(({ media }) => media === name),

    /** What else would go if this operation were discarded. */
    followersOf: (operation) => followersOf(ledger, operation),

    /** `closing` are drafts that tell the server of it, before whatever waited for it goes. */
    discard: async (id, closing = []) => {
      const operation = ledger.get(id);
      if (!operation) return;
      await forget([...followersOf(ledger, operation), operation]);
      await add(closing).finally(() => {
        if (operation.type === 'upload') dispatcher.abortUpload(operation.path);
        dispatcher.wake();
      });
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

    /** Resolves once what was being added is stored. */
    close: () => {
      isClosed = true;
      dispatcher.close();
      return inTurn(() => {});
    },
  };
};
