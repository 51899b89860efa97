import type { CorrectionRow } from '@icc/api';
import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { OutcomeBadge } from '../../players';
import { Badge, Badges, Khatam, TappableRow, Text, useLocalise } from '../../ui';
import { KeepCorrectedItem } from './keep-corrected-item';

export const needsAttention = ({ isSeen, outcome }: CorrectionRow) =>
  !isSeen || outcome === 'handedBack';

export function CorrectionLink({ row }: { row: CorrectionRow }) {
  const { t } = useTranslation('review');
  const localise = useLocalise();
  const { classId, attemptId, source, teacherName } = row;

  return (
    <TappableRow
      onPress={() => router.push(`/classes/${classId}/corrections/${attemptId}`)}
      ornament={<Khatam size={44} icon={row.hasVoice ? Volume2 : PenLine} />}
    >
      {needsAttention(row) && <KeepCorrectedItem {...row} />}
      <Text bold={!row.isSeen}>{localise(source.title)}</Text>
      <Text variant="caption" tone="muted">
        {`${t(`source.${source.type}`)} · ${teacherName ?? t('yourTeacher')}`}
      </Text>
      <Badges>
        {!row.isSeen && <Badge tone="primary" label={t('new')} />}
        <OutcomeBadge outcome={row.outcome} />
      </Badges>
    </TappableRow>
  );
}
