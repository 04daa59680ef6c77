import { seriesAfter } from '#domain/schedule/impact';
import { useUser } from '#hooks/account/useAccount';
import { useConfirm } from '#hooks/app/useConfirm';
import { useSeriesActions } from '#hooks/schedule/useSchedule';
import { Impact, onwardFrom } from './Impact.jsx';

/**
 * Gives `change(series, action, input, { from, question })`, which says how many jobs that touches
 * from that day on, and queues it if the user agrees. It resolves with false if they do not.
 */
export const useChangeSeries = () => {
  const [user, confirm, actions] = [useUser(), useConfirm(), useSeriesActions()];
  return async (series, action, input, { from, question }) => {
    const changed = seriesAfter(user, series, action, input);
    const note = <Impact record={changed} span={onwardFrom(from, [series, changed])} />;
    return (await confirm(`schedule:${question}`, { note }))
      ? actions[action](series, input)
      : false;
  };
};
