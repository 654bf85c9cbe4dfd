import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/StateViews.tsx';

export function UnavailableScenario({ onBack }: { onBack: () => void }): ReactElement {
  return (
    <Screen onBack={onBack}>
      <EmptyState
        icon={Archive}
        title="This situation has been retired"
        message="Go back to Practice to choose another."
      />
    </Screen>
  );
}
