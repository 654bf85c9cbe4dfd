import type { ProgressRecord } from '@coach/domain/progress';
import { useFocusEffect } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactElement, useState } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { useHistoryRecordsQuery, useHistorySync, useRestartHistorySync } from '../../api/history.ts';
import type { TabScreenProps } from '../../navigation/routes.ts';
import { useTier } from '../../services/billing/useEntitlement.ts';
import { useIsOnline } from '../../services/useIsOnline.ts';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/StateViews.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { HistoryReadState } from './HistoryReadState.tsx';
import { HistoryRow } from './HistoryRow.tsx';
import { LockedProgress } from './LockedProgress.tsx';
import { ProgressOverview } from './ProgressOverview.tsx';
import { SyncBanner } from './SyncBanner.tsx';

/** The figures fill the first screen, so few rows are needed at first. */
const INITIAL_ROW_COUNT = 2;
const RENDER_WINDOW_SCREENS = 7;

function renderRow({ item }: ListRenderItemInfo<ProgressRecord>): ReactElement {
  return <HistoryRow record={item} />;
}

export function ProgressScreen({ navigation }: TabScreenProps<'Progress'>): ReactElement {
  const isPro = useTier() === 'pro';
  const isOnline = useIsOnline();
  const recordsQuery = useHistoryRecordsQuery();
  const {
    refetch: syncHistory,
    isFetched: hasSyncFinished,
    errorUpdatedAt,
    dataUpdatedAt,
  } = useHistorySync();
  // Unlike `isError`, this holds while a retry is running.
  const hasSyncFailed = errorUpdatedAt > dataUpdatedAt;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const records = recordsQuery.data;

  useFocusEffect(useRestartHistorySync());

  function refreshHistory(): void {
    setIsRefreshing(true);
    void syncHistory({ cancelRefetch: false }).finally(() => setIsRefreshing(false));
  }

  // On a new device, an empty local history says nothing until the first sync has finished.
  if (!records || (isPro && isOnline && records.length === 0 && !hasSyncFinished)) {
    return (
      <Screen title="Progress" hasTabBar>
        <HistoryReadState query={recordsQuery} />
      </Screen>
    );
  }

  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="display">
        Progress
      </Text>
      {(isPro || records.length > 0) && (
        <SyncBanner hasSyncFailed={hasSyncFailed} isRetrying={isRefreshing} onRetry={refreshHistory} />
      )}
      {isPro ? <ProgressOverview records={records} /> : <LockedProgress hasHistory={records.length > 0} />}
      {records.length > 0 && (
        <Text role="heading" variant="label" color="textMuted">
          History
        </Text>
      )}
    </View>
  );
  const emptyState = (
    <EmptyState
      icon={MessagesSquare}
      title="Your history starts here"
      message="Finish a conversation and its transcript and scorecard are saved for you."
    >
      <Button label="Choose a situation" onPress={() => navigation.navigate('Practice')} />
    </EmptyState>
  );

  return (
    <Screen scrollable={false} hasTabBar>
      <FlatList
        data={records}
        keyExtractor={(record) => record.sessionId}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={isPro && !hasSyncFailed ? emptyState : null}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SCREENS}
        refreshing={isRefreshing}
        onRefresh={refreshHistory}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  header: { gap: spacing.lg, marginBottom: spacing.md },
});
