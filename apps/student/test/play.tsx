import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ExercisePage, ExerciseView } from '../src/players';
import { LinkedMedia } from '../src/ui/media';
import { renderUi } from './render';

const NO_LINKS = {};

export const renderWithMedia = (ui, options?) =>
  renderUi(<LinkedMedia links={NO_LINKS}>{ui}</LinkedMedia>, options);

function Playing({ exercise, onAnswer }) {
  const [answer, setAnswer] = useState(null);
  function change(changed) {
    setAnswer(changed);
    onAnswer(changed);
  }
  return (
    <ExercisePage header={null} action={null}>
      <ExerciseView exercise={exercise} answer={answer} onChange={change} />
    </ExercisePage>
  );
}

/** Draws an exercise to be answered, and gives a way to read its latest answer. */
export async function play(exercise, options?) {
  const onAnswer = jest.fn();
  await renderWithMedia(<Playing exercise={exercise} onAnswer={onAnswer} />, options);
  return () => onAnswer.mock.lastCall?.[0] ?? null;
}

export async function tap(role, ...names) {
  for (const name of names) {
    const control = await screen.findByRole(role, { name });
    await act(async () => fireEvent.press(control));
  }
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
