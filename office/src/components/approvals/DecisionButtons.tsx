import { IoCheckmarkOutline } from 'react-icons/io5';
import { ConfirmButton } from '@/components/ConfirmButton';
import { ReasonButton } from '@/components/ReasonButton';
import { useApprove, useReject } from '@/hooks/useApprovals';

export function DecisionButtons({ approvalId, title }: { approvalId: string; title: string }) {
  const approve = useApprove(approvalId);
  const reject = useReject(approvalId);

  return (
    <>
      <ReasonButton
        label="Reject"
        title={`Reject ${title}?`}
        message="Its author gets your reason, and can edit the form and resubmit it."
        action={reject}
      />
      <ConfirmButton
        icon={IoCheckmarkOutline}
        label="Approve"
        title={`Approve ${title}?`}
        message="Your name and the time go on the form. You can’t take this back."
        action={approve}
      />
    </>
  );
}
