import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { csvOf } from '../../domain/exports/csv.js';
import { clientTableOf, staffTableOf } from '../../domain/exports/directories.js';
import { clientsIn } from '../../domain/imports/clients/contacts.js';
import { ROLES } from '../../domain/people/roles.js';
import { comparableOf } from '../../domain/records/search.js';
import { previewOf } from '../support/spreadsheets.js';

const wordsIn = (language) => (key) => {
  const [namespace, path] = key.split(':');
  const words = JSON.parse(readFileSync(`src/i18n/locales/${language}/${namespace}.json`));
  return path.split('.').reduce((part, name) => part[name], words);
};

const holdsFor = (arbitrary, check) =>
  fc.assert(fc.asyncProperty(arbitrary, fc.constantFrom('en', 'es').map(wordsIn), check), {
    seed: 2027,
  });

const record = (fields) => fc.record(fields, { noNullPrototype: true });
const named = (fields, name = 'name') =>
  fc.uniqueArray(record(fields), { selector: (each) => comparableOf(each[name]), maxLength: 4 });
const isFilled = ({ length }) => length > 0;
const textOf = (...more) =>
  fc
    .array(fc.constantFrom(...`=+-@'";| `, 'Peña', '007', '2.0', 'Total', '李', ...more), {
      maxLength: 5,
    })
    .map((parts) => parts.join('').trim())
    .filter(isFilled);

const text = textOf(',');
const phone = fc.constantFrom(null, '+1 312 555 0150', '(312) 555-0151 x12', '0125550152');
const email = fc.constantFrom(null, 'jo@x.example', '+jo@x.example', "o'neil@x.example");

const clientLists = named({
  name: text,
  contact_name: fc.option(text.map((name) => `${name} Jr`)),
  phone,
  email,
  notes: fc.option(textOf(',', '\n')),
  contacts: named({ name: text, position: fc.option(text), phone, email }),
  sites: named({
    name: text,
    address: textOf(',', '\n').map((start) => `${start} St`),
    lat: fc.constant(41.88),
    lng: fc.constant(-87.63),
  }),
}).filter(isFilled);

test('exported clients, contacts and sites import again unchanged, without the sites’ notes', () =>
  holdsFor(clientLists, async (list, t) => {
    const existing = {
      clients: list.map((client, id) => ({ ...client, id })),
      sites: list.flatMap(({ sites }, client_id) =>
        sites.map((site) => ({ ...site, client_id, notes: 'Alarm 4321' })),
      ),
    };
    const saved = csvOf(clientTableOf(existing, t));
    assert.doesNotMatch(saved, /4321/);

    const { rows, question } = await previewOf(saved);
    assert.ok(!question && rows.every(({ state }) => state === 'new'));
    const values = rows.map((row) => row.values);
    const sitesOf = ({ name }) =>
      values.filter(({ client, site }) => site && client.name === name).map(({ site }) => site);
    assert.deepEqual(
      [...clientsIn(values).values()].map((client) => ({ ...client, sites: sitesOf(client) })),
      list.map((client) => ({
        ...client,
        sites: client.sites.map((site) => ({ ...site, notes: null })),
      })),
    );
    assert.ok(
      (await previewOf(saved, { existing })).rows.every(({ state }) => state === 'present'),
    );
  }));

const staffLists = named(
  {
    full_name: fc.oneof(text, fc.constantFrom('Ruiz, Ana', 'Li, Bo')),
    position: fc.option(text),
    phone,
    role: fc.constantFrom(...ROLES),
    language: fc.constantFrom(null, 'en', 'es'),
  },
  'full_name',
)
  .filter(isFilled)
  .map((people) =>
    people.map((person, at) => ({
      ...person,
      email: person.role === 'field' ? null : `-p${at}@x.example`,
      username: person.role === 'field' ? `person${at}` : null,
      payroll_id: at % 2 ? null : `00${at}`,
    })),
  );

test('exported staff import again unchanged', () =>
  holdsFor(staffLists, async (people, t) => {
    const staff = people.map((person, id) => ({ ...person, id, active: true }));
    const payrollIds = new Map(staff.map(({ id, payroll_id }) => [id, payroll_id]));
    const { rows } = await previewOf(csvOf(staffTableOf({ staff, payrollIds }, t)), {
      kind: 'staff',
    });
    assert.deepEqual(
      rows.map(({ state, values }) => [state, values]),
      people.map((person) => ['new', person]),
    );
  }));

test('what is archived or deactivated is exported as inactive, and erased people are not exported', async () => {
  const t = wordsIn('es');
  const statesOf = async (table, kind) =>
    (await previewOf(csvOf(table), { kind })).rows.map(({ state }) => state);
  const clients = [{ id: 'c', name: 'Mill', contacts: [] }];
  const sites = [{ client_id: 'c', name: 'Barn', address: '1 Elm St', archived: true }];
  const staff = [{ full_name: 'Bo Li', role: 'field', active: false }, { erased: true }];
  assert.deepEqual(await statesOf(clientTableOf({ clients, sites }, t), 'clients'), [
    'new',
    'skipped',
  ]);
  assert.deepEqual(await statesOf(staffTableOf({ staff, payrollIds: new Map() }, t), 'staff'), [
    'skipped',
  ]);
});
