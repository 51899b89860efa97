import { SPACE } from '@icc/theme';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Tappable, Text } from '../../ui';
import { usePartStyles } from '../parts/verdict';
import { activeField, setKeyboardOpen, useIsKeyboardOpen, useKeyboard } from './keyboard-store';

/** Swaps the system's keyboard for the Arabic one. It shows only where there is a field for it. */
export function KeyboardToggle() {
  const { t } = useTranslation('players');
  const looks = usePartStyles();
  const isOpen = useIsKeyboardOpen();
  const hasField = useKeyboard(({ fields }) => fields.length > 0);

  const wasPressed = useRef(false);
  useEffect(() => {
    if (wasPressed.current) activeField()?.refocus();
    wasPressed.current = false;
  }, [isOpen]);

  if (!hasField) return null;
  return (
    <Tappable
      label={t('keyboard.name')}
      aria-expanded={isOpen}
      onPress={() => {
        wasPressed.current = true;
        setKeyboardOpen(!isOpen);
      }}
      style={[looks.part, styles.toggle, isOpen && looks.selected]}
    >
      <Icon icon={Keyboard} tone="primary" />
      <Text variant="label" tone="primary" maxFontSizeMultiplier={1}>
        أ ب
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: 12 },
});
