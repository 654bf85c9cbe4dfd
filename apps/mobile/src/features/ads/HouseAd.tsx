import { CREATIVE_IDS } from '@coach/domain/adReport';
import { EXTENSION_EXCHANGE_COUNT } from '@coach/domain/sessionRules';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AdPresentation } from '../../services/ads/houseAdProvider.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Overlay } from '../../ui/Overlay.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SegmentBar } from '../../ui/SegmentBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAnnouncement } from '../../ui/useAnnouncement.ts';
import { useElapsedSeconds } from '../../ui/useElapsedSeconds.ts';
import { AdReportSheet } from './AdReportSheet.tsx';
import { Creative } from './Creative.tsx';

const SECONDS_PER_CREATIVE = 5;
const REWARD = `${EXTENSION_EXCHANGE_COUNT} more exchanges`;

/** An interstitial shows one creative and closes itself. A rewarded ad shows all of them in turn. */
export function HouseAd({ format, sequenceNumber, closeAd }: AdPresentation): ReactElement {
  const [isReporting, setIsReporting] = useState(false);
  const isRewarded = format === 'rewarded';
  const durationSeconds = SECONDS_PER_CREATIVE * (isRewarded ? CREATIVE_IDS.length : 1);
  const viewedSeconds = useElapsedSeconds(durationSeconds, isReporting);
  const remainingSeconds = durationSeconds - viewedSeconds;
  const isComplete = remainingSeconds === 0;
  const creativeOffset = Math.floor(Math.min(viewedSeconds, durationSeconds - 1) / SECONDS_PER_CREATIVE);
  const creativeId = CREATIVE_IDS[(sequenceNumber + creativeOffset) % CREATIVE_IDS.length] ?? CREATIVE_IDS[0];
  const rewardStatus = isComplete ? `You’ve earned ${REWARD}.` : `Watch to the end for ${REWARD}.`;
  useAnnouncement(isRewarded ? rewardStatus : 'Advertisement');

  useEffect(() => {
    if (isComplete && !isRewarded) closeAd('dismissed');
  }, [isComplete, isRewarded, closeAd]);

  function handleClose(): void {
    closeAd(isComplete ? 'rewarded' : 'dismissed');
  }

  const header = (
    <>
      <View style={styles.toolbar}>
        <Badge label="Ad" color="text" />
        <Button
          label="Report ad"
          variant="text"
          size="small"
          onPress={() => setIsReporting(true)}
          style={styles.reportButton}
        />
        <IconButton icon={X} label="Close ad" variant="secondary" onPress={handleClose} />
      </View>
      <SegmentBar segmentCount={durationSeconds} height={4} filledCount={viewedSeconds} />
    </>
  );

  const footer = (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {isRewarded ? rewardStatus : 'Your scorecard is next.'}
      </Text>
      {isRewarded && (
        <Button
          label={isComplete ? 'Keep talking' : `Keep talking in ${remainingSeconds}`}
          disabled={!isComplete}
          onPress={handleClose}
        />
      )}
    </>
  );

  return (
    <Overlay visible label="Advertisement" onClose={handleClose} style={styles.overlay}>
      <Screen header={header} footer={footer}>
        <Creative creativeId={creativeId} />
      </Screen>
      {isReporting && <AdReportSheet creativeId={creativeId} onClose={() => setIsReporting(false)} />}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'stretch' },
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  reportButton: { marginLeft: 'auto', flexShrink: 1 },
});
