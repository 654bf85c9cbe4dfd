import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, type ButtonVariant } from '../../ui/Button.tsx';

export function ReturnHomeButton({ variant }: { variant?: ButtonVariant }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Return home"
      variant={variant}
      onPress={() => navigation.dispatch(StackActions.popToTop())}
    />
  );
}
