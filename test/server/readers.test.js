import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ROLES } from '../../domain/people/roles.js';
import { KINDS, canRead, kindsWith, readableBy } from '../../domain/records/registry.js';
import { openRules } from '../support/rules.js';

const { company, as } = await openRules('demo-readers');
const people = await Promise.all(ROLES.map((role) => company.person(role, { id: role })));

/** A record that meets none of a kind's readers' filters, and one for each filter that meets only it. */
const samplesFor = (person, readers) => {
  const filters = readers.flatMap(({ filterFor }) => (filterFor ? [filterFor(person)] : []));
  const valueFor = (operator, value) => (operator === '==' ? value : [value]);
  const unrelated = Object.fromEntries(
    filters.map(([field, operator]) => [field, valueFor(operator, 'other')]),
  );
  return [
    { ...unrelated, id: 'other' },
    ...filters.map(([field, operator, value]) => ({
      ...unrelated,
      id: person.id,
      [field]: valueFor(operator, value),
    })),
  ];
};

for (const name of kindsWith('readers')) {
  const parts = kindsWith('parents').filter((part) => KINDS.get(part).parents.includes(name));

  test(`the rules, canRead and the queries agree on who reads ${[name, ...parts].join(', ')}`, async () => {
    for (const person of people) {
      for (const { id, ...fields } of samplesFor(person, KINDS.get(name).readers)) {
        const record = await company.set(`${name}/${id}`, fields);
        const [phone, query] = [as(person.id), readableBy(person, name)];
        const answers = [
          await phone.get(record.path),
          query ? (await phone.find(query)).includes(id) : await phone.list(name),
        ];
        // Nobody lists avatars: a profile names its own.
        if (name !== 'profiles') {
          for (const part of parts) answers.push(await phone.list(`${record.path}/${part}`));
        }
        const expected = answers.map(() => canRead(person, record));
        assert.deepEqual(answers, expected, JSON.stringify({ role: person.role, record, answers }));
      }
    }
  });
}
