import type { KeyboardEvent } from 'react';

// react-native-web takes its direction from this prop. Phones ignore it and read the style.
declare module 'react-native' {
  interface ViewProps {
    onMouseDown?: (event: { preventDefault: () => void }) => void;
    dir?: 'ltr' | 'rtl';
    onKeyDown?: (event: KeyboardEvent) => void;
  }
  interface ViewStyle {
    touchAction?: 'none' | 'pan-y';
  }
  interface SwitchProps {
    activeThumbColor?: string;
  }
  interface TextProps {
    dir?: 'ltr' | 'rtl';
  }
}
