import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Replaces the current screen once `shouldRedirect` is true and no other screen covers it. */
export function useRedirect(
  shouldRedirect: boolean,
  screenName: 'Conversation' | 'Scoring' | 'Scorecard',
  sessionId: string,
): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldRedirect && isFocused) navigation.dispatch(StackActions.replace(screenName, { sessionId }));
  }, [shouldRedirect, isFocused, navigation, screenName, sessionId]);
}
