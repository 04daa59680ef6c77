import { IMPORT_LAYOUTS } from '#domain/imports/layouts';
import { readTables } from '#domain/imports/table';
import { workbookOf } from '../support/spreadsheets.js';

test('a workbook of 5,000 rows is read with no web worker or DOM', async () => {
  expect([typeof Worker, typeof DOMParser]).toEqual(['undefined', 'undefined']);
  const rows = Array.from({ length: 5000 }, (_, at) => ['Peña', `Site ${at}`, `${at} Main St`]);
  const saved = workbookOf({ Sheet1: [['Client', 'Site', 'Address'], ...rows] });
  const [table] = await readTables(saved, IMPORT_LAYOUTS.clients);
  expect(table.rows.map(({ cells }) => cells)).toEqual(rows);
});
