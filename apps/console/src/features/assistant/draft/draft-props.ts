import type { DraftContent, DraftKind, TaughtClass } from '@icc/api';
import type { OpenDraft } from './use-open-draft';

export interface DraftProps<K extends DraftKind> {
  draft: OpenDraft;
  content: DraftContent<K>;
  classes: TaughtClass[];
}
