import { LATTICE, SPACE } from '@icc/theme';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Column } from './column';
import { Cover } from './cover';
import { Text } from './text';
import { MostTextScale, PINNED_TEXT_SCALE } from './text-scale';
import { useTheme } from './theme';

interface HeaderProps {
  title?: string;
  /** A quiet line above the title. */
  overline?: string;
  /** In the primary colour, to sit above a `Cover`. */
  onCover?: boolean;
  /** A line beneath it, which a title has unasked. */
  isRuled?: boolean;
  onBack?: () => void;
  /** Draws a cross in place of the arrow. */
  onClose?: () => void;
  /** Tags and buttons after the title. */
  end?: ReactNode;
  /** Takes the place of the title, as a progress bar might. */
  children?: ReactNode;
}

export function Header(props: HeaderProps) {
  const { title, overline, onCover, onBack, onClose, end, children } = props;
  const { t } = useTranslation();
  const { primary, text, line } = useTheme().colours;
  const { top } = useSafeAreaInsets();
  const ink = onCover ? primary.onFill : text;
  const leave = onClose ?? onBack;
  const isRuled = props.isRuled ?? title !== undefined;
  const rule = isRuled && { borderBottomWidth: 1, borderColor: line };
  const Ground = onCover ? Cover : View;

  return (
    <View style={[{ paddingTop: top }, onCover ? { backgroundColor: primary.fill } : rule]}>
      <Ground>
        <MostTextScale value={PINNED_TEXT_SCALE}>
          <Column style={styles.bar}>
            {leave && (
              <IconButton
                icon={onClose ? X : ArrowLeft}
                label={t(onClose ? 'close' : 'back')}
                colour={ink}
                onPress={() => leave()}
                style={styles.leave}
              />
            )}
            <View style={styles.titles}>
              {overline !== undefined && (
                <Text variant="caption" tone={onCover ? 'onCover' : 'muted'}>
                  {overline}
                </Text>
              )}
              {title !== undefined && (
                <Text role="heading" variant="heading" colour={ink}>
                  {title}
                </Text>
              )}
              {children}
            </View>
            {end}
          </Column>
        </MostTextScale>
      </Ground>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    // One tile, so that the lattice runs on into a cover below.
    minHeight: LATTICE.size,
    paddingVertical: SPACE.xs,
  },
  // The icon, and not its larger target, lines up with the margin.
  leave: { marginStart: -12, marginEnd: -SPACE.xs },
  titles: { flex: 1, paddingVertical: SPACE.xs },
});
