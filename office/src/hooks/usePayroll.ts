import { useMutation, useQuery } from '@tanstack/react-query';
import type { ExportRequest, PayPeriod } from '@triplicate/domain/timecards/payroll';
import type { payrollRoutes } from '@triplicate/server/timecards/payroll-routes';
import { hc, type InferResponseType } from 'hono/client';
import { answerOf } from '@/lib/api';
import { saveDownload } from '@/lib/download';
import { showFailure, showToast } from '@/store/toastStore';

const client = hc<typeof payrollRoutes>('/api/payroll');

export type PayrollPreview = InferResponseType<typeof client.preview.$get, 200>;

export function exportPathOf(exportId: string): string {
  return `/api/payroll/exports/${exportId}`;
}

export function usePayrollPreview(period: PayPeriod) {
  return useQuery({
    queryKey: ['payrollPreview', period],
    queryFn: () => answerOf(client.preview.$get({ query: period })),
  });
}

export function useExportsOfCard(timecardId: string) {
  return useQuery({
    queryKey: ['payrollExports', timecardId],
    queryFn: () => answerOf(client.exports.$get({ query: { timecardId } })),
  });
}

export function useExportPayroll(request: ExportRequest) {
  return useMutation({
    async mutationFn(format: 'csv' | 'xlsx') {
      const { id } = await answerOf(client.exports.$post({ json: request }));
      await saveDownload(fetch(`${exportPathOf(id)}?format=${format}`));
    },
    onSuccess: () =>
      showToast('success', 'Hours exported', 'You can download the file again from this page.'),
    onError: showFailure,
  });
}
