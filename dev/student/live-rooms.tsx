import { StyleSheet, View } from 'react-native';
import { Cover, Tappable, Text } from '../../apps/student/src/ui';
import {
  DROP_SECONDS,
  liveRoomProvider,
  type PlaceholderProps,
} from '../stand-ins/live-room-provider';

function Placeholder({ feed, fit, onDrop }: PlaceholderProps) {
  const isInset = fit === 'cover';
  return (
    <Cover textAt="bottom" style={styles.picture}>
      <Text variant={isInset ? 'caption' : 'label'} tone="onCover" align="center">
        {`Teacher's ${feed.source}`}
      </Text>
      {!isInset && (
        <View style={styles.drops}>
          {DROP_SECONDS.map((seconds) => (
            <Tappable key={seconds} onPress={() => onDrop(seconds)} style={styles.drop}>
              <Text variant="caption" tone="onCover" style={styles.link}>
                {`Drop for ${seconds} s`}
              </Text>
            </Tappable>
          ))}
        </View>
      )}
    </Cover>
  );
}

export const provider = liveRoomProvider(Placeholder);

const styles = StyleSheet.create({
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  drops: { flexDirection: 'row', marginBottom: -32 },
  drop: { padding: 14 },
  link: { textDecorationLine: 'underline' },
});
