import { useMutation, useQuery } from '@tanstack/react-query';
import type { ExportRequest, PayPeriod } from '@triplicate/domain/timecards/payroll';
import type { payrollRoutes } from '@triplicate/server/timecards/payroll-routes';
import { hc, type InferResponseType } from 'hono/client';
import { useState } from 'react';
import { answerOf } from '@/lib/api';
import { saveDownload } from '@/lib/download';
import { showToast } from '@/store/toastStore';
import { useFilter } from './useFilter';
import { useChosenWeek } from './useTimecards';

const client = hc<typeof payrollRoutes>('/api/payroll');

const NOT_DOWNLOADED =
  'The hours were exported, but the file didn’t arrive. Download it under Earlier exports.';

export type PayrollPreview = InferResponseType<typeof client.preview.$get, 200>;

export function exportPathOf(exportId: string): string {
  return `/api/payroll/exports/${exportId}`;
}

/** The first and last day as they are typed. They start as the address has them, or as its week. */
export function usePayDays() {
  const [week] = useChosenWeek();
  const [from = week.from, keepFrom] = useFilter('from');
  const [to = week.to, keepTo] = useFilter('to');
  const [days, setDays] = useState({ from, to });

  function setDay(end: 'from' | 'to', day: string) {
    const keepInAddress = end === 'from' ? keepFrom : keepTo;
    keepInAddress(day);
    setDays({ ...days, [end]: day });
  }

  return [days, setDay] as const;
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
      await saveDownload(fetch(`${exportPathOf(id)}?format=${format}`)).catch((cause: Error) => {
        throw new Error(NOT_DOWNLOADED, { cause });
      });
    },
    onSuccess: () =>
      showToast('success', 'Hours exported', 'You can download the file again from this page.'),
  });
}
