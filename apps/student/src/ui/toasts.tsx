import { MOTION_MS, RADIUS } from '@icc/theme';
import { View } from 'react-native';
import { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { toast, Toaster } from 'sonner-native';
import { Column } from './column';
import type { Tone } from './ink';
import { Notice } from './notice';
import { makeStyles } from './theme';

const ANIMATION = {
  enter: FadeInUp.duration(MOTION_MS.calm),
  exit: FadeOutUp.duration(MOTION_MS.quick),
};

function Toast({ message, tone }: { message: string; tone: Tone }) {
  const styles = useStyles();
  return (
    <Column style={styles.column}>
      <View style={styles.floating}>
        <Notice message={message} tone={tone} />
      </View>
    </Column>
  );
}

/** A passing message. Whatever the student must act on belongs in the page instead. */
export function showToast(message: string, tone: Tone = 'muted') {
  toast.custom(<Toast message={message} tone={tone} />, { id: message });
}

export function Toasts() {
  return <Toaster position="top-center" animation={ANIMATION} />;
}

const useStyles = makeStyles(({ colours }) => ({
  column: { maxWidth: 460 },
  floating: { borderRadius: RADIUS.md, boxShadow: `0 6px 20px -6px ${colours.scrim}` },
}));
