import type { ProgressSnapshot } from '@coach/domain/progress';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { formatMonth } from '../../components/formatMonth.ts';
import { Button } from '../../ui/Button.tsx';
import { ListGroup } from '../../ui/ListGroup.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';

const COLLAPSED_REPORT_COUNT = 2;

function describeSnapshot({ sessionCount, leadershipScore }: ProgressSnapshot): string {
  const sessions = sessionCount === 1 ? '1 session' : `${sessionCount} sessions`;
  return leadershipScore === null ? sessions : `${sessions} · Score ${leadershipScore}`;
}

export function MonthlyReportList({ snapshots }: { snapshots: readonly ProgressSnapshot[] }): ReactElement {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSnapshots = isExpanded ? snapshots : snapshots.slice(0, COLLAPSED_REPORT_COUNT);

  return (
    <Section title="Monthly reports">
      <ListGroup>
        {visibleSnapshots.map((snapshot) => (
          <ListRow
            key={snapshot.month}
            icon={CalendarDays}
            title={formatMonth(snapshot.month)}
            description={describeSnapshot(snapshot)}
            onPress={() => navigation.navigate('MonthlyReport', { month: snapshot.month })}
          />
        ))}
      </ListGroup>
      {snapshots.length > COLLAPSED_REPORT_COUNT && (
        <Button
          variant="text"
          label={isExpanded ? 'Hide earlier reports' : 'Show earlier reports'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Section>
  );
}
