import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { PrivacyScreen } from '../features/account/PrivacyScreen.tsx';
import { SupportLinesScreen } from '../features/account/SupportLinesScreen.tsx';
import { PaywallScreen } from '../features/billing/PaywallScreen.tsx';
import { TermsScreen } from '../features/billing/TermsScreen.tsx';
import { ConversationScreen } from '../features/conversation/ConversationScreen.tsx';
import { CrisisScreen } from '../features/conversation/CrisisScreen.tsx';
import { ScoringScreen } from '../features/conversation/ScoringScreen.tsx';
import { BriefingScreen } from '../features/practice/BriefingScreen.tsx';
import { SetupScreen } from '../features/practice/SetupScreen.tsx';
import { HistoryEntryScreen } from '../features/progress/HistoryEntryScreen.tsx';
import { MonthlyReportScreen } from '../features/progress/MonthlyReportScreen.tsx';
import { ScorecardScreen } from '../features/scorecard/ScorecardScreen.tsx';
import type { RootStackParamList } from './routes.ts';
import { SignedInProviders } from './SignedInProviders.tsx';
import { TabNavigator } from './TabNavigator.tsx';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <SignedInProviders>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Setup" component={SetupScreen} />
        <Stack.Screen name="Briefing" component={BriefingScreen} />
        <Stack.Screen name="Conversation" component={ConversationScreen} />
        <Stack.Screen
          name="Scoring"
          component={ScoringScreen}
          options={{ animation: 'none', gestureEnabled: false }}
        />
        <Stack.Group screenOptions={{ animation: isMotionReduced ? 'none' : 'fade', gestureEnabled: false }}>
          <Stack.Screen name="Scorecard" component={ScorecardScreen} />
          <Stack.Screen name="Crisis" component={CrisisScreen} />
        </Stack.Group>
        <Stack.Screen name="HistoryEntry" component={HistoryEntryScreen} />
        <Stack.Screen name="MonthlyReport" component={MonthlyReportScreen} />
        <Stack.Screen name="SupportLines" component={SupportLinesScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Navigator>
    </SignedInProviders>
  );
}
