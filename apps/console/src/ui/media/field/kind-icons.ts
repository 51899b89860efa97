import type { MediaKind } from '@icc/api';
import { Image, Video, Volume2, type LucideIcon } from 'lucide-react';

export const KIND_ICONS: Record<MediaKind, LucideIcon> = {
  image: Image,
  audio: Volume2,
  video: Video,
};
