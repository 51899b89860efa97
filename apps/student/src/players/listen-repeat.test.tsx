import { screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { loadSound, pass, press } from '../../test/phone';
import { renderUi } from '../../test/render';
import { LinkedMedia } from '../ui/media';
import { ListenRepeatPlayer } from './listen-repeat';

jest.useFakeTimers();

const question = { text: 'بَابٌ', audio: { mediaId: 'model', durationMs: 1_200 } };
const links = { model: 'https://school.example/model' };

function Exercise({ readOnly = false }) {
  const [answer, setAnswer] = useState(null);
  return (
    <LinkedMedia links={links}>
      <ListenRepeatPlayer {...{ question, answer, readOnly }} onChange={setAnswer} />
    </LinkedMedia>
  );
}

async function hear(label) {
  await press('Play', 'button', within(screen.getByLabelText(label)));
  return (await loadSound()).uri;
}

test('a student hears the model, records, and hears their own take', async () => {
  await renderUi(<Exercise />);
  expect(screen.getByText('بَابٌ')).toBeOnTheScreen();
  expect(await hear('Example')).toBe(links.model);

  await press('Record');
  await pass(1_500);
  await press('Stop');
  expect(await hear('Your recording')).toMatch(/^file:.*\.aac$/);
});

test('an exercise that was left unanswered says so', async () => {
  await renderUi(<Exercise readOnly />);
  expect(screen.getByText('Nothing was recorded.')).toBeOnTheScreen();
});
