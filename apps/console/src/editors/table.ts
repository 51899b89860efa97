import type { Kind } from '@icc/domain';
import {
  ArrowDownUp,
  Baseline,
  Blocks,
  Brain,
  Cable,
  Ear,
  Group,
  Hash,
  Highlighter,
  ListChecks,
  Mic,
  NotebookPen,
  Repeat,
  ScanEye,
  Signature,
  Table,
  TextCursorInput,
  TextSearch,
  ToggleLeft,
  type LucideIcon,
} from 'lucide-react';
import type { ComponentType } from 'react';
import type { EditorProps } from './editor';
import { DictationEditor } from './kinds/dictation';
import { FillBlanksEditor } from './kinds/fill-blanks';
import { FindWordEditor } from './kinds/find-word';
import { LetterRecognitionEditor } from './kinds/letter-recognition';
import { ListenRepeatEditor } from './kinds/listen-repeat';
import { MatchingEditor } from './kinds/matching';
import { MemoryRecallEditor } from './kinds/memory-recall';
import { MultipleChoiceEditor } from './kinds/multiple-choice';
import { NumericEditor } from './kinds/numeric';
import { RecitationEditor } from './kinds/recitation';
import { ReorderingEditor } from './kinds/reordering';
import { SortingEditor } from './kinds/sorting';
import { TableCompletionEditor } from './kinds/table-completion';
import { TajweedSpottingEditor } from './kinds/tajweed-spotting';
import { TracingEditor } from './kinds/tracing';
import { TrueFalseEditor } from './kinds/true-false';
import { VowellingEditor } from './kinds/vowelling';
import { WordBuildingEditor } from './kinds/word-building';
import { WrittenAnswerEditor } from './kinds/written-answer';

export const KIND_GROUPS = ['choosing', 'writing', 'letters', 'reciting'] as const;

interface KindEntry<K extends Kind> {
  group: (typeof KIND_GROUPS)[number];
  icon: LucideIcon;
  Editor: ComponentType<EditorProps<K>>;
}

export const editors: { [K in Kind]: KindEntry<K> } = {
  multipleChoice: { group: 'choosing', icon: ListChecks, Editor: MultipleChoiceEditor },
  trueFalse: { group: 'choosing', icon: ToggleLeft, Editor: TrueFalseEditor },
  matching: { group: 'choosing', icon: Cable, Editor: MatchingEditor },
  reordering: { group: 'choosing', icon: ArrowDownUp, Editor: ReorderingEditor },
  sorting: { group: 'choosing', icon: Group, Editor: SortingEditor },
  findWord: { group: 'choosing', icon: TextSearch, Editor: FindWordEditor },
  fillBlanks: { group: 'writing', icon: TextCursorInput, Editor: FillBlanksEditor },
  dictation: { group: 'writing', icon: Ear, Editor: DictationEditor },
  writtenAnswer: { group: 'writing', icon: NotebookPen, Editor: WrittenAnswerEditor },
  tableCompletion: { group: 'writing', icon: Table, Editor: TableCompletionEditor },
  numeric: { group: 'writing', icon: Hash, Editor: NumericEditor },
  letterRecognition: { group: 'letters', icon: ScanEye, Editor: LetterRecognitionEditor },
  tracing: { group: 'letters', icon: Signature, Editor: TracingEditor },
  vowelling: { group: 'letters', icon: Baseline, Editor: VowellingEditor },
  wordBuilding: { group: 'letters', icon: Blocks, Editor: WordBuildingEditor },
  listenRepeat: { group: 'reciting', icon: Repeat, Editor: ListenRepeatEditor },
  recitation: { group: 'reciting', icon: Mic, Editor: RecitationEditor },
  tajweedSpotting: { group: 'reciting', icon: Highlighter, Editor: TajweedSpottingEditor },
  memoryRecall: { group: 'reciting', icon: Brain, Editor: MemoryRecallEditor },
};
