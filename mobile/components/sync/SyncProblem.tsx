import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useUnsent, useUnsentActions } from '@/hooks/useSync';

/** Says why a record didn't sync, and offers what can be done. Shows nothing if all is well. */
export function SyncProblem({ recordId }: { recordId: string }) {
  const unsent = useUnsent(recordId);
  const { retry, discard } = useUnsentActions(recordId);
  if (unsent?.state !== 'error') return null;

  return (
    <Notice tone="red" title="Not synced" message={unsent.problem}>
      {unsent.refused && <Button grow variant="outline" label="Discard" onPress={discard} />}
      <Button grow label="Retry" onPress={retry} />
    </Notice>
  );
}
