import type { Outputs } from '@icc/api';
import { cite } from '@icc/domain';
import { SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../../i18n';
import { Column, makeStyles, Text } from '../../../ui';
import { SoundButton } from '../../../ui/media';

export function WordRow({ watched }: { watched: Outputs['hifz']['hifzMap']['words'][number] }) {
  const { t } = useTranslation(['hifz', 'review', 'players']);
  const styles = useStyles();
  const { word, aya, category, rule, note, voice } = watched;
  const place = cite([aya], useLanguage());
  return (
    <Column>
      <View role="group" aria-label={place} style={styles.row}>
        <Text variant="quran" size={26} align="center" style={styles.word}>
          {word}
        </Text>
        <View style={styles.words}>
          <Text variant="label">{place}</Text>
          <Text variant="caption" tone="muted">
            {rule ? t(`players:tajweed.rules.${rule}`) : t(`review:category.${category}`)}
          </Text>
          {note !== '' && <Text size={15}>{note}</Text>}
        </View>
        {voice && <SoundButton audio={voice} label={t('map.listen')} />}
      </View>
    </Column>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  word: { minWidth: 96 },
  words: { flex: 1 },
}));
