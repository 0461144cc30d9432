import type { Supplier } from '@triplicate/domain/purchasing/supplier';
import { useState } from 'react';
import { IoAdd, IoCreateOutline, IoStorefrontOutline } from 'react-icons/io5';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Pill } from '@/components/Pill';
import { OrdersFrame } from '@/components/purchasing/OrdersFrame';
import { SupplierDialog } from '@/components/purchasing/SupplierDialog';
import { HiddenTh, Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { useSuppliers } from '@/hooks/useSuppliers';

function SupplierTable({
  suppliers,
  onEdit,
}: {
  suppliers: Supplier[];
  onEdit(supplier: Supplier): void;
}) {
  if (suppliers.length === 0) {
    return (
      <EmptyState
        icon={IoStorefrontOutline}
        title="No suppliers yet"
        message="Add them here, or as you issue a PO."
      />
    );
  }

  return (
    <Table
      label="Suppliers"
      head={
        <>
          <Th>Supplier</Th>
          <Th>Contact</Th>
          <Th>Email</Th>
          <HiddenTh label="Edit" />
        </>
      }
    >
      {suppliers.map((supplier) => (
        <tr key={supplier.id}>
          <Td className="space-x-2">
            <TextLink to={`/purchase-orders?supplier=${supplier.id}`}>{supplier.name}</TextLink>
            {!supplier.active && <Pill tone="grey" label="Not in use" />}
          </Td>
          <Td>{supplier.contact}</Td>
          <Td>{supplier.email}</Td>
          <Td className="text-right">
            <IconButton
              icon={IoCreateOutline}
              label={`Edit ${supplier.name}`}
              onClick={() => onEdit(supplier)}
            />
          </Td>
        </tr>
      ))}
    </Table>
  );
}

export default function SuppliersPage() {
  const supplierQuery = useSuppliers();
  const [dialog, setDialog] = useState<{ supplier?: Supplier } | null>(null);
  const close = () => setDialog(null);

  return (
    <OrdersFrame
      actions={
        <Button icon={IoAdd} onClick={() => setDialog({})}>
          New supplier
        </Button>
      }
    >
      <Loaded query={supplierQuery}>
        {(suppliers) => (
          <SupplierTable suppliers={suppliers} onEdit={(supplier) => setDialog({ supplier })} />
        )}
      </Loaded>
      {dialog && <SupplierDialog supplier={dialog.supplier} onSaved={close} onClose={close} />}
    </OrdersFrame>
  );
}
