import { createContext, memo, use, useEffect, useState, type ReactNode } from 'react';

const LatestFeedback = createContext<ReactNode>(null);

/** Where the page shows its feedback. */
export function FeedbackSlot() {
  return use(LatestFeedback);
}

const Page = memo(
  function Page({ children }: { isHeld: boolean; children: ReactNode }) {
    return children;
  },
  (_, { isHeld }) => isHeld,
);

interface FeedbackFirstProps {
  isMarked: boolean;
  feedback: ReactNode;
  children: ReactNode;
}

/**
 * Marks take a slow phone longer to draw than a tap should wait. So the feedback gets a frame of
 * its own, during which the page stays as it was, its handlers included.
 */
export function FeedbackFirst({ isMarked, feedback, children }: FeedbackFirstProps) {
  const [wasMarked, setWasMarked] = useState(isMarked);
  // Not `useDeferredValue`, whose drawing would start over at each step of saving and sending.
  useEffect(() => {
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setWasMarked(isMarked));
    });
    return () => cancelAnimationFrame(frame);
  }, [isMarked]);

  return (
    <LatestFeedback value={feedback}>
      <Page isHeld={isMarked && !wasMarked}>{children}</Page>
    </LatestFeedback>
  );
}
