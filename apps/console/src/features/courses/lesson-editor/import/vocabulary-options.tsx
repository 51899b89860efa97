import { columnsOf, VOCABULARY_KINDS } from '@icc/imports';
import { Checkbox, Group, NativeSelect } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import type { useImport } from './use-import';

export function VocabularyOptions(options: ReturnType<typeof useImport>['vocabulary']) {
  const { sheets, sheet, rows, columns, kinds } = options;
  const { t } = useTranslation(['imports', 'editors']);
  const choices = columnsOf(rows).map(({ index, cells }) => ({
    value: String(index),
    label: `${cells.slice(0, 3).join(' · ')}…`,
  }));

  return (
    <>
      {(sheets.length > 1 || choices.length > 1) && (
        <Group>
          {sheets.length > 1 && (
            <NativeSelect
              flex="1 1 10rem"
              label={t('sheet')}
              data={sheets.map(({ name }) => name)}
              value={sheet?.name}
              onChange={(event) => options.chooseSheet(event.currentTarget.value)}
            />
          )}
          {(['word', 'meaning'] as const).map((role) => (
            <NativeSelect
              key={role}
              flex="1 1 10rem"
              label={t(`columns.${role}`)}
              data={choices}
              value={String(columns[role])}
              onChange={(event) =>
                options.setColumns({ ...columns, [role]: Number(event.currentTarget.value) })
              }
            />
          ))}
        </Group>
      )}
      <Checkbox.Group
        label={t('kinds')}
        value={[...kinds]}
        onChange={(ticked) =>
          options.setKinds(VOCABULARY_KINDS.filter((kind) => ticked.includes(kind)))
        }
      >
        <Group mt="xs">
          {VOCABULARY_KINDS.map((kind) => (
            <Checkbox key={kind} value={kind} label={t(`editors:kinds.${kind}`)} />
          ))}
        </Group>
      </Checkbox.Group>
    </>
  );
}
