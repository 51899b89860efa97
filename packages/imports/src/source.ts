export const MAX_IMPORT_BYTES = 1024 * 1024;

export interface Sheet {
  name: string;
  rows: string[][];
}

export type Source =
  { text: string } | { sheets: Sheet[] } | { fault: 'tooLarge' | 'notUtf8' | 'notAWorkbook' };

async function readWorkbook(file: File): Promise<Source> {
  const { default: readExcelFile } = await import('read-excel-file/universal');
  const sheets = await readExcelFile(file).catch(() => null);
  if (!sheets) return { fault: 'notAWorkbook' };
  return {
    sheets: sheets
      .filter(({ data }) => data.length > 0)
      .map(({ sheet, data }) => ({
        name: sheet,
        rows: data.map((row) => row.map((cell) => String(cell ?? ''))),
      })),
  };
}

export async function readSource(file: File): Promise<Source> {
  if (file.size > MAX_IMPORT_BYTES) return { fault: 'tooLarge' };
  if (/\.(xlsx?|ods)$/i.test(file.name)) return readWorkbook(file);
  try {
    return { text: new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer()) };
  } catch {
    return { fault: 'notUtf8' };
  }
}
