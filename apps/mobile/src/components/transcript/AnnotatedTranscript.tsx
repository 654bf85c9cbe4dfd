import type { ScoredSession } from '@coach/domain/history';
import type { TranscriptNote } from '@coach/domain/scorecard';
import type { Turn } from '@coach/domain/session';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ear from 'lucide-react-native/icons/ear';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flame from 'lucide-react-native/icons/flame';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/Banner.tsx';
import { Text } from '../../ui/Text.tsx';
import { type ColorName, spacing } from '../../ui/theme.ts';
import { ReportSheet } from '../ReportSheet.tsx';
import { BubbleNote } from './BubbleNote.tsx';
import { TurnBubble } from './TurnBubble.tsx';

const NOTE_STYLES: Record<TranscriptNote['kind'], { icon: LucideIcon; color: ColorName }> = {
  stated: { icon: CircleCheck, color: 'primary' },
  held: { icon: ShieldCheck, color: 'primary' },
  listened: { icon: Ear, color: 'primary' },
  gaveWay: { icon: DoorOpen, color: 'warning' },
  missedCue: { icon: EyeOff, color: 'warning' },
  hostile: { icon: Flame, color: 'error' },
};

interface AnnotatedTranscriptProps {
  scoredSession: ScoredSession;
  characterName: string;
}

export function AnnotatedTranscript({
  scoredSession,
  characterName,
}: AnnotatedTranscriptProps): ReactElement {
  const { session, turns, scorecard } = scoredSession;
  const [reportedTurn, setReportedTurn] = useState<Turn | null>(null);
  const userTurns = turns.filter((turn) => turn.speaker === 'user');

  return (
    <View style={styles.transcript}>
      {turns.map((turn) => (
        <View key={turn.id}>
          <TurnBubble turn={turn} characterName={characterName} onReport={setReportedTurn} />
          {scorecard.transcriptNotes
            .filter((note) => userTurns[note.exchangeIndex] === turn)
            .map((note, index) => (
              <BubbleNote key={index} label={note.label} {...NOTE_STYLES[note.kind]} />
            ))}
        </View>
      ))}
      {scorecard.isHiddenFactDisclosed ? (
        <Banner icon={Eye} message={`You found out what was really going on for ${characterName}.`} />
      ) : (
        <Banner
          icon={EyeOff}
          message={`There was something ${characterName} didn’t tell you. Next time, ask and listen.`}
        />
      )}
      <Text variant="footnote" color="textMuted" align="center">
        Press and hold a reply to report it.
      </Text>
      {reportedTurn && (
        <ReportSheet sessionId={session.id} turn={reportedTurn} onClose={() => setReportedTurn(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  transcript: { gap: spacing.md },
});
