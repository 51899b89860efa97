import { ALPHABET, HARAKAT } from '@icc/domain';
import { RADIUS, SPACE } from '@icc/theme';
import Delete from 'lucide-react-native/icons/delete';
import Space from 'lucide-react-native/icons/space';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Directed, Icon, makeStyles, Tappable, Text, useIsTablet } from '../../ui';
import { BACKSPACE } from './edit-text';
import { activeField, useIsKeyboardOpen } from './keyboard-store';

// In the alphabet's order, which a child knows, and not a typewriter's.
const LETTERS = [...ALPHABET, 'ة', 'ى'];
const LETTER_ROWS = [LETTERS.slice(0, 10), LETTERS.slice(10, 20), LETTERS.slice(20)];
const HAMZAS = ['ء', 'أ', 'إ', 'آ', 'ؤ', 'ئ'];
const TATWEEL = 'ـ';

interface KeyProps {
  types: string;
  name?: string;
  /** In letter keys. */
  width?: number;
  cap?: ReactNode;
}

function Key({ types, name, width = 1, cap }: KeyProps) {
  const styles = useStyles();
  const size = useIsTablet() ? 28 : 22;
  return (
    <Tappable
      label={name ?? types}
      onPress={() => activeField()?.type(types)}
      style={{ flex: width }}
    >
      <View style={[styles.cap, name !== undefined && styles.tinted]}>
        {cap ?? (
          <Text variant="letter" size={size} align="center" maxFontSizeMultiplier={1}>
            {types}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const letterKeys = (letters: string[]) => letters.map((key) => <Key key={key} types={key} />);

/** For phones that have no Arabic keyboard, or hide its harakat behind a long press. */
export const ArabicKeyboard = memo(function ArabicKeyboard() {
  const { t } = useTranslation('players');
  const styles = useStyles();
  if (!useIsKeyboardOpen()) return null;

  return (
    <Directed
      direction="rtl"
      role="group"
      aria-label={t('keyboard.keys')}
      // A browser would otherwise take the focus, and the cursor, from the field.
      onMouseDown={(event) => event.preventDefault()}
      style={styles.keyboard}
    >
      <View style={styles.row}>
        {HARAKAT.map(({ name, sign }) => (
          <Key
            key={name}
            types={sign}
            name={t(`harakat.${name}`)}
            cap={
              <Text
                variant="letter"
                size={38}
                align="center"
                maxFontSizeMultiplier={1}
                style={styles.sign}
              >
                {TATWEEL + sign + TATWEEL}
              </Text>
            }
          />
        ))}
        <Key types="،" name={t('keyboard.comma')} />
        <Key types="." name={t('keyboard.fullStop')} />
      </View>
      {LETTER_ROWS.map((letters, row) => (
        <View key={row} style={styles.row}>
          {letterKeys(letters)}
        </View>
      ))}
      <View style={styles.row}>
        <Key
          types={BACKSPACE}
          name={t('keyboard.delete')}
          width={1.5}
          cap={
            <View style={styles.mirrored}>
              <Icon icon={Delete} />
            </View>
          }
        />
        {letterKeys(HAMZAS.slice(0, 3))}
        <Key types=" " name={t('keyboard.space')} width={2.5} cap={<Icon icon={Space} />} />
        {letterKeys(HAMZAS.slice(3))}
      </View>
    </Directed>
  );
});

const useStyles = makeStyles(({ colours }) => ({
  // It takes the page's margins too, for wider keys on a small phone.
  keyboard: {
    marginHorizontal: -14,
    marginTop: -SPACE.sm,
    padding: 3,
    borderRadius: RADIUS.md,
    backgroundColor: colours.sunken,
  },
  row: { flexDirection: 'row' },
  cap: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 44,
    margin: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: colours.surface,
  },
  tinted: { backgroundColor: colours.line },
  // A sign is drawn large enough to tell from the others, on a line taller than its key.
  sign: { marginVertical: -14, pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
}));
