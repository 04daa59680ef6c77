import '../../dev/functions/noMetadataServer.js';
import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { object } from 'yup';
import { ROLES } from '../../domain/people/roles.js';
import { idOf } from '../../domain/records/paths.js';
import { KINDS, referencesOf } from '../../domain/records/registry.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import serverWords from '../../functions/src/locales/en.json' with { type: 'json' };
import { appQueriesOf } from '../../scripts/indexes/listedQueries.js';
import words from '../../src/i18n/locales/en/sync.json' with { type: 'json' };
import { SCREENS } from '../../src/navigation/recordRoutes.js';
import { personWith } from '../support/records.js';

const [rules, routes, manual] = ['firestore.rules', 'src/navigation/routes.js', 'docs/data.md'].map(
  (path) => readFileSync(path, 'utf8'),
);
const rulesTests = readdirSync('test/server')
  .filter((name) => name.endsWith('.js'))
  .map((name) => readFileSync(`test/server/${name}`, 'utf8'))
  .filter((text) => text.includes('openRules'));
const queried = ROLES.flatMap((role) => appQueriesOf(personWith(role))).map(({ path }) =>
  idOf(path),
);
const triggers = Object.values(createFunctions({ services: {} })).map(
  ({ __endpoint }) => __endpoint.eventTrigger?.eventFilterPathPatterns.document ?? '',
);

const needsOf = (name, kind) => {
  const isQueued = !kind.parents && (kind.owner || kind.actions);
  const isCreated = kind.owner && kind.schema;
  const unlessEdit = ([, action]) => !action.partial;
  // What it is, whether this kind needs it, and whether it is there.
  return [
    ['`readers` or `parents`', true, kind.readers ?? kind.parents],
    ['a match in firestore.rules', true, new RegExp(`match \\S*/${name}/`).test(rules)],
    ['its queries in scripts/indexes/queries', isCreated && kind.actions, queried.includes(name)],
    [`kind.${name} in sync.json`, isQueued, words.kind[name]],
    [`label.${name} in the functions’ locales`, kind.entityType, serverWords.label[name]],
    [
      'a detail screen in recordRoutes.js and routes.js',
      isQueued || kind.entityType,
      routes.includes(`'${SCREENS[name]?.detail}'`),
    ],
    [
      'a numbering trigger in createFunctions.js',
      kind.isNumbered,
      triggers.includes(`${name}/{id}`),
    ],
    [
      'a trigger in createFunctions.js, to remove its bytes',
      kind.hasBytes && kind.parents,
      triggers.some((path) => path.includes(`/${name}/`)),
    ],
    [
      'a test of its rules in test/server',
      isCreated,
      rulesTests.some((text) => text.includes(name)),
    ],
    ['a row in docs/data.md', true, manual.includes(`${name}\``)],
    ...Object.entries(kind.actions ?? {})
      .filter(unlessEdit)
      .map(([action]) => [
        `deed.${action} in sync.json`,
        true,
        words.deed[name]?.[action] ?? words.deed[action],
      ]),
    ...Object.entries(kind.refersTo ?? {}).map(([field, target]) => [
      `the kind that ${field} refers to`,
      typeof target === 'string',
      KINDS.has(target),
    ]),
  ];
};

const lacksOf = (name, kind) =>
  needsOf(name, kind)
    .filter(([, isNeeded, isThere]) => isNeeded && !isThere)
    .map(([what]) => what);

for (const [name, kind] of KINDS) {
  test(`the kind ${name} lacks nothing`, () => assert.deepEqual(lacksOf(name, kind), []));
}

test('a kind that has only been declared is told what it lacks', () => {
  const vans = { owner: 'created_by', schema: object(), entityType: 'van', actions: { park: {} } };
  assert.match(
    lacksOf('vans', vans).join(),
    /readers.*rules.*queries.*kind\.vans.*label\.vans.*routes.*a test.*data\.md.*deed\.park/,
  );
});

test('a record’s references are derived from its kind', () => {
  assert.deepEqual(
    referencesOf('files/f', { name: 'a.pdf', client_id: null, rfp_id: 'r', bid_id: 'b' }),
    ['rfps/r', 'rfps/r/bids/b'],
  );
});
