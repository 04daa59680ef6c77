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
  // A run takes its turn among the requests to start and stop runs, so none is stopped midway.
  const runs = pLimit(1);
  const reminders = pLimit(1);
  let presence = 'launched';
  let situation = null;
  let stopWatchingOutbox;

  const remind = () =>
    background.remindAfter(REMIND_AFTER, {
      title: i18n.t('sync:reminder.title'),
      body: i18n.t('sync:reminder.body'),
    });

  const ARRANGEMENTS = {
    inFront: () => [reminders(background.withdrawReminder)],
    left: () => [reminders(remind), runs(background.startRuns)],
    launched: () => [],
    sent: () => [reminders(background.withdrawReminder), runs(background.stopRuns)],
    signedOut: () => [runs(background.stopRuns)],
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
    Promise.all(ARRANGEMENTS[situation]()).catch(report);
  };

  return {
    /** `opening` resolves once the stored session, if there is one, is open. */
    start: (opening) => {
      const run = async () => {
        await opening;
        await outbox()?.drain();
        await reminders(() => {});
        return !outbox()?.ledger.size();
      };
      background.onRun(() => runs(run));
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
