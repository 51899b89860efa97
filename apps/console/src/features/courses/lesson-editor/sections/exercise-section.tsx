import { newExercise, type Kind } from '@icc/domain';
import { UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KindPicker, within } from '../../../../editors';
import { newId } from '../../../../platform';
import { useDraftStore } from '../draft/draft-provider';
import { ImportButton } from '../import/import-button';
import styles from './adder.module.css';
import { Section } from './section';

interface ExerciseSectionProps {
  name: 'practice' | 'test' | 'homework';
  settings?: ReactNode;
  /** Other ways to add to it. */
  children?: ReactNode;
}

export function ExerciseSection({ children, ...section }: ExerciseSectionProps) {
  const { t } = useTranslation('lesson');
  const [isPicking, picker] = useDisclosure();
  const { edit, select } = useDraftStore().getState();

  function add(kind: Kind) {
    const exercise = newExercise(kind, newId(), section.name === 'test');
    picker.close();
    within(edit, 'exercises')((exercises) => [...exercises, exercise]);
    select(exercise.id);
  }

  return (
    <Section {...section}>
      <div className={styles.adder}>
        {children}
        <UnstyledButton className={styles.option} onClick={picker.open}>
          <Plus size={18} />
          {t(`add.${section.name}`)}
        </UnstyledButton>
        <ImportButton isTest={section.name === 'test'} />
      </div>
      <KindPicker opened={isPicking} onClose={picker.close} onPick={add} />
    </Section>
  );
}
