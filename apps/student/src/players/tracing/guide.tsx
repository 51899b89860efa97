import type { LetterForm, LetterShape } from '@icc/domain';
import { lazy, Suspense } from 'react';
import { useTheme } from '../../ui';
import { Ink } from './ink';

interface GuideProps {
  letter: string;
  form: LetterForm;
  shape: LetterShape;
}

function CentreLines({ shape: { strokes, dots } }: GuideProps) {
  return <Ink strokes={[...strokes, ...dots]} stroke={useTheme().colours.line} />;
}

const Outline = lazy(async () => ({
  default: await import('./outline').then(
    (loaded) => loaded.Outline,
    () => CentreLines,
  ),
}));

/** The letter to trace over. Its centre lines serve until its outline has been fetched. */
export function Guide(props: GuideProps) {
  return (
    <Suspense fallback={<CentreLines {...props} />}>
      <Outline {...props} />
    </Suspense>
  );
}
