import { isBuyer, type PurchaseOrder } from '@triplicate/domain/purchasing/order';
import { useState } from 'react';
import { IoMailOutline } from 'react-icons/io5';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { DownloadButton } from '@/components/DownloadButton';
import { ReasonButton } from '@/components/ReasonButton';
import { useViewer } from '@/context/ViewerContext';
import { useEmailOrder, useVoidOrder } from '@/hooks/usePurchaseOrders';
import { useSuppliers } from '@/hooks/useSuppliers';
import { showToast } from '@/store/toastStore';
import { SupplierDialog } from './SupplierDialog';

function EmailDialog({ order, onClose }: { order: PurchaseOrder; onClose(): void }) {
  const emailing = useEmailOrder(order.id);
  const supplier = useSuppliers().data?.find(({ id }) => id === order.supplierId);

  function onSuccess({ recipient }: { recipient: string }) {
    onClose();
    showToast('success', `${order.number} is on its way`, recipient);
  }

  // Once an address is saved, the question below takes this dialog's place.
  if (supplier?.email === '') {
    return (
      <SupplierDialog
        supplier={supplier}
        message="Add an email address to send them this PO."
        onClose={onClose}
      />
    );
  }

  return (
    <Dialog
      icon={IoMailOutline}
      title={`Email ${order.number}?`}
      message={`The PDF goes to ${supplier?.email ?? order.supplierName}.`}
      confirmLabel="Send"
      action={emailing}
      onConfirm={() => emailing.mutate(undefined, { onSuccess })}
      onClose={onClose}
    />
  );
}

export function OrderActions({ order }: { order: PurchaseOrder }) {
  const viewer = useViewer();
  const voiding = useVoidOrder(order.id);
  const [emailing, setEmailing] = useState(false);
  const canChange = isBuyer(viewer) && order.status !== 'void';

  return (
    <>
      <DownloadButton label="Download PDF" url={`/api/purchase-orders/${order.id}/pdf`} />
      {canChange && (
        <>
          <Button variant="outline" icon={IoMailOutline} onClick={() => setEmailing(true)}>
            Email supplier
          </Button>
          <ReasonButton
            label="Void PO"
            title={`Void ${order.number}?`}
            message="It stays on record and leaves the project’s costs. Lines from a request go back to that request. A supplier who was emailed the PO is told, without your reason."
            action={voiding}
          />
        </>
      )}
      {emailing && <EmailDialog order={order} onClose={() => setEmailing(false)} />}
    </>
  );
}
