import { type ReactElement, useEffect } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';

const BASE_DELAY_MS = 1500;
/** About 240 words a minute. */
const READING_MS_PER_CHARACTER = 45;

interface AutoFinishPanelProps {
  /** The text that the user needs time to read before `onFinish` is called. */
  unreadText: string;
  /** The delay starts again when the pause ends. */
  isPaused: boolean;
  onFinish: () => void;
}

export function AutoFinishPanel({ unreadText, isPaused, onFinish }: AutoFinishPanelProps): ReactElement {
  useEffect(() => {
    if (isPaused) return;
    const timer = setTimeout(onFinish, BASE_DELAY_MS + unreadText.length * READING_MS_PER_CHARACTER);
    return () => clearTimeout(timer);
  }, [unreadText, isPaused, onFinish]);

  return (
    <>
      <Text variant="label" color="textMuted" align="center">
        That was the last exchange
      </Text>
      <Button label="See your scorecard" onPress={onFinish} />
    </>
  );
}
