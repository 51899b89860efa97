import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { csvForExcel } from './csv';

const ROWS = [
  ['Student', 'الفَاتِحَة'],
  ['مريم "أم يوسف"', 0],
  ['=HYPERLINK("x")\nmore', null],
];

test('it opens with a byte-order mark, keeps a zero, and leaves no score empty', () => {
  expect(csvForExcel(ROWS, 'en-GB')).toBe(
    '\ufeff"Student","الفَاتِحَة"\r\n"مريم ""أم يوسف""",0\r\n"\'=HYPERLINK(""x"")\nmore",',
  );
});

test.each(['fr-FR', 'ar', 'ar-SA', 'ur-PK', 'de-CH'])('Excel in %s gets semicolons', (locale) => {
  expect(csvForExcel([['Inès', 80]], locale)).toBe('\ufeff"Inès";80');
});

test('any text stays one whole cell, and none begins a formula', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@ \t\r\n",;\'aب1'), minLength: 1 });
  fc.assert(
    fc.property(text, (typed) => {
      const { data } = Papa.parse(csvForExcel([[typed, 1]], 'en'), { delimiter: ',' });
      expect(data).toEqual([[expect.toBeOneOf([typed, `'${typed}`]), '1']]);
      expect(data[0][0]).not.toMatch(/^\s*[=+\-@]/);
    }),
    { seed: 9, numRuns: 500 },
  );
});
