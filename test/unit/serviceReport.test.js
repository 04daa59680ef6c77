import assert from 'node:assert/strict';
import { test } from 'node:test';
import { blankVisitOf } from '../../domain/jobs/visits.js';
import { DAY, HOUR } from '../../domain/time/durations.js';
import { FINISH, reportOn, visitOf } from '../support/reports.js';

process.env.TZ = 'America/New_York';

const textOf = (...inputs) =>
  reportOn(...inputs)
    .replace(/<style>.*<\/style>|<[^>]+>/gs, ' ')
    .replace(/\s+/g, ' ');

test('a job finished at 23:30 says so, with the company’s zone, on a phone in New York', () => {
  assert.equal(new Date(FINISH).getDate(), 12);
  assert.match(textOf(), /Completed on Jan 11, 2027 Times are in Central Standard Time /);
  assert.match(textOf(), /Finished Jan 11, 2027, 11:30 PM/);
  assert.match(textOf({}, { language: 'es' }), /11 ene 2027 Zona horaria: hora estándar central C/);
});

test('a night on which the clocks change names both of the zone’s times', () => {
  const started_at = Date.parse('2027-03-13T22:00-06:00');
  const text = textOf({ started_at, completed_at: started_at + 7 * HOUR, visits: [] });
  assert.match(text, /Central Standard Time \/ Central Daylight Time .* 6:00 AM Time on site 7 h/);
});

test('each person’s time is printed, unless it is flagged', () => {
  const visits = [visitOf('Ana', 3 * DAY), visitOf('Ben', 2 * HOUR)];
  const text = textOf({ started_at: FINISH - 3 * DAY, visits });
  assert.match(text, /Ana Time to be confirmed Ben Jan 11, 2027, 9:30 PM – 11:30 PM 2 h/);
  assert.doesNotMatch(text, /72 h|Time on site/);

  const accepted = visitOf('Ana', HOUR, { clock_wrong: true, accepted: ['clock'] });
  assert.match(textOf({ visits: [accepted] }), /Ana 10:30 PM – 11:30 PM 1 h/);
});

test('once a supervisor has corrected a job’s time, its start and finish follow', () => {
  const corrected = visitOf('Ana', 2 * HOUR, { corrections: [{ type: 'corrected' }] });
  const text = textOf({ completed_at: FINISH + 3 * DAY, visits: [corrected] });
  assert.match(text, /Jan 11, 2027, 9:30 PM Finished Jan 11, 2027, 11:30 PM Time on site 2 h/);
  assert.doesNotMatch(text, /Jan 14/);
});

test('a photo that was added on a later day says so', () => {
  const photos = [FINISH, FINISH + DAY].map((taken_at) => ({
    ...{ taken_at, phase: 'after', caption: null },
    picture: { uri: 'data:,', width: 4, height: 3 },
  }));
  assert.match(textOf({}, { photos }), /After\W+11:30 PM .*After\W+Jan 12, 2027, 11:30 PM/);
});

test('someone who is known not to have come is not named as crew', () => {
  const blank = blankVisitOf('Ben', { id: 'one', visits: [] });
  const crewWith = (accepted) => textOf({ visits: [visitOf('Ana', HOUR), { ...blank, accepted }] });
  assert.match(crewWith([]), /Crew Ana, Ben/);
  assert.doesNotMatch(crewWith(['missing']), /Ben/);
});

test('headings group their lines, each with its own progress', () => {
  assert.match(
    textOf({ checklist: 'Floor 1:\nLobby:\nMop\nDust\nKitchen:\nWipe' }, { unticked: ['Dust'] }),
    /2 of 3 done Floor 1 Lobby 1 of 2 done ✓ Mop 11:00 PM – Dust Not ticked Kitchen 1 of 1 done ✓ Wipe/,
  );
});

test('lines are printed in their original words, whoever shares the report', () => {
  const checklist = [{ id: 'mop', text: 'Mop', text_es: 'Trapear', is_heading: false }];
  assert.match(textOf({ checklist }, { language: 'es' }), /✓ Mop /);
});
