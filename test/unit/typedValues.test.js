import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { amount, email } from '../../domain/input/fields.js';
import { checkUploadSize, mimeFor, safeFileName } from '../../domain/files/media.js';
import { sumAmounts } from '../../domain/input/money.js';

const holdsFor = (arbitrary, check) => fc.assert(fc.property(arbitrary, check), { seed: 2027 });

test('amounts are read as people type them', () => {
  const readings = {
    '1,250.50': 1250.5,
    '$1250.5': 1250.5,
    '1250,50': 1250.5,
    '1.250,50': 1250.5,
    ' $ 1 250 ': 1250,
    '186,000': 186000,
    '1.250.000': 1250000,
    19.99: 19.99,
    0.07: 0.07,
    '.5': 0.5,
  };
  for (const [typed, value] of Object.entries(readings))
    assert.equal(amount().validateSync(typed), value, typed);
});

test('a wrong amount is refused with its cause', () => {
  const causes = {
    0: 'amountPositive',
    '-5': 'amountPositive',
    1250.505: 'amountDecimals',
    0.125: 'amountDecimals',
    '1.250': 'amountAmbiguous',
    ten: 'amount',
    '1,2,3': 'amount',
    '1e3': 'amount',
    $: 'amount',
    2000000000: 'amountTooLarge',
  };
  for (const [typed, key] of Object.entries(causes)) {
    assert.throws(
      () => amount().validateSync(typed),
      ({ errors }) => errors[0].key === key,
      typed,
    );
  }
});

test('any amount survives being written in either convention, and sums are exact to the cent', () => {
  holdsFor(fc.array(fc.integer({ min: 1, max: 1e11 }), { minLength: 1 }), (cents) => {
    for (const locale of ['en-US', 'de-DE']) {
      assert.equal(
        amount().validateSync(
          (cents[0] / 100).toLocaleString(locale, { minimumFractionDigits: 2 }),
        ),
        cents[0] / 100,
      );
    }
    assert.equal(sumAmounts(cents.map((each) => each / 100)), cents.reduce((a, b) => a + b) / 100);
  });
});

test('e-mails are trimmed and lower-cased, and cannot hold a second address or a header', () => {
  assert.equal(email().validateSync(' Ana@Example.COM '), 'ana@example.com');
  assert.ok(
    ['a@b.co, c@d.co', 'a@b.co\nBcc: c@d.co', 'ana'].every((typed) => !email().isValidSync(typed)),
  );
});

test('no file name becomes a path', () => {
  assert.equal(
    safeFileName({ name: '../../Póliza 2027 (final).PDF', mime: 'application/pdf' }),
    'Poliza-2027-final.pdf',
  );
  holdsFor(fc.string({ unit: 'binary' }), (name) => {
    assert.match(
      safeFileName({ name, mime: 'application/octet-stream' }),
      /^[A-Za-z0-9][A-Za-z0-9-]{0,79}\.[a-z0-9]{2,5}$/,
    );
  });
});

test('a file’s type comes from the picker, else its extension', () => {
  assert.deepEqual(
    [mimeFor('a.PDF'), mimeFor('a.pdf', 'Image/PNG'), mimeFor('a', 'text/html\r\nX: y')],
    ['application/pdf', 'image/png', 'application/octet-stream'],
  );
});

test('25 MB is the largest upload, and an empty one is refused', () => {
  checkUploadSize(25 * 1024 * 1024);
  assert.throws(() => checkUploadSize(25 * 1024 * 1024 + 1), { code: 'fileTooLarge' });
  assert.throws(() => checkUploadSize(0), { code: 'emptyFile' });
});
