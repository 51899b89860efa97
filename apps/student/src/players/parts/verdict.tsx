import type { PartMark, Verdict } from '@icc/domain';
import { RADIUS } from '@icc/theme';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, makeStyles, Text, useTheme } from '../../ui';

export const verdictIn = (marks: PartMark[] | null, id: string | number): Verdict | undefined =>
  marks?.find((mark) => mark.id === String(id))?.verdict;

/** Adds the verdict to a part's accessible name. */
export function useVerdictName() {
  const { t } = useTranslation('players');
  return (name: string, verdict?: Verdict) =>
    verdict ? `${name}, ${t(`verdict.${verdict}`)}` : name;
}

const toneOf = (verdict: Verdict) => (verdict === 'wrong' ? 'wrong' : 'right');

function VerdictIcon({ verdict }: { verdict: Verdict }) {
  const { colours } = useTheme();
  const { fill, onFill, text, border } = colours[toneOf(verdict)];
  const [backgroundColor, ink] = verdict === 'missed' ? [colours.surface, text] : [fill, onFill];
  return (
    <View style={[styles.disc, { backgroundColor, borderColor: border }]}>
      <Icon icon={verdict === 'wrong' ? X : Check} size={14} colour={ink} />
    </View>
  );
}

/** Sits on a part's corner, so that marking moves nothing. */
export function VerdictCorner({ verdict }: { verdict: Verdict }) {
  return (
    <View style={styles.corner}>
      <VerdictIcon verdict={verdict} />
    </View>
  );
}

/** The same with its word, for a part that is wide enough. */
export function VerdictTab({ verdict }: { verdict: Verdict }) {
  const { t } = useTranslation('players');
  const { fill, onFill } = useTheme().colours[toneOf(verdict)];
  return (
    <View aria-hidden style={[styles.tab, { backgroundColor: fill }]}>
      <Icon icon={verdict === 'wrong' ? X : Check} size={14} colour={onFill} />
      <Text variant="caption" size={12} bold colour={onFill} maxFontSizeMultiplier={1.3}>
        {t(`verdict.${verdict}`)}
      </Text>
    </View>
  );
}

/** The box of every choice, tile and blank, and its colours in each state. */
export const usePartStyles = makeStyles(({ colours }) => ({
  part: {
    borderWidth: 2,
    borderRadius: RADIUS.md,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  empty: { borderColor: colours.outline, borderStyle: 'dashed' },
  selected: { borderColor: colours.primary.border, backgroundColor: colours.primary.tint },
  right: { borderColor: colours.right.border, backgroundColor: colours.right.tint },
  wrong: { borderColor: colours.wrong.border, backgroundColor: colours.wrong.tint },
  missed: { borderColor: colours.right.border, borderStyle: 'dashed' },
}));

const styles = StyleSheet.create({
  disc: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
  corner: { position: 'absolute', top: -9, end: -6, pointerEvents: 'none' },
  tab: {
    position: 'absolute',
    top: -10,
    end: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingStart: 6,
    paddingEnd: 8,
    borderRadius: RADIUS.round,
    pointerEvents: 'none',
  },
});
