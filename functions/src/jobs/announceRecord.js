import { tasksOf } from '../../../domain/jobs/checklist.js';
import { hasTime, wasWorkedAnyway } from '../../../domain/jobs/visits.js';
import { tell } from '../notifications/announce.js';

const story = (event, to, facts) => ({
  news: [{ type: 'assignment', event, to, isPersonal: true }],
  ...facts,
});

const corrections = (before, after) =>
  after.visits.flatMap(({ id, user_id, corrections: all }) => {
    const told = before.visits.find((visit) => visit.id === id)?.corrections.length ?? 0;
    return all.slice(told).map(({ type, by, reason }, index) =>
      story(`time.${type}`, [user_id], {
        occasion: `${id} ${told + index}`,
        actorId: by,
        quote: reason,
      }),
    );
  });

const movedByFormerCrew = (before, { status, changed_by, assignee_ids, past_assignee_ids }) => {
  const actorId = changed_by?.status;
  const isWork = status !== before.status && status !== 'cancelled';
  if (!isWork || !past_assignee_ids.includes(actorId) || assignee_ids.includes(actorId)) return [];
  return story(`formerCrew.${status}`, assignee_ids, { occasion: status, actorId });
};

/** Both whoever completed the job and whoever added the lines hear that those were missed. */
const unseenLines = (before, after) => {
  if (before.status === 'completed' || !after.unseen_line_ids?.length) return [];
  const lines = tasksOf(after).filter(({ id }) => after.unseen_line_ids.includes(id));
  const { status: completer, checklist: editor } = after.changed_by;
  return story('unseenLines', [completer, editor].filter(Boolean), {
    occasion: 'unseen lines',
    quote: lines.map(({ text }) => text).join('; '),
  });
};

const workedThoughMissed = (before, after) => {
  const closer = after.changed_by?.status;
  const isNews = before.cancel_reason === 'missed' && !wasWorkedAnyway(before);
  // Time that a supervisor adds is no surprise.
  const visit = after.visits.find((each) => hasTime(each) && each.corrections.length === 0);
  if (!closer || !isNews || !visit) return [];
  return story('workedThoughMissed', [closer], { occasion: 'worked', actorId: visit.user_id });
};

/** Its ticket stays open until someone resolves it. */
const doneForTicket = (before, { status, ticket_id, created_by, changed_by }) => {
  if (!ticket_id || status !== 'completed' || before.status === status) return [];
  return story('doneForTicket', [created_by], {
    occasion: 'for ticket',
    actorId: changed_by?.status,
  });
};

/** Tells of what was added to an order's record that its people could not have seen coming. */
export const announceRecord = async (server, { before, after }) => {
  // An order that still awaits the migration has no visits.
  if (!before?.visits) return;
  const stories = [
    corrections,
    movedByFormerCrew,
    unseenLines,
    workedThoughMissed,
    doneForTicket,
  ].flatMap((find) => find(before, after));
  await Promise.all(stories.map((each) => tell(server, { record: after, ...each })));
};
