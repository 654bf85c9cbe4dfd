import { type ReactElement, useSyncExternalStore } from 'react';
import { useServices } from '../../services/services.ts';
import { HouseAd } from './HouseAd.tsx';

/** Draws the ad that the house ad provider is presenting, above every screen. */
export function HouseAdHost(): ReactElement | null {
  const { houseAds } = useServices();
  const presentation = useSyncExternalStore(houseAds.attachHost, houseAds.getPresentation);
  return presentation && <HouseAd key={presentation.sequenceNumber} {...presentation} />;
}
