import { decisionBadges, type Approval } from '@triplicate/domain/approvals/approval';
import { worksInOffice } from '@triplicate/domain/auth/access';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { useViewer } from '@/context/ViewerContext';
import { useFormats } from '@/hooks/useFormats';
import { ReassignButton } from './ReassignButton';

export function ApprovalsCard({ round }: { round: Approval[] }) {
  const canReassign = worksInOffice(useViewer());
  const formats = useFormats();
  if (round.length === 0) return null;

  return (
    <Card title="Approvals">
      <ul className="space-y-3">
        {round.map((approval) => (
          <li key={approval.id} className="flex items-center gap-2">
            <Avatar name={approval.approverName} />
            <div className="ml-1 min-w-0 flex-1">
              <p className="font-medium">{approval.approverName}</p>
              <p className="text-xs text-secondary">{formats.instant(approval.decidedAt)}</p>
            </div>
            {canReassign && approval.decision === 'pending' && (
              <ReassignButton approval={approval} />
            )}
            <Pill {...decisionBadges[approval.decision]} />
          </li>
        ))}
      </ul>
    </Card>
  );
}
