import { unpricedProblem } from '@triplicate/domain/tickets/change-orders/pricing';
import { formatCost } from '@triplicate/domain/tickets/costs';
import { useState } from 'react';
import { IoDownloadOutline, IoSendOutline } from 'react-icons/io5';
import { ActionBar, BarFigure } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Input, TextArea } from '@/components/Fields';
import { Notice } from '@/components/Notice';
import { UnsavedChanges } from '@/components/UnsavedChanges';
import { useChangeOrderDraft } from '@/hooks/useChangeOrderDraft';
import type { ChangeOrderDetail } from '@/hooks/useChangeOrders';
import { saveDownload } from '@/lib/download';
import { showFailure, showToast } from '@/store/toastStore';
import { AddedLinesCard } from './AddedLinesCard';
import { ChangeOrderFrame } from './ChangeOrderFrame';
import { DeclinedNotice } from './DeclinedNotice';
import { DraftTickets } from './DraftTickets';
import { MarkupsCard } from './MarkupsCard';
import { SendDialog } from './SendDialog';

export function DraftChangeOrder({ detail }: { detail: ChangeOrderDetail }) {
  const { order, company, revisions } = detail;
  const draft = useChangeOrderDraft(detail);
  const [sending, setSending] = useState(false);

  const { register, formState } = draft.form;
  const { total, costs } = draft.pricing;
  const revised = revisions.find(({ revision }) => revision === order.revision - 1);

  const save = draft.saveThen(() => showToast('success', 'Draft saved'));
  const send = draft.saveThen(() => setSending(true));
  const download = draft.saveThen(() =>
    saveDownload(fetch(`/api/change-orders/${order.id}/pdf`)).catch(showFailure),
  );

  return (
    <ChangeOrderFrame
      detail={detail}
      pricing={draft.pricing}
      actions={
        <Button variant="outline" icon={IoDownloadOutline} busy={draft.isSaving} onClick={download}>
          Download PDF
        </Button>
      }
    >
      {draft.changedElsewhere && (
        <Notice tone="red" title="Someone else has changed this draft">
          Reload the page to see their changes.
        </Notice>
      )}
      {revised && <DeclinedNotice order={revised} />}
      <Card title="Cover">
        <Input
          label="Subject"
          required
          error={formState.errors.subject?.message}
          {...register('subject')}
        />
        <TextArea
          label="Notes for the client"
          rows={3}
          error={formState.errors.notes?.message}
          {...register('notes')}
        />
      </Card>
      <DraftTickets draft={draft} detail={detail} />
      <AddedLinesCard draft={draft} />
      <MarkupsCard draft={draft} projectId={order.projectId} />
      <ActionBar
        summary={
          <BarFigure>Total {formatCost(total, costs.unpricedLines, company.currency)}</BarFigure>
        }
        error={draft.saveError}
      >
        <Button variant="outline" busy={draft.isSaving} onClick={save}>
          Save draft
        </Button>
        <Button
          icon={IoSendOutline}
          busy={draft.isSaving}
          disabled={unpricedProblem(costs) !== null}
          onClick={send}
        >
          Send to client
        </Button>
      </ActionBar>

      {sending && (
        <SendDialog detail={detail} version={draft.version} onClose={() => setSending(false)} />
      )}
      {formState.isDirty && <UnsavedChanges />}
    </ChangeOrderFrame>
  );
}
