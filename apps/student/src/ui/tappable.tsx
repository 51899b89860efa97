import type { ReactNode, Ref } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, View, ViewProps, ViewStyle } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Its accessible name, where the text inside isn't enough. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** react-native-web presses no link on Enter, and nothing but a button on Space. */
const pressOn = (key: string) =>
  Platform.select<ViewProps['onKeyDown']>({
    web(event) {
      if (event.nativeEvent.key !== key || !(event.target instanceof HTMLElement)) return;
      event.preventDefault();
      event.target.click();
    },
  });

/** The base of everything that can be pressed. It has a role, and shows the press. */
export function Tappable({ label, role = 'button', style, ...props }: TappableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onKeyDown={role === 'button' ? undefined : pressOn(role === 'link' ? 'Enter' : ' ')}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
