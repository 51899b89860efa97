import type { Submission } from '@icc/api';
import { OutcomeBadge } from '../../players';

/** Says whose turn it is, while a score isn't final. */
export function UnfinishedBadge({ score: { isFinal, isHandedBack } }: Pick<Submission, 'score'>) {
  return !isFinal && <OutcomeBadge outcome={isHandedBack ? 'handedBack' : 'awaiting'} />;
}
