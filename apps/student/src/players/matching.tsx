import { targetOf } from '@icc/domain';
import { RADIUS, SPACE } from '@icc/theme';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Directed, makeStyles, Text, useIsCramped } from '../ui';
import { useContentDirection } from './parts/content-direction';
import { FaceLabel } from './parts/face-label';
import { useItemFaces } from './parts/faces';
import { Hint } from './parts/hint';
import { Tile } from './parts/tile';
import { TileTray } from './parts/tile-tray';
import { usePartStyles, verdictIn } from './parts/verdict';
import { withLink } from './parts/with-link';
import type { PlayerProps } from './player';

/** With more, the tray follows the slot that is asking, or it would be off the screen. */
const PAIRS_IN_VIEW = 4;

/** One slot at a time asks for its partner, so that a pair takes a single tap. */
export function MatchingPlayer(props: PlayerProps<'matching'>) {
  const { question, answer, onChange, marks, readOnly } = props;
  const { t } = useTranslation('players');
  const styles = useStyles();
  const looks = usePartStyles();
  const items = useItemFaces(question.items);
  const targets = useItemFaces(question.targets);
  const direction = useContentDirection(items.map(({ name }) => name));
  const isStacked = useIsCramped();
  const [pickedId, setPickedId] = useState<string>();

  const unpaired = readOnly ? [] : items.filter(({ id }) => !targetOf(answer, id));
  const asking = unpaired.find(({ id }) => id === pickedId) ?? unpaired[0];
  const isLong = isStacked || items.length > PAIRS_IN_VIEW;
  const half = !isStacked && styles.half;
  const tray = asking && (
    <TileTray
      tiles={targets}
      usedIds={answer?.links.map(({ targetId }) => targetId) ?? []}
      onTake={(targetId) => onChange(withLink(answer, asking.id, targetId))}
    />
  );
  const questionMark = (
    <Text variant="title" tone="primary" align="center">
      {t('questionMark')}
    </Text>
  );

  return (
    <>
      <Directed direction={direction} style={styles.pairs}>
        {items.map((item) => {
          const partner = targets.find(({ id }) => id === targetOf(answer, item.id));
          const name = `${item.name}: ${partner?.name ?? t('noPartner')}`;
          return (
            <Fragment key={item.id}>
              <View style={isStacked ? styles.stacked : styles.pair}>
                <View style={[half, styles.item]}>
                  <FaceLabel face={item} />
                </View>
                <View style={[styles.link, isStacked && styles.upright]} />
                <Tile
                  isWide
                  face={{ view: item === asking && questionMark, ...partner, name }}
                  isSelected={item === asking}
                  verdict={verdictIn(marks, item.id)}
                  readOnly={readOnly}
                  onPress={() => {
                    setPickedId(item.id);
                    if (partner) onChange(withLink(answer, item.id, null));
                  }}
                  style={[half, partner ? styles.filled : looks.empty]}
                />
              </View>
              {isLong && item === asking && tray}
            </Fragment>
          );
        })}
      </Directed>
      {!isLong && tray}
      {!readOnly && <Hint text={t(asking ? 'hint.matching' : 'hint.takeBack')} />}
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  pairs: { gap: 12 },
  pair: { flexDirection: 'row' },
  stacked: { marginBottom: SPACE.sm },
  half: { flex: 1 },
  item: { justifyContent: 'center', borderRadius: RADIUS.md, backgroundColor: colours.sunken },
  link: { alignSelf: 'center', width: SPACE.md, height: 2, backgroundColor: colours.outline },
  upright: { width: 2, height: SPACE.md },
  filled: { borderColor: colours.outline },
}));
