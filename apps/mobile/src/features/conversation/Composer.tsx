import { countCodePoints, MAX_MESSAGE_LENGTH, messageTextSchema } from '@coach/domain/text';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputKeyPressEvent, useWindowDimensions, View } from 'react-native';
import type { RecognitionFailure } from '../../services/speech/speechRecognizer.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing, typography, useTheme } from '../../ui/theme.ts';
import { useAnnouncement } from '../../ui/useAnnouncement.ts';
import type { ConversationController } from './state/conversationController.ts';
import { useConversationField } from './state/useConversationField.ts';
import { TalkButton } from './voice/TalkButton.tsx';
import { useDictation } from './voice/useDictation.ts';

const CONTROL_SIZE = 50;
const MAX_INPUT_HEIGHT_RATIO = 0.17;
const MAX_FONT_SCALE = 2;
const CHARACTER_COUNT_THRESHOLD = 400;

/** Only a hardware keyboard's events carry the modifier state. The on-screen Send key submits the field. */
type KeyPress = TextInputKeyPressEvent['nativeEvent'] & { shiftKey?: boolean; isComposing?: boolean };

interface ComposerProps {
  controller: ConversationController;
  inputRef: Ref<TextInput>;
  /** Prevents sending. Typing stays possible. */
  isBusy: boolean;
  hasTalkButton: boolean;
  onVoiceResult: (failure: RecognitionFailure | null) => void;
}

export function Composer({
  controller,
  inputRef,
  isBusy,
  hasTalkButton,
  onVoiceResult,
}: ComposerProps): ReactElement {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const twoLineHeight = CONTROL_SIZE + (2 * fontScale - 1) * typography.body.lineHeight;
  const draft = useConversationField(controller, 'draft');
  const dictation = useDictation(controller, onVoiceResult);
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCodePoints(draft.trim());
  const validationError =
    characterCount > 0 ? messageTextSchema.safeParse(draft).error?.issues[0]?.message : undefined;
  const canSend = characterCount > 0 && !validationError && !isBusy && !dictation.isListening;
  const isActive = isFocused || dictation.isListening;
  useAnnouncement(validationError);

  function sendDraft(): void {
    if (canSend) controller.sendDraft();
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing }: KeyPress = event.nativeEvent;
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    sendDraft();
  }

  return (
    <>
      <View style={styles.row}>
        <TextInput
          ref={inputRef}
          multiline
          aria-label="Your reply"
          placeholder={dictation.isListening ? 'Listening…' : 'Your reply'}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          enterKeyHint="send"
          submitBehavior="submit"
          readOnly={dictation.isListening}
          value={draft}
          onChangeText={controller.setDraft}
          onKeyPress={handleKeyPress}
          onSubmitEditing={sendDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            {
              maxHeight: Math.max(twoLineHeight, height * MAX_INPUT_HEIGHT_RATIO),
              color: colors.text,
              backgroundColor: colors.surface,
              borderColor: isActive ? colors.primary : colors.outline,
            },
            validationError !== undefined && { borderColor: colors.error },
          ]}
        />
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="primary"
          size={CONTROL_SIZE}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </View>
      {(validationError !== undefined || characterCount >= CHARACTER_COUNT_THRESHOLD) && (
        <Text
          role={validationError ? 'alert' : undefined}
          variant="footnote"
          color={validationError ? 'error' : 'textMuted'}
          style={styles.characterCount}
        >
          {[`${characterCount}/${MAX_MESSAGE_LENGTH}`, validationError].filter(Boolean).join(' · ')}
        </Text>
      )}
      {hasTalkButton && <TalkButton dictation={dictation} disabled={isBusy} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: CONTROL_SIZE,
    borderWidth: 1,
    borderRadius: CONTROL_SIZE / 2,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 18,
    paddingVertical: spacing.md,
  },
  characterCount: { paddingHorizontal: 18 },
});
