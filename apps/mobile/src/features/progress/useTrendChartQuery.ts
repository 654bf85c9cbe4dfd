import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { useServices } from '../../services/services.ts';
import type { TrendChartProps } from './trendScale.ts';

/** Imports the chart on first use. Skia's runtime must be loaded before its modules are evaluated. */
export function useTrendChartQuery(): UseQueryResult<{ TrendChart: ComponentType<TrendChartProps> }> {
  const { loadChartRuntime } = useServices();
  return useQuery({
    queryKey: ['trendChartModule'],
    queryFn: async () => {
      await loadChartRuntime();
      return import('./TrendChart.tsx');
    },
    staleTime: Infinity,
  });
}
