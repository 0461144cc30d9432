import { entryInForce } from '@triplicate/domain/lists/prices';
import type { Project } from '@triplicate/domain/projects/project';
import {
  blankOrder,
  orderForRequest,
  type NewOrder,
} from '@triplicate/domain/purchasing/new-order';
import { useState } from 'react';
import { Loaded } from '@/components/Loaded';
import type { RequestDetail } from '@/hooks/useMaterialRequests';
import { useLastTaxRate } from '@/hooks/usePurchaseOrders';
import { useSuppliers } from '@/hooks/useSuppliers';
import { newId } from '@/lib/ids';
import { OrderEditor } from './OrderEditor';

interface Props {
  project: Project;
  /** Left out for a PO with no request. */
  requested?: RequestDetail;
}

function startingOrder(id: string, { project, requested }: Props): NewOrder {
  const blank = blankOrder(id, project);
  if (!requested) return blank;

  return orderForRequest(blank, requested.request, (materialId) =>
    entryInForce(requested.materials, materialId),
  );
}

/** Opens the editor once all that it starts from has loaded. */
export function StartOrder(props: Props) {
  const [id] = useState(newId);
  const supplierQuery = useSuppliers();
  const taxQuery = useLastTaxRate(props.project.id);

  return (
    <Loaded query={taxQuery}>
      {(taxRate) => (
        <Loaded query={supplierQuery}>
          {(suppliers) => (
            <OrderEditor
              defaultValues={{ ...startingOrder(id, props), taxRate }}
              suppliers={suppliers}
              request={props.requested?.request}
            />
          )}
        </Loaded>
      )}
    </Loaded>
  );
}
