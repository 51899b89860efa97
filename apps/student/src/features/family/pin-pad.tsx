import { RADIUS, SPACE } from '@icc/theme';
import Delete from 'lucide-react-native/icons/delete';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Directed, Icon, makeStyles, Tappable, Text, useAnnouncement } from '../../ui';
import { PIN_LENGTH } from './pin';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];
const KEY_WIDTH = 80;

interface PinPadProps {
  prompt: string;
  /** Takes the prompt's place until the next digit. */
  problem?: string;
  onEnter: (pin: string) => void;
}

export function PinPad({ prompt, problem, onEnter }: PinPadProps) {
  const { t } = useTranslation('family', { keyPrefix: 'pin' });
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const shownProblem = typed === '' ? problem : undefined;
  useAnnouncement(shownProblem ?? prompt);

  function add(digit: string) {
    const pin = typed + digit;
    setTyped(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onEnter(pin);
  }

  return (
    <View style={styles.pad}>
      <Text role="status" align="center" tone={shownProblem ? 'wrong' : 'muted'}>
        {shownProblem ?? prompt}
      </Text>
      <Directed
        accessible
        direction="ltr"
        role="img"
        aria-label={t('typed', { typed: typed.length, length: PIN_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, place) => (
          <View key={place} style={[styles.dot, place < typed.length && styles.filled]} />
        ))}
      </Directed>
      <Directed direction="ltr" style={styles.keys}>
        {DIGITS.map((digit) => (
          <Tappable key={digit} onPress={() => add(digit)} style={[styles.key, styles.digit]}>
            <Text variant="title" align="center">
              {digit}
            </Text>
          </Tappable>
        ))}
        <Tappable
          label={t('erase')}
          onPress={() => setTyped(typed.slice(0, -1))}
          style={styles.key}
        >
          <Icon icon={Delete} tone="muted" />
        </Tappable>
      </Directed>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  pad: { alignItems: 'center', gap: SPACE.md },
  dots: { flexDirection: 'row', gap: SPACE.md, marginBottom: SPACE.sm },
  dot: {
    width: 16,
    height: 16,
    borderWidth: 1.5,
    borderColor: colours.outline,
    borderRadius: RADIUS.round,
  },
  filled: { borderColor: colours.primary.text, backgroundColor: colours.primary.text },
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    width: 3 * KEY_WIDTH + 2 * SPACE.sm,
  },
  key: {
    width: KEY_WIDTH,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  digit: { backgroundColor: colours.sunken },
}));
