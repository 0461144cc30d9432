import { formatPeriod } from '@triplicate/domain/timecards/days';
import { formatHours, totalOf } from '@triplicate/domain/timecards/hours';
import { Card } from '@/components/Card';
import { DownloadButton } from '@/components/DownloadButton';
import { Table, Td, Th } from '@/components/Table';
import { useFormats } from '@/hooks/useFormats';
import { exportPathOf, type PayrollPreview } from '@/hooks/usePayroll';
import { useProjectName } from '@/hooks/useProjects';

export function EarlierExports({ exports }: Pick<PayrollPreview, 'exports'>) {
  const formats = useFormats();
  const projectName = useProjectName();
  if (exports.length === 0) return null;

  return (
    <Card title="Earlier exports">
      <Table
        label="Exports that hold hours of this period"
        head={
          <>
            <Th>Exported</Th>
            <Th>Work in this period</Th>
            <Th numeric>Timecards</Th>
            <Th numeric>Hours</Th>
            <Th numeric>Download again</Th>
          </>
        }
      >
        {exports.map((earlier) => (
          <tr key={earlier.id}>
            <Td>
              {formats.instant(earlier.exportedAt)}
              <p className="text-xs text-secondary">{earlier.exporterName}</p>
            </Td>
            <Td>
              {formatPeriod(earlier)}
              <p className="text-xs text-secondary">
                {earlier.projectIds.map(projectName).join(', ')}
              </p>
            </Td>
            <Td numeric>{earlier.cards}</Td>
            <Td numeric>{formatHours(totalOf(earlier))}</Td>
            <Td>
              <div className="flex justify-end gap-2">
                <DownloadButton label="CSV" url={`${exportPathOf(earlier.id)}?format=csv`} />
                <DownloadButton label="Excel" url={`${exportPathOf(earlier.id)}?format=xlsx`} />
              </div>
            </Td>
          </tr>
        ))}
      </Table>
    </Card>
  );
}
