import { endOfGrants, grantsFrom } from '#domain/guides/grants';
import { isDeskStaff } from '#domain/people/roles';
import { MINUTE } from '#domain/time/durations';
import { soon, stoppable } from '#utils/pacing';

/** Names the list of a user's own guides. */
export const OWN_GUIDES = { path: 'guides', keep: 'ownGuides' };

/**
 * Takes a guide off a phone that cannot hear that its grant ran out. The server lengthens a grant
 * only at its end, so later work that the phone holds counts too. This returns how to stop.
 */
export const dropLapsedGuides = ({ user, copy, reads, lifecycle, ...services }) => {
  if (isDeskStaff(user)) return () => {};
  const clock = stoppable(services.clock);
  const dropped = [];
  const heldIn = (collection) => [...copy.known(collection).values()];

  const look = () => {
    const jobs = ['workOrders', 'tickets'].flatMap(heldIn);
    for (const { id, path, grants } of heldIn('guides')) {
      const end = endOfGrants([...grants, ...grantsFrom(jobs, id)], user.id);
      if (end > clock.now() || reads.isLive(OWN_GUIDES)) lookLater();
      else {
        dropped.push(path);
        copy.answerRecord(path, null, copy.mark());
      }
    }
  };

  // The clock may have been wrong, so the server has the last word.
  const askAgain = () => {
    for (const path of reads.isLive(OWN_GUIDES) ? dropped.splice(0) : []) {
      if (!copy.find(path)) copy.forget(path);
    }
  };

  // By the minute, because a timer knows nothing of sleep or of a clock that was set.
  const lookLater = soon(clock, MINUTE, look);
  const stops = [
    copy.onChange(lookLater),
    lifecycle.onChange(look),
    reads.subscribe(askAgain),
    clock.stop,
  ];
  look();
  return () => stops.forEach((stop) => stop());
};
