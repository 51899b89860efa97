import { screen } from '@testing-library/react-native';
import { AL_IKHLAS } from '../../../../../packages/domain/test/samples';
import { renderUi } from '../../../test/render';
import { BASMALA, opensWithBasmala } from './basmala';
import { PassageView } from './passage-view';

test('a sura is drawn under the basmala, with its ayat numbered and its source credited', async () => {
  await renderUi(<PassageView passage={AL_IKHLAS} />);

  expect(screen.getByText(BASMALA)).toBeOnTheScreen();
  expect(screen.getByText(`${AL_IKHLAS.ayat[3].text} \u06dd٤`)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /tanzil\.net/ })).toBeOnTheScreen();
});

test.each([
  ['al-Fatiha, whose first aya it is', 1, 1],
  ['at-Tawba', 9, 1],
  ['the middle of a sura', 2, 255],
])('no basmala is added to %s', (_name, sura, number) => {
  expect(opensWithBasmala({ sura, ayat: [{ number, text: '' }] })).toBe(false);
});
