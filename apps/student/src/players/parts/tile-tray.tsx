import { RADIUS, SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Directed, makeStyles } from '../../ui';
import { useContentDirection } from './content-direction';
import { Tile, type Face } from './tile';

interface TileTrayProps {
  tiles: Face[];
  usedIds: readonly string[];
  onTake: (id: string) => void;
  /** For a tray in which a tap picks the tile to place next. */
  selectedId?: string;
  isStacked?: boolean;
}

/** The tiles still to place. A used one leaves its hollow, so that none moves under a finger. */
export function TileTray({ tiles, usedIds, onTake, selectedId, isStacked }: TileTrayProps) {
  const { t } = useTranslation('players');
  const styles = useStyles();
  const direction = useContentDirection(tiles.map(({ name }) => name));

  return (
    <Directed
      direction={direction}
      role={selectedId ? 'radiogroup' : 'group'}
      aria-label={t('tiles')}
      style={[styles.tray, !isStacked && styles.wrapped]}
    >
      {tiles.map((tile) =>
        usedIds.includes(tile.id) ? (
          <View key={tile.id} aria-hidden style={[styles.hollow, tile.audio && styles.withSound]}>
            <Tile readOnly face={{ name: '', view: tile.view }} style={styles.unseen} />
          </View>
        ) : (
          <Tile
            key={tile.id}
            face={tile}
            role={selectedId ? 'radio' : 'button'}
            isSelected={tile.id === selectedId}
            readOnly={false}
            onPress={() => onTake(tile.id)}
          />
        ),
      )}
    </Directed>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  tray: { gap: SPACE.sm },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  hollow: { maxWidth: '100%', borderRadius: RADIUS.md, backgroundColor: colours.sunken },
  withSound: { paddingEnd: SPACE.xxl + SPACE.xs },
  unseen: { opacity: 0 },
}));
