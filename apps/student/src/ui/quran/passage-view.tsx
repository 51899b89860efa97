import {
  bindSigns,
  citationOf,
  directionOf,
  toArabicDigits,
  type Aya,
  type Passage,
} from '@icc/domain';
import { SIZE, SPACE } from '@icc/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { useLanguage } from '../../i18n';
import { Tappable } from '../tappable';
import { Text } from '../text';
import { makeStyles } from '../theme';
import { BASMALA, opensWithBasmala } from './basmala';
import { useAyaRange } from './use-aya-range';

const END_OF_AYA = '\u06dd';

// A lesson lists these three parts one by one, so that it draws only the ayat in view.

export function PassageHead({ passage, children }: { passage: Passage; children?: ReactNode }) {
  const styles = useStyles();
  const citation = citationOf(passage);
  const { suraName } = citation;
  const range = useAyaRange()(citation);
  const readsArabic = directionOf(useLanguage()) === 'rtl';

  return (
    <View>
      <View role="heading" accessible style={styles.names}>
        <Text variant="quran" size={24} bold tone="secondary" align="center">
          {`سورة ${suraName.arabic}`}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          {readsArabic ? range : `${suraName.latin} · ${range}`}
        </Text>
      </View>
      {children && <View style={styles.aside}>{children}</View>}
      <View style={styles.doubleRule} />
      {opensWithBasmala(passage) && (
        <Text variant="quran" align="center">
          {BASMALA}
        </Text>
      )}
    </View>
  );
}

/** Its children, if it has any, are its words with some of them styled. */
export function AyaText({ aya, children }: { aya: Aya; children?: ReactNode }) {
  return (
    <Text variant="quran" align="center">
      {children ?? bindSigns(aya.text)}
      {'\u00a0'}
      <Text tone="secondary">{END_OF_AYA + toArabicDigits(String(aya.number))}</Text>
    </Text>
  );
}

export function PassageFoot() {
  const { t } = useTranslation('quran');
  const styles = useStyles();
  return (
    <View>
      <View style={styles.doubleRule} />
      <Tappable
        role="link"
        onPress={() => void Linking.openURL('https://tanzil.net')}
        style={styles.credit}
      >
        <Text variant="caption" size={12} tone="muted" align="center">
          {t('credit')}
        </Text>
      </Tappable>
    </View>
  );
}

export function PassageView({ passage }: { passage: Passage }) {
  return (
    <View>
      <PassageHead passage={passage} />
      {passage.ayat.map((aya) => (
        <AyaText key={aya.number} aya={aya} />
      ))}
      <PassageFoot />
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  names: { alignItems: 'center' },
  aside: { paddingTop: 12 },
  doubleRule: {
    height: 5,
    marginVertical: 12,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colours.secondary.border,
  },
  credit: {
    alignSelf: 'center',
    minHeight: SIZE.target,
    paddingTop: SPACE.md,
    marginTop: -20,
    marginBottom: -SPACE.sm,
  },
}));
