import { useMutation, useQuery } from '@tanstack/react-query';
import type { Supplier } from '@triplicate/domain/purchasing/supplier';
import type { supplierRoutes } from '@triplicate/server/purchasing/supplier-routes';
import { hc } from 'hono/client';
import { answerOf } from '@/lib/api';

const client = hc<typeof supplierRoutes>('/api/suppliers');

export function useSuppliers() {
  return useQuery({ queryKey: ['suppliers'], queryFn: () => answerOf(client.index.$get()) });
}

export function useSaveSupplier() {
  return useMutation({ mutationFn: (json: Supplier) => answerOf(client.index.$post({ json })) });
}
