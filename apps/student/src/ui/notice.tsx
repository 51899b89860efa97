import { RADIUS, SPACE } from '@icc/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { tonesOf, type Tone } from './ink';
import { Text } from './text';
import { useTheme } from './theme';
import { useAnnouncement } from './use-announcement';

const ICONS: Partial<Record<Tone, Glyph>> = {
  right: CircleCheck,
  wrong: CircleAlert,
  awaiting: Clock,
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: Glyph;
  /** Under the message: details, or a button. */
  children?: ReactNode;
}

/** A message within a page, which screen readers speak when it appears. */
export function Notice({ message, tone = 'muted', icon, children }: NoticeProps) {
  const { tint } = tonesOf(useTheme(), tone);
  useAnnouncement(message);
  return (
    <View
      role={tone === 'wrong' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <View style={styles.line}>
        <Icon icon={icon ?? ICONS[tone] ?? Info} size={20} tone={tone} />
        <Text size={15} style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
    borderRadius: RADIUS.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  message: { flex: 1 },
});
