import type { AudioRef, Verdict } from '@icc/domain';
import { RADIUS, SIZE, SPACE } from '@icc/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Tappable } from '../../ui';
import { SoundButton } from '../../ui/media';
import { usePartStyles, useVerdictName, VerdictCorner, VerdictTab } from './verdict';

/** What a tile shows, and what it is called. */
export interface Face {
  id: string;
  name: string;
  view: ReactNode;
  audio?: AudioRef;
}

export interface TileProps {
  face: Omit<Face, 'id'>;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  verdict?: Verdict;
  /** It has room for the verdict's word. */
  isWide?: boolean;
  readOnly: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that is tapped to answer. Its sound has its own button, so listening chooses nothing. */
export function Tile(props: TileProps) {
  const { face, role = 'button', isSelected = false, verdict, isWide, readOnly, style } = props;
  const { t } = useTranslation('players');
  const looks = usePartStyles();
  const nameOf = useVerdictName();
  const Mark = isWide ? VerdictTab : VerdictCorner;

  return (
    <View
      style={[
        looks.part,
        styles.tile,
        style,
        isSelected && looks.selected,
        verdict && looks[verdict],
      ]}
    >
      <Tappable
        role={role}
        label={nameOf(face.name, verdict)}
        aria-checked={role === 'button' ? undefined : isSelected}
        disabled={readOnly}
        onPress={() => props.onPress?.()}
        style={styles.face}
      >
        {face.view}
      </Tappable>
      {face.audio && (
        <View style={styles.sound}>
          <SoundButton audio={face.audio} label={t('listenTo', { name: face.name })} />
        </View>
      )}
      {verdict && <Mark verdict={verdict} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', minHeight: SIZE.answerRow, maxWidth: '100%' },
  face: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: SIZE.target,
    paddingHorizontal: 12,
    paddingVertical: 2,
    borderRadius: RADIUS.md,
  },
  sound: { justifyContent: 'center', paddingEnd: SPACE.xs },
});
