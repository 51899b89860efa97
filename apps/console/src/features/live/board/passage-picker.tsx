import type { BoardSource } from '@icc/api';
import { citationOf, type Passage } from '@icc/domain';
import { Button, Stack } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PassageField } from '../../../editors/quran/passage-field';

interface PassagePickerProps {
  shown: Passage | undefined;
  onPick: (source: BoardSource) => void;
}

export function PassagePicker({ shown, onPick }: PassagePickerProps) {
  const { t } = useTranslation('live');
  const [passage, setPassage] = useState(shown);
  return (
    <Stack>
      <PassageField value={passage} onChange={setPassage} />
      <Button
        disabled={!passage}
        onClick={() => passage && onPick({ kind: 'passage', ...citationOf(passage) })}
      >
        {t('board.show')}
      </Button>
    </Stack>
  );
}
