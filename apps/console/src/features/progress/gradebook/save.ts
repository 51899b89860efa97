import type { Language } from '@icc/domain';
import type { TFunction } from 'i18next';
import type { ClassRecord } from '../table';
import { csvForExcel } from './csv';
import { gradebookRows } from './rows';

/** Safari reads the file some time after the click. */
const KEEP_MS = 60_000;

export function saveGradebook(record: ClassRecord, language: Language, t: TFunction<'progress'>) {
  const csv = csvForExcel(gradebookRows(record, language, t), navigator.language);
  const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
  const download = `${t('gradebook.title')} - ${record.class.name}.csv`;
  Object.assign(document.createElement('a'), { href, download }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}
