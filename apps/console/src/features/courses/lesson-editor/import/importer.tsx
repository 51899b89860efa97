import { LIMITS } from '@icc/domain';
import { Button, Group, SegmentedControl, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { within } from '../../../../editors';
import { notify } from '../../../../ui';
import { useDraftStore } from '../draft/draft-provider';
import styles from './importer.module.css';
import { ReportView } from './report-view';
import { SourceInput } from './source-input';
import { MATERIALS, useImport } from './use-import';
import { VocabularyOptions } from './vocabulary-options';

export function Importer({ isTest, onDone }: { isTest: boolean; onDone: () => void }) {
  const { t } = useTranslation('imports');
  const { draft, edit } = useDraftStore().getState();
  const state = useImport(isTest);
  const { material, report } = state;
  const room = LIMITS.exercisesPerLesson - draft.exercises.length;
  const fitting = report.made.slice(0, room);

  function add() {
    within(
      edit,
      'exercises',
    )((exercises) => [...exercises, ...fitting.map(({ exercise }) => exercise)]);
    notify(t('added', { count: fitting.length }));
    onDone();
  }

  return (
    <Stack>
      <SegmentedControl
        aria-label={t('material')}
        value={material}
        onChange={state.setMaterial}
        data={MATERIALS.map((value) => ({ value, label: t(`${value}.name`) }))}
      />
      <SourceInput material={material} source={state.source} onChange={state.setSource} />
      {material === 'vocabulary' && <VocabularyOptions {...state.vocabulary} />}
      <ReportView made={fitting} leftOut={report.leftOut} />

      <Group justify="end" className={styles.actions}>
        {report.made.length > room && (
          <Text size="sm" c="var(--icc-awaiting-text)" flex="1 1 14rem" role="alert">
            {t('overLimit', { room, total: report.made.length })}
          </Text>
        )}
        <Button disabled={fitting.length === 0 || state.isStale} onClick={add}>
          {fitting.length === 0 ? t('addNone') : t('add', { count: fitting.length })}
        </Button>
      </Group>
    </Stack>
  );
}
