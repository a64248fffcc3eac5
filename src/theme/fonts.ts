import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansGujarati_400Regular } from '@expo-google-fonts/noto-sans-gujarati/400Regular';
import { NotoSansGujarati_700Bold } from '@expo-google-fonts/noto-sans-gujarati/700Bold';
import { NotoSansGurmukhi_400Regular } from '@expo-google-fonts/noto-sans-gurmukhi/400Regular';
import { NotoSansGurmukhi_700Bold } from '@expo-google-fonts/noto-sans-gurmukhi/700Bold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_700Bold } from '@expo-google-fonts/noto-sans-tamil/700Bold';
import { loadAsync, type FontSource } from 'expo-font';
import Lucide from 'lucide-static/font/lucide.ttf';

import NotoSansArabic_400Regular from '../../assets/fonts/NotoSansArabic_400Regular.ttf';
import NotoSansArabic_700Bold from '../../assets/fonts/NotoSansArabic_700Bold.ttf';
import NotoSansCJKhk_400Regular from '../../assets/fonts/NotoSansCJKhk_400Regular.otf';
import NotoSansCJKhk_700Bold from '../../assets/fonts/NotoSansCJKhk_700Bold.otf';
import NotoSansCJKkr_400Regular from '../../assets/fonts/NotoSansCJKkr_400Regular.otf';
import NotoSansCJKkr_700Bold from '../../assets/fonts/NotoSansCJKkr_700Bold.otf';
import NotoSansCJKsc_400Regular from '../../assets/fonts/NotoSansCJKsc_400Regular.otf';
import NotoSansCJKsc_700Bold from '../../assets/fonts/NotoSansCJKsc_700Bold.otf';
import type { Language } from '../domain/languages';
import { getMinimumLineHeight, getOpticalScale, getTypeface, type Typeface } from './typefaces';

export type FontWeight = 'regular' | 'semibold' | 'bold' | 'extrabold';

export const ICON_FONT_FAMILY = 'Lucide';

const ICON_FONT = { [ICON_FONT_FAMILY]: Lucide };

const FONT_SOURCES: Record<Typeface, Record<string, FontSource>> = {
  Inter: { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold },
  NotoSansGurmukhi: { NotoSansGurmukhi_400Regular, NotoSansGurmukhi_700Bold },
  NotoSansDevanagari: { NotoSansDevanagari_400Regular, NotoSansDevanagari_700Bold },
  NotoSansGujarati: { NotoSansGujarati_400Regular, NotoSansGujarati_700Bold },
  NotoSansTamil: { NotoSansTamil_400Regular, NotoSansTamil_700Bold },
  NotoSansArabic: { NotoSansArabic_400Regular, NotoSansArabic_700Bold },
  NotoSansCJKsc: { NotoSansCJKsc_400Regular, NotoSansCJKsc_700Bold },
  NotoSansCJKhk: { NotoSansCJKhk_400Regular, NotoSansCJKhk_700Bold },
  NotoSansCJKkr: { NotoSansCJKkr_400Regular, NotoSansCJKkr_700Bold },
};

const WEIGHT_SUFFIXES: Record<FontWeight, string> = {
  regular: '400Regular',
  semibold: '600SemiBold',
  bold: '700Bold',
  extrabold: '800ExtraBold',
};

export function getFontFamily(language: Language, weight: FontWeight): string {
  const typeface = getTypeface(language);
  const shippedWeight = typeface === 'Inter' || weight === 'regular' ? weight : 'bold';
  return `${typeface}_${WEIGHT_SUFFIXES[shippedWeight]}`;
}

export function getFontSize(language: Language, nominalSize: number): number {
  return Math.round(nominalSize * getOpticalScale(language));
}

export function getLineHeight(language: Language, fontSize: number): number {
  const preferredHeight = Math.round(fontSize * (fontSize > 20 ? 1.2 : 1.38));
  return Math.max(preferredHeight, Math.ceil(fontSize * getMinimumLineHeight(language)));
}

/** Loads the icon font, Inter and the fonts of `languages`. */
export async function loadFonts(languages: readonly Language[]): Promise<void> {
  const typefaces = new Set<Typeface>(['Inter', ...languages.map(getTypeface)]);
  const textFonts = [...typefaces].map((typeface) => FONT_SOURCES[typeface]);
  const loads = [ICON_FONT, ...textFonts].map((sources) => loadAsync(sources));
  // Text that is drawn before its font arrives keeps the system font, so a failure waits for the rest.
  await Promise.allSettled(loads);
  await Promise.all(loads);
}
