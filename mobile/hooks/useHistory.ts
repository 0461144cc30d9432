import { historyOf } from '@/lib/history/queries';
import { useLocal } from './useLocal';

export function useHistory(recordId: string) {
  return useLocal(['history'], ['history', recordId], (db) => historyOf(db, recordId));
}
