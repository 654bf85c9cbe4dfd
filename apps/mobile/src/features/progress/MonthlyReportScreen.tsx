import type { ReactElement } from 'react';
import { useHistoryRecordsQuery } from '../../api/history.ts';
import { formatMonth } from '../../components/formatMonth.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useTier } from '../../services/billing/useEntitlement.ts';
import { Screen } from '../../ui/Screen.tsx';
import { HistoryReadState } from './HistoryReadState.tsx';
import { LockedProgress } from './LockedProgress.tsx';
import { MonthlyReport } from './MonthlyReport.tsx';

export function MonthlyReportScreen({ navigation, route }: ScreenProps<'MonthlyReport'>): ReactElement {
  const { month } = route.params;
  const isPro = useTier() === 'pro';
  const recordsQuery = useHistoryRecordsQuery();
  const records = recordsQuery.data;

  return (
    <Screen title={`Your ${formatMonth(month)} report`} onBack={() => navigation.goBack()}>
      {!records && <HistoryReadState query={recordsQuery} />}
      {records &&
        (isPro ? (
          <MonthlyReport
            month={month}
            records={records}
            onChooseScenario={() => navigation.popTo('Tabs', { screen: 'Practice' })}
          />
        ) : (
          <LockedProgress hasHistory={records.length > 0} />
        ))}
    </Screen>
  );
}
