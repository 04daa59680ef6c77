import { kindNameOf } from '../../../domain/records/paths.js';
import { titleIn } from '../../../domain/reporting/categories.js';
import { isWholeDay } from '../../../domain/time/due.js';
import { HOUR } from '../../../domain/time/durations.js';
import { dateFormatFor, languageOf, wordingFor } from '../shared/wording.js';

// With the longest title and names, this keeps a push well inside its 4,096 bytes.
const QUOTE_LENGTH = 200;

const shorten = (text) => {
  const letters = [...text.replace(/\s+/g, ' ')];
  return letters.slice(0, QUOTE_LENGTH).join('') + (letters.length > QUOTE_LENGTH ? '…' : '');
};

/** A notification's title and body. They show on lock screens, so they never hold amounts. */
export const wordNews = (event, { reader, record, actor, place, quote, zone }) => {
  const t = wordingFor(reader);
  const format = dateFormatFor(reader);
  // A whole day ends at midnight on the phone that chose it. Its noon is that day in our zone too.
  const dayOf = (end) => format.day(end - 12 * HOUR, zone);
  const momentOf = (time) => time && (isWholeDay(time) ? dayOf(time) : format.moment(time, zone));
  const kind = kindNameOf(record.path);

  const sentence = t(`news.${event}`, {
    context: kind,
    actor: actor && !actor.erased ? actor.full_name : t('formerEmployee'),
    due: momentOf(record.due_at),
    start: momentOf(record.scheduled_start),
    walkthrough: momentOf(record.walkthrough_at),
    day: record.expires_on && format.longDate(record.expires_on, 'UTC'),
  });
  const label = t([`label.${event}`, `label.${kind}`], {
    context: record.priority,
    number: record.number,
  });

  return {
    title: [label, titleIn(languageOf(reader), record) ?? record.name]
      .filter(Boolean)
      .map(shorten)
      .join(': '),
    body: [quote ? `${sentence}: ${shorten(quote)}` : sentence, place].filter(Boolean).join('\n'),
  };
};
