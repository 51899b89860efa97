import type { PartMark } from '@icc/domain';
import { SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../ui';
import { Indicator, INDICATOR_SIZE } from './indicator';
import { Tile, type Face } from './tile';
import { verdictIn } from './verdict';

interface OptionListProps {
  options: Face[];
  chosenIds: readonly string[];
  onChoose: (id: string) => void;
  /** `button` is for a choice that is acted on at once. */
  role?: 'radio' | 'checkbox' | 'button';
  /** Two abreast, for letters, pictures and single words. */
  isGrid?: boolean;
  marks?: PartMark[] | null;
  readOnly?: boolean;
}

export function OptionList(props: OptionListProps) {
  const { options, chosenIds, role = 'radio', isGrid, marks = null, readOnly = false } = props;
  const { t } = useTranslation('players');
  const cell = [styles.cell, useIsCramped() ? styles.asWideAsItsWord : styles.half];
  const hasIndicator = role === 'checkbox' || (role === 'radio' && !isGrid);

  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={t('choices')}
      style={[styles.list, isGrid && styles.grid]}
    >
      {options.map((option) => {
        const isChosen = chosenIds.includes(option.id);
        const verdict = verdictIn(marks, option.id);
        const tone = verdict === 'right' || verdict === 'wrong' ? verdict : 'primary';
        const view = hasIndicator && (
          <View style={[styles.row, !isGrid && !option.audio && styles.balanced]}>
            <Indicator isSquare={role === 'checkbox'} isChosen={isChosen} tone={tone} />
            <View style={styles.face}>{option.view}</View>
          </View>
        );
        return (
          <Tile
            key={option.id}
            isWide
            role={role}
            face={view ? { ...option, view } : option}
            isSelected={isChosen}
            verdict={verdict}
            readOnly={readOnly}
            onPress={() => props.onChoose(option.id)}
            style={isGrid && cell}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  cell: { flexGrow: 1, minHeight: 72 },
  half: { flexBasis: '40%', maxWidth: '50%' },
  asWideAsItsWord: { minWidth: '47%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xs },
  balanced: { paddingEnd: INDICATOR_SIZE + SPACE.sm },
  face: { flex: 1 },
});
