import { targetOf } from '@icc/domain';
import { RADIUS, SIZE, SPACE } from '@icc/theme';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, makeStyles, Tappable, useIsCramped } from '../ui';
import { FaceLabel } from './parts/face-label';
import { useItemFaces } from './parts/faces';
import { Hint } from './parts/hint';
import { Tile } from './parts/tile';
import { TileTray } from './parts/tile-tray';
import { usePartStyles, verdictIn } from './parts/verdict';
import { withLink } from './parts/with-link';
import type { PlayerProps } from './player';

/** More would push the groups off the screen, and so are dealt one at a time. */
const TILES_IN_VIEW = 8;

/** The next tile is always in hand, so that sorting it takes one tap on its group. */
export function SortingPlayer(props: PlayerProps<'sorting'>) {
  const { question, answer, onChange, marks, readOnly } = props;
  const { t } = useTranslation('players');
  const styles = useStyles();
  const looks = usePartStyles();
  const items = useItemFaces(question.items);
  const groups = useItemFaces(question.targets);
  const flexBasis = useIsCramped() ? '100%' : '40%';
  const [pickedId, setPickedId] = useState<string>();

  const itemsIn = (groupId?: string) => items.filter(({ id }) => targetOf(answer, id) === groupId);
  const unsorted = itemsIn();
  const inHand = readOnly ? undefined : (unsorted.find(({ id }) => id === pickedId) ?? unsorted[0]);

  const tilesOf = (groupId?: string) =>
    itemsIn(groupId).map((item) => (
      <Tile
        key={item.id}
        face={item}
        verdict={verdictIn(marks, item.id)}
        readOnly={readOnly}
        onPress={() => {
          setPickedId(item.id);
          onChange(withLink(answer, item.id, null));
        }}
      />
    ));

  return (
    <>
      {inHand && (
        <TileTray
          tiles={items.length > TILES_IN_VIEW ? [inHand] : items}
          usedIds={answer?.links.map(({ itemId }) => itemId) ?? []}
          selectedId={inHand.id}
          onTake={setPickedId}
        />
      )}
      <View style={styles.wrapped}>
        {groups.map((group) => (
          <View
            key={group.id}
            role="group"
            aria-label={group.name}
            style={[styles.group, { flexBasis }]}
          >
            {inHand && (
              <Tappable
                label={t('putIn', { group: group.name })}
                onPress={() => onChange(withLink(answer, inHand.id, group.id))}
                style={[StyleSheet.absoluteFill, styles.target]}
              />
            )}
            <FaceLabel face={group} style={styles.name} />
            {tilesOf(group.id)}
            {inHand && (
              <View style={[looks.part, looks.empty, styles.opening]}>
                <Icon icon={Plus} tone="muted" />
              </View>
            )}
          </View>
        ))}
      </View>
      {readOnly && unsorted.length > 0 && <View style={styles.wrapped}>{tilesOf()}</View>}
      {!readOnly && <Hint text={t(inHand ? 'hint.sorting' : 'hint.takeBack')} />}
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  group: {
    flexGrow: 1,
    gap: 10,
    minHeight: 112,
    padding: 10,
    borderRadius: RADIUS.lg,
    backgroundColor: colours.sunken,
  },
  target: { borderWidth: 1, borderColor: colours.outline, borderRadius: RADIUS.lg },
  name: { minHeight: SPACE.xl },
  opening: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZE.answerRow,
    backgroundColor: 'transparent',
    pointerEvents: 'none',
  },
}));
