import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { weekOf, type Period } from '@triplicate/domain/timecards/days';
import type { Submission } from '@triplicate/domain/timecards/decisions';
import type { TimecardStatus } from '@triplicate/domain/timecards/timecard';
import { calendarDateSchema, type CalendarDate } from '@triplicate/domain/values/dates';
import type { timecardRoutes } from '@triplicate/server/timecards/routes';
import { hc } from 'hono/client';
import { useViewer } from '@/context/ViewerContext';
import { answerOf } from '@/lib/api';
import { pagedByTime } from '@/lib/query-client';
import { useFilter } from './useFilter';
import { useToday } from './useToday';

const client = hc<typeof timecardRoutes>('/api/timecards');

/** The week that the page's address names by any of its days, or else this week. */
export function useChosenWeek(): [Period, (date: CalendarDate | undefined) => void] {
  const { weekStartsOn } = useViewer().company;
  const today = useToday();
  const [chosen, choose] = useFilter('week');
  const date = calendarDateSchema.safeParse(chosen).data ?? today;

  return [weekOf(date, weekStartsOn), choose];
}

export function useWeekGrid(query: { date: CalendarDate; projectId?: string }) {
  return useQuery({
    queryKey: ['weekGrid', query],
    queryFn: () => answerOf(client.week.$get({ query })),
  });
}

export function useTimecardList(filter: { projectId?: string; status?: TimecardStatus }) {
  return useInfiniteQuery({
    queryKey: ['timecards', filter],
    queryFn: ({ pageParam }) =>
      answerOf(client.index.$get({ query: { ...filter, before: pageParam } })),
    ...pagedByTime,
  });
}

export function useTimecardDetail(id: string) {
  return useQuery({
    queryKey: ['timecard', id],
    queryFn: () => answerOf(client[':id'].$get({ param: { id } })),
  });
}

export function useApproveTimecards() {
  return useMutation({
    mutationFn: (cards: Submission[]) => answerOf(client.approve.$post({ json: { cards } })),
  });
}

export function useDecisionWithReason(decision: 'reject' | 'void', { id, round }: Submission) {
  return useMutation({
    mutationFn: ({ reason }: { reason: string }) =>
      answerOf(client[':id'][decision].$post({ param: { id }, json: { round, reason } })),
  });
}
