import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { formStatuses } from '@triplicate/domain/forms/form';
import type { formListRoutes } from '@triplicate/server/forms/list-routes';
import { hc } from 'hono/client';
import { answerOf } from '@/lib/api';
import { pagedByTime } from '@/lib/query-client';
import { useChoice, useFilter } from './useFilter';

const client = hc<typeof formListRoutes>('/api/forms');

/** The filters in the page's address, as the list and the export take them. */
export function useFormFilter() {
  const [projectId] = useFilter('project');
  const [templateId] = useFilter('template');
  const status = useChoice('status', formStatuses);
  const [from] = useFilter('from');
  const [to] = useFilter('to');
  const [search] = useFilter('search');

  return { projectId, templateId, status, from, to, search };
}

export function useFormList(filter: ReturnType<typeof useFormFilter>) {
  return useInfiniteQuery({
    queryKey: ['forms', filter],
    queryFn: ({ pageParam }) =>
      answerOf(client.index.$get({ query: { ...filter, before: pageParam } })),
    placeholderData: keepPreviousData,
    ...pagedByTime,
  });
}
