import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { csvOf, withoutFormulaGuard } from '../../domain/exports/csv.js';

test('a CSV file is marked UTF-8, keeps numbers as numbers, and holds no formula', () => {
  assert.equal(
    csvOf([
      ['Peña', -7.5, null],
      ['=1+1', '+1', '-x', '@a', 'a;=b'],
    ]),
    `\ufeffPeña,-7.5,\r\n"'=1+1","'+1","'-x","'@a","a;=b"\r\n`,
  );
});

test('any text is written so that no spreadsheet runs it, and reads back the same', () => {
  const text = fc.string({ unit: fc.constantFrom(...`=+-@'",; \t\nañ1`) });
  fc.assert(
    fc.property(fc.array(text, { minLength: 2 }), (cells) => {
      const [written] = Papa.parse(csvOf([cells]), { delimiter: ',', newline: '\r\n' }).data;
      assert.ok(written.every((cell) => !/^\s*[=+\-@]/.test(cell)));
      assert.deepEqual(written.map(withoutFormulaGuard), cells);
    }),
    { seed: 2027 },
  );
});
