import { officePathOf } from '@triplicate/domain/history/history';
import {
  changeOrderBadges,
  changeOrderNumber,
  changeOrderTitle,
  isLive,
} from '@triplicate/domain/tickets/change-orders/change-order';
import {
  pricingTotals,
  unpricedProblem,
  type Pricing,
} from '@triplicate/domain/tickets/change-orders/pricing';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { HistoryCard } from '@/components/history/HistoryCard';
import { Notice } from '@/components/Notice';
import { DetailColumns, Page, RecordSubtitle } from '@/components/Page';
import { Pill } from '@/components/Pill';
import { ReasonButton } from '@/components/ReasonButton';
import { ClientSignatureCard } from '@/components/signatures/ClientSignatureCard';
import { TextLink } from '@/components/TextLink';
import { Totals } from '@/components/Totals';
import { useVoidChangeOrder, type ChangeOrderDetail } from '@/hooks/useChangeOrders';
import { useFormats } from '@/hooks/useFormats';
import { ChangeOrderPills } from './ChangeOrderPills';

function RevisionsCard({ revisions }: Pick<ChangeOrderDetail, 'revisions'>) {
  const formats = useFormats();

  return (
    <Card title="Revisions">
      <ol className="space-y-3">
        {revisions.map((revision) => (
          <li key={revision.id} className="flex items-center gap-3">
            <TextLink to={officePathOf('changeOrder', revision.id)}>
              {changeOrderNumber(revision)}
            </TextLink>
            <Pill {...changeOrderBadges[revision.status]} />
            <span className="ml-auto tabular-nums">{formats.money(revision.total)}</span>
          </li>
        ))}
      </ol>
    </Card>
  );
}

interface Props {
  detail: ChangeOrderDetail;
  pricing: Pricing;
  actions: ReactNode;
  children: ReactNode;
}

/** What a request's page has whatever its status: the total, the client's answer and the history. */
export function ChangeOrderFrame({ detail, pricing, actions, children }: Props) {
  const { order, project, company, revisions } = detail;
  const voiding = useVoidChangeOrder(order.id);
  const unpriced = order.status === 'draft' && unpricedProblem(pricing.costs);

  return (
    <Page
      title={changeOrderTitle(order)}
      subtitle={
        <RecordSubtitle project={project}>
          <ChangeOrderPills order={order} />
        </RecordSubtitle>
      }
      back={{ to: `/change-orders?project=${project.id}`, label: 'Change order requests' }}
      actions={
        <>
          {isLive(order) && (
            <ReasonButton
              label="Void"
              title="Void this request?"
              message="It stays in the log. Its link stops working, and its tickets are free to be priced again."
              action={voiding}
            />
          )}
          {actions}
        </>
      }
    >
      <DetailColumns
        aside={
          <>
            <Card title="Amount">
              <Totals lines={pricingTotals(pricing, company.currency)} />
              {unpriced && <Notice tone="orange" title={unpriced} />}
            </Card>
            <ClientSignatureCard kind="changeOrder" recordId={order.id} />
            {revisions.length > 1 && <RevisionsCard revisions={revisions} />}
            <HistoryCard recordId={order.id} />
          </>
        }
      >
        {children}
      </DetailColumns>
    </Page>
  );
}
