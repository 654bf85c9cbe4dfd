import type { Report, ReportDraft } from '@coach/domain/report';
import { routes } from '@coach/domain/routes';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../services/services.ts';

export function useReportTurnMutation(sessionId: string): UseMutationResult<Report, Error, ReportDraft> {
  const { apiClient } = useServices();
  return useMutation({
    mutationFn: (body) => apiClient.request(routes.reportTurn, { params: { sessionId }, body }),
  });
}
