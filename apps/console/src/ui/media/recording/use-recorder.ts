import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { pauseOthers } from '../playback/pause-others';
import { createRecorder, type Recorder } from './recorder';

/** Unmounting stops a recording and keeps the take. */
export function useRecorder(): Recorder {
  const [store] = useState(createRecorder);
  const recorder = useStore(store);

  useEffect(() => recorder.stop, [recorder.stop]);
  useEffect(() => {
    if (recorder.isStarting) pauseOthers();
  }, [recorder.isStarting]);

  return recorder;
}
