import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type { Verdict } from '@triplicate/domain/approvals/approval';
import { possibleApprovers, type DefaultApprovers } from '@triplicate/domain/approvals/approvers';
import type { Project } from '@triplicate/domain/projects/project';
import type { approvalRoutes } from '@triplicate/server/approvals/routes';
import { hc } from 'hono/client';
import { answerOf } from '@/lib/api';
import { pagedByTime } from '@/lib/query-client';
import { showToast } from '@/store/toastStore';
import { usePeople } from './usePeople';

const client = hc<typeof approvalRoutes>('/api/approvals');

export function useWaitingApprovals(filter: { waitingOn: 'me' | 'anyone'; projectId?: string }) {
  return useInfiniteQuery({
    queryKey: ['approvals', filter],
    queryFn: ({ pageParam }) =>
      answerOf(client.index.$get({ query: { ...filter, before: pageParam } })),
    ...pagedByTime,
  });
}

function decide(id: string, json: Verdict) {
  return answerOf(client[':id'].decision.$post({ param: { id }, json }));
}

export function useApprove(id: string) {
  return useMutation({
    mutationFn: () => decide(id, { decision: 'approved' }),
    onSuccess: () => showToast('success', 'You approved the form'),
  });
}

export function useReject(id: string) {
  return useMutation({
    mutationFn: ({ reason }: { reason: string }) => decide(id, { decision: 'rejected', reason }),
    onSuccess: () => showToast('success', 'You rejected the form', 'Its author gets your reason.'),
  });
}

export function useReassign(id: string) {
  return useMutation({
    mutationFn: (approverId: string) =>
      answerOf(client[':id'].reassign.$post({ param: { id }, json: { approverId } })),
    onSuccess: () => showToast('success', 'Approval reassigned', 'The new approver gets an email.'),
  });
}

export function useDefaultApprovers(projectId: string) {
  return useQuery({
    queryKey: ['defaultApprovers', projectId],
    queryFn: () => answerOf(client.defaults.$get({ query: { projectId } })),
  });
}

export function useSetDefaultApprovers() {
  return useMutation({
    mutationFn: (json: DefaultApprovers) => answerOf(client.defaults.$put({ json })),
    onSuccess: () => showToast('success', 'Default approvers saved'),
  });
}

export function usePossibleApprovers(project: Project) {
  const { data: people, error, refetch } = usePeople();
  return { data: people && possibleApprovers(people, project), error, refetch };
}
