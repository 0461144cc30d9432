import { rfiBadges, rfiStates } from '@triplicate/domain/forms/rfi';
import { formatDate } from '@triplicate/domain/values/dates';
import { IoHelpCircleOutline } from 'react-icons/io5';
import { EmptyList } from '@/components/EmptyState';
import { Figure, Figures } from '@/components/Figures';
import { FilterBar, ProjectFilter, StatusFilter } from '@/components/Filters';
import { FormCell, SentCell } from '@/components/forms/FormCells';
import { LoadedPages } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Pill } from '@/components/Pill';
import { Table, Td, Th } from '@/components/Table';
import { useChoice, useFilter } from '@/hooks/useFilter';
import { useProjectName } from '@/hooks/useProjects';
import { useRfiCounts, useRfiLog } from '@/hooks/useRfis';

function Counts({ projectId }: { projectId: string | undefined }) {
  const { data: counts } = useRfiCounts(projectId);

  return (
    <Figures>
      {counts?.map(({ state, total }) => (
        <Figure key={state} label={rfiBadges[state].label} value={String(total)} />
      ))}
    </Figures>
  );
}

export default function RfisPage() {
  const [projectId] = useFilter('project');
  const state = useChoice('status', rfiStates);
  const log = useRfiLog({ projectId, state });
  const projectName = useProjectName();

  return (
    <Page title="RFIs" subtitle="Questions from the field, and which still need an answer.">
      <FilterBar>
        <ProjectFilter />
        <StatusFilter badges={rfiBadges} />
      </FilterBar>
      <Counts projectId={projectId} />
      <LoadedPages
        query={log}
        empty={
          <EmptyList
            icon={IoHelpCircleOutline}
            of="RFIs"
            filtered={Boolean(state)}
            message="An RFI appears here once it is submitted from a phone, and approved if it needs to be."
          />
        }
      >
        {(rows) => (
          <Table
            label="RFIs"
            head={
              <>
                <Th>RFI</Th>
                <Th>Project</Th>
                <Th>Asked</Th>
                <Th>Needed by</Th>
                <Th>Status</Th>
              </>
            }
          >
            {rows.map((rfi) => (
              <tr key={rfi.id}>
                <FormCell form={rfi} />
                <Td>{projectName(rfi.projectId)}</Td>
                <SentCell by={rfi.authorName} at={rfi.submittedAt} />
                <Td className="whitespace-nowrap">
                  {rfi.neededBy ? formatDate(rfi.neededBy) : 'No date'}
                </Td>
                <Td>
                  <Pill {...rfiBadges[rfi.state]} />
                  {rfi.answeredBy && (
                    <p className="mt-1 text-xs text-secondary">{rfi.answeredBy}</p>
                  )}
                </Td>
              </tr>
            ))}
          </Table>
        )}
      </LoadedPages>
    </Page>
  );
}
