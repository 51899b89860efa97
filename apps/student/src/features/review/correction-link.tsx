import type { CorrectionRow } from '@icc/api';
import { SPACE } from '@icc/theme';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OutcomeBadge } from '../../players';
import { Badge, Icon, Khatam, makeStyles, Tappable, Text, useLocalise } from '../../ui';
import { KeepCorrectedItem } from './keep-corrected-item';

export const needsAttention = ({ isSeen, outcome }: CorrectionRow) =>
  !isSeen || outcome === 'handedBack';

export function CorrectionLink({ row }: { row: CorrectionRow }) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const localise = useLocalise();
  const { classId, attemptId, source, teacherName } = row;

  return (
    <Tappable
      role="link"
      onPress={() => router.push(`/classes/${classId}/corrections/${attemptId}`)}
      style={styles.row}
    >
      {needsAttention(row) && <KeepCorrectedItem {...row} />}
      <Khatam size={44} icon={row.hasVoice ? Volume2 : PenLine} />
      <View style={styles.words}>
        <Text bold={!row.isSeen}>{localise(source.title)}</Text>
        <Text variant="caption" tone="muted">
          {`${t(`source.${source.type}`)} · ${teacherName ?? t('yourTeacher')}`}
        </Text>
        <View style={styles.badges}>
          {!row.isSeen && <Badge tone="primary" label={t('new')} />}
          <OutcomeBadge outcome={row.outcome} />
        </View>
      </View>
      <Icon icon={ChevronRight} size={20} tone="muted" />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  words: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: SPACE.xs },
}));
