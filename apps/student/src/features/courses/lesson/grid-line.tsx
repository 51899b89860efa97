import type { GridCell } from '@icc/domain';
import { RADIUS, SIZE, SPACE } from '@icc/theme';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useWindowDimensions, View } from 'react-native';
import { Directed, Icon, makeStyles, Tappable, Text } from '../../../ui';
import { useSound } from '../../../ui/media';

const LARGEST_TYPE = 48;
const SMALLEST_TYPE = 18;

function Cell({ cell, size, isPointedAt }: { cell: GridCell; size: number; isPointedAt: boolean }) {
  const styles = useStyles();
  const { play, isPlaying } = useSound(cell.audio);
  const text = (
    <Text variant="letter" size={size} align="center">
      {cell.text}
    </Text>
  );

  if (!cell.audio) return <View style={[styles.cell, isPointedAt && styles.lit]}>{text}</View>;
  return (
    <Tappable
      label={cell.text}
      onPress={play}
      style={[styles.cell, styles.voiced, (isPlaying || isPointedAt) && styles.lit]}
    >
      {text}
      <View style={styles.speaker}>
        <Icon icon={Volume2} size={12} tone={isPlaying ? 'secondary' : 'muted'} />
      </View>
    </Tappable>
  );
}

interface GridLineProps {
  cells: GridCell[];
  columns: number;
  /** In the grid's longest cell, which sets one size for all. */
  letters: number;
  /** Where it has less than the window's. */
  width?: number;
  pointedAt?: number;
}

/** One line of a Qaida page, read from the right. */
export function GridLine({ cells, columns, letters, width, pointedAt }: GridLineProps) {
  const styles = useStyles();
  const line =
    Math.min(useWindowDimensions().width, width ?? Infinity, SIZE.readingColumn) - SPACE.xl;
  const fitting = line / columns / (1.4 + 0.45 * letters);
  const size = Math.max(Math.min(fitting, LARGEST_TYPE), SMALLEST_TYPE);

  return (
    <Directed direction="rtl" style={styles.line}>
      {cells.map((cell, place) => (
        <View key={cell.id} style={[styles.place, { width: `${100 / columns}%` }]}>
          <Cell cell={cell} size={size} isPointedAt={place === pointedAt} />
        </View>
      ))}
    </Directed>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  line: { flexDirection: 'row', marginHorizontal: -2 },
  place: { padding: 2 },
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 64,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: RADIUS.sm,
  },
  voiced: { backgroundColor: colours.background },
  lit: { borderColor: colours.secondary.border, backgroundColor: colours.secondary.tint },
  speaker: { position: 'absolute', bottom: SPACE.xs, end: SPACE.xs },
}));
