import type { PartMark } from '@icc/domain';
import { SPACE } from '@icc/theme';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui';
import { Tile, type Face } from './tile';
import { verdictIn } from './verdict';

const INDICATOR_SIZE = 22;
const INDICATORS = {
  radio: { on: CircleDot, off: Circle },
  checkbox: { on: SquareCheck, off: Square },
};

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
  const indicator = role === 'checkbox' || (role === 'radio' && !isGrid) ? INDICATORS[role] : null;

  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={t('choices')}
      style={[styles.list, isGrid && styles.grid]}
    >
      {options.map((option) => {
        const isChosen = chosenIds.includes(option.id);
        const view = indicator && (
          <View style={[styles.row, !isGrid && !option.audio && styles.balanced]}>
            <Icon
              icon={isChosen ? indicator.on : indicator.off}
              size={INDICATOR_SIZE}
              tone={isChosen ? 'text' : 'muted'}
            />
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
            verdict={verdictIn(marks, option.id)}
            readOnly={readOnly}
            onPress={() => props.onChoose(option.id)}
            style={isGrid && styles.cell}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  cell: { flexBasis: '40%', flexGrow: 1, maxWidth: '50%', minHeight: 72 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xs },
  balanced: { paddingEnd: INDICATOR_SIZE + SPACE.sm },
  face: { flex: 1 },
});
