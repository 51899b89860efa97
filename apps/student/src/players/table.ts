import type { Kind } from '@icc/domain';
import { DictationPlayer } from './dictation';
import { FillBlanksPlayer } from './fill-blanks';
import { FindWordPlayer } from './find-word';
import { LetterRecognitionPlayer } from './letter-recognition';
import { ListenRepeatPlayer } from './listen-repeat';
import { MatchingPlayer } from './matching';
import { MemoryRecallPlayer } from './memory-recall';
import { MultipleChoicePlayer } from './multiple-choice';
import { NumericPlayer } from './numeric';
import type { Player } from './player';
import { RecitationPlayer } from './recitation';
import { ReorderingPlayer } from './reordering';
import { SortingPlayer } from './sorting';
import { TableCompletionPlayer } from './table-completion';
import { TajweedSpottingPlayer } from './tajweed-spotting';
import { TracingPlayer } from './tracing';
import { TrueFalsePlayer } from './true-false';
import { VowellingPlayer } from './vowelling';
import { WordBuildingPlayer } from './word-building';
import { WrittenAnswerPlayer } from './written-answer';

export const players: { [K in Kind]: Player<K> } = {
  multipleChoice: MultipleChoicePlayer,
  trueFalse: TrueFalsePlayer,
  fillBlanks: FillBlanksPlayer,
  matching: MatchingPlayer,
  reordering: ReorderingPlayer,
  sorting: SortingPlayer,
  dictation: DictationPlayer,
  writtenAnswer: WrittenAnswerPlayer,
  letterRecognition: LetterRecognitionPlayer,
  tableCompletion: TableCompletionPlayer,
  tracing: TracingPlayer,
  numeric: NumericPlayer,
  findWord: FindWordPlayer,
  listenRepeat: ListenRepeatPlayer,
  recitation: RecitationPlayer,
  vowelling: VowellingPlayer,
  tajweedSpotting: TajweedSpottingPlayer,
  wordBuilding: WordBuildingPlayer,
  memoryRecall: MemoryRecallPlayer,
};
