import { array, object } from 'yup';
import { applied, conflict, refused } from '../changes/outcomes.js';
import { creating } from '../changes/writes.js';
import * as field from '../input/fields.js';
import { crewField } from '../jobs/crew.js';
import { sharedPhotoOf } from '../kinds/photos.js';
import { tickets } from '../kinds/tickets.js';
import { workOrders } from '../kinds/workOrders.js';
import { isDeskStaff, isManager } from '../people/roles.js';
import { pick, same } from '../shared/values.js';
import { failuresOf, needsFollowUp } from './followUps.js';

export const MOST_AT_ONCE = 100;

const schema = object({
  kind: field.choice(['tickets', 'workOrders']),
  line_ids: array(field.reference().required()).required().min(1).max(MOST_AT_ONCE),
  // Tickets go to the first of them.
  assignee_ids: crewField,
  // An order's.
  title: field.title(),
  scheduled_start: field.time().required(),
});

/** What a job holds of a failed line, for people who may not be allowed to open the inspection. */
export const findingOf = (line, photos) => ({
  ...pick(line, ['id', 'area', 'text', 'text_es', 'note']),
  photos: line.photo_ids
    .flatMap((id) => photos.filter((photo) => photo.id === id && !photo.deleted))
    .map(sharedPhotoOf),
});

const asTitle = (text) =>
  text.length > field.TITLE_LENGTH ? `${text.slice(0, field.TITLE_LENGTH - 1)}…` : text;

const checklistLine = (id, { text, text_es }, is_heading) => ({
  ...{ id, text, is_heading },
  ...(text_es && { text_es }),
});

const checklistFor = (lines) =>
  lines.flatMap((line, at) => [
    ...(same(line.area, lines[at - 1]?.area)
      ? []
      : [checklistLine(`area-${line.id}`, line.area, true)]),
    checklistLine(line.id, line, false),
  ]);

const JOBS = {
  tickets: (lines, { id, values }) =>
    lines.map((line) => ({
      path: `tickets/${id}-${line.id}`,
      lines: [line],
      input: {
        title: asTitle(`${line.area.text}: ${line.text}`),
        assignee_id: values.assignee_ids[0],
      },
    })),
  workOrders: (lines, { id, values }) => [
    { path: `workOrders/${id}`, lines, input: { ...values, checklist: checklistFor(lines) } },
  ],
};

/** Makes a ticket for each of some failures, or one work order for them all. */
export const followUp = {
  schema,
  allowed: (person, inspection, { values }) =>
    values.assignee_ids.length > 0 ? isManager(person) : isDeskStaff(person),
  describe: (inspection, input) => ({
    fields: ['follow_ups'],
    values: schema.validateSync(input),
    seen: {},
  }),
  reads: ({ record, values }) => ({
    photos: { path: `${record.path}/photos` },
    ...Object.fromEntries(values.assignee_ids.map((id) => [`person ${id}`, `profiles/${id}`])),
  }),
  plan: ({ id, record, related, values, actor }) => {
    if (record.voided) return refused('voided', record.voided.by);
    const failures = failuresOf(record).filter(({ id }) => values.line_ids.includes(id));
    if (failures.length === 0) return refused('invalid');
    const wanted = failures.filter(needsFollowUp);
    if (wanted.length === 0) return conflict(record, ['follow_ups']);

    const kind = { tickets, workOrders }[values.kind];
    const assignee_ids = values.assignee_ids.filter((each) => related[`person ${each}`]?.active);
    const jobs = JOBS[values.kind](wanted, { id, values: { ...values, assignee_ids } }).map(
      ({ input, ...job }) => ({
        ...job,
        entered: kind.schema.cast(
          { ...input, ...pick(record, ['client_id', 'site_id']) },
          { stripUnknown: true, assert: false },
        ),
      }),
    );
    if (!jobs.every(({ entered }) => kind.schema.isValidSync(entered))) return refused('invalid');

    const added = jobs.flatMap(({ path, lines }) =>
      lines.map((line) => ({ line_id: line.id, job: path, state: 'open', fixed_at: null })),
    );
    const writes = jobs.map(({ path, lines, entered }) =>
      creating(path, {
        ...entered,
        ...kind.initial(entered, { path, actor }),
        created_by: actor.id,
        inspection_id: record.id,
        findings: lines.map((line) => findingOf(line, related.photos)),
      }),
    );
    return applied({ follow_ups: [...record.follow_ups, ...added] }, { writes });
  },
};
