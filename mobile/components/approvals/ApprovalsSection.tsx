import { decisionBadges, type Approval } from '@triplicate/domain/approvals/approval';
import { formatInstant } from '@triplicate/domain/values/dates';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Rows } from '@/components/Rows';
import { Section } from '@/components/Section';
import { SyncPill } from '@/components/sync/SyncPill';
import { useViewer } from '@/context/ViewerContext';
import type { SyncState } from '@/lib/sync/unsent';

export function ApprovalsSection({
  approvals,
}: {
  approvals: (Approval & { syncState: SyncState })[];
}) {
  const { timeZone } = useViewer().company;
  if (approvals.length === 0) return null;

  return (
    <Section title="Approvals">
      <Rows>
        {approvals.map(({ id, approverName, decision, decidedAt, syncState }) => (
          <Row
            key={id}
            title={approverName}
            summary={decidedAt ? formatInstant(decidedAt, timeZone) : ''}
          >
            <Pill {...decisionBadges[decision]} />
            {syncState !== 'synced' && <SyncPill state={syncState} />}
          </Row>
        ))}
      </Rows>
    </Section>
  );
}
