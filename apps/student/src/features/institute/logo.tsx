import type { InstituteLook } from '@icc/api';
import type { ImageRef } from '@icc/domain';
import { NEUTRALS, RADIUS } from '@icc/theme';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialOf, Khatam } from '../../ui';
import { usePicture } from '../../ui/media/use-picture';

const WIDEST = 2.5;

interface PlateProps {
  image: ImageRef;
  size: number;
  meanwhile: ReactNode;
}

function Plate({ image: { mediaId, width, height }, size, meanwhile }: PlateProps) {
  const { address, onError } = usePicture(mediaId);
  if (!address) return meanwhile;

  const aspectRatio = Math.min(Math.max(width / height, 1), WIDEST);
  return (
    <View style={[styles.plate, { height: size, aspectRatio }]}>
      <Image
        source={{ uri: address, cacheKey: mediaId }}
        cachePolicy="memory"
        accessibilityLabel=""
        contentFit="contain"
        onError={onError}
        style={styles.image}
      />
    </View>
  );
}

interface LogoProps {
  institute: InstituteLook;
  size: number;
  onCover?: boolean;
}

/** An institute's logo, or else its initial in a khatam. A name always stands beside it. */
export function Logo({ institute: { name, logo }, size, onCover }: LogoProps) {
  const initial = (
    <Khatam size={size} look={onCover ? 'inverse' : 'filled'} label={initialOf(name)} />
  );
  return (
    <View aria-hidden>
      {logo ? <Plate key={logo.mediaId} image={logo} size={size} meanwhile={initial} /> : initial}
    </View>
  );
}

const styles = StyleSheet.create({
  // Logos are drawn for white paper, and are often in the very colour of the cover.
  plate: { padding: 3, borderRadius: RADIUS.sm, backgroundColor: NEUTRALS.light.surface },
  image: { flex: 1, borderRadius: RADIUS.sm - 3 },
});
