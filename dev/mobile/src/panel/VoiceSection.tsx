import { RadioGroup } from '@coach/mobile/src/ui/RadioGroup.tsx';
import { RadioRow } from '@coach/mobile/src/ui/RadioRow.tsx';
import { Section } from '@coach/mobile/src/ui/Section.tsx';
import { Text } from '@coach/mobile/src/ui/Text.tsx';
import { TextField } from '@coach/mobile/src/ui/TextField.tsx';
import { type ReactElement, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import type { FakeSpeechRecognizer } from '../fakes/fakeSpeechRecognizer.ts';
import type { FakeSpeechSynthesizer } from '../fakes/fakeSpeechSynthesizer.ts';

const MICROPHONE_OPTIONS = [
  { title: 'Microphone: granted', reason: null },
  { title: 'Microphone: denied', reason: 'permissionDenied' },
  { title: 'Microphone: unsupported', reason: 'onDeviceUnsupported' },
] as const;

interface VoiceSectionProps {
  recognizer: FakeSpeechRecognizer;
  synthesizer: FakeSpeechSynthesizer;
}

export function VoiceSection({ recognizer, synthesizer }: VoiceSectionProps): ReactElement {
  const { unavailableReason, text } = useSyncExternalStore(recognizer.addListener, recognizer.getState);
  const { utterances, isSpeaking } = useSyncExternalStore(synthesizer.addListener, synthesizer.getState);

  return (
    <Section title="Speech">
      <RadioGroup label="Microphone">
        {MICROPHONE_OPTIONS.map(({ title, reason }) => (
          <RadioRow
            key={title}
            title={title}
            isSelected={reason === unavailableReason}
            onPress={() => recognizer.updateState({ unavailableReason: reason })}
          />
        ))}
      </RadioGroup>
      <TextField
        label="Text to recognise"
        multiline
        value={text}
        onChangeText={(newText) => recognizer.updateState({ text: newText })}
      />
      <Text variant="caption" color="textMuted">{`Speaker: ${isSpeaking ? 'speaking' : 'silent'}`}</Text>
      <View role="list" aria-label="Spoken replies">
        {utterances.map((utterance, index) => (
          <View key={index} role="listitem">
            <Text variant="footnote">{`${utterance.text} (pitch ${utterance.voice.pitch}, rate ${utterance.voice.rate})`}</Text>
          </View>
        ))}
      </View>
    </Section>
  );
}
