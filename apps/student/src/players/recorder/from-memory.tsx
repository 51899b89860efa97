import { suraNameIn, type Citation } from '@icc/domain';
import { RADIUS, SPACE } from '@icc/theme';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n';
import { Icon, makeStyles, Text } from '../../ui';
import { useAyaRange } from '../../ui/quran/use-aya-range';

interface FromMemoryProps {
  citations: Citation[];
  /** The words on which to start and stop, since few know a passage by its numbers. */
  ends?: string;
}

export function FromMemory({ citations, ends }: FromMemoryProps) {
  const { t } = useTranslation('media', { keyPrefix: 'recorder' });
  const styles = useStyles();
  const language = useLanguage();
  const rangeOf = useAyaRange();
  return (
    <View style={styles.hidden}>
      <View style={styles.title}>
        <Icon icon={EyeOff} size={18} tone="secondary" />
        <Text variant="caption" bold tone="secondary" style={styles.words}>
          {t('fromMemory')}
        </Text>
      </View>
      {citations.map((citation) => (
        <View accessible key={`${citation.sura}:${citation.from}`}>
          <Text variant="heading" align="center">
            {suraNameIn(language, citation.suraName)}
          </Text>
          <Text align="center">{rangeOf(citation)}</Text>
        </View>
      ))}
      {ends !== undefined && (
        <Text variant="quran" size={22} align="center">
          {ends}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  hidden: {
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: colours.secondary.tint,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, maxWidth: '100%' },
  words: { flexShrink: 1 },
}));
