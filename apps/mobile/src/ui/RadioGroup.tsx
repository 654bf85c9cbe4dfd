import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ListGroup } from './ListGroup.tsx';

export function RadioGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>{children}</ListGroup>
    </View>
  );
}
