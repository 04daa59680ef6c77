import { keptResults, resultOf } from '../../domain/inspections/scores.js';
import {
  areasFrom,
  inspectionFingerprints,
  withLineChanged,
  withRestPassed,
} from '../../domain/inspections/sheet.js';
import { PHOTO_TYPE } from '../../domain/files/media.js';
import { followUp } from '../../domain/inspections/followingUp.js';
import { searchTextOf, searchWordsOf } from '../../domain/records/search.js';
import { DAY, HOUR } from '../../domain/time/durations.js';
import { asConversion } from '../../functions/src/shared/migration.js';
import { PLAIN_SCOPE } from '../../domain/inspections/plainScope.js';
import { placeAt } from './directory.js';
import { drawRoom, withThumbnail } from './pictures.js';
import { buildRecord } from './seeder.js';
import { SCRAWL } from './signatures.js';

const [FIRST_TICKET, FIRST_ORDER] = [901, 2001];

const FAULTS = [
  { id: '2-1', note: 'Streaks on the mirrors in the women’s restroom.', room: 'restroom' },
  { id: '0-1', note: 'Salt marks on the mats inside the front door.', room: 'lobby' },
  { id: '1-1', note: 'Dust on the sills along the east side.', room: 'office' },
  { id: '3-1', note: 'Crumbs in the microwave.' },
  { id: '4-0', note: 'Dirt in the corners of the back stairs.' },
];

// For each building: its crew, how many days ago it was last inspected, and each month's failures.
const HISTORIES = [
  ['harbor-tower', ['maria', 'tasha'], 2, [4, 3, 3, 1, 0, 1]],
  ['harbor-annex', ['tasha'], 16, [3, 2, 1, 0]],
  ['elmwood-main', ['maria'], 9, [1, 0, 0]],
  ['ironworks-gym', ['tasha', 'piotr'], 1, [2, 5]],
  ['prairie-loop', ['linh'], 71, [1, 0]],
];

const inspectionOf = ({ people, time }, { site, crew_ids, daysAgo, failed, isLatest }) => {
  const areas = FAULTS.slice(0, failed).reduce(
    (rated, { id, note, room }) =>
      withLineChanged(rated, id, () => ({
        ...{ note, rating: 'fail' },
        photo_ids: isLatest && room ? [room] : [],
      })),
    areasFrom(PLAIN_SCOPE).map(withRestPassed),
  );
  const created_at = time.onDay(-daysAgo, 9);
  const isSigned = isLatest && site === 'harbor-tower';
  const notes = isSigned ? 'Walked all floors with Joan. The lobby has come a long way.' : null;
  const covers = inspectionFingerprints({ areas, notes });
  return buildRecord('inspections', people.dana, {
    ...{ id: isLatest ? site : `${site}-${daysAgo}`, ...placeAt(site) },
    ...{ crew_ids, areas, notes, created_at },
    signature: isSigned
      ? { name: 'Joan Mercer', drawing: SCRAWL, signed_at: created_at, covers }
      : null,
  });
};

const addPhotos = ({ seeder, people }, { path, photo_ids, created_at }) =>
  Promise.all(
    photo_ids.map(async (id) =>
      seeder.addMedia(`${path}/photos`, people.dana, {
        ...{ id, created_at, taken_at: created_at, mime: PHOTO_TYPE },
        ...(await withThumbnail(await drawRoom(id, { isClean: false }))),
      }),
    ),
  );

/** Gives each failure a ticket that was resolved long ago, and resolves with the follow-ups. */
const putRight = async ({ seeder, people }, record, failed, nextNumber) => {
  const [assignee] = record.crew_ids;
  const line_ids = FAULTS.slice(0, failed).map(({ id }) => id);
  const { patch, writes } = followUp.plan({
    ...{ id: record.id, record, actor: people.dana },
    related: { photos: [], [`person ${assignee}`]: people[assignee] },
    values: { kind: 'tickets', line_ids, assignee_ids: [assignee] },
  });
  const { created_at } = record;
  const resolved_at = created_at + (failed > 2 ? DAY : 0) + 11 * HOUR;
  const ending = { status: 'closed', resolution_note: 'Done on the next visit.', resolved_at };
  await Promise.all(
    writes.map(({ path, patch: fields }) => {
      const ticket = {
        ...fields,
        ...ending,
        number: nextNumber(),
        created_at,
        tapped_at: created_at,
      };
      return seeder.db
        .doc(path)
        .set(asConversion({ ...ticket, search_words: searchWordsOf(searchTextOf(ticket)) }));
    }),
  );
  return patch.follow_ups.map((each) => ({ ...each, state: 'fixed', fixed_at: resolved_at }));
};

/** Half a year of weekly visits, for the client's report to count. */
const addPastVisits = ({ seeder, people, time }) =>
  ['harbor-tower', 'harbor-annex'].flatMap((site, index) =>
    Array.from({ length: 26 }, (_, week) => {
      const start = time.onDay(-7 * (28 - week) - index, 18);
      const outcome =
        index === 1 && week % 12 === 5
          ? { status: 'cancelled', cancel_reason: 'missed' }
          : { status: 'completed', started_at: start, completed_at: start + 3 * HOUR };
      const { id, path, ...fields } = buildRecord('workOrders', people.dana, {
        ...{ title: 'Weekly deep clean', number: FIRST_ORDER + 2 * week + index, ...placeAt(site) },
        ...{ scheduled_start: start, created_at: start - DAY, ...outcome },
      });
      return seeder.db.doc(path).set(asConversion(fields));
    }),
  );

/** Months of inspections. They are written as history is, so that nobody is told of them now. */
export const seedInspections = async (company) => {
  const { seeder } = company;
  let number = FIRST_TICKET;

  const seedOne = async (facts) => {
    const record = inspectionOf(company, facts);
    const { id, path, ...fields } = record;
    const isPutRight = !facts.isLatest && facts.failed > 0;
    const follow_ups = isPutRight
      ? await putRight(company, record, facts.failed, () => number++)
      : [];
    await seeder.db.doc(path).set(asConversion({ ...fields, follow_ups }));
    await addPhotos(company, record);
    return resultOf(record);
  };

  await Promise.all(addPastVisits(company));
  await Promise.all(
    HISTORIES.map(async ([site, crew_ids, lastDaysAgo, failures]) => {
      const results = await Promise.all(
        failures.map((failed, index) => {
          const age = failures.length - 1 - index;
          return seedOne({
            site,
            crew_ids,
            failed,
            daysAgo: lastDaysAgo + 30 * age,
            isLatest: age === 0,
          });
        }),
      );
      const scorecard = {
        ...placeAt(site),
        results: keptResults(results),
        created_at: results[0].at,
      };
      await seeder.set(`scorecards/${site}`, scorecard);
    }),
  );
};
