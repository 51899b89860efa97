import type { ImageRef } from '@icc/domain';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../ui/media';

/** Its usual height leaves room for the answers on a small phone. */
export function CuePicture({ image, height = 180 }: { image: ImageRef; height?: number }) {
  return (
    <View style={[styles.picture, { width: (height * image.width) / image.height }]}>
      <Picture image={image} />
    </View>
  );
}

const styles = StyleSheet.create({ picture: { alignSelf: 'center', maxWidth: '100%' } });
