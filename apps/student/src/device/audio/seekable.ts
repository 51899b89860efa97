import { indexAdts } from '@icc/media/index-adts';
import { File, Paths } from 'expo-file-system';

const playingCopy = () => new File(Paths.cache, 'playing.m4a');

/**
 * A take has no index, without which Android's player can't seek and an iPhone's only guesses. So
 * it is played from a copy that has one. One sound plays at a time, and so one copy serves.
 */
export function seekable(address: string): string {
  if (!/^file:.*\.aac$/.test(address)) return address;
  try {
    const indexed = indexAdts(new File(address).bytesSync());
    if (!indexed) return address;
    const copy = playingCopy();
    copy.write(indexed);
    return copy.uri;
  } catch {
    // On a full disk it still plays from its start.
    return address;
  }
}

/** The copy is in no student's folder, so deleting their account would leave it behind. */
export function dropSeekableCopy() {
  const copy = playingCopy();
  if (copy.exists) copy.delete();
}
