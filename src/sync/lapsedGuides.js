import { endOfGrants, grantsFrom } from '#domain/guides/grants';
import { isDeskStaff } from '#domain/people/roles';
import { MINUTE } from '#domain/time/durations';
import { soon, stoppable } from '#utils/pacing';

/**
 * Takes a guide off a phone that has not heard that its grant ran out. The server lengthens a grant
 * only at its end, so later work that the phone holds counts too. This returns how to stop.
 */
export const dropLapsedGuides = ({ user, copy, lifecycle, ...services }) => {
  if (isDeskStaff(user)) return () => {};
  const clock = stoppable(services.clock);
  const heldIn = (collection) => [...copy.known(collection).values()];

  const look = () => {
    const jobs = ['workOrders', 'tickets'].flatMap(heldIn);
    for (const { id, path, grants } of heldIn('guides')) {
      const end = endOfGrants([...grants, ...grantsFrom(jobs, id)], user.id);
      if (end > clock.now()) lookLater();
      else copy.answerRecord(path, null, copy.mark());
    }
  };

  // By the minute, because a timer knows nothing of sleep or of a clock that was set.
  const lookLater = soon(clock, MINUTE, look);
  const stops = [copy.onChange(lookLater), lifecycle.onChange(look), clock.stop];
  look();
  return () => stops.forEach((stop) => stop());
};
