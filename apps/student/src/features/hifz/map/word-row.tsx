import type { Outputs } from '@icc/api';
import { cite } from '@icc/domain';
import { SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../i18n';
import { Column, Row, Text } from '../../../ui';
import { SoundButton } from '../../../ui/media';

export function WordRow({ watched }: { watched: Outputs['hifz']['hifzMap']['words'][number] }) {
  const { t } = useTranslation(['hifz', 'review', 'players']);
  const { word, aya, category, rule, note, voice } = watched;
  const place = cite([aya], useLanguage());
  return (
    <Column>
      <Row
        role="group"
        aria-label={place}
        style={styles.row}
        start={
          <Text variant="quran" size={26} align="center" style={styles.word}>
            {word}
          </Text>
        }
        end={voice && <SoundButton audio={voice} label={t('map.listen')} />}
      >
        <Text variant="label">{place}</Text>
        <Text variant="caption" tone="muted">
          {rule ? t(`players:tajweed.rules.${rule}`) : t(`review:category.${category}`)}
        </Text>
        {note !== '' && <Text size={15}>{note}</Text>}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.sm }, word: { minWidth: 96 } });
