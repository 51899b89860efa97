import Papa from 'papaparse';

export type CsvCell = string | number | null;

/** A spreadsheet skips blanks before a formula, and may take the full-width signs for these. */
const FORMULA = /^[\t\r\n]|^[\s\p{Cc}\p{Cf}]*[=+\-@＝＋－＠]/u;

/** Without it, Excel reads Arabic in the computer's old code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** Windows parts lists by semicolons here, as it does wherever a comma is the decimal point. */
const SEMICOLON_LOCALES = /^(ar|ur|de)\b/;

const delimiterIn = (locale: string) =>
  SEMICOLON_LOCALES.test(locale) || (1.5).toLocaleString(locale).includes(',') ? ';' : ',';

/** A file that Excel opens as it stands, on a computer of this locale. */
export const csvForExcel = (rows: CsvCell[][], locale: string) =>
  BYTE_ORDER_MARK +
  Papa.unparse(rows, {
    delimiter: delimiterIn(locale),
    escapeFormulae: FORMULA,
    quotes: (cell) => typeof cell === 'string',
  });
