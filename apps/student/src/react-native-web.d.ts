import 'react-native';

// react-native-web takes its direction from this prop. Phones ignore it and read the style.
declare module 'react-native' {
  interface ViewProps {
    dir?: 'ltr' | 'rtl';
  }
  interface TextProps {
    dir?: 'ltr' | 'rtl';
  }
}
