import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SyncPill } from '@/components/sync/SyncPill';
import { SyncProblem } from '@/components/sync/SyncProblem';
import { useUnsent } from '@/hooks/useSync';

/** The top of a record's screen: its pills, whether it has synced, and why not. */
export function RecordStatus({ recordId, children }: { recordId: string; children: ReactNode }) {
  const unsent = useUnsent(recordId);

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {children}
        <SyncPill state={unsent?.state ?? 'synced'} />
      </View>
      <SyncProblem recordId={recordId} />
    </>
  );
}
