import { problemOrdering } from '@triplicate/domain/purchasing/new-order';
import { useWatch } from 'react-hook-form';
import { Notice } from '@/components/Notice';
import type { OrderControl } from '@/hooks/useOrderEditor';
import { useMaterialRequest, useOrder } from '@/hooks/usePurchasing';
import { useSyncStore } from '@/store/syncStore';

/** Says early what would stop this order from being issued. */
export function OrderWarning({ control }: { control: OrderControl }) {
  const [id, requestId, lines] = useWatch({ control, name: ['id', 'requestId', 'lines'] });
  const issued = useOrder(id);
  const request = useMaterialRequest(requestId ?? undefined);
  const offline = useSyncStore((sync) => sync.outcome === 'offline');
  const problem = request && problemOrdering(request, { id, lines });

  if (issued) {
    return (
      <Notice
        tone="violet"
        title={`Issued as ${issued.number}`}
        message="This order reached the server, so its draft can be deleted."
      />
    );
  }
  if (problem) return <Notice tone="red" title="The request has changed" message={problem} />;
  if (offline) {
    return (
      <Notice
        tone="orange"
        title="Issuing a PO needs a connection"
        message="You can fill it in now. It is kept on this device."
      />
    );
  }
  return null;
}
