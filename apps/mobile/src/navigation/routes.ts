import type { Difficulty } from '@coach/domain/difficulty';
import type { Mode } from '@coach/domain/session';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Practice: undefined;
  Progress: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `difficulty` and `mode` preselect an option, also when they change on an open screen. */
  Setup: { scenarioId: string; difficulty?: Difficulty; mode?: Mode };
  Briefing: { sessionId: string; scenarioId: string };
  Conversation: { sessionId: string };
  Scoring: { sessionId: string };
  Scorecard: { sessionId: string };
  Crisis: undefined;
  /** `continueTo` is the locked Setup choice that the user tapped. */
  Paywall: { continueTo?: RootStackParamList['Setup'] } | undefined;
  HistoryEntry: { sessionId: string };
  MonthlyReport: { month: string };
  SupportLines: undefined;
  Privacy: undefined;
  Terms: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  // React Navigation types `useNavigation` through this declaration merge.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
