import { exercisesFromPassage, type Passage } from '@icc/domain';
import { Button, Group, Paper, Text } from '@mantine/core';
import { ListPlus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { PassageField, fileSetter, setter, within } from '../../../../editors';
import { newId } from '../../../../platform';
import { notify } from '../../../../ui';
import { AudioField } from '../../../../ui/media';
import { useDraftStore } from '../draft/draft-provider';
import type { BlockProps } from './block-props';
import { CaptionInput } from './caption-input';

export function QuranEditor({ block, edit }: BlockProps<'quran'>) {
  const { t } = useTranslation('editors');
  return (
    <>
      <PassageField value={block.passage} onChange={setter(edit, 'passage')} />
      {block.passage && (
        <>
          <DraftExercises passage={block.passage} />
          <CaptionInput block={block} edit={edit} />
          <AudioField
            label={t('recitation.audio')}
            value={block.audio}
            onChange={fileSetter(edit, 'audio')}
          />
        </>
      )}
    </>
  );
}

function DraftExercises({ passage }: { passage: Passage }) {
  const { t } = useTranslation('lesson');
  const store = useDraftStore();

  function draftExercises() {
    const { edit, draft: before } = store.getState();
    const drafted = exercisesFromPassage(passage, { newId, random: Math.random });
    within(edit, 'exercises')((exercises) => [...exercises, ...drafted]);
    if (store.getState().draft !== before) notify(t('quran.drafted', { count: drafted.length }));
  }

  return (
    <Paper component={Group} bg="var(--icc-background)" p="sm">
      <Text size="sm" c="dimmed" flex="1 1 14rem">
        {t('quran.draftHelp')}
      </Text>
      <Button variant="default" leftSection={<ListPlus size={16} />} onClick={draftExercises}>
        {t('quran.draft')}
      </Button>
    </Paper>
  );
}
