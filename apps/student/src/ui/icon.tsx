import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDirection } from './direction';
import { inkColour, type Ink } from './ink';
import { useTheme } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: Metro would bundle the whole index. */
export type Glyph = LucideIcon;

const POINTS_ALONG_THE_LINE = new Set([
  ArrowLeft,
  ArrowRight,
  ChevronLeft,
  ChevronRight,
  LogOut,
  SendHorizontal,
  Undo2,
]);

interface IconProps {
  icon: Glyph;
  size?: number;
  tone?: Ink;
  /** For an icon on a fill, in place of `tone`. */
  colour?: string;
  filled?: boolean;
}

export const Icon = memo(function Icon(props: IconProps) {
  const { icon: Shape, size = 22, tone = 'text', colour, filled } = props;
  const theme = useTheme();
  const isMirrored = useDirection() === 'rtl' && POINTS_ALONG_THE_LINE.has(Shape);
  const ink = colour ?? inkColour(theme, tone);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Shape size={size} color={ink} fill={filled ? ink : 'none'} />
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
