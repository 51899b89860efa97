import { HARAKAT, type Haraka, type VowellingLetter } from '@icc/domain';
import { SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Directed, Tappable, Text } from '../../ui';
import { usePartStyles } from './verdict';

interface HarakaPaletteProps {
  letter: VowellingLetter;
  onPlace: (haraka: Haraka) => void;
}

/** Each sign is drawn on the letter in hand, as a Qaida teaches it. */
export function HarakaPalette({ letter, onPlace }: HarakaPaletteProps) {
  const { t } = useTranslation('players');
  const looks = usePartStyles();
  return (
    <Directed direction="rtl" role="group" aria-label={t('signs')} style={styles.palette}>
      {HARAKAT.map((haraka) => {
        const { name, sign } = haraka;
        const isPlaced = letter.placed.includes(sign);
        return (
          <Tappable
            key={name}
            role="checkbox"
            label={t(`harakat.${name}`)}
            aria-checked={isPlaced}
            onPress={() => onPlace(haraka)}
            style={[looks.part, styles.sign, isPlaced && looks.selected]}
          >
            <Text variant="letter" size={30} align="center">
              {letter.seat + sign}
            </Text>
            <Text
              variant="caption"
              size={12}
              tone="muted"
              align="center"
              maxFontSizeMultiplier={1.15}
            >
              {t(`harakat.${name}`)}
            </Text>
          </Tappable>
        );
      })}
    </Directed>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  sign: { flexGrow: 1, flexBasis: '22%', paddingBottom: SPACE.xs },
});
