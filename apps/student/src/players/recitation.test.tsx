import { recitationFrom } from '@icc/domain';
import { screen } from '@testing-library/react-native';
import { renderUi } from '../../test/render';
import { LinkedMedia } from '../ui/media';
import { RecitationPlayer } from './recitation';

const passage = {
  sura: 112,
  suraName: { arabic: 'الإخلاص', latin: 'Al-Ikhlas' },
  ayat: [
    { number: 1, text: 'قُلْ هُوَ ٱللَّهُ أَحَدٌ' },
    { number: 2, text: 'ٱللَّهُ ٱلصَّمَدُ' },
  ],
};
const SENT = { readOnly: true, answer: { recording: { mediaId: 'take', durationMs: 9_000 } } };

function show(hideText, props = {}) {
  const { question, key } = recitationFrom({ passage, text: '', hideText });
  return renderUi(
    <LinkedMedia links={{}}>
      <RecitationPlayer question={question} answerKey={key} answer={null} {...props} />
    </LinkedMedia>,
  );
}

test('it shows the passage beside the recorder', async () => {
  await show(false);
  expect(screen.getByText(/قُلْ/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
});

test('from memory, it names the passage and hides its words, though practice holds the key', async () => {
  await show(true);
  expect(screen.getByText('Al-Ikhlas')).toBeOnTheScreen();
  expect(screen.getByText('Ayat 1 to 2')).toBeOnTheScreen();
  expect(screen.queryByText(/قُلْ/)).toBeNull();
});

test('once sent, the hidden words show and the take can be heard but not replaced', async () => {
  await show(true, SENT);
  expect(screen.getByText(/قُلْ/)).toBeOnTheScreen();
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:00 of 0:09' });
  expect(screen.queryByRole('button', { name: /Record/ })).toBeNull();
});
