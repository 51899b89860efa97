import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { Amiri_700Bold } from '@expo-google-fonts/amiri/700Bold';
import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { NotoKufiArabic_400Regular } from '@expo-google-fonts/noto-kufi-arabic/400Regular';
import { NotoKufiArabic_700Bold } from '@expo-google-fonts/noto-kufi-arabic/700Bold';
import { NotoNaskhArabic_400Regular } from '@expo-google-fonts/noto-naskh-arabic/400Regular';
import { NotoNaskhArabic_700Bold } from '@expo-google-fonts/noto-naskh-arabic/700Bold';
import { ReadexPro_400Regular } from '@expo-google-fonts/readex-pro/400Regular';
import { ReadexPro_700Bold } from '@expo-google-fonts/readex-pro/700Bold';
import { ScheherazadeNew_400Regular } from '@expo-google-fonts/scheherazade-new/400Regular';
import { ScheherazadeNew_700Bold } from '@expo-google-fonts/scheherazade-new/700Bold';
import { Tajawal_400Regular } from '@expo-google-fonts/tajawal/400Regular';
import { Tajawal_700Bold } from '@expo-google-fonts/tajawal/700Bold';
import type { FontId } from '@icc/theme';

export type Weight = 'regular' | 'bold';

export const FONT_FILES: Record<FontId, Record<Weight, number>> = {
  'ibm-plex-sans-arabic': {
    regular: IBMPlexSansArabic_400Regular,
    bold: IBMPlexSansArabic_700Bold,
  },
  'readex-pro': { regular: ReadexPro_400Regular, bold: ReadexPro_700Bold },
  cairo: { regular: Cairo_400Regular, bold: Cairo_700Bold },
  tajawal: { regular: Tajawal_400Regular, bold: Tajawal_700Bold },
  'noto-kufi-arabic': { regular: NotoKufiArabic_400Regular, bold: NotoKufiArabic_700Bold },
  'noto-naskh-arabic': { regular: NotoNaskhArabic_400Regular, bold: NotoNaskhArabic_700Bold },
  amiri: { regular: Amiri_400Regular, bold: Amiri_700Bold },
  'scheherazade-new': { regular: ScheherazadeNew_400Regular, bold: ScheherazadeNew_700Bold },
};
