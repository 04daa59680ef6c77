import { workedSpanOf } from '#domain/jobs/outcomes';
import { flagsOf, timeOnSiteOf } from '#domain/jobs/visitFlags';
import { visitsOf } from '#domain/jobs/visitRecords';
import { hasTime, lengthOf, visitsBy } from '#domain/jobs/visits';
import { PHOTO_PHASES, takenAt } from '#domain/kinds/photos';
import { chunksOf } from '#domain/shared/values';
import { orderFingerprints, signatureOnOrder } from '#domain/signatures/orders';
import { markup } from './markup.js';
import { facts, reportPage, row, section, subsection } from './page.js';
import { photoRows } from './photoRows.js';
import { signingOf } from './signing.js';

// A supervisor has confirmed that they have no time on this job.
const stayedAway = (userId, order) =>
  visitsBy(userId, order).length > 0 &&
  visitsBy(userId, order).every((visit) => !hasTime(visit) && visit.accepted.includes('missing'));

const summaryPart = ({ t, format, order, client, site, nameOf }) => {
  const length = timeOnSiteOf(order);
  const crew = order.assignee_ids.filter((id) => !stayedAway(id, order));
  return facts([
    { label: t('directory:client'), value: client?.name },
    { label: t('directory:site'), value: site?.name, note: site?.address },
    { label: t('workOrders:crew'), value: crew.map(nameOf).join(', ') },
    { label: t('workOrders:startedAt'), value: format.moment(order.started_at) },
    { label: t('workOrders:completedAt'), value: format.moment(order.completed_at) },
    { label: t('reports:timeOnSite'), value: length !== null && format.length(length) },
  ]);
};

/** A time, with its day unless that is the day of one of the `known` times. */
const timeBeside = (format, at, ...known) =>
  known.some((each) => format.date(each) === format.date(at)) ? format.time(at) : format.moment(at);

const timesPart = ({ t, format, order, nameOf, signing }) => {
  const when = (at) => timeBeside(format, at, order.started_at);
  // Its two times would give a doubtful length away.
  const cellsOf = (visit) =>
    lengthOf(visit) === null || flagsOf(visit).length > 0
      ? markup`<small>${t('reports:timeUnconfirmed')}</small>`
      : markup`<span>${when(visit.arrived_at)} – ${format.time(visit.left_at)}</span><strong class="end">${format.length(lengthOf(visit))}</strong>`;
  return section(
    { title: t('reports:times') },
    visitsOf(order)
      .filter(hasTime)
      .sort((a, b) => a.arrived_at - b.arrived_at)
      .map((visit) =>
        row([
          markup`<span>${nameOf(visit.user_id)}${signing.markOf(visit.id)}</span>`,
          cellsOf(visit),
        ]),
      ),
  );
};

const checklistPart = ({ t, format, signing, checklist }) => {
  const progressOf = ({ done, total }) => total > 0 && t('workOrders:progress', { done, total });
  const cell = ({ id, text, ticks: [tick] }) =>
    markup`<span class="mark ${tick && 'done'}">${tick ? '✓' : '–'}</span><span>${text}${signing.markOf(id)}</span><small class="end">${tick ? format.time(tick.at) : t('reports:notDone')}</small>`;
  const rowsOf = (tasks) => chunksOf(2, tasks.map(cell)).map(([left, right]) => row([left, right]));
  // A heading such as "Floor 2" may have only other headings under it.
  const blocksOf = ({ heading, tasks, ...progress }) =>
    heading
      ? subsection({ title: heading.text, note: progressOf(progress) }, [
          ...rowsOf(tasks),
          markup``,
        ])
      : rowsOf(tasks);

  return section({ title: t('workOrders:checklist'), note: progressOf(checklist) }, [
    ...checklist.sections.flatMap(blocksOf),
    ...subsection({ title: t('reports:alsoDone') }, rowsOf(checklist.removed)),
  ]);
};

const photosPart = ({ t, format, order, photos, signing }) => {
  const shown = PHOTO_PHASES.flatMap((phase) =>
    photos
      .filter((photo) => photo.picture && photo.phase === phase)
      .map((photo) => ({
        ...photo,
        label: t(`thread:phase.${phase}`),
        caption: [photo.caption, signing.markOf(photo.id)],
        note: timeBeside(format, takenAt(photo), order.started_at, order.completed_at),
      })),
  );
  const count = photos.filter(({ picture }) => !picture).length;
  const absence = markup`<small>${t('reports:stillUploading', { count })}</small>`;
  return section({ title: t('thread:photos') }, [
    ...photoRows(shown),
    ...(count > 0 ? [absence] : []),
  ]);
};

/** A completed order as a page for its client. It holds no comments and no coordinates. */
export const serviceReport = (job) => {
  const { t, format, company } = job;
  const order = { ...job.order, ...workedSpanOf(job.order) };
  const heading = {
    name: [t('reports:service'), order.number && `#${order.number}`].filter(Boolean).join(' · '),
    title: order.title,
    status: `✓ ${t('reports:completedOn', { day: format.date(order.completed_at) })}`,
    zone: format.zone(order.started_at, order.completed_at),
  };
  const signing = signingOf(job, signatureOnOrder(job), orderFingerprints(job));
  return reportPage({ t, company, ...heading }, [
    signing.markOf('details'),
    [summaryPart, timesPart, checklistPart, photosPart].map((part) =>
      part({ ...job, order, signing }),
    ),
    signing.part,
  ]);
};
