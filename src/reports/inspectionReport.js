import { madeAt } from '#domain/changes/tapTimes';
import { failuresOf, isFixed } from '#domain/inspections/followUps';
import { tallyOf } from '#domain/inspections/scores';
import { inspectionFingerprints, ratedLinesOf, signatureOn } from '#domain/inspections/sheet';
import { takenAt } from '#domain/kinds/photos';
import { chunksOf } from '#domain/shared/values';
import { describeTally } from '#i18n/describeResults';
import { headlines, score } from './figures.js';
import { markup } from './markup.js';
import { facts, reportPage, row, section, subsection, together } from './page.js';
import { photoRows } from './photoRows.js';
import { signingOf } from './signing.js';

const MOST_ROWS_UNSPLIT = 6;
const MARKS = { pass: ['✓', 'good'], fail: ['✕', 'poor'] };

const ratingMark = ({ rating }) => {
  const [mark, grade] = MARKS[rating] ?? ['–'];
  return markup`<strong class="mark ${grade}">${mark}</strong>`;
};

const summaryPart = ({ t, format, nameOf, inspection, client, site }) => {
  const [tally, failures] = [tallyOf(inspection.areas), failuresOf(inspection)];
  const outOf = (part, whole) => (whole > 0 ? t('review:outOf', { part, whole }) : '–');
  return [
    headlines([
      {
        label: t('inspections:score'),
        value: score(tally.score),
        note: t(tally.score === null ? 'inspections:noScore' : 'inspections:scoreRule'),
      },
      {
        label: t('inspections:linesPassed'),
        value: outOf(tally.pass, tally.pass + tally.fail),
        note: describeTally(t, { ...tally, pass: 0 }),
      },
      {
        label: t('inspections:state.fixed'),
        value: outOf(failures.filter(isFixed).length, failures.length),
        note: failures.length === 0 && t('inspections:nothingFailed'),
      },
    ]),
    facts([
      { label: t('directory:client'), value: client?.name },
      { label: t('directory:site'), value: site?.name, note: site?.address },
      {
        label: t('inspections:inspector'),
        value: nameOf(inspection.created_by),
        note: format.moment(madeAt(inspection)),
      },
    ]),
  ];
};

const notesPart = ({ t, inspection: { notes }, signing }) => {
  const mark = signing.markOf('notes');
  return section(
    { title: t('inspections:notes') },
    notes || mark ? [markup`<p class="words">${notes}${mark}</p>`] : [],
  );
};

const remarkOn = ({ t, format, photos, signing }, line, note) => {
  const own = photos.filter(({ id }) => line.photo_ids.includes(id));
  const count = own.filter(({ picture }) => !picture).length;
  const [firstRow, ...otherRows] = photoRows(
    own
      .filter(({ picture }) => picture)
      .map((photo) => ({ ...photo, note: format.time(takenAt(photo)) })),
    { loneRow: 4 },
  );
  const title = markup`${ratingMark(line)} ${line.area.text}: ${line.text}${signing.markOf(line.id)}`;
  return subsection({ title, note }, [
    markup`${line.note && markup`<p class="words">${line.note}</p>`}${firstRow}`,
    ...otherRows,
    count > 0 && markup`<small>${t('reports:stillUploading', { count })}</small>`,
  ]);
};

const failuresPart = (report) => {
  const { t, format, inspection } = report;
  const standingOf = (line) =>
    isFixed(line)
      ? markup`<span class="done">✓ ${t('inspections:fixedOn', { day: format.date(line.followUp.fixed_at) })}</span>`
      : t(`inspections:state.${line.followUp?.state === 'open' ? 'open' : 'waiting'}`);
  return section(
    { title: t('inspections:failures') },
    failuresOf(inspection).flatMap((line) => remarkOn(report, line, standingOf(line))),
  );
};

const remarksPart = (report) =>
  section(
    { title: report.t('inspections:remarks') },
    ratedLinesOf(report.inspection)
      .filter(({ rating, note, photo_ids }) => rating !== 'fail' && (note || photo_ids.length > 0))
      .flatMap((line) =>
        remarkOn(report, line, report.t(`inspections:rating.${line.rating ?? 'unrated'}`)),
      ),
  );

const areasPart = ({ t, inspection, signing }) => {
  const cell = (line) =>
    markup`${ratingMark(line)}<span>${line.text}${signing.markOf(line.id)}</span><small class="end">${t(`inspections:rating.${line.rating ?? 'unrated'}`)}</small>`;
  return section(
    { title: t('inspections:areas') },
    inspection.areas.flatMap((area) =>
      together(
        MOST_ROWS_UNSPLIT,
        subsection(
          { title: area.text, note: score(tallyOf([area]).score) },
          chunksOf(2, area.lines.map(cell)).map(([left, right]) => row([left, right])),
        ),
      ),
    ),
  );
};

/** An inspection as a page for its client. It names the inspector, and nobody of the crew. */
export const inspectionReport = (given) => {
  const { t, format, company, inspection, site, photos } = given;
  const signing = signingOf(
    given,
    signatureOn(inspection),
    inspectionFingerprints(inspection, photos),
  );
  const report = { ...given, signing };
  const heading = {
    name: t('inspections:report'),
    title: site?.name,
    status: t('inspections:inspectedOn', { day: format.date(madeAt(inspection)) }),
    zone: format.zone(madeAt(inspection)),
  };
  return reportPage({ t, company, ...heading }, [
    [summaryPart, notesPart, failuresPart, remarksPart, areasPart].map((part) => part(report)),
    signing.part,
  ]);
};
