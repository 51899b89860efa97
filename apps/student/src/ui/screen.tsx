import { SPACE } from '@icc/theme';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './column';
import { MostTextScale, PINNED_TEXT_SCALE } from './text-scale';
import { makeStyles, useTheme } from './theme';

interface ScreenProps {
  /** Stays at the top, and keeps itself clear of the status bar. Usually a `Header`. */
  header?: ReactNode;
  /** The main action, pinned clear of the keyboard and the home bar. */
  footer?: ReactNode;
  /** False gives the whole area to children that scroll by themselves, such as a list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** `surface` is for reading. */
  ground?: 'background' | 'surface';
  children?: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { header, footer, scroll = true, scrollRef, ground = 'background', children } = props;
  const styles = useStyles();
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = {
    backgroundColor: colours[ground],
    paddingTop: header ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, frame]}>
      {header}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.grow, !footer && { paddingBottom: insets.bottom }]}
        >
          <Column style={styles.content}>{children}</Column>
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, 12) }]}>
          <Column style={styles.actions}>
            <MostTextScale value={PINNED_TEXT_SCALE}>{footer}</MostTextScale>
          </Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACE.md, paddingTop: SPACE.md, paddingBottom: SPACE.lg },
  footer: {
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  actions: { gap: SPACE.sm },
}));
