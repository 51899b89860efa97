export { openAiDrafter } from './drafter';
export { openAiTranscriber } from './transcriber';
