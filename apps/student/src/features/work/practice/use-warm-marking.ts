import { findSlip, type PublishedExercise } from '@icc/domain';
import { useEffect } from 'react';

/** The exercise has been drawn by then, and is still being read. */
const READING_MS = 400;

/** Marking typed text compiles dozens of patterns on first use, which Check shouldn't wait for. */
export function useWarmMarking({ key }: PublishedExercise) {
  const rules = key && 'rules' in key ? key.rules : null;
  useEffect(() => {
    if (!rules) return;
    const timer = setTimeout(() => findSlip('مَدْرَسَةٌ', 'كِتَابٌ', rules), READING_MS);
    return () => clearTimeout(timer);
  }, [rules]);
}
