import { create } from 'zustand';
import type { MediaProblem } from './media-source';

/** Where one sound stands. */
export interface Track {
  status: 'paused' | 'loading' | 'playing';
  positionMs: number;
  problem: MediaProblem | null;
  isLooping: boolean;
  isSlow: boolean;
}

const UNTOUCHED: Track = {
  status: 'paused',
  positionMs: 0,
  problem: null,
  isLooping: false,
  isSlow: false,
};

const useTracks = create<Record<string, Track | undefined>>(() => ({}));

export const trackOf = (mediaId: string): Track => useTracks.getState()[mediaId] ?? UNTOUCHED;

export const useTrack = <Part>(mediaId: string, select: (track: Track) => Part): Part =>
  useTracks((tracks) => select(tracks[mediaId] ?? UNTOUCHED));

export function changeTrack(mediaId: string, change: Partial<Track>) {
  useTracks.setState({ [mediaId]: { ...trackOf(mediaId), ...change } });
}

export function resetTrack(mediaId: string) {
  if (trackOf(mediaId) !== UNTOUCHED) useTracks.setState({ [mediaId]: undefined });
}
