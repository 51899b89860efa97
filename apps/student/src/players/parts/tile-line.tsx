import { tilesIn, type PartMark } from '@icc/domain';
import { RADIUS, SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Directed, Khatam, makeStyles, Text } from '../../ui';
import { useContentDirection } from './content-direction';
import { Tile, type Face } from './tile';
import { TileTray } from './tile-tray';
import { verdictIn } from './verdict';

interface TileLineProps {
  tiles: Face[];
  answer: { order: string[] } | null;
  onChange: (answer: { order: string[] }) => void;
  marks: PartMark[] | null;
  readOnly: boolean;
  /** Numbered down the page, rather than along a line. */
  isStacked?: boolean;
}

/** Tiles laid in order. A tap in the tray lays one, and a tap on the line takes it back. */
export function TileLine({ tiles, answer, onChange, marks, readOnly, isStacked }: TileLineProps) {
  const { t } = useTranslation('players');
  const styles = useStyles();
  const direction = useContentDirection(tiles.map(({ name }) => name));
  const order = answer?.order ?? [];

  return (
    <>
      <Directed
        direction={direction}
        role="group"
        aria-label={t('answer')}
        style={[styles.line, !isStacked && styles.wrapped]}
      >
        {order.length === 0 && (
          <Text tone="muted" align="center" style={styles.hint}>
            {t(readOnly ? 'noAnswer' : 'tapTiles')}
          </Text>
        )}
        {tilesIn(tiles, order).map((tile, place) => (
          <View key={tile.id} style={styles.place}>
            {isStacked && <Khatam size={40} look="outlined" label={String(place + 1)} />}
            <Tile
              face={tile}
              isSelected={!readOnly}
              isWide={isStacked}
              verdict={verdictIn(marks, tile.id)}
              readOnly={readOnly}
              onPress={() => onChange({ order: order.filter((id) => id !== tile.id) })}
              style={isStacked && styles.step}
            />
          </View>
        ))}
      </Directed>
      {!readOnly && (
        <TileTray
          tiles={isStacked ? tiles.filter(({ id }) => !order.includes(id)) : tiles}
          usedIds={order}
          isStacked={isStacked}
          onTake={(id) => onChange({ order: [...order, id] })}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  line: {
    columnGap: SPACE.sm,
    rowGap: 12,
    minHeight: 80,
    padding: 12,
    borderRadius: RADIUS.lg,
    backgroundColor: colours.sunken,
  },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center' },
  hint: { width: '100%', marginVertical: 'auto' },
  place: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, maxWidth: '100%' },
  step: { flex: 1 },
}));
