import { AL_IKHLAS, samples, SOUND } from '../../test/samples';
import { exerciseProblems, passagesIn } from '..';
import { recitation, recitationFrom, recitationSource } from './recitation';

const source = { passage: AL_IKHLAS, text: '', audio: SOUND, hideText: true };

test('a hidden passage is named to the student and shown to the teacher', () => {
  const content = recitationFrom(source);
  expect(content.question.citation).toMatchObject({ sura: 112, from: 1, to: 4 });
  expect(passagesIn(content.question)).toEqual([]);
  expect(recitationSource(content)).toEqual(source);
});

test('publishing hides a text that a draft left in its question', () => {
  const { question, key } = recitation.disguise({ question: source, key: { text: '' } });
  expect([question.passage, key.passage]).toEqual([undefined, AL_IKHLAS]);
});

test('a hidden text that has no citation needs a prompt to say what to recite', () => {
  const problemsWith = (words) =>
    exerciseProblems({
      ...samples.recitation.exercise,
      ...recitationFrom({ ...words, hideText: true }),
    });
  expect(problemsWith({ text: 'دعاء النوم' })).toEqual(['noPrompt']);
  expect(problemsWith({ text: '', passage: AL_IKHLAS })).toEqual([]);
});
