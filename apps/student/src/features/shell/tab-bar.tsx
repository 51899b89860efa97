import { shownCount } from '@icc/domain';
import { RADIUS, SPACE } from '@icc/theme';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge, Icon, makeStyles, Tappable, Text, useDirection, useIsTablet } from '../../ui';
import { useUnreadMessages } from '../messages/unread';

export const TABS = [
  { name: 'index', label: 'tabs.home', icon: House },
  { name: 'homework', label: 'tabs.homework', icon: NotebookPen },
  { name: 'messages', label: 'tabs.messages', icon: MessageCircle },
  { name: 'progress', label: 'tabs.progress', icon: ChartNoAxesColumn },
  { name: 'profile', label: 'tabs.profile', icon: UserRound },
] as const;

/** A bar at the foot of a phone, and a rail down the side of a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation(['common', 'messages']);
  const unreadMessages = useUnreadMessages();
  const styles = useStyles();
  const isRail = useIsTablet();
  const startInset = useDirection() === 'rtl' ? insets.right : insets.left;
  const frame = isRail
    ? [styles.rail, { paddingTop: insets.top + SPACE.lg, paddingStart: startInset }]
    : [styles.bar, { paddingBottom: insets.bottom }];

  return (
    <View role="tablist" style={[styles.tabs, frame]}>
      {TABS.map(({ name, label, icon }) => {
        const isCurrent = state.routes[state.index]?.name === name;
        const tone = isCurrent ? 'primary' : 'muted';
        const unread = name === 'messages' ? unreadMessages : 0;
        return (
          <Tappable
            key={name}
            role="tab"
            label={
              unread > 0
                ? `${t(label)}, ${t('messages:unread', { unread: shownCount(unread) })}`
                : undefined
            }
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isRail ? styles.inRail : styles.inBar]}
          >
            <View>
              <View style={[styles.pill, isCurrent && styles.current]}>
                <Icon icon={icon} tone={tone} />
              </View>
              <CountBadge count={unread} style={styles.count} />
            </View>
            <Text
              variant="caption"
              size={12}
              align="center"
              bold={isCurrent}
              tone={tone}
              maxFontSizeMultiplier={1.2}
            >
              {t(label)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  tabs: { borderColor: colours.line, backgroundColor: colours.surface },
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { borderEndWidth: 1 },
  tab: { alignItems: 'center', gap: 2 },
  // Each takes its word's width and an equal share of the rest, so five long words never meet.
  inBar: { flexGrow: 1, flexShrink: 1, paddingTop: SPACE.sm, paddingBottom: 6 },
  // They close up on a phone that is on its side.
  inRail: { flex: 1, justifyContent: 'center', width: 96, maxHeight: 74 },
  // Android squares the corners of a background that arrives later, unless the view clips.
  pill: {
    overflow: 'hidden',
    paddingHorizontal: SPACE.md,
    paddingVertical: 5,
    borderRadius: RADIUS.round,
  },
  count: { position: 'absolute', top: -4, end: 4 },
  current: { backgroundColor: colours.primary.tint },
}));
