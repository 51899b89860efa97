import { RADIUS, SPACE } from '@icc/theme';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { setPreferences, usePreferences } from '../../../device/preferences';
import { IconButton, makeStyles, Text } from '../../../ui';
import { BASMALA } from '../../../ui/quran/basmala';

const SCALES = [0.85, 1, 1.15, 1.3, 1.5, 1.75];

export function QuranSize() {
  const { t } = useTranslation(['accounts', 'common']);
  const styles = useStyles();
  const scale = usePreferences(({ quranScale }) => quranScale);

  function step(by: number) {
    const quranScale = SCALES[SCALES.indexOf(scale) + by];
    return quranScale ? { onPress: () => setPreferences({ quranScale }) } : { disabled: true };
  }

  return (
    <View style={styles.sample}>
      <View style={styles.stepper}>
        <IconButton variant="tinted" icon={Minus} label={t('profile.smaller')} {...step(-1)} />
        <Text variant="label" aria-live="polite">
          {t('common:percent', { percent: Math.round(scale * 100) })}
        </Text>
        <IconButton variant="tinted" icon={Plus} label={t('profile.larger')} {...step(1)} />
      </View>
      <Text variant="quran" align="center">
        {BASMALA}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  sample: {
    gap: SPACE.sm,
    padding: 12,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: RADIUS.md,
    backgroundColor: colours.surface,
  },
  // Above the sample, so that the buttons stay under the finger as the text grows.
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
