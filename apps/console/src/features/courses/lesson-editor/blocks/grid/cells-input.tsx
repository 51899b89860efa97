import { ALPHABET, HARAKAT, LIMITS, type GridCell } from '@icc/domain';
import { Button, Group } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentInput, type Edit } from '../../../../../editors';
import { fontClasses } from '../../../../../ui';
import { cellTexts, retypeCells, typedCells, withRecordingsOf, type Recordings } from './cells';

const SHORT_VOWELS = HARAKAT.slice(0, 3);

export function CellsInput({ cells, edit }: { cells: GridCell[]; edit: Edit<GridCell[]> }) {
  const { t } = useTranslation(['lesson', 'editors']);
  const [typed, setTyped] = useState('');
  const [earlier, setEarlier] = useState<Recordings>(new Map());
  // The teacher's own spacing stays, until undo gives the grid other cells.
  const isCurrent = cellTexts(typed).join() === cells.map((cell) => cell.text).join();
  const text = isCurrent ? typed : typedCells(cells);

  function retype(next: string) {
    setTyped(next);
    setEarlier(withRecordingsOf(earlier, cells));
    edit((current) => retypeCells(current, next, earlier));
  }

  const fillWith = (sign: string) => () =>
    retype(ALPHABET.map((letter) => letter + sign).join(' '));

  return (
    <div>
      <ContentInput
        label={t('grid.cells')}
        description={t('grid.cellsHelp', { limit: LIMITS.gridCells })}
        dir="rtl"
        classNames={{ input: fontClasses.arabic }}
        maxLength={LIMITS.gridCells * LIMITS.tile}
        value={text}
        onChange={retype}
      />
      {cells.length === 0 && (
        <Group gap="xs" mt="xs">
          <Button variant="light" onClick={fillWith('')}>
            {t('grid.alphabet')}
          </Button>
          {SHORT_VOWELS.map(({ name, sign }) => (
            <Button key={name} variant="default" onClick={fillWith(sign)}>
              {t('grid.withVowel', { vowel: t(`editors:harakat.${name}`) })}
            </Button>
          ))}
        </Group>
      )}
    </div>
  );
}
