import { problemsOf } from '../../test/marks';
import { SOUND } from '../../test/samples';
import { letterRecognitionFrom } from './letter-recognition';

const BA = { letter: 'ب', form: 'initial', decoys: ['ت', 'د'], cue: null };
const choicesIn = ({ question }) => question.choices.map(({ text }) => text).sort();

test('a child who hears a letter picks it in the chosen form, and is shown nothing else', () => {
  const content = letterRecognitionFrom({ ...BA, cue: { text: {}, audio: SOUND } });
  expect(content.question.shown).toBe('');
  expect(choicesIn(content)).toEqual(['بـ', 'تـ', 'د']);
  expect(problemsOf('letterRecognition', content)).toEqual([]);
});

test('a child who sees a joined form picks among letters that stand alone', () => {
  const content = letterRecognitionFrom(BA);
  expect(content.question.shown).toBe('بـ');
  expect(content.question.choices).toContainEqual({ id: content.key.choiceId, text: 'ب' });
});

test('no letter is offered twice', () => {
  expect(choicesIn(letterRecognitionFrom({ ...BA, decoys: ['ب', 'ت', 'ت'] }))).toEqual(['ب', 'ت']);
});

test('an empty cue and a lack of decoys block publishing', () => {
  const content = letterRecognitionFrom({ ...BA, decoys: [], cue: { text: {} } });
  expect(problemsOf('letterRecognition', content)).toEqual(['noCue', 'tooFewChoices']);
});
