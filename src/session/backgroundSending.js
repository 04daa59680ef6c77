import pLimit from 'p-limit';
import { MINUTE } from '#domain/time/durations';
import { i18n } from '#i18n/i18n';

const REMIND_AFTER = 30 * MINUTE;

/**
 * Sends unsent work from a pocket, and tells its user if that has not worked. A run drains the
 * session's own outbox, so there is never a second sender. The situations:
 *   inFront    the app is on screen, and its banner says what waits
 *   left       it was left with work unsent
 *   launched   it was started with work unsent, perhaps by the system: what was arranged stands
 *   sent       nothing waits
 *   signedOut  nothing can be sent, so a reminder that is on its way is still true
 */
export const createBackgroundSending = ({
  session,
  services: { background, lifecycle, report },
}) => {
  const inTurn = pLimit(1);
  let presence = 'launched';
  let situation = null;
  let stopWatchingOutbox;

  const ARRANGEMENTS = {
    inFront: () => background.withdrawReminder(),
    left: () =>
      Promise.all([
        background.startRuns(),
        background.remindAfter(REMIND_AFTER, {
          title: i18n.t('sync:reminder.title'),
          body: i18n.t('sync:reminder.body'),
        }),
      ]),
    launched: () => {},
    // In this order, because stopping the runs may end the one that is doing this.
    sent: () => background.withdrawReminder().then(background.stopRuns),
    signedOut: () => background.stopRuns(),
  };

  const outbox = () => session.get().workspace?.outbox;

  const situationNow = () => {
    if (presence === 'inFront') return presence;
    if (!outbox()) return 'signedOut';
    return outbox().ledger.workCount() > 0 ? presence : 'sent';
  };

  const arrange = () => {
    if (!session.get().isReady || situation === situationNow()) return;
    situation = situationNow();
    inTurn(ARRANGEMENTS[situation]).catch(report);
  };

  return {
    /** `opening` resolves once the stored session, if there is one, is open. */
    start: (opening) => {
      background.onRun(async () => {
        await opening;
        await outbox()?.drain();
        await inTurn(() => {});
        return !outbox()?.ledger.size();
      });
      session.subscribe(() => {
        stopWatchingOutbox?.();
        stopWatchingOutbox = outbox()?.ledger.subscribe(arrange);
        arrange();
      });
      lifecycle.onChange((isActive) => {
        presence = isActive ? 'inFront' : 'left';
        arrange();
        // Android stops timers with the screen, so whatever waits for one goes now.
        if (!isActive) outbox()?.wake();
      });
    },
  };
};
