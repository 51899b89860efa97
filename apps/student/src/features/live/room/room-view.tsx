import type { JoinedClass } from '@icc/api';
import type { Room } from '@icc/live';
import { SPACE } from '@icc/theme';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import {
  Column,
  Header,
  makeStyles,
  MostTextScale,
  PINNED_TEXT_SCALE,
  ThemeProvider,
  useLocalise,
} from '../../../ui';
import { KeepAwake } from '../../../ui/media';
import { Board } from './board';
import { Controls } from './controls';
import { leaveRoom } from './leave-room';
import { Stage } from './stage';
import { StageBar } from './stage-bar';

/** Of a screen on its side. */
const BOARD_SHARE = 0.6;

interface RoomViewProps {
  room: Room;
  joined: JoinedClass | undefined;
  sessionId: string;
}

/** Both ways up are one tree, so that turning the phone never interrupts the picture. */
export function RoomView({ room, joined, sessionId }: RoomViewProps) {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const localise = useLocalise();
  const board = useStore(room.store, (state) => state.board);
  const hasCall = useStore(room.store, (state) => state.call !== null);
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  const boardWidth = isWide ? width * BOARD_SHARE : width;
  const controls = (
    <MostTextScale value={PINNED_TEXT_SCALE}>
      <Controls room={room} sessionId={sessionId} />
    </MostTextScale>
  );

  return (
    <View style={styles.room}>
      {/* Hanging up lets a phone's screen sleep, and asleep it would never reconnect. */}
      <KeepAwake key={String(hasCall)} />
      <StatusBar hidden={isWide} />
      <Stack.Screen options={{ navigationBarHidden: isWide, autoHideHomeIndicator: isWide }} />
      {!isWide && (
        <Header
          overline={joined?.name}
          title={joined ? localise(joined.course.title) : t('room')}
          onClose={leaveRoom}
        />
      )}

      <View style={[styles.fill, isWide && styles.sideBySide]}>
        <ThemeProvider brand={joined?.institute.brand} scheme="dark">
          <Stage room={room} style={board && !isWide ? { height: height * 0.27 } : styles.fill}>
            <SafeAreaView edges={isWide ? undefined : []} style={styles.overlay}>
              <StageBar room={room} isWide={isWide} />
              {isWide && <View style={styles.floating}>{controls}</View>}
            </SafeAreaView>
          </Stage>
        </ThemeProvider>
        {board && (
          <SafeAreaView
            edges={['left', 'right']}
            style={isWide ? { width: boardWidth } : styles.fill}
          >
            <Board key={board.id} room={room} block={board} width={boardWidth} />
          </SafeAreaView>
        )}
      </View>

      {!isWide && (
        <SafeAreaView edges={{ bottom: 'maximum' }} style={styles.footer}>
          <Column>{controls}</Column>
        </SafeAreaView>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  room: { flex: 1, backgroundColor: colours.surface },
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  overlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'space-between',
    padding: SPACE.sm,
    pointerEvents: 'box-none',
  },
  floating: { width: '100%', maxWidth: 300 },
  footer: { paddingTop: 12, paddingBottom: 12, borderTopWidth: 1, borderColor: colours.line },
}));
