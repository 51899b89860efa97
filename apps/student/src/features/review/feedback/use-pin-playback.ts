import { momentAround, partAt, startOfPart, type AudioRef, type Pin } from '@icc/domain';
import { useSound } from '../../../ui/media';

/** Plays the student's own moment, then what the teacher says about it. */
export function usePinPlayback({ atMs, voice }: Pin, recordings: AudioRef[]) {
  const part = partAt(recordings, atMs ?? 0);
  const recording = recordings[part];
  const own = useSound(recording);
  const teachers = useSound(voice ?? undefined);
  const moment =
    recording && atMs !== null
      ? momentAround(atMs - startOfPart(recordings, part), recording)
      : null;

  return {
    canPlay: Boolean(moment ?? voice),
    speaker: (own.isPlaying && 'you') || (teachers.isPlaying && 'teacher'),
    play: () => (moment ? own.playPart({ ...moment, onEnd: teachers.play }) : teachers.play()),
  } as const;
}
