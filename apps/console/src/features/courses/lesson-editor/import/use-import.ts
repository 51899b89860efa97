import {
  guessColumns,
  readQuestions,
  readVocabulary,
  rowsOf,
  VOCABULARY_KINDS,
  type Columns,
  type Source,
  type VocabularyKind,
} from '@icc/imports';
import { useDebouncedValue } from '@mantine/hooks';
import { useMemo, useState } from 'react';
import { useWriting } from '../../../../editors';
import { newId } from '../../../../platform';

export const MATERIALS = ['questions', 'vocabulary'] as const;
export type Material = (typeof MATERIALS)[number];

export const textOf = (source: Source) => ('text' in source ? source.text : '');

export function useImport(isTest: boolean) {
  const { language } = useWriting();
  const [material, setMaterial] = useState<Material>('questions');
  const [source, setSource] = useState<Source>({ text: '' });
  const [settled] = useDebouncedValue(source, 200);
  const [sheetName, setSheetName] = useState<string>();
  const [chosenColumns, setColumns] = useState<Columns>();
  const [kinds, setKinds] = useState<readonly VocabularyKind[]>(VOCABULARY_KINDS);

  const table = useMemo(() => {
    const sheets = 'sheets' in settled ? settled.sheets : [];
    const sheet = sheets.find(({ name }) => name === sheetName) ?? sheets[0];
    const rows = material === 'vocabulary' ? (sheet?.rows ?? rowsOf(textOf(settled))) : [];
    return { sheets, sheet, rows, columns: chosenColumns ?? guessColumns(rows) };
  }, [settled, sheetName, material, chosenColumns]);

  const report = useMemo(() => {
    const target = { language, isTest, newId };
    return material === 'questions'
      ? readQuestions(textOf(settled), target)
      : readVocabulary(table.rows, { columns: table.columns, kinds, random: Math.random }, target);
  }, [material, settled, table, kinds, language, isTest]);

  function chooseSheet(name?: string) {
    setSheetName(name);
    setColumns(undefined);
  }

  return {
    material,
    setMaterial,
    source,
    setSource: (next: Source, fileName = '') => {
      setSource(next);
      if (fileName) chooseSheet();
      if (/\.(csv|tsv|xlsx)$/i.test(fileName)) setMaterial('vocabulary');
    },
    report,
    isStale: settled !== source,
    vocabulary: { ...table, kinds, setKinds, setColumns, chooseSheet },
  };
}
