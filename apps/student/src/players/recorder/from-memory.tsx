import { suraNameIn, type Citation } from '@icc/domain';
import { RADIUS, SPACE } from '@icc/theme';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n';
import { Icon, makeStyles, Text } from '../../ui';

interface FromMemoryProps {
  citations: Citation[];
  /** The words on which to start and stop, since few know a passage by its numbers. */
  ends?: string;
}

export function FromMemory({ citations, ends }: FromMemoryProps) {
  const { t } = useTranslation('media', { keyPrefix: 'recitation' });
  const styles = useStyles();
  const language = useLanguage();
  return (
    <View style={[styles.hidden, ends !== undefined && styles.close]}>
      {ends === undefined && <Icon icon={EyeOff} size={28} tone="secondary" />}
      {citations.map(({ sura, suraName, from, to }) => (
        <Text key={`${sura}:${from}`} variant="heading" align="center">
          {t(from === to ? 'aya' : 'ayat', { sura: suraNameIn(language, suraName), from, to })}
        </Text>
      ))}
      {ends !== undefined && (
        <Text variant="quran" size={22} align="center">
          {ends}
        </Text>
      )}
      <Text align="center">{t('fromMemory')}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  hidden: {
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colours.secondary.tint,
  },
  close: { gap: 0, padding: 12 },
}));
