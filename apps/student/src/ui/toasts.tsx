import { RADIUS } from '@icc/theme';
import { View } from 'react-native';
import { raiseToast } from '../device/toaster';
import { Column } from './column';
import type { Tone } from './ink';
import { Notice } from './notice';
import { makeStyles } from './theme';

export { Toasts } from '../device/toaster';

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
  raiseToast(message, <Toast message={message} tone={tone} />);
}

const useStyles = makeStyles(({ colours }) => ({
  column: { maxWidth: 460 },
  floating: { borderRadius: RADIUS.md, boxShadow: `0 6px 20px -6px ${colours.scrim}` },
}));
