import { momentAround, type AudioRef, type Pin } from '@icc/domain';
import { useSound } from '../../../ui/media';

/** Plays the student's own moment, then what the teacher says about it. */
export function usePinPlayback({ atMs, voice }: Pin, recording: AudioRef | null) {
  const own = useSound(recording ?? undefined);
  const teachers = useSound(voice ?? undefined);
  const moment = recording && atMs !== null ? momentAround(atMs, recording) : null;

  return {
    canPlay: Boolean(moment ?? voice),
    speaker: (own.isPlaying && 'you') || (teachers.isPlaying && 'teacher'),
    play: () => (moment ? own.playPart({ ...moment, onEnd: teachers.play }) : teachers.play()),
  } as const;
}
