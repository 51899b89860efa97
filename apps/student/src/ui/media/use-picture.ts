import { useEffect, useState } from 'react';
import { problemOf, useMediaSource, type MediaProblem } from './media-source';

/** A picture is often inside a button and can't hold one of its own, so it retries by itself. */
const RETRY_MS = 10_000;

interface Found {
  address?: string;
  problem?: MediaProblem;
}

export function usePicture(mediaId: string) {
  const { locate } = useMediaSource();
  const [found, setFound] = useState<Found>({});
  const [attempt, setAttempt] = useState<{ failedAddress?: string }>({});

  useEffect(() => {
    let isWanted = true;
    locate(mediaId, attempt.failedAddress).then(
      // A picture that is showing has no use for a renewed link.
      (address) => isWanted && setFound((held) => (held.address ? held : { address })),
      (error: unknown) => isWanted && setFound({ problem: problemOf(error) }),
    );
    return () => {
      isWanted = false;
    };
  }, [locate, mediaId, attempt]);

  useEffect(() => {
    if (!found.problem) return;
    const timer = setTimeout(() => setAttempt({}), RETRY_MS);
    return () => clearTimeout(timer);
  }, [found]);

  function onError() {
    if (attempt.failedAddress) return setFound({ problem: 'failed' });
    setAttempt({ failedAddress: found.address });
    setFound({});
  }

  return { ...found, onError };
}
