import { worksInOffice } from '@triplicate/domain/auth/access';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { useLocation, useMatch } from 'react-router';
import { ReassignButton } from '@/components/approvals/ReassignButton';
import { EmptyState } from '@/components/EmptyState';
import { ProjectFilter } from '@/components/Filters';
import { FormCell, SentCell } from '@/components/forms/FormCells';
import { LoadedPages } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Pill } from '@/components/Pill';
import { Table, Td, Th } from '@/components/Table';
import { TabLinks } from '@/components/TabLinks';
import { useViewer } from '@/context/ViewerContext';
import { useWaitingApprovals } from '@/hooks/useApprovals';
import { useFilter } from '@/hooks/useFilter';
import { useProjectName } from '@/hooks/useProjects';

const EMPTY = {
  me: {
    title: 'Nothing is waiting on you',
    message: 'Forms that need your approval appear here, and you get an email.',
  },
  anyone: {
    title: 'No form is waiting',
    message: 'Set default approvers on a project’s page to have its forms approved.',
  },
};

export default function ApprovalsPage() {
  const inOffice = worksInOffice(useViewer());
  const waitingOn = useMatch('/approvals/all') ? 'anyone' : 'me';
  const [projectId] = useFilter('project');
  const waiting = useWaitingApprovals({ waitingOn, projectId });
  const projectName = useProjectName();

  const { search } = useLocation();
  const tabs = [
    { to: `/approvals${search}`, label: 'Waiting on you' },
    { to: `/approvals/all${search}`, label: 'Waiting on anyone' },
  ];

  return (
    <Page
      title="Approvals"
      subtitle="Forms that need a decision before they are complete."
      actions={<ProjectFilter />}
    >
      <TabLinks label="Approvals" tabs={tabs} />
      <LoadedPages
        query={waiting}
        empty={<EmptyState icon={IoCheckmarkDoneOutline} {...EMPTY[waitingOn]} />}
      >
        {(rows) => (
          <Table
            label="Waiting approvals"
            head={
              <>
                <Th>Form</Th>
                <Th>Project</Th>
                <Th>Sent</Th>
                <Th>Approver</Th>
              </>
            }
          >
            {rows.map((approval) => (
              <tr key={approval.id}>
                <FormCell form={{ ...approval.form, id: approval.formId }}>
                  {approval.round > 1 && <Pill tone="violet" label="Resubmitted" />}
                </FormCell>
                <Td>{projectName(approval.projectId)}</Td>
                <SentCell by={approval.form.authorName} at={approval.requestedAt} />
                <Td>
                  <div className="flex items-center justify-between gap-2">
                    {approval.approverName}
                    {inOffice && <ReassignButton approval={approval} />}
                  </div>
                </Td>
              </tr>
            ))}
          </Table>
        )}
      </LoadedPages>
    </Page>
  );
}
