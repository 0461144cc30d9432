import { useState } from 'react';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { ReasonButton } from '@/components/ReasonButton';
import { useApprove, useReject } from '@/hooks/useApprovals';

export function DecisionButtons({ approvalId, title }: { approvalId: string; title: string }) {
  const approve = useApprove(approvalId);
  const reject = useReject(approvalId);
  const [approving, setApproving] = useState(false);

  return (
    <>
      <ReasonButton
        label="Reject"
        title={`Reject ${title}?`}
        message="Its author gets your reason, and can edit the form and resubmit it."
        action={reject}
      />
      <Button onClick={() => setApproving(true)}>Approve</Button>
      {approving && (
        <Dialog
          icon={IoCheckmarkDoneOutline}
          title={`Approve ${title}?`}
          message="Your name and the time go on the form. You can’t take this back."
          confirmLabel="Approve"
          action={approve}
          onConfirm={() => approve.mutate()}
          onClose={() => setApproving(false)}
        />
      )}
    </>
  );
}
