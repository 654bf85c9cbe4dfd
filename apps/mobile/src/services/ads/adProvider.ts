export type RewardedAdOutcome = 'rewarded' | 'dismissed' | 'failed';

/** Neither method rejects. The caller decides who sees ads. */
export interface AdProvider {
  /** Resolves when the ad closes, or at once if none can be shown. */
  showInterstitial: () => Promise<void>;
  showRewardedAd: () => Promise<RewardedAdOutcome>;
}
