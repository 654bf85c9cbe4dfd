import type { ReactElement, ReactNode } from 'react';
import { Text } from '../../ui/Text.tsx';
import { useLayoutClass } from '../../ui/useLayoutClass.ts';

interface ExplainedFieldProps {
  explanation: ReactNode;
  children: ReactNode;
}

/** With large text the field precedes its explanation, which would otherwise push it off the screen. */
export function ExplainedField({ explanation, children }: ExplainedFieldProps): ReactElement {
  const { isLargeText } = useLayoutClass();
  const text = <Text color="textMuted">{explanation}</Text>;
  return (
    <>
      {!isLargeText && text}
      {children}
      {isLargeText && text}
    </>
  );
}
