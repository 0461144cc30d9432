import { listActiveSuppliers } from '@/lib/purchasing/buying';
import {
  countOpenOrders,
  findOrder,
  listOrders,
  ordersForRequest,
  type OrderFilter,
} from '@/lib/purchasing/orders';
import { findReceipt, receiptsOf } from '@/lib/purchasing/receipts';
import { findRequest, listRequests, type RequestFilter } from '@/lib/purchasing/requests';
import type { Topic } from '@/lib/auth/account';
import { useLocal, useLocalList } from './useLocal';

/** An order's progress follows from its receipts. */
const ORDER_TOPICS: Topic[] = ['purchaseOrder', 'receipt'];

export function useRequestList(filter: RequestFilter) {
  return useLocalList(['materialRequest'], ['materialRequests', filter], (db, limit) =>
    listRequests(db, filter, limit),
  );
}

export function useMaterialRequest(id: string | undefined) {
  return useLocal(['materialRequest'], ['materialRequest', id], (db) =>
    id ? findRequest(db, id) : null,
  );
}

export function useOrderList(filter: OrderFilter) {
  return useLocalList(ORDER_TOPICS, ['orders', filter], (db, limit) =>
    listOrders(db, filter, limit),
  );
}

export function useOpenOrderCount(projectId: string) {
  return useLocal(ORDER_TOPICS, ['openOrderCount', projectId], (db) =>
    countOpenOrders(db, projectId),
  );
}

export function useOrdersForRequest(requestId: string) {
  return useLocal(ORDER_TOPICS, ['ordersForRequest', requestId], (db) =>
    ordersForRequest(db, requestId),
  );
}

export function useOrder(id: string) {
  return useLocal(ORDER_TOPICS, ['order', id], (db) => findOrder(db, id));
}

export function useReceipts(orderId: string) {
  return useLocal(['receipt'], ['receipts', orderId], (db) => receiptsOf(db, orderId));
}

export function useReceipt(id: string | undefined) {
  return useLocal(['receipt'], ['receipt', id], (db) => (id ? findReceipt(db, id) : null));
}

export function useSuppliers() {
  return useLocal(['supplier'], ['suppliers'], listActiveSuppliers);
}
