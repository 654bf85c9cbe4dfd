import type { Turn } from '@coach/domain/session';
import { memo, type ReactElement } from 'react';
import { CharacterBubble } from './CharacterBubble.tsx';
import { UserBubble } from './UserBubble.tsx';

interface TurnBubbleProps {
  turn: Turn;
  characterName: string;
  onReport: (turn: Turn) => void;
}

export const TurnBubble = memo(function TurnBubble({
  turn,
  characterName,
  onReport,
}: TurnBubbleProps): ReactElement {
  if (turn.speaker === 'user') return <UserBubble text={turn.text} />;
  return <CharacterBubble characterName={characterName} text={turn.text} onReport={() => onReport(turn)} />;
});
