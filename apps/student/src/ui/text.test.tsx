import { act, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { renderUi } from '../../test/render';
import { setPreferences } from '../device/preferences';
import { Text } from './text';

// On a phone, "left" is the start of the layout and "right" is its end.

test('an Arabic title in an English list runs right to left, and lines up with the list', async () => {
  await renderUi(<Text>الحروف (1)</Text>);
  expect(screen.getByText('الحروف (1)')).toHaveStyle({
    writingDirection: 'rtl',
    textAlign: 'left',
    fontSize: 18,
    lineHeight: 32,
  });
});

test.each([
  ['en', 'right'],
  ['ar', 'left'],
])('vowelled Arabic starts at the right of the screen in %s', async (language, textAlign) => {
  await renderUi(<Text variant="arabic">كَتَبَ</Text>, { language });
  expect(screen.getByText('كَتَبَ')).toHaveStyle({ writingDirection: 'rtl', textAlign });
});

test('a French paragraph starts at the left of an Urdu screen', async () => {
  await renderUi(<Text direction="auto">Lis ce mot.</Text>, { language: 'ur' });
  expect(screen.getByText('Lis ce mot.')).toHaveStyle({
    writingDirection: 'ltr',
    textAlign: 'right',
  });
});

test('the chosen Quran size changes Quran text and nothing else', async () => {
  await renderUi(
    <>
      <Text variant="quran">قُلْ</Text>
      <Text variant="arabic">قَلَمٌ</Text>
    </>,
  );
  await act(async () => setPreferences({ quranScale: 1.5 }));
  expect(screen.getByText('قُلْ')).toHaveStyle({ fontSize: 51, lineHeight: 117 });
  expect(screen.getByText('قَلَمٌ')).toHaveStyle({ fontSize: 26 });
});

test("a heading loads its theme's real bold face, and no face that isn't shown", async () => {
  const brand = {
    primary: '#000000',
    secondary: '#000000',
    fontHeading: 'amiri',
    fontBody: 'cairo',
  };
  loadAsync.mockClear();
  await renderUi(<Text variant="title">Letters</Text>, { brand });
  expect(loadAsync.mock.calls.map(([family]) => family)).toEqual(['amiri-bold']);
});
