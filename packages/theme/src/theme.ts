import { object, string, type InferType } from 'yup';
import { deriveTones, type Tones } from './colours';
import { FONT_IDS, FONTS, LETTER_FONT, QURAN_FONT, type FontId } from './fonts';
import { NEUTRALS, STATUS_COLOURS, type Neutrals, type Scheme } from './tokens';

const colour = string()
  .required()
  .matches(/^#[\da-fA-F]{6}$/);
const fontId = string<FontId>().required().oneOf(FONT_IDS);

/** What an institute chooses. Everything else is derived. */
export const brandSchema = object({
  primary: colour,
  secondary: colour,
  fontHeading: fontId,
  fontBody: fontId,
}).required();
export type Brand = InferType<typeof brandSchema>;

export const NEUTRAL_BRAND: Brand = {
  primary: '#33465c',
  secondary: '#b98a3c',
  fontHeading: 'ibm-plex-sans-arabic',
  fontBody: 'ibm-plex-sans-arabic',
};

export type ToneName = 'primary' | 'secondary' | keyof typeof STATUS_COLOURS;

export interface Theme {
  scheme: Scheme;
  colours: Neutrals & Record<ToneName, Tones>;
  fonts: Record<'heading' | 'body' | 'arabic' | 'quran' | 'letter', FontId>;
}

export const deriveTheme = (brand: Brand, scheme: Scheme): Theme => ({
  scheme,
  colours: {
    ...NEUTRALS[scheme],
    primary: deriveTones(brand.primary, scheme),
    secondary: deriveTones(brand.secondary, scheme),
    right: deriveTones(STATUS_COLOURS.right, scheme),
    wrong: deriveTones(STATUS_COLOURS.wrong, scheme),
    awaiting: deriveTones(STATUS_COLOURS.awaiting, scheme),
  },
  fonts: {
    heading: brand.fontHeading,
    body: brand.fontBody,
    arabic: FONTS[brand.fontBody].hasEverySign ? brand.fontBody : LETTER_FONT,
    quran: QURAN_FONT,
    letter: LETTER_FONT,
  },
});
