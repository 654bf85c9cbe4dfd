import { Button } from '@coach/mobile/src/ui/Button.tsx';
import { Section } from '@coach/mobile/src/ui/Section.tsx';
import { Text } from '@coach/mobile/src/ui/Text.tsx';
import { type ReactElement, useSyncExternalStore } from 'react';
import { type FakeStoreClient, STORE_RESULTS } from '../fakes/fakeStoreClient.ts';
import { OptionList } from './OptionList.tsx';

export function StoreSection({ storeClient }: { storeClient: FakeStoreClient }): ReactElement {
  const { result, purchases, managementOpenCount } = useSyncExternalStore(
    storeClient.addListener,
    storeClient.getState,
  );
  return (
    <Section title="Fake store">
      <OptionList
        label="Purchase"
        options={STORE_RESULTS}
        selectedOption={result}
        onSelect={(option) => storeClient.updateState({ result: option })}
      />
      <Text variant="caption" color="textMuted">
        Receipts: {purchases.length}. Management page opened: {managementOpenCount}.
      </Text>
      {purchases.some(({ status }) => status === 'pending') && (
        <Button label="Approve pending purchase" size="small" onPress={storeClient.approvePendingPurchases} />
      )}
      {purchases.length > 0 && (
        <Button
          label="Clear receipts"
          variant="secondary"
          size="small"
          onPress={() => storeClient.updateState({ purchases: [] })}
        />
      )}
    </Section>
  );
}
