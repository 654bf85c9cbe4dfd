import { getLocales } from 'expo-localization';
import type { RegionProvider } from './regionProvider.ts';

export function createNativeRegionProvider(): RegionProvider {
  return { getRegionCode: () => getLocales()[0].regionCode };
}
