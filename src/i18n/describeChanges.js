import { typedChecklistOf } from '#domain/jobs/checklist';
import { hasTime } from '#domain/jobs/visits';
import { kindNameOf, rootOf } from '#domain/records/paths';
import { languageSpokenBy, wordingOf } from '#domain/scope/wording';
import { unique } from '#domain/shared/values';
import { describeTimes } from './describeVisits.js';

const TYPED_FIELDS = [
  'title',
  'name',
  'name_es',
  'full_name',
  'body',
  'resolution_note',
  'description',
  'checklist',
  'notes',
  'notes_es',
  'caption',
  'caption_es',
  'reason',
  'answer',
  'prospect_name',
  'contact_name',
  'position',
  'phone',
  'email',
  'address',
  'amount',
];

export const fieldNames = (t, fields) =>
  unique(fields.map((field) => t([`sync:field.${field}`, 'sync:field.other']))).join(', ');

export const describeActivity = (t, entry, { nameOf, format }) => {
  const actor = nameOf(entry.actor_id);
  const say = (key, facts) => t(`thread:did.${key}`, { actor, ...facts });
  if (entry.cancel_reason) {
    return `${say(entry.to)} · ${t(`workOrders:cancelReason.${entry.cancel_reason}`)}`;
  }
  if (entry.type === 'status') return say(entry.to);
  if (entry.type === 'edited') return say('edited', { fields: fieldNames(t, entry.fields) });
  if (entry.type === 'time') {
    const [was, now] = [entry.was, entry.now].map((times) => describeTimes(t, format, times));
    const context = hasTime(entry.was) ? undefined : 'missing';
    return say(`time.${entry.how}`, { person: nameOf(entry.user_id), was, now, context });
  }
  if (entry.type === 'vouched')
    return say('vouched', { added: entry.added.map(nameOf).join(', ') });
  if (entry.type !== 'assigned') return say(entry.type, { count: entry.count });
  const [added, removed] = [entry.added, entry.removed].map((ids) => ids.map(nameOf).join(', '));
  return say(added && removed ? 'reassigned' : (added && 'assigned') || 'unassigned', {
    added,
    removed,
  });
};

/** "Ticket #12 · Leaking tap" for the record that an operation belongs to. */
export const describeSubject = (t, { path, subject }) =>
  [
    t(`sync:kind.${kindNameOf(rootOf(path))}`) + (subject.number ? ` #${subject.number}` : ''),
    wordingOf(subject, languageSpokenBy(t), 'title'),
  ]
    .filter(Boolean)
    .join(' · ');

export const describeOperation = (t, { type, action, path, values }) => {
  const [kind, deed] = [kindNameOf(path), action ?? (type === 'upload' ? 'create' : type)];
  return t([`sync:deed.${kind}.${deed}`, `sync:deed.${deed}`, 'sync:deed.edit'], {
    context: values.done === false ? 'undone' : undefined,
    status: values.status && t(`common:status.${values.status}`),
    line: values.text,
  });
};

export const describeLostPart = (t, part) =>
  part.action === 'edit'
    ? t('sync:lostEdit', { fields: fieldNames(t, part.fields) })
    : describeOperation(t, part);

export const describeLoss = (t, { path, outcome, reason, fields, by }, nameOf) =>
  outcome === 'conflict' && !reason
    ? t('sync:loss.conflict', { who: nameOf(by), fields: fieldNames(t, fields) })
    : t([`sync:loss.${reason}`, 'sync:loss.forbidden'], {
        who: nameOf(by),
        context: kindNameOf(path),
      });

/** All that the user typed into an operation, a value a line. */
export const typedTextOf = ({ values }) =>
  [{ ...values, checklist: typedChecklistOf(values.checklist) }, values.contact ?? {}]
    .flatMap((each) => TYPED_FIELDS.map((field) => each[field]))
    .filter(Boolean)
    .join('\n');
