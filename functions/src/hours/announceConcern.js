import { tell } from '../notifications/announce.js';

/** A supervisor hears that someone's hours are wrong, and that person hears the answer. */
export const announceConcern = async (server, { before, after: concern }) => {
  if (before?.status === concern.status) return;
  const [event, audience, story] =
    concern.status === 'open'
      ? ['raised', { toSupervisor: true }, { actorId: concern.user_id, quote: concern.body }]
      : [
          'answered',
          { to: [concern.user_id] },
          { actorId: concern.answered_by, quote: concern.answer },
        ];
  await tell(server, {
    record: concern,
    occasion: event,
    news: [{ type: 'assignment', event: `concern.${event}`, ...audience }],
    ...story,
  });
};
