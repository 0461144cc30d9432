import type { Approval } from '@triplicate/domain/approvals/approval';
import { substitutesFor } from '@triplicate/domain/approvals/approvers';
import { useState } from 'react';
import { IoSwapHorizontalOutline } from 'react-icons/io5';
import { IconButton } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { NamedOptions, Select } from '@/components/Fields';
import { Loaded } from '@/components/Loaded';
import { usePossibleApprovers, useReassign } from '@/hooks/useApprovals';
import { useFormDetail, type FormDetail } from '@/hooks/useForms';

type Waiting = Pick<Approval, 'id' | 'formId' | 'approverName'>;

interface SelectProps {
  detail: FormDetail;
  value: string;
  onChange(approverId: string): void;
}

function SubstituteSelect({ detail: { form, approvals, project }, value, onChange }: SelectProps) {
  return (
    <Loaded query={usePossibleApprovers(project)}>
      {(possible) => (
        <Select
          required
          label="New approver"
          hint="To pick someone who isn’t listed, add them to the project’s team."
          value={value}
          onChange={(event) => onChange(event.target.value)}
        >
          <option value="">Pick a person</option>
          <NamedOptions of={substitutesFor(form, approvals, possible)} />
        </Select>
      )}
    </Loaded>
  );
}

function ReassignDialog({ approval, onClose }: { approval: Waiting; onClose(): void }) {
  const reassign = useReassign(approval.id);
  const detail = useFormDetail(approval.formId);
  const [approverId, setApproverId] = useState('');

  return (
    <Dialog
      icon={IoSwapHorizontalOutline}
      title="Reassign this approval"
      message={`The form will stop waiting on ${approval.approverName}.`}
      confirmLabel="Reassign"
      action={reassign}
      onConfirm={() => reassign.mutate(approverId, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Loaded query={detail}>
        {(loaded) => (
          <SubstituteSelect detail={loaded} value={approverId} onChange={setApproverId} />
        )}
      </Loaded>
    </Dialog>
  );
}

export function ReassignButton({ approval }: { approval: Waiting }) {
  const [asking, setAsking] = useState(false);

  return (
    <>
      <IconButton
        icon={IoSwapHorizontalOutline}
        label={`Reassign from ${approval.approverName}`}
        onClick={() => setAsking(true)}
      />
      {asking && <ReassignDialog approval={approval} onClose={() => setAsking(false)} />}
    </>
  );
}
