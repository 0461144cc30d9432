import { useAccount } from '@/context/AccountContext';
import { rememberPicked, searchEmployees, searchMaterials, tradesOf } from '@/lib/lists/queries';
import { useLocal, useLocalList } from './useLocal';

/** Pass these to `entryInForce` or `entriesOnOffer`. */
export function useTrades(projectId: string) {
  return useLocal(['trade'], ['trades', projectId], (db) => tradesOf(db, projectId));
}

export function useEmployeeSearch(projectId: string, search: string) {
  return useLocalList(['employee'], ['employees', projectId, search], (db, limit) =>
    searchEmployees(db, projectId, search, limit),
  );
}

export function useMaterialSearch(projectId: string, search: string) {
  return useLocalList(['material'], ['materials', projectId, search], (db, limit) =>
    searchMaterials(db, projectId, search, limit),
  );
}

export function useRememberPicked(kind: 'employee' | 'material') {
  const account = useAccount();
  return (picked: { id: string }[]) =>
    rememberPicked(
      account,
      kind,
      picked.map(({ id }) => id),
    );
}
