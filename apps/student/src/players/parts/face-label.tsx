import { SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SoundButton } from '../../ui/media';
import type { Face } from './tile';

/** An item that is shown and heard, but not itself chosen. */
export function FaceLabel({ face, style }: { face: Face; style?: ViewProps['style'] }) {
  const { t } = useTranslation('players');
  return (
    <View style={[styles.label, style]}>
      <View style={styles.face}>{face.view}</View>
      {face.audio && <SoundButton audio={face.audio} label={t('listenTo', { name: face.name })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    pointerEvents: 'box-none',
  },
  face: { flex: 1, pointerEvents: 'none' },
});
