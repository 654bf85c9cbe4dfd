import type { AdProvider } from '@coach/mobile/src/services/ads/adProvider.ts';
import { createFakeState, type FakeState } from './fakeState.ts';

export const AD_MODES = ['house', 'instant', 'failing'] as const;
type AdMode = (typeof AD_MODES)[number];

export interface FakeAdProvider extends AdProvider, FakeState<{ mode: AdMode }> {}

/** Resolves at once, except in mode `house`, where it delegates to `houseAds`. */
export function createFakeAdProvider(houseAds: AdProvider, initialMode: AdMode): FakeAdProvider {
  const state = createFakeState({ mode: initialMode });
  const providers: Record<AdMode, AdProvider> = {
    house: houseAds,
    instant: { showInterstitial: () => Promise.resolve(), showRewardedAd: () => Promise.resolve('rewarded') },
    failing: { showInterstitial: () => Promise.resolve(), showRewardedAd: () => Promise.resolve('failed') },
  };
  return {
    ...state,
    showInterstitial: () => providers[state.getState().mode].showInterstitial(),
    showRewardedAd: () => providers[state.getState().mode].showRewardedAd(),
  };
}
