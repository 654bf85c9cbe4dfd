import type { ReactElement } from 'react';
import { SupportLines } from '../../components/SupportLines.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';

export function SupportLinesScreen({ navigation }: ScreenProps<'SupportLines'>): ReactElement {
  return (
    <Screen title="Support lines" onBack={() => navigation.goBack()}>
      <Text color="textMuted">
        If you or someone you know is struggling or unsafe, there are people you can talk to.
      </Text>
      <SupportLines />
    </Screen>
  );
}
