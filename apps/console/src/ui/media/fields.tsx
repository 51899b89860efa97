import type { AudioRef, ImageRef, VideoRef } from '@icc/domain';
import { MediaField, type FieldProps } from './field/media-field';
import { AudioPlayer } from './playback/audio-player';
import { fitted } from './playback/fitted';
import { MediaImage } from './playback/media-image';
import { VideoPlayer } from './playback/video-player';

interface ImageFieldProps extends FieldProps<ImageRef> {
  purpose?: 'lessonImage' | 'logo';
}

export function ImageField({ purpose = 'lessonImage', ...field }: ImageFieldProps) {
  const { value, label } = field;
  const thumbnail = value && <MediaImage image={value} alt="" h="100%" />;
  return (
    <MediaField purpose={purpose} thumbnail={thumbnail} {...field}>
      {value && (
        <MediaImage image={value} alt={label} style={fitted(value, purpose === 'logo' ? 6 : 14)} />
      )}
    </MediaField>
  );
}

export function AudioField(field: FieldProps<AudioRef>) {
  return (
    <MediaField purpose="lessonAudio" {...field}>
      {field.value && <AudioPlayer key={field.value.mediaId} audio={field.value} />}
    </MediaField>
  );
}

export function VideoField(field: FieldProps<VideoRef>) {
  return (
    <MediaField purpose="lessonVideo" {...field}>
      {field.value && <VideoPlayer video={field.value} label={field.label} />}
    </MediaField>
  );
}
