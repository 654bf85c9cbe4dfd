import { PRIVACY_POLICY } from '@coach/domain/legal';
import type { ReactElement } from 'react';
import { LegalText } from '../../components/LegalText.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../ui/Screen.tsx';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  return (
    <Screen title={PRIVACY_POLICY.title} onBack={() => navigation.goBack()}>
      <LegalText document={PRIVACY_POLICY} />
    </Screen>
  );
}
