import { brandSchema, deriveTheme, FONT_IDS, FONTS, NEUTRAL_BRAND } from '.';

test.each(FONT_IDS)(
  'with %s for the body, vowelled Arabic and the Quran lose no sign',
  (fontBody) => {
    const { fonts } = deriveTheme({ ...NEUTRAL_BRAND, fontBody }, 'light');
    expect(fonts).toMatchObject({ body: fontBody, quran: 'scheherazade-new' });
    expect(FONTS[fonts.arabic].hasEverySign).toBe(true);
  },
);

test('right, wrong and awaiting look the same in every institute', () => {
  const { right, wrong, awaiting } = deriveTheme(NEUTRAL_BRAND, 'dark').colours;
  const green = deriveTheme({ ...NEUTRAL_BRAND, primary: '#00aa00', secondary: '#ff0000' }, 'dark');
  expect(green.colours).toMatchObject({ right, wrong, awaiting, primary: { fill: '#00aa00' } });
});

test.each([{ primary: 'red' }, { secondary: '#ffffff;' }, { fontBody: 'comic-sans' }])(
  'a brand with %j is refused',
  (change) => {
    expect(brandSchema.isValidSync({ ...NEUTRAL_BRAND, ...change })).toBe(false);
  },
);
