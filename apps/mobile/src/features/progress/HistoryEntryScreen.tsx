import FileX from 'lucide-react-native/icons/file-x';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useDeleteSavedSessionMutation, useSavedSessionQuery } from '../../api/history.ts';
import { ScorecardView } from '../../components/scorecard/ScorecardView.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/StateViews.tsx';
import { Text } from '../../ui/Text.tsx';
import { useToast } from '../../ui/Toast.tsx';
import { formatSessionDetails, getSessionTitle } from './formatSession.ts';
import { HistoryReadState } from './HistoryReadState.tsx';

export function HistoryEntryScreen({ navigation, route }: ScreenProps<'HistoryEntry'>): ReactElement {
  const { sessionId } = route.params;
  const sessionQuery = useSavedSessionQuery(sessionId);
  const deletion = useDeleteSavedSessionMutation();
  const showToast = useToast();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const scoredSession = sessionQuery.data;
  const goBack = (): void => navigation.goBack();

  function deleteSession(): void {
    deletion.mutate(sessionId, {
      onSuccess: () => {
        setIsConfirmingDeletion(false);
        goBack();
        showToast('Session deleted');
      },
    });
  }

  if (!scoredSession) {
    return (
      <Screen onBack={goBack}>
        {scoredSession === null ? (
          <EmptyState
            icon={FileX}
            title="This session was deleted"
            message="Go back to see the rest of your history."
          />
        ) : (
          <HistoryReadState query={sessionQuery} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      onBack={goBack}
      action={
        <IconButton icon={Trash} label="Delete session" onPress={() => setIsConfirmingDeletion(true)} />
      }
    >
      <View>
        <Text variant="label" color="primary">
          {getSessionTitle(scoredSession.session)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatSessionDetails(scoredSession.session)}
        </Text>
      </View>
      <ScorecardView scoredSession={scoredSession} />
      <ConfirmDialog
        visible={isConfirmingDeletion}
        title="Delete this session?"
        message="Its transcript and scorecard will be removed from all your devices and from your progress. This can’t be undone."
        confirmLabel="Delete"
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.isError ? 'We couldn’t delete it. Please try again.' : undefined}
        onConfirm={deleteSession}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
