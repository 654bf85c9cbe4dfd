import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages.ts';
import { useScoringQuery } from '../../api/sessions.ts';
import { ScorecardView } from '../../components/scorecard/ScorecardView.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ErrorState, LoadingState } from '../../ui/StateViews.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';

export function ScorecardScreen({ navigation, route }: ScreenProps<'Scorecard'>): ReactElement {
  const { data: result, error, refetch } = useScoringQuery(route.params.sessionId);

  if (!result) {
    return (
      <Screen onClose={() => navigation.popToTop()}>
        {error ? (
          <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
        ) : (
          <LoadingState label="Opening your scorecard" />
        )}
      </Screen>
    );
  }

  const { scenarioId, difficulty, mode, isSaved } = result.session;
  return (
    <Screen
      footer={
        <>
          {isSaved && (
            <View role="status" style={styles.savedConfirmation}>
              <Icon icon={BookmarkCheck} color="primary" size={15} />
              <Text variant="footnote" color="textMuted">
                Saved to history
              </Text>
            </View>
          )}
          <View style={styles.actions}>
            <Button
              label="Done"
              variant="secondary"
              onPress={() => navigation.popToTop()}
              style={styles.secondaryAction}
            />
            <Button
              label="Practise again"
              onPress={() => navigation.popTo('Setup', { scenarioId, difficulty, mode })}
              style={styles.primaryAction}
            />
          </View>
        </>
      }
    >
      <ScorecardView scoredSession={result} previousAttempt={result.previousAttempt} />
      {!isSaved && (
        <Text variant="footnote" color="textMuted" align="center">
          Free sessions aren’t kept. Copy your prep card if you’d like it for later.
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  savedConfirmation: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  secondaryAction: { flexGrow: 1, paddingHorizontal: spacing.lg },
  primaryAction: { flexGrow: 3, flexShrink: 1, paddingHorizontal: spacing.md },
});
