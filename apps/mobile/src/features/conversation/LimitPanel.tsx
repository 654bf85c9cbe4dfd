import { EXTENSION_EXCHANGE_COUNT } from '@coach/domain/sessionRules';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errorMessages.ts';
import { useTier } from '../../services/billing/useEntitlement.ts';
import { useServices } from '../../services/services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import type { ConversationController } from './state/conversationController.ts';

const AD_FAILURE_MESSAGES = {
  dismissed: 'The ad was closed early, so no exchanges were added.',
  failed: 'No ad is available right now. Finish to see your scorecard.',
};

interface LimitPanelProps {
  controller: ConversationController;
  exchangeLimit: number;
}

/** The choice between the extension and Finish, at the limit of a free session. */
export function LimitPanel({ controller, exchangeLimit }: LimitPanelProps): ReactElement {
  const { adProvider } = useServices();
  const tier = useTier();
  const extension = useMutation({ mutationFn: controller.extendSession });
  const rewardedAd = useMutation({
    mutationFn: adProvider.showRewardedAd,
    onSuccess: (outcome) => {
      if (outcome === 'rewarded') extension.mutate();
    },
  });
  // An earned reward survives a failed request, and a user who has subscribed since activation sees no ad.
  const isAdRequired = tier === 'free' && rewardedAd.data !== 'rewarded';

  return (
    <>
      <Text variant="label" color="textMuted" align="center">
        You’ve used all {exchangeLimit} exchanges
      </Text>
      {rewardedAd.data && rewardedAd.data !== 'rewarded' && (
        <Banner tone="warning" message={AD_FAILURE_MESSAGES[rewardedAd.data]} />
      )}
      {extension.error && <Banner tone="error" message={getErrorMessage(extension.error)} />}
      <Button
        label={`${isAdRequired ? 'Watch an ad for' : 'Add'} ${EXTENSION_EXCHANGE_COUNT} more exchanges`}
        variant="secondary"
        isLoading={rewardedAd.isPending || extension.isPending}
        onPress={isAdRequired ? rewardedAd.mutate : extension.mutate}
      />
      <Button label="Finish" onPress={controller.requestWrapUp} />
    </>
  );
}
