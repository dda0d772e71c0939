import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { IBMPlexSans_300Light } from '@expo-google-fonts/ibm-plex-sans/300Light';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { IBMPlexSansArabic_300Light } from '@expo-google-fonts/ibm-plex-sans-arabic/300Light';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansHebrew_300Light } from '@expo-google-fonts/ibm-plex-sans-hebrew/300Light';
import { IBMPlexSansHebrew_400Regular } from '@expo-google-fonts/ibm-plex-sans-hebrew/400Regular';
import { IBMPlexSansHebrew_500Medium } from '@expo-google-fonts/ibm-plex-sans-hebrew/500Medium';
import { IBMPlexSansHebrew_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-hebrew/600SemiBold';

import type { Script } from '@/domain/language';

export type FontWeight = 'light' | 'regular' | 'medium' | 'semibold';

export const HERITAGE_FONT_FAMILY = 'amiri';

/** One family a weight: Android registers only the normal style of a font loaded at run time. */
export const FONT_ASSETS = {
  'plex-latin-light': IBMPlexSans_300Light,
  'plex-latin-regular': IBMPlexSans_400Regular,
  'plex-latin-medium': IBMPlexSans_500Medium,
  'plex-latin-semibold': IBMPlexSans_600SemiBold,
  'plex-arabic-light': IBMPlexSansArabic_300Light,
  'plex-arabic-regular': IBMPlexSansArabic_400Regular,
  'plex-arabic-medium': IBMPlexSansArabic_500Medium,
  'plex-arabic-semibold': IBMPlexSansArabic_600SemiBold,
  'plex-hebrew-light': IBMPlexSansHebrew_300Light,
  'plex-hebrew-regular': IBMPlexSansHebrew_400Regular,
  'plex-hebrew-medium': IBMPlexSansHebrew_500Medium,
  'plex-hebrew-semibold': IBMPlexSansHebrew_600SemiBold,
  [HERITAGE_FONT_FAMILY]: Amiri_400Regular,
};

type FontFamily = keyof typeof FONT_ASSETS;

export function getFontFamily(script: Script, weight: FontWeight): FontFamily {
  return `plex-${script}-${weight}`;
}

/**
 * Returns the script whose font covers `text`, which need not be in the interface language: a
 * place can have any name. Digits and punctuation alone take `defaultScript`.
 */
export function detectScript(text: string, defaultScript: Script): Script {
  if (/[\u0590-\u05FF]/.test(text)) return 'hebrew';
  if (/[\u0600-\u06FF]/.test(text)) return 'arabic';
  if (/[A-Za-z\u00C0-\u03FF]/.test(text)) return 'latin';
  return defaultScript;
}
