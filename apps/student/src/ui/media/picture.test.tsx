import { UnreachableError } from '@icc/api';
import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { pass } from '../../../test/phone';
import { renderUi } from '../../../test/render';
import { MediaProvider, Picture } from '.';

jest.useFakeTimers();

const drawn = () => screen.UNSAFE_getByType(Image).props;

async function show(locate) {
  await renderUi(<></>);
  screen.rerender(
    <MediaProvider value={{ locate }}>
      <Picture image={{ mediaId: 'camel', width: 800, height: 400 }} label="A camel" />
    </MediaProvider>,
  );
  await pass();
}

test('offline, a picture holds its place, says why it is missing and later comes by itself', async () => {
  await show(jest.fn().mockRejectedValueOnce(new UnreachableError()).mockResolvedValue('link'));
  const name = 'A camel. Connect to the internet to see this picture.';
  expect(screen.getByRole('img', { name })).toHaveStyle({ aspectRatio: 2 });

  await pass(10_000);
  expect(drawn().source.uri).toBe('link');
  expect(screen.getByRole('img', { name: 'A camel' })).toBeOnTheScreen();
});

test('a picture that fails gets one other address before it is reported', async () => {
  await show(async (_, failed) => (failed ? 'link' : 'damaged-copy'));
  await act(async () => drawn().onError());
  expect(drawn().source.uri).toBe('link');
  await act(async () => drawn().onError());
  expect(screen.getByRole('img', { name: /didn't load/ })).toBeOnTheScreen();
});
