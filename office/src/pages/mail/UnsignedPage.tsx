import { officePathOf } from '@triplicate/domain/history/history';
import { linkBadges } from '@triplicate/domain/signatures/request';
import { IoCreateOutline } from 'react-icons/io5';
import { EmptyState } from '@/components/EmptyState';
import { ProjectFilter } from '@/components/Filters';
import { LoadedPages } from '@/components/Loaded';
import { FollowUpTabs } from '@/components/mail/FollowUpTabs';
import { Page } from '@/components/Page';
import { Pill } from '@/components/Pill';
import { SendLinkButton } from '@/components/signatures/SendLinkButton';
import { HiddenTh, Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { useFilter } from '@/hooks/useFilter';
import { useFormats } from '@/hooks/useFormats';
import { useProjectName } from '@/hooks/useProjects';
import { useUnsigned } from '@/hooks/useSignatures';

export default function UnsignedPage() {
  const [projectId] = useFilter('project');
  const unsigned = useUnsigned({ projectId });
  const projectName = useProjectName();
  const formats = useFormats();

  return (
    <Page
      title="Follow-up"
      subtitle="Clients who were sent a link and have yet to sign."
      actions={<ProjectFilter />}
    >
      <FollowUpTabs />
      <LoadedPages
        query={unsigned}
        empty={
          <EmptyState
            icon={IoCreateOutline}
            title="No signatures are outstanding"
            message="A record appears here from when its client is asked to sign until they answer."
          />
        }
      >
        {(requests) => (
          <Table
            label="Yet to sign"
            head={
              <>
                <Th>Record</Th>
                <Th>Sent to</Th>
                <Th>Status</Th>
                <HiddenTh label="Actions" />
              </>
            }
          >
            {requests.map(({ kind, recordId, ...request }) => (
              <tr key={recordId}>
                <Td>
                  <TextLink to={officePathOf(kind, recordId)}>{request.title}</TextLink>
                  <p className="text-xs text-secondary">{projectName(request.projectId)}</p>
                </Td>
                <Td>
                  {request.recipient}
                  <p className="text-xs text-secondary">{formats.instant(request.requestedAt)}</p>
                </Td>
                <Td>
                  <Pill {...linkBadges[request.state]} />
                </Td>
                <Td className="text-right">
                  <SendLinkButton
                    sentBefore
                    record={{ kind, recordId }}
                    recipient={request.recipient}
                  />
                </Td>
              </tr>
            ))}
          </Table>
        )}
      </LoadedPages>
    </Page>
  );
}
