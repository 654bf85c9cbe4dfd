import { TERMS_OF_USE } from '@coach/domain/legal';
import type { ReactElement } from 'react';
import { LegalText } from '../../components/LegalText.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../ui/Screen.tsx';

export function TermsScreen({ navigation }: ScreenProps<'Terms'>): ReactElement {
  return (
    <Screen title={TERMS_OF_USE.title} onBack={() => navigation.goBack()}>
      <LegalText document={TERMS_OF_USE} />
    </Screen>
  );
}
