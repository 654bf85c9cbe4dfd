import {
  AD_REPORT_REASONS,
  type AdReport,
  type AdReportReason,
  type CreativeId,
} from '@coach/domain/adReport';
import { routes } from '@coach/domain/routes';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { getErrorMessage } from '../../api/errorMessages.ts';
import { useServices } from '../../services/services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { RadioGroup } from '../../ui/RadioGroup.tsx';
import { RadioRow } from '../../ui/RadioRow.tsx';
import { Sheet } from '../../ui/Sheet.tsx';

const REASON_LABELS: Record<AdReportReason, string> = {
  inappropriate: 'It’s inappropriate',
  misleading: 'It’s misleading',
  repetitive: 'I see it too often',
  other: 'Something else',
};

export function AdReportSheet({
  creativeId,
  onClose,
}: {
  creativeId: CreativeId;
  onClose: () => void;
}): ReactElement {
  const { apiClient } = useServices();
  const [selectedReason, setSelectedReason] = useState<AdReportReason | null>(null);
  const report = useMutation({
    mutationFn: (body: AdReport) => apiClient.request(routes.reportAd, { body }),
  });

  const footer = report.isSuccess ? (
    <Button label="Done" onPress={onClose} />
  ) : (
    <Button
      label="Send report"
      disabled={!selectedReason}
      isLoading={report.isPending}
      onPress={() => selectedReason && report.mutate({ creativeId, reason: selectedReason })}
    />
  );

  return (
    <Sheet visible title="Report this ad" onClose={onClose} footer={footer}>
      {report.isSuccess ? (
        <Banner title="Report sent" message="Thank you. We’ll review this ad." />
      ) : (
        <RadioGroup label="Reason">
          {AD_REPORT_REASONS.map((reason) => (
            <RadioRow
              key={reason}
              title={REASON_LABELS[reason]}
              isSelected={reason === selectedReason}
              onPress={() => setSelectedReason(reason)}
            />
          ))}
        </RadioGroup>
      )}
      {report.isError && <Banner tone="error" message={getErrorMessage(report.error)} />}
    </Sheet>
  );
}
