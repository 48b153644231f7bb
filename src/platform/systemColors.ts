import { getMaterial3Theme, isDynamicThemeSupported } from '@pchmn/expo-material3-theme';
import { mapValues } from 'es-toolkit';
import type { Platform } from '../types/platform';

/** Returns the Material You accent on Android 12 and later, and null elsewhere. */
export function readSystemColors(): Platform['systemColors'] {
  if (!isDynamicThemeSupported) return null;
  return mapValues(getMaterial3Theme(), ({ primary, onPrimary, primaryContainer }) => ({
    brand: primary,
    brandFill: primary,
    brandText: primary,
    brandSoft: primaryContainer,
    onBrand: onPrimary,
  }));
}
