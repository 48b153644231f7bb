import { once } from 'es-toolkit';
import { getLocales } from 'expo-localization';
import type { TemperatureUnit } from '../utils/readingText';
import { useAppStore } from './useAppStore';

const getRegionUnit = once((): TemperatureUnit => getLocales()[0].temperatureUnit ?? 'celsius');

export function useTemperatureUnit(): TemperatureUnit {
  const preference = useAppStore('preferences', (preferences) => preferences.temperatureUnit);
  return preference === 'auto' ? getRegionUnit() : preference;
}
