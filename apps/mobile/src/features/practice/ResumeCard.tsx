import { findScenario } from '@coach/catalog/public';
import type { Session } from '@coach/domain/session';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { PortraitCard } from '../../components/PortraitCard.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';

export function ResumeCard({
  session,
  onPress,
}: {
  session: Session;
  onPress: () => void;
}): ReactElement | null {
  const character = findScenario(session.scenarioId)?.character;
  if (!character) return null;
  const isActive = session.status === 'active';
  return (
    <PortraitCard
      tone="primary"
      portrait={character.portrait}
      portraitSize={48}
      title={isActive ? `Resume with ${character.name}` : 'See your scorecard'}
      trailing={<Icon icon={ArrowRight} color="onPrimary" />}
      onPress={onPress}
    >
      <Text variant="caption" color="onPrimary">
        {isActive
          ? `${session.exchangesUsed} of ${session.exchangeLimit} exchanges used`
          : `Your conversation with ${character.name} has ended`}
      </Text>
    </PortraitCard>
  );
}
