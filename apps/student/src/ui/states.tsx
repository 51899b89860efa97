import { isRefusal, UnreachableError } from '@icc/api';
import { RADIUS, SPACE } from '@icc/theme';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';
import type { Glyph } from './icon';
import { Khatam } from './khatam';
import { Text } from './text';
import { makeStyles } from './theme';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  /** What to do next: usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <Khatam size={96} icon={icon} />
      <Text role="heading" variant="title" align="center" style={styles.spaced}>
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" align="center">
          {message}
        </Text>
      )}
      {children && <View style={[styles.spaced, styles.actions]}>{children}</View>}
    </View>
  );
}

const FAILURE_ICONS = { unreachable: CloudOff, gone: SearchX, unexpected: TriangleAlert };

function failureOf(error: unknown) {
  if (error instanceof UnreachableError) return 'unreachable';
  return isRefusal(error, 'NOT_FOUND', 'INVALID_INPUT') ? 'gone' : 'unexpected';
}

/** For a screen that has nothing to show because reading it failed. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const failure = failureOf(error);
  return (
    <EmptyState
      icon={FAILURE_ICONS[failure]}
      title={t(`failure.${failure}.title`)}
      message={t(`failure.${failure}.message`)}
    >
      {failure !== 'gone' && <Button label={t('tryAgain')} onPress={() => onRetry()} />}
    </EmptyState>
  );
}

const SKELETON_WIDTHS = ['72%', '56%', '80%', '48%'] as const;

export function LoadingState() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      {SKELETON_WIDTHS.map((width) => (
        <View key={width} style={styles.lines}>
          <View style={[styles.bone, { width }]} />
          <View style={[styles.bone, styles.thinBone]} />
        </View>
      ))}
    </View>
  );
}

/** What a screen shows until its read has data: a skeleton, or why there is none. */
export function PendingState({ read }: { read: { error: unknown; refetch: () => unknown } }) {
  return read.error ? <ErrorState error={read.error} onRetry={read.refetch} /> : <LoadingState />;
}

const useStyles = makeStyles(({ colours }) => ({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.lg,
  },
  spaced: { marginTop: SPACE.md },
  actions: { gap: SPACE.sm, minWidth: 200, maxWidth: '100%' },
  skeleton: { gap: SPACE.xl, paddingVertical: SPACE.lg },
  lines: { gap: 12 },
  bone: { height: 20, borderRadius: RADIUS.sm, backgroundColor: colours.sunken },
  thinBone: { height: 12, width: '32%' },
}));
