import { latestRound, rejecterOf, waitingOn } from '@triplicate/domain/approvals/approval';
import { worksInOffice } from '@triplicate/domain/auth/access';
import { formBadges, formTitle, isAskedRfi, isVoidable } from '@triplicate/domain/forms/form';
import { copiesOf } from '@triplicate/domain/forms/routing';
import { useParams } from 'react-router';
import { ApprovalsCard } from '@/components/approvals/ApprovalsCard';
import { DecisionButtons } from '@/components/approvals/DecisionButtons';
import { RfiAnswerCard } from '@/components/approvals/RfiAnswerCard';
import { Card } from '@/components/Card';
import { DownloadButton } from '@/components/DownloadButton';
import { Fact, Facts } from '@/components/Facts';
import { AnswersCard } from '@/components/forms/AnswersCard';
import { HistoryCard } from '@/components/history/HistoryCard';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { DetailColumns, Page, RecordSubtitle } from '@/components/Page';
import { StatusPills } from '@/components/Pill';
import { ReasonButton } from '@/components/ReasonButton';
import { ClientSignatureCard } from '@/components/signatures/ClientSignatureCard';
import { useViewer } from '@/context/ViewerContext';
import { useFormats } from '@/hooks/useFormats';
import { useFormDetail, useVoidForm, type FormDetail } from '@/hooks/useForms';
import { usePeople } from '@/hooks/usePeople';
import { pathWith } from '@/lib/paths';

const LISTS = [
  { to: '/forms', label: 'Forms' },
  { to: '/approvals', label: 'Waiting on you' },
  { to: '/approvals/all', label: 'Waiting on anyone' },
];

function Actions({ form, approvals }: FormDetail) {
  const viewer = useViewer();
  const voidForm = useVoidForm(form.id);
  const approval = waitingOn(viewer.user.id, approvals);
  const title = formTitle(form);

  return (
    <>
      <DownloadButton label="Download PDF" url={`/api/forms/${form.id}/pdf`} />
      {worksInOffice(viewer) && isVoidable(form.status) && (
        <ReasonButton
          label="Void"
          title={`Void ${title}?`}
          message="It stays on record, marked as void. Its approvals and signing links end. You can’t undo this."
          action={voidForm}
        />
      )}
      {approval && <DecisionButtons key={approval.id} approvalId={approval.id} title={title} />}
    </>
  );
}

function Reason({ form, approvals }: FormDetail) {
  if (form.status === 'void') {
    return (
      <Notice tone="grey" title="This form is void">
        {form.voidReason}
      </Notice>
    );
  }
  if (form.status !== 'rejected') return null;

  return (
    <Notice tone="red" title={`Rejected by ${rejecterOf(form, approvals)}`}>
      {form.rejectReason}
    </Notice>
  );
}

function DetailsCard({ form }: FormDetail) {
  const copies = copiesOf(form, usePeople().data ?? []);
  const formats = useFormats();

  return (
    <Card title="Details">
      <Facts>
        <Fact label="Submitted by">{form.authorName}</Fact>
        <Fact label={form.round > 1 ? 'Resubmitted' : 'Submitted'}>
          {formats.instant(form.submittedAt)}
        </Fact>
        {copies.length > 0 && <Fact label="Copies">{copies.join('\n')}</Fact>}
      </Facts>
    </Card>
  );
}

function FormView(detail: FormDetail) {
  const { form, template, project, approvals, signatures } = detail;
  const [list, label] = isAskedRfi(form) ? ['/rfis', 'RFIs'] : ['/forms', 'Forms'];

  return (
    <Page
      title={formTitle(form)}
      subtitle={
        <RecordSubtitle project={project}>
          <StatusPills status={formBadges[form.status]} flags={form.flags} />
        </RecordSubtitle>
      }
      back={{ to: pathWith(list, { project: project.id }), label, others: LISTS }}
      actions={<Actions {...detail} />}
    >
      <DetailColumns
        aside={
          <>
            <DetailsCard {...detail} />
            <ApprovalsCard round={latestRound(form, approvals)} />
            <ClientSignatureCard kind="form" recordId={form.id} />
            <HistoryCard recordId={form.id} />
          </>
        }
      >
        <Reason {...detail} />
        <RfiAnswerCard form={form} />
        <AnswersCard fields={template.fields} answers={form.values} signatures={signatures} />
      </DetailColumns>
    </Page>
  );
}

export default function FormPage() {
  const { id = '' } = useParams();
  return (
    <Loaded wholePage query={useFormDetail(id)}>
      {(detail) => <FormView key={id} {...detail} />}
    </Loaded>
  );
}
