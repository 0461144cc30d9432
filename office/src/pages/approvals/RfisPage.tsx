import { rfiBadges, rfiStates } from '@triplicate/domain/forms/rfi';
import { formatDate } from '@triplicate/domain/values/dates';
import { IoHelpCircleOutline } from 'react-icons/io5';
import { FormCell } from '@/components/approvals/FormCell';
import { EmptyState } from '@/components/EmptyState';
import { Select } from '@/components/Fields';
import { Figure, Figures } from '@/components/Figures';
import { LoadedPages } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Pill } from '@/components/Pill';
import { ProjectFilter } from '@/components/ProjectFilter';
import { Table, Td, Th } from '@/components/Table';
import { useFilter } from '@/hooks/useFilter';
import { useFormats } from '@/hooks/useFormats';
import { useProjectName } from '@/hooks/useProjects';
import { useRfiCounts, useRfiLog } from '@/hooks/useRfis';

const NONE_YET = {
  title: 'No RFIs yet',
  message: 'An RFI appears here once it is submitted from a phone, and approved if it needs to be.',
};
const NONE_MATCH = { title: 'No RFIs match', message: 'Change the filters to see more.' };

function StateFilter() {
  const [state = '', setState] = useFilter('state');

  return (
    <Select
      label="Status"
      hideLabel
      className="w-44"
      value={state}
      onChange={(event) => setState(event.target.value)}
    >
      <option value="">Any status</option>
      {rfiStates.map((option) => (
        <option key={option} value={option}>
          {rfiBadges[option].label}
        </option>
      ))}
    </Select>
  );
}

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
  const [wanted] = useFilter('state');
  const state = rfiStates.find((known) => known === wanted);
  const log = useRfiLog({ projectId, state });
  const projectName = useProjectName();
  const formats = useFormats();

  return (
    <Page
      title="RFI log"
      actions={
        <>
          <StateFilter />
          <ProjectFilter />
        </>
      }
    >
      <Counts projectId={projectId} />
      <LoadedPages
        query={log}
        empty={<EmptyState icon={IoHelpCircleOutline} {...(state ? NONE_MATCH : NONE_YET)} />}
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
                <Td>
                  {rfi.authorName}
                  <p className="whitespace-nowrap text-xs text-secondary">
                    {formats.instant(rfi.submittedAt)}
                  </p>
                </Td>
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
