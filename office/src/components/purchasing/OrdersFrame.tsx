import type { ReactNode } from 'react';
import { Page } from '@/components/Page';
import { TabLinks } from '@/components/TabLinks';

const TABS = [
  { to: '/purchase-orders', label: 'Log' },
  { to: '/purchase-orders/costs', label: 'Cost by project' },
  { to: '/purchase-orders/suppliers', label: 'Suppliers' },
];

export function OrdersFrame({ actions, children }: { actions?: ReactNode; children: ReactNode }) {
  return (
    <Page
      title="Purchase orders"
      subtitle="What was ordered, and what has arrived."
      actions={actions}
    >
      <TabLinks label="Purchase orders" tabs={TABS} />
      {children}
    </Page>
  );
}
