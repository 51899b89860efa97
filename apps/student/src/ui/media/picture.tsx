import type { ImageRef } from '@icc/domain';
import { MOTION_MS, RADIUS, SPACE } from '@icc/theme';
import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../icon';
import { Text } from '../text';
import { makeStyles } from '../theme';
import { fitted } from './fitted';
import { usePicture } from './use-picture';

const ICONS = { loading: ImageIcon, offline: CloudOff, failed: ImageOff };
const ROOM_FOR_WORDS = { width: 200, height: 120 };

interface PictureProps {
  image: ImageRef;
  label?: string;
}

function OnePicture({ image, label }: PictureProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { address, problem, onError } = usePicture(image.mediaId);
  const [isDrawn, setIsDrawn] = useState(false);
  const [hasRoom, setHasRoom] = useState(false);
  const message = problem && t(`problem.${problem}.image`);

  return (
    <View
      accessible
      role="img"
      aria-label={[label?.trim() ? label : t('picture'), message].filter(Boolean).join('. ')}
      onLayout={({ nativeEvent: { layout } }) =>
        setHasRoom(layout.width >= ROOM_FOR_WORDS.width && layout.height >= ROOM_FOR_WORDS.height)
      }
      style={[styles.frame, fitted(image), address && isDrawn && styles.paper]}
    >
      {!(address && isDrawn) && (
        <View style={styles.placeholder}>
          <Icon icon={ICONS[problem ?? 'loading']} size={28} tone="muted" />
          {hasRoom && message && (
            <Text variant="caption" tone="muted" align="center">
              {message}
            </Text>
          )}
        </View>
      )}
      {address && (
        <Image
          // Links change while the file doesn't, and copies on disk belong to their student.
          source={{ uri: address, cacheKey: image.mediaId }}
          cachePolicy="memory"
          accessibilityLabel=""
          contentFit="contain"
          transition={MOTION_MS.quick}
          onLoad={() => setIsDrawn(true)}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** It takes its final size before the file arrives. */
export function Picture(props: PictureProps) {
  return <OnePicture key={props.image.mediaId} {...props} />;
}

const useStyles = makeStyles(({ colours }) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.md, backgroundColor: colours.sunken },
  // Black letters on a transparent ground would vanish in the dark.
  paper: { backgroundColor: 'white' },
  placeholder: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
}));
