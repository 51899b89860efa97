import { mediaPath, UnreachableError } from '@icc/api';
import type { AudioRef } from '@icc/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useClient } from '../../../platform';

const unused = new FinalizationRegistry((url: string) => URL.revokeObjectURL(url));

/** The whole file, which the waveform needs, and which then plays and seeks with no network. */
export function useRecordingFile(recording: AudioRef | undefined) {
  const { serverUrl, session } = useClient();

  async function download(mediaId: string) {
    const headers = { authorization: `Bearer ${await session.accessToken()}` };
    const response = await fetch(serverUrl + mediaPath(mediaId), { headers });
    if (!response.ok) throw new UnreachableError();
    // Making an address blocks the page for a moment, so it is done ahead of the student's turn.
    const file = { url: URL.createObjectURL(await response.blob()) };
    unused.register(file, file.url);
    return file;
  }

  return useQuery({
    queryKey: ['recording', recording?.mediaId],
    queryFn: recording ? () => download(recording.mediaId) : skipToken,
    staleTime: 'static',
    gcTime: 60_000,
    retry: 3,
  });
}
