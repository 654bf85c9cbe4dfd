import type { AdProvider, RewardedAdOutcome } from './adProvider.ts';

export interface AdPresentation {
  format: 'interstitial' | 'rewarded';
  /** Increases by one for each ad, and selects the first creative. */
  sequenceNumber: number;
  closeAd: (outcome: RewardedAdOutcome) => void;
}

/** Shows the bundled creatives through a host component, which subscribes to the current presentation. */
export interface HouseAdProvider extends AdProvider {
  getPresentation: () => AdPresentation | null;
  /** Returns the function that detaches the host, which fails any open ad. */
  attachHost: (onPresentationChange: () => void) => () => void;
}

export function createHouseAdProvider(initialSequenceNumber = Date.now()): HouseAdProvider {
  let sequenceNumber = initialSequenceNumber;
  let presentation: AdPresentation | null = null;
  let notifyHost: (() => void) | null = null;

  function setPresentation(nextPresentation: AdPresentation | null): void {
    presentation = nextPresentation;
    notifyHost?.();
  }

  function showAd(format: AdPresentation['format']): Promise<RewardedAdOutcome> {
    if (!notifyHost || presentation) return Promise.resolve('failed');
    return new Promise((resolve) => {
      function closeAd(outcome: RewardedAdOutcome): void {
        setPresentation(null);
        resolve(outcome);
      }
      setPresentation({ format, sequenceNumber: sequenceNumber++, closeAd });
    });
  }

  return {
    showInterstitial: async () => {
      await showAd('interstitial');
    },
    showRewardedAd: () => showAd('rewarded'),
    getPresentation: () => presentation,
    attachHost: (onPresentationChange) => {
      notifyHost = onPresentationChange;
      return () => {
        notifyHost = null;
        presentation?.closeAd('failed');
      };
    },
  };
}
