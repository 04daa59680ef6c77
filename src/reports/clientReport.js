import { madeAt } from '#domain/changes/tapTimes';
import { dailyTrendOf, overallTrendOf } from '#domain/inspections/scores';
import { timeToResolve } from '#domain/reports/clientReview';
import { sumsOf } from '#domain/shared/sums';
import { describeFigures, describeUndone, describeWait } from '#i18n/describeResults';
import { headlines, score, table, trendChart } from './figures.js';
import { markup } from './markup.js';
import { NEW_PAGE, facts, reportPage, section, together } from './page.js';

// A section this short is not split over two pages.
const MOST_ROWS_UNSPLIT = 20;
// Fewer read as quickly from their rows.
const LEAST_FOR_A_LINE = 5;

const nameOf = (t, { site }) => site?.name ?? t('review:elsewhere');

const figuresOf = ({ t, format }, figures) => {
  const words = describeFigures(t, format, figures);
  return [words.visits, words.tickets, { ...words.score, value: score(figures.score) }];
};

const trendPart = ({ t, company, overall: { results } }) => {
  const { fixed: part, failed: whole } = sumsOf(results, ['fixed', 'failed']);
  return section(
    { title: t('review:trend'), note: whole > 0 && t('review:failuresFixed', { part, whole }) },
    trendChart(t, overallTrendOf(results, company.zone), 170),
  );
};

const comparisonPart = (report) => {
  const { t, format, buildings, overall } = report;
  const others = describeUndone(t, { ...overall.visits, missed: 0 });
  const rowOf = (building) => {
    const [visits, tickets, average] = figuresOf(report, building).map(({ value }) => value);
    const { usualTime } = building.tickets;
    const wait = usualTime === null ? '–' : describeWait(t, format, usualTime);
    return [nameOf(t, building), visits, building.visits.missed || '–', tickets, wait, average];
  };
  const headings = ['building', 'visits', 'missed', 'tickets', 'wait', 'score'];
  return section(
    { title: t('review:byBuilding'), note: others && t('review:notMissed', { others }) },
    table(
      headings.map((key) => t(`review:column.${key}`)),
      buildings.map(rowOf),
    ),
  );
};

const buildingPart = (report, building) => {
  const { t, format, company } = report;
  const { site, missedAt, results, named } = building;
  const columns = (...keys) => keys.map((key) => t(`review:column.${key}`));
  const trend = dailyTrendOf(results, company.zone);
  const resultRow = ({ at, failed, fixed, score: value }) => [
    format.date(at),
    failed || '–',
    failed > 0 ? t('review:outOf', { part: fixed, whole: failed }) : '–',
    score(value),
  ];
  const ticketRow = (ticket) => [
    markup`${ticket.number && markup`<small>#${ticket.number}</small> `}${ticket.title}`,
    format.date(madeAt(ticket)),
    t(`common:status.${ticket.resolved_at ? 'resolved' : ticket.status}`),
    ticket.resolved_at ? describeWait(t, format, timeToResolve(ticket)) : '–',
  ];
  const missed =
    missedAt.length > 0 &&
    markup`<p class="words"><small>${t('review:missedOn', { days: missedAt.map(format.date).join(' · ') })}</small></p>`;

  return together(
    MOST_ROWS_UNSPLIT,
    section({ title: nameOf(t, building), note: site?.address }, [
      markup`${report.buildings.length > 1 && facts(figuresOf(report, building))}${missed}`,
      ...(trend.length >= LEAST_FOR_A_LINE ? trendChart(t, trend, 120) : []),
      ...table(columns('inspection', 'failed', 'fixed', 'score'), results.map(resultRow)),
      ...table(columns('ticket', 'reported', 'status', 'wait'), named.map(ticketRow)),
    ]),
  );
};

/**
 * A period's work for one client, from `reviewOf`: a first page that stands alone, and then a section
 * a building. It names no employee, and holds no comments, site notes, coordinates or hours.
 */
export const clientReport = (report) => {
  const { t, format, company, client, periodName, overall, buildings, now } = report;
  const heading = {
    name: `${t('review:name')} · ${format.date(now)}`,
    title: client.name,
    status: periodName,
  };
  return reportPage({ t, company, ...heading }, [
    headlines(figuresOf(report, overall)),
    trendPart(report),
    // A lone building needs no comparison, and no page of its own.
    buildings.length > 1 && [comparisonPart(report), NEW_PAGE],
    buildings.map((building) => buildingPart(report, building)),
  ]);
};
