import { Section } from '@coach/mobile/src/ui/Section.tsx';
import { type ReactElement, useSyncExternalStore } from 'react';
import { AD_MODES, type FakeAdProvider } from '../fakes/fakeAdProvider.ts';
import { OptionList } from './OptionList.tsx';

export function AdSection({ adProvider }: { adProvider: FakeAdProvider }): ReactElement {
  const { mode } = useSyncExternalStore(adProvider.addListener, adProvider.getState);
  return (
    <Section title="Ad provider">
      <OptionList
        label="Ads"
        options={AD_MODES}
        selectedOption={mode}
        onSelect={(option) => adProvider.updateState({ mode: option })}
      />
    </Section>
  );
}
