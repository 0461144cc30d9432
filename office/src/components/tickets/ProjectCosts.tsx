import { Table, Td, Th } from '@/components/Table';
import { TextLink } from '@/components/TextLink';
import { useFormats } from '@/hooks/useFormats';
import { useProjectName } from '@/hooks/useProjects';
import type { CostReport } from '@/hooks/useTickets';
import { ticketListPath } from '@/lib/paths';
import { Cost } from './Cost';

const COLUMNS = ['Open', 'Submitted', 'Priced', 'Labour', 'Material', 'Equipment', 'Total'];

export function ProjectCosts({ projects }: Pick<CostReport, 'projects'>) {
  const projectName = useProjectName();
  const { money } = useFormats();

  return (
    <Table
      label="Costs by project"
      head={
        <>
          <Th>Project</Th>
          {COLUMNS.map((column) => (
            <Th key={column} numeric>
              {column}
            </Th>
          ))}
        </>
      }
    >
      {projects.map((costs) => (
        <tr key={costs.projectId}>
          <Td>
            <TextLink to={ticketListPath(costs.projectId)}>{projectName(costs.projectId)}</TextLink>
          </Td>
          <Td numeric>{money(costs.open.amount)}</Td>
          <Td numeric>{money(costs.submitted.amount)}</Td>
          <Td numeric>{money(costs.priced.amount)}</Td>
          <Td numeric className="border-l border-divider">
            {money(costs.labour)}
          </Td>
          <Td numeric>{money(costs.material)}</Td>
          <Td numeric>{money(costs.equipment)}</Td>
          <Td numeric className="border-l border-divider font-medium">
            <Cost total={costs.total} unpricedLines={costs.unpricedLines} />
          </Td>
        </tr>
      ))}
    </Table>
  );
}
